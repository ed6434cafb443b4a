import { View } from '@tamagui/core';
import { useLocalSearchParams } from 'expo-router';
import Headset from 'lucide-react-native/icons/headset';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { hasErrorCode } from '../../api/errors';
import { useTrip } from '../../api/trips';
import { useI18n } from '../../i18n/use-i18n';
import { navigateBack, navigateToMap } from '../../navigation/navigate';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { InlineAlert } from '../../ui/InlineAlert';
import { QueryFallback } from '../../ui/QueryFallback';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { StatusMessage } from '../../ui/StatusMessage';
import { BankAccountItem } from '../payment/BankAccountItem';
import { getChargeBadge, isBilledTrip, type BilledTrip } from './billed-trip';
import { ChargeAlerts } from './ChargeAlerts';
import { CostBreakdown } from './CostBreakdown';
import { ReportProblemButton } from './ReportProblemButton';
import { TripRouteCard } from './TripRouteCard';
import { TripTotalPanel } from './TripTotalPanel';

const PAYMENT_POLL_INTERVAL_MS = 3000;

function TripSummary({ trip }: { trip: BilledTrip }): ReactNode {
  const { t } = useI18n();
  const { endSource, totalCents, maskedIban } = trip;
  const isCharged = totalCents > 0;

  const footer = (
    <>
      <Button label={t('common.done')} onPress={navigateBack} />
      <ReportProblemButton trip={trip} />
    </>
  );

  return (
    <Screen footer={footer}>
      <View gap="$md">
        <TripTotalPanel trip={trip} />
        <ChargeAlerts trip={trip} />
        {endSource === 'automatic' && (
          <InlineAlert icon={PlugZap} message={t('history.summary.endSources.automatic')} />
        )}
        {endSource === 'support' && (
          <InlineAlert icon={Headset} message={t('history.summary.endSources.support')} />
        )}
        <TripRouteCard trip={trip} />
        <CostBreakdown trip={trip} />
        {isCharged && (
          <Card>
            <BankAccountItem maskedIban={maskedIban} badge={getChargeBadge(trip, t)} />
          </Card>
        )}
        {isCharged && endSource === 'rider' && (
          <InlineAlert tone="primary" icon={PlugZap} title={t('history.summary.endSources.rider')} />
        )}
      </View>
    </Screen>
  );
}

export function TripSummaryScreen(): ReactNode {
  const { t } = useI18n();
  const { id } = useLocalSearchParams<{ id: string }>();
  const tripQuery = useTrip(id, PAYMENT_POLL_INTERVAL_MS);
  const { data: trip, error } = tripQuery;
  if (trip && isBilledTrip(trip)) return <TripSummary trip={trip} />;

  return (
    <Screen header={<ScreenHeader />}>
      {trip || hasErrorCode(error, 'not_found', 'validation_failed') ? (
        <StatusMessage
          icon={ReceiptText}
          title={t('history.summary.notBilled.title')}
          message={t('history.summary.notBilled.message')}
          action={{ label: t('common.backToMap'), onPress: navigateToMap }}
        />
      ) : (
        <QueryFallback query={tripQuery} placeholderHeights={[200, 86, 140, 60]} />
      )}
    </Screen>
  );
}
