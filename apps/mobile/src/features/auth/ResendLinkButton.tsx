import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useState, type ReactNode } from 'react';
import { useRequestSignInLink } from '../../api/auth';
import { useI18n } from '../../i18n/use-i18n';
import { useRuntime } from '../../runtime/runtime-context';
import { useServerTime } from '../../runtime/use-server-time';
import { Button } from '../../ui/Button';
import { Footnote } from '../../ui/Footnote';
import { showSnackbar } from '../../ui/Snackbar';
import { LinkRequestErrorAlert } from './LinkRequestErrorAlert';

const RESEND_DELAY_SECONDS = 30;

export function ResendLinkButton({ email }: { email: string }): ReactNode {
  const { t, language } = useI18n();
  const { serverClock } = useRuntime();
  const linkRequest = useRequestSignInLink();
  const [sentAt, setSentAt] = useState(() => serverClock.getNow());
  const remainingSeconds = useServerTime((now) =>
    Math.max(0, RESEND_DELAY_SECONDS - differenceInSeconds(now, sentAt)),
  );

  function handleLinkSent(): void {
    setSentAt(serverClock.getNow());
    showSnackbar(t('auth.linkSent.resent'));
  }

  return (
    <>
      <LinkRequestErrorAlert error={linkRequest.error} />
      {remainingSeconds > 0 && (
        <Footnote>{t('auth.linkSent.resendTimer', { seconds: remainingSeconds })}</Footnote>
      )}
      <Button
        variant="tonal"
        label={t('auth.linkSent.resend')}
        isDisabled={remainingSeconds > 0}
        isLoading={linkRequest.isPending}
        onPress={() => linkRequest.mutate({ email, language }, { onSuccess: handleLinkSent })}
      />
    </>
  );
}
