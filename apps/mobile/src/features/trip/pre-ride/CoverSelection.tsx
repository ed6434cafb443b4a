import {
  calculateTripCost,
  getTripRates,
  INSURANCES,
  type Insurance,
  type Position,
  type Reservation,
} from '@garbi/shared';
import { View } from '@tamagui/core';
import { useState, type ReactNode } from 'react';
import { useI18n } from '../../../i18n/use-i18n';
import { Footnote } from '../../../ui/Footnote';
import { Screen } from '../../../ui/Screen';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { ScreenTitle } from '../../../ui/ScreenTitle';
import { CompareCoversButton } from '../../insurance/CompareCoversButton';
import { CoverOption } from '../../insurance/CoverOption';
import { RateBreakdown } from '../../insurance/RateBreakdown';
import { VehicleCard } from '../../reservation/VehicleCard';
import { CountdownChip } from './CountdownChip';
import { UnlockButton } from './UnlockButton';
import type { Unlock } from './use-unlock';

interface CoverSelectionProps {
  reservation: Reservation;
  position: Position;
  unlock: Unlock;
}

export function CoverSelection({ reservation, position, unlock }: CoverSelectionProps): ReactNode {
  const { t, formatCents } = useI18n();
  const [insurance, setInsurance] = useState<Insurance>('third_party');
  const rates = getTripRates(reservation, insurance);

  const header = (
    <ScreenHeader>
      <CountdownChip reservation={reservation} />
    </ScreenHeader>
  );
  const footer = (
    <>
      <UnlockButton
        unlock={unlock}
        label={t('trip.unlock.action', { price: formatCents(calculateTripCost(1, rates).totalCents) })}
        onPress={() => unlock.startTrip({ reservationId: reservation.id, insurance, position })}
      />
      <Footnote>{t('trip.unlock.meterNote')}</Footnote>
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <VehicleCard vehicle={reservation.vehicle} size="large" />
      <ScreenTitle title={t('insurance.title')} accent={t('insurance.accent')} />
      <View gap="$xs">
        <View role="radiogroup" gap={10}>
          {INSURANCES.map((option) => (
            <CoverOption
              key={option}
              insurance={option}
              prices={reservation}
              isSelected={option === insurance}
              isDisabled={unlock.isPending}
              onPress={() => setInsurance(option)}
            />
          ))}
        </View>
        <CompareCoversButton prices={reservation} />
        <RateBreakdown insurance={insurance} rates={rates} />
      </View>
    </Screen>
  );
}
