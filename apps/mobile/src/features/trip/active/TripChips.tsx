import type { Trip } from '@garbi/shared';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { PropsWithChildren, ReactNode } from 'react';
import { useI18n } from '../../../i18n/use-i18n';
import { BatteryIndicator } from '../../../ui/BatteryIndicator';
import { Chip } from '../../../ui/Chip';
import { Row } from '../../../ui/Row';

export function TripChips({ trip, children }: PropsWithChildren<{ trip: Trip }>): ReactNode {
  const { t } = useI18n();
  const { batteryPct, rangeKm } = trip.vehicle;
  return (
    <Row flexWrap="wrap" gap={6}>
      <Chip
        leading={<BatteryIndicator batteryPct={batteryPct} />}
        label={t('trip.active.battery', { batteryPct, rangeKm })}
      />
      <Chip icon={ShieldCheck} label={t(`common.insurance.${trip.insurance}`)} />
      {children}
    </Row>
  );
}
