import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { verifySignInLink } from '../../api/auth';
import { hasErrorCode } from '../../api/errors';
import { useI18n } from '../../i18n/use-i18n';
import { useRuntime } from '../../runtime/runtime-context';
import { useIsSignedIn } from '../../runtime/use-is-signed-in';
import { showSnackbar } from '../../ui/Snackbar';
import { startSession, type SessionOutcome } from './session';

type LinkFailure = 'unreachable' | 'expired' | 'used' | 'invalid';

interface LinkVerification {
  /** Both are `undefined` during verification. */
  outcome: SessionOutcome | undefined;
  failure: LinkFailure | undefined;
  retryVerification: () => void;
}

function getLinkFailure(error: Error): LinkFailure {
  if (hasErrorCode(error, 'link_expired')) return 'expired';
  if (hasErrorCode(error, 'link_used')) return 'used';
  if (hasErrorCode(error, 'link_invalid', 'validation_failed')) return 'invalid';
  return 'unreachable';
}

/** Exchanges `token` for a session once, on mount. Retries repeat the `attemptId`, in case a response was lost. */
export function useLinkVerification(token: string): LinkVerification {
  const runtime = useRuntime();
  const { t } = useI18n();
  const isSignedIn = useIsSignedIn();
  const [attemptId] = useState(randomUUID);

  async function signInWithLink(): Promise<SessionOutcome> {
    const session = await verifySignInLink(runtime.api, { token, attemptId });
    const outcome = await startSession(runtime, session);
    if (outcome !== 'session_started')
      showSnackbar(t('auth.link.accountSwitched', { email: session.user.email }));
    return outcome;
  }

  const { mutate, data, error } = useMutation({ mutationFn: signInWithLink });
  useEffect(() => mutate(), [mutate]);

  const failure = error ? getLinkFailure(error) : undefined;
  // Android replays the link that launched the app, so a signed-in rider is not shown its refusal.
  if (isSignedIn && failure && failure !== 'unreachable') {
    return { outcome: 'session_kept', failure: undefined, retryVerification: mutate };
  }
  return { outcome: data, failure, retryVerification: mutate };
}
