import { isCarParkOpen } from '@garbi/shared';
import { View } from '@tamagui/core';
import Motorbike from 'lucide-react-native/icons/motorbike';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import { memo, type ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { CarParkMarker, type MarkerVariant } from '../../ui/CarParkMarker';
import { Touchable } from '../../ui/Touchable';
import { formatOpeningStatus } from '../car-park/format-opening-status';
import { isCluster, type CarParkGroup } from './group-car-parks';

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
  onPress: ((group: CarParkGroup) => void) | undefined;
}

/** Memoised, because the map renders on every position update. */
export const CarParkPin = memo(function CarParkPin(props: CarParkPinProps): ReactNode {
  const { group, content, isSelected, now, onPress } = props;
  const { t } = useI18n();
  const { icon, countField, countKey } = PIN_CONTENTS[content];

  const carParks = isCluster(group) ? group.carParks : [group];
  const count = carParks.reduce((total, carPark) => total + carPark[countField], 0);
  const isClosed = !isCluster(group) && !isCarParkOpen(group, now);

  function getVariant(): MarkerVariant {
    if (isCluster(group)) return 'cluster';
    if (isSelected) return 'selected';
    return count === 0 || isClosed ? 'unavailable' : 'available';
  }

  const labelParts = [
    isCluster(group) ? t('map.cluster', { carParkCount: carParks.length }) : group.name,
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
    <Touchable label={label} onPress={() => onPress(group)}>
      {marker}
    </Touchable>
  );
});
