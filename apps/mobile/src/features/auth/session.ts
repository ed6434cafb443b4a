import { meSchema, type Session } from '@garbi/shared';
import { revokeSession } from '../../api/auth';
import type { Runtime } from '../../runtime/create-runtime';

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

export async function startSession(runtime: Runtime, { sessionToken, user }: Session): Promise<void> {
  // Replacing the rider's own session would erase their drafts.
  if (await isSignedInAs(runtime, user.id)) {
    revokeSession(runtime.api, sessionToken);
    return;
  }

  // Signing out first unmounts the previous rider's screens, with any data that they hold.
  await endSession(runtime);
  // A language chosen on this phone takes precedence; `useAccountLanguageSync` saves it to the account.
  runtime.preferences.setState(({ language }) => ({ language: language ?? user.language }));
  await runtime.session.signIn(sessionToken);
}
