import type { ReactNode } from 'react';
import { hasErrorCode, NetworkError } from '../api/errors';
import { useI18n } from '../i18n/use-i18n';
import { InlineAlert } from './InlineAlert';
import { OfflineAlert } from './OfflineAlert';

/** Explains a failed request for which the screen has no message of its own. */
export function RequestErrorAlert({ error }: { error: Error | null }): ReactNode {
  const { t } = useI18n();
  if (!error) return null;
  if (error instanceof NetworkError) return <OfflineAlert message={t('common.errors.network')} />;
  if (hasErrorCode(error, 'rate_limited'))
    return <InlineAlert tone="warning" message={t('common.errors.rateLimited')} />;
  return <InlineAlert tone="error" message={t('common.errors.unexpected')} />;
}
