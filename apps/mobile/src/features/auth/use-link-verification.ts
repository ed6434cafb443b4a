import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { verifySignInLink } from '../../api/auth';
import { hasErrorCode } from '../../api/errors';
import { useI18n } from '../../i18n/use-i18n';
import { useRuntime } from '../../runtime/runtime-context';
import { showSnackbar } from '../../ui/Snackbar';
import { startSession } from './session';

export type LinkStatus = 'verifying' | 'verified' | 'unreachable' | 'expired' | 'used' | 'invalid';

interface LinkVerification {
  status: LinkStatus;
  retryVerification: () => void;
}

function getLinkStatus(isSuccess: boolean, error: Error | null): LinkStatus {
  if (isSuccess) return 'verified';
  if (!error) return 'verifying';
  if (hasErrorCode(error, 'link_expired')) return 'expired';
  if (hasErrorCode(error, 'link_used')) return 'used';
  if (hasErrorCode(error, 'link_invalid', 'validation_failed')) return 'invalid';
  return 'unreachable';
}

/** Exchanges `token` for a session once, on mount. Retries repeat the `attemptId`, in case a response was lost. */
export function useLinkVerification(token: string): LinkVerification {
  const runtime = useRuntime();
  const { t } = useI18n();
  const [attemptId] = useState(randomUUID);

  async function signInWithLink(): Promise<void> {
    const session = await verifySignInLink(runtime.api, { token, attemptId });
    const wasSignedIn = runtime.session.getToken() !== null;
    await startSession(runtime, session);
    if (wasSignedIn) showSnackbar(t('auth.link.accountSwitched', { email: session.user.email }));
  }

  const { mutate, isSuccess, error } = useMutation({ mutationFn: signInWithLink });
  useEffect(() => mutate(), [mutate]);

  return { status: getLinkStatus(isSuccess, error), retryVerification: mutate };
}
