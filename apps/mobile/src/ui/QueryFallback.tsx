import type { FetchStatus } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { NetworkError } from '../api/errors';
import { useI18n } from '../i18n/use-i18n';
import { LoadingPlaceholder } from './LoadingPlaceholder';
import { StatusMessage } from './StatusMessage';

interface QueryFallbackProps {
  query: { error: Error | null; fetchStatus: FetchStatus; refetch: () => Promise<unknown> };
  placeholderHeights: readonly number[];
}

/** Stands in for a query that has no data yet: offline, failed with a retry, or loading. */
export function QueryFallback({ query, placeholderHeights }: QueryFallbackProps): ReactNode {
  const { t } = useI18n();
  if (query.fetchStatus === 'paused') {
    return (
      <StatusMessage
        icon={WifiOff}
        tone="warning"
        title={t('common.offline.title')}
        message={t('common.offline.message')}
      />
    );
  }
  if (query.error && query.fetchStatus === 'idle') {
    return (
      <StatusMessage
        icon={CloudAlert}
        tone="error"
        title={t('common.errors.loadFailed')}
        message={t(
          query.error instanceof NetworkError ? 'common.errors.network' : 'common.errors.unexpected',
        )}
        action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
      />
    );
  }
  return <LoadingPlaceholder blockHeights={placeholderHeights} />;
}
