import { meSchema, type Session } from '@garbi/shared';
import { revokeSession } from '../../api/auth';
import type { Runtime } from '../../runtime/create-runtime';

export type SessionOutcome = 'session_started' | 'session_replaced' | 'session_kept';

async function isSignedInAs({ api, session }: Runtime, userId: string): Promise<boolean> {
  if (session.getToken() === null) return false;
  const me = await api.sendRequest(meSchema, { url: '/me' }).catch(() => null);
  return me?.user.id === userId;
}

export async function endSession({ api, session }: Runtime): Promise<void> {
  const sessionToken = session.getToken();
  if (sessionToken === null) return;
  revokeSession(api, sessionToken);
  await session.signOut('requested');
}

/** Keeps the current session if it belongs to the same rider, because replacing it would erase their drafts. */
export async function startSession(
  runtime: Runtime,
  { sessionToken, user }: Session,
): Promise<SessionOutcome> {
  if (await isSignedInAs(runtime, user.id)) {
    revokeSession(runtime.api, sessionToken);
    return 'session_kept';
  }

  const hadSession = runtime.session.getToken() !== null;
  await endSession(runtime);
  // A language chosen on this phone takes precedence; `useAccountLanguageSync` saves it to the account.
  runtime.preferences.setState(({ language }) => ({ language: language ?? user.language }));
  await runtime.session.signIn(sessionToken);
  return hadSession ? 'session_replaced' : 'session_started';
}
