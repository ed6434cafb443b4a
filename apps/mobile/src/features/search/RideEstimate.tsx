import { calculateTripCost, getTripRates, type CarParkSummary } from '@garbi/shared';
import { View } from '@tamagui/core';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { useServiceConfig } from '../../api/service-config';
import { useI18n } from '../../i18n/use-i18n';
import { InlineAlert } from '../../ui/InlineAlert';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { estimateRideMinutes } from './estimate-ride-minutes';

interface RideEstimateProps {
  pickupCarPark: CarParkSummary;
  returnCarPark: CarParkSummary;
}

export function RideEstimate({ pickupCarPark, returnCarPark }: RideEstimateProps): ReactNode {
  const { t, formatCents } = useI18n();
  const { data: config } = useServiceConfig();
  const { name } = pickupCarPark;

  if (pickupCarPark.id === returnCarPark.id) {
    return <InlineAlert icon={Footprints} message={t('search.destination.walkInstead', { name })} />;
  }
  if (!config) return null;

  const minutes = estimateRideMinutes(pickupCarPark, returnCarPark);
  const { totalCents } = calculateTripCost(minutes, getTripRates(config, 'third_party'));
  const estimates = [
    { label: t('search.destination.estimatedTime'), value: t('common.minutes', { minutes }) },
    { label: t('search.destination.estimatedCost'), value: formatCents(totalCents) },
  ];
  return (
    <View gap="$sm" padding="$lg" borderRadius="$card" backgroundColor="$primaryContainer">
      <Row gap="$md" alignItems="flex-end">
        {estimates.map(({ label, value }) => (
          <View key={label} flex={1} gap={2}>
            <Text variant="overline" color="$primaryText">
              {label}
            </Text>
            <Text variant="titleCompact">{value}</Text>
          </View>
        ))}
      </Row>
      <Text variant="caption" color="$textSecondary">
        {t('search.destination.estimateBasis', { name })}
      </Text>
    </View>
  );
}
