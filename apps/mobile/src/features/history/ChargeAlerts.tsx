import type { Trip } from '@garbi/shared';
import { router } from 'expo-router';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { InlineAlert } from '../../ui/InlineAlert';

export function ChargeAlerts({ trip }: { trip: Trip }): ReactNode {
  const { t } = useI18n();
  const isDisputed = trip.state === 'disputed';
  return (
    <>
      {trip.paymentState === 'failed' && (
        <InlineAlert
          tone="error"
          message={t('history.summary.failed')}
          action={{ label: t('payment.setUp'), onPress: () => router.navigate('/payment') }}
        />
      )}
      {trip.disputedAt !== null && (
        <InlineAlert
          tone={isDisputed ? 'warning' : 'neutral'}
          icon={Scale}
          message={t(isDisputed ? 'history.summary.disputed' : 'history.summary.disputeResolved')}
          action={{
            label: t('support.messages.action'),
            onPress: () => router.navigate('/support/messages'),
          }}
        />
      )}
      {trip.totalCents === 0 && <InlineAlert tone="primary" title={t('history.summary.free')} />}
    </>
  );
}
