import type { Vehicle } from '@garbi/shared';
import { View } from '@tamagui/core';
import Motorbike from 'lucide-react-native/icons/motorbike';
import { useState, type ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { InlineAlert } from '../../ui/InlineAlert';
import { SectionHeader } from '../../ui/SectionHeader';
import { MotorbikeFeaturesSheet } from './MotorbikeFeaturesSheet';
import { VehicleOption } from './VehicleOption';

interface VehicleOptionsProps {
  vehicles: readonly Vehicle[];
  selectedVehicleId: string | undefined;
  onSelect: (vehicleId: string) => void;
}

export function VehicleOptions({ vehicles, selectedVehicleId, onSelect }: VehicleOptionsProps): ReactNode {
  const { t } = useI18n();
  const [areFeaturesOpen, setAreFeaturesOpen] = useState(false);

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
        {vehicles.map((vehicle) => (
          <VehicleOption
            key={vehicle.id}
            vehicle={vehicle}
            isSelected={vehicle.id === selectedVehicleId}
            onSelect={onSelect}
          />
        ))}
      </View>
      <MotorbikeFeaturesSheet isOpen={areFeaturesOpen} onClose={() => setAreFeaturesOpen(false)} />
    </View>
  );
}
