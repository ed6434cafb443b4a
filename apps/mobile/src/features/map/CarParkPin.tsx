import { isCarParkOpen } from '@garbi/shared';
import { View } from '@tamagui/core';
import Motorbike from 'lucide-react-native/icons/motorbike';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import type { ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { CarParkMarker, type MarkerVariant } from '../../ui/CarParkMarker';
import { Touchable } from '../../ui/Touchable';
import { formatOpeningStatus } from '../car-park/format-opening-status';
import type { CarParkGroup } from './group-car-parks';

const PIN_CONTENTS = {
  motorbikes: { icon: Motorbike, countField: 'availableCount', countKey: 'carPark.motorbikeCount' },
  chargers: { icon: PlugZap, countField: 'freeChargerCount', countKey: 'carPark.freeChargerCount' },
} as const;

export type PinContent = keyof typeof PIN_CONTENTS;

interface CarParkPinProps {
  group: CarParkGroup;
  content: PinContent;
  isSelected: boolean;
  now: Date;
  onPress: (() => void) | undefined;
}

export function CarParkPin({ group, content, isSelected, now, onPress }: CarParkPinProps): ReactNode {
  const { t } = useI18n();
  const { icon, countField, countKey } = PIN_CONTENTS[content];
  const isCluster = 'carParks' in group;
  const carParks = isCluster ? group.carParks : [group];
  const count = carParks.reduce((total, carPark) => total + carPark[countField], 0);
  const isClosed = !isCluster && !isCarParkOpen(group, now);

  function getVariant(): MarkerVariant {
    if (isCluster) return 'cluster';
    if (isSelected) return 'selected';
    return count === 0 || isClosed ? 'unavailable' : 'available';
  }

  const labelParts = [
    isCluster ? t('map.cluster', { carParkCount: carParks.length }) : group.name,
    t(countKey, { count }),
    isClosed && formatOpeningStatus(t, group.openingHours, now),
  ];
  const label = labelParts.filter(Boolean).join(', ');
  const marker = <CarParkMarker icon={icon} text={String(count)} variant={getVariant()} />;
  if (!onPress) {
    return (
      <View accessible role="img" aria-label={label}>
        {marker}
      </View>
    );
  }
  return (
    <Touchable label={label} onPress={onPress}>
      {marker}
    </Touchable>
  );
}
