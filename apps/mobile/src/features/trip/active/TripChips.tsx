import type { Trip } from '@garbi/shared';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useI18n } from '../../../i18n/use-i18n';
import { BatteryIndicator } from '../../../ui/BatteryIndicator';
import { Chip } from '../../../ui/Chip';
import { Row } from '../../../ui/Row';

export function TripChips({ trip }: { trip: Trip }): ReactNode {
  const { t } = useI18n();
  const { batteryPct, rangeKm } = trip.vehicle;
  return (
    <Row flexWrap="wrap" gap={6}>
      <Chip
        leading={<BatteryIndicator batteryPct={batteryPct} />}
        label={t('trip.active.battery', { batteryPct, rangeKm })}
      />
      <Chip icon={ShieldCheck} label={t(`common.insurance.${trip.insurance}`)} />
      <Chip icon={BookOpen} label={t('trip.active.guide')} onPress={() => router.navigate('/trip/guide')} />
    </Row>
  );
}
