import type { Vehicle } from '@garbi/shared';
import { View } from '@tamagui/core';
import Motorbike from 'lucide-react-native/icons/motorbike';
import { useState, type ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { Button } from '../../ui/Button';
import { InlineAlert } from '../../ui/InlineAlert';
import { SectionHeader } from '../../ui/SectionHeader';
import { MotorbikeFeaturesSheet } from './MotorbikeFeaturesSheet';
import { VehicleOption } from './VehicleOption';

/** A large car park has dozens of motorbikes, and each row's picture is dozens of native views. */
export const VEHICLE_PAGE_SIZE = 6;

interface VehicleOptionsProps {
  vehicles: readonly Vehicle[];
  selectedVehicleId: string | undefined;
  onSelect: (vehicleId: string) => void;
}

export function VehicleOptions({ vehicles, selectedVehicleId, onSelect }: VehicleOptionsProps): ReactNode {
  const { t } = useI18n();
  const [areFeaturesOpen, setAreFeaturesOpen] = useState(false);
  const [listedCount, setListedCount] = useState(VEHICLE_PAGE_SIZE);

  if (vehicles.length === 0) {
    return (
      <InlineAlert
        tone="warning"
        icon={Motorbike}
        title={t('carPark.empty.title')}
        message={t('carPark.empty.message')}
      />
    );
  }
  return (
    <View gap={10} paddingTop={2}>
      <SectionHeader
        title={t('carPark.availableCount', { count: vehicles.length })}
        action={{ label: t('carPark.features.open'), onPress: () => setAreFeaturesOpen(true) }}
      />
      <View role="radiogroup" gap="$sm">
        {vehicles.slice(0, listedCount).map((vehicle) => (
          <VehicleOption
            key={vehicle.id}
            vehicle={vehicle}
            isSelected={vehicle.id === selectedVehicleId}
            onSelect={onSelect}
          />
        ))}
      </View>
      {vehicles.length > listedCount && (
        <Button
          variant="text"
          label={t('carPark.showMoreVehicles')}
          onPress={() => setListedCount(listedCount + VEHICLE_PAGE_SIZE)}
        />
      )}
      <MotorbikeFeaturesSheet isOpen={areFeaturesOpen} onClose={() => setAreFeaturesOpen(false)} />
    </View>
  );
}
