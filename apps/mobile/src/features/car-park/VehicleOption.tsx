import type { Vehicle } from '@garbi/shared';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { BatteryIndicator } from '../../ui/BatteryIndicator';
import { MotorbikeThumbnail } from '../../ui/illustrations/MotorbikeThumbnail';
import { LicencePlate } from '../../ui/LicencePlate';
import { RadioCard } from '../../ui/RadioCard';
import { SelectionIndicator } from '../../ui/SelectionIndicator';
import { useIsNarrow } from '../../ui/theme/use-is-narrow';

export const VEHICLE_OPTION_HEIGHT = 68;

interface VehicleOptionProps {
  vehicle: Vehicle;
  isSelected: boolean;
  onSelect: (vehicleId: string) => void;
}

export function VehicleOption({ vehicle, isSelected, onSelect }: VehicleOptionProps): ReactNode {
  const { t } = useI18n();
  const isNarrow = useIsNarrow();
  const { id, plate, batteryPct, rangeKm } = vehicle;
  const rangeText = t('carPark.range', { rangeKm });

  return (
    <RadioCard
      label={`${plate}, ${t('carPark.battery', { batteryPct })}, ${rangeText}`}
      isSelected={isSelected}
      onPress={() => onSelect(id)}
      minHeight={VEHICLE_OPTION_HEIGHT}
      paddingVertical="$sm"
    >
      {!isNarrow && <MotorbikeThumbnail width={74} />}
      <View flex={1} gap="$xs">
        <LicencePlate plate={plate} />
        <BatteryIndicator batteryPct={batteryPct} rangeText={rangeText} />
      </View>
      <SelectionIndicator isSelected={isSelected} />
    </RadioCard>
  );
}
