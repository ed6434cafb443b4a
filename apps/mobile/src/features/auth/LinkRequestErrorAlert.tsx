import { secondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { hasErrorCode } from '../../api/errors';
import { useI18n } from '../../i18n/use-i18n';
import { InlineAlert } from '../../ui/InlineAlert';
import { RequestErrorAlert } from '../../ui/RequestErrorAlert';

export function LinkRequestErrorAlert({ error }: { error: Error | null }): ReactNode {
  const { t } = useI18n();
  if (hasErrorCode(error, 'rate_limited') && error.body.retryAfterSeconds) {
    const minuteCount = Math.ceil(error.body.retryAfterSeconds / secondsInMinute);
    return <InlineAlert tone="warning" message={t('auth.errors.rateLimited', { count: minuteCount })} />;
  }
  if (hasErrorCode(error, 'email_unavailable')) {
    return <InlineAlert tone="error" message={t('auth.errors.emailUnavailable')} />;
  }
  return <RequestErrorAlert error={error} />;
}
