import type { Vehicle } from '@garbi/shared';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useI18n } from '../../i18n/use-i18n';
import { BatteryIndicator } from '../../ui/BatteryIndicator';
import { MotorbikeThumbnail } from '../../ui/illustrations/MotorbikeThumbnail';
import { LicencePlate } from '../../ui/LicencePlate';
import { RadioCard } from '../../ui/RadioCard';
import { SelectionIndicator } from '../../ui/SelectionIndicator';

export const VEHICLE_OPTION_HEIGHT = 68;
/** The window width, at the default text size, from which the thumbnail fits beside the plate. */
const MIN_THUMBNAIL_WINDOW_WIDTH = 330;

interface VehicleOptionProps {
  vehicle: Vehicle;
  isSelected: boolean;
  onSelect: (vehicleId: string) => void;
}

export function VehicleOption({ vehicle, isSelected, onSelect }: VehicleOptionProps): ReactNode {
  const { t } = useI18n();
  const { width, fontScale } = useWindowDimensions();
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
      {width / fontScale >= MIN_THUMBNAIL_WINDOW_WIDTH && <MotorbikeThumbnail width={74} />}
      <View flex={1} gap="$xs">
        <LicencePlate plate={plate} />
        <BatteryIndicator batteryPct={batteryPct} rangeText={rangeText} />
      </View>
      <SelectionIndicator isSelected={isSelected} />
    </RadioCard>
  );
}
