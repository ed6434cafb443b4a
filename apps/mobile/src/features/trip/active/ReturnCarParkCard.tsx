import { sortByDistance, type CarPark, type Position } from '@garbi/shared';
import { View } from '@tamagui/core';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState, type ReactNode } from 'react';
import { useI18n } from '../../../i18n/use-i18n';
import { useServices } from '../../../runtime/runtime-context';
import { Card } from '../../../ui/Card';
import { GroupedList } from '../../../ui/GroupedList';
import { IconButton } from '../../../ui/IconButton';
import { ModalSheet } from '../../../ui/ModalSheet';
import { ClosingSoonAlert } from './ClosingSoonAlert';
import { ReturnCarParkItem } from './ReturnCarParkItem';
import type { ReturnCarParkChoice } from './use-return-car-park';

const LISTED_CAR_PARK_COUNT = 8;

interface ReturnCarParkCardProps extends ReturnCarParkChoice {
  position: Position;
}

/** The car park to return to, with directions. Pressing it lists the alternatives. */
export function ReturnCarParkCard({
  carParks,
  searchCenter,
  returnCarPark,
  selectCarPark,
  position,
}: ReturnCarParkCardProps): ReactNode {
  const { t } = useI18n();
  const { device } = useServices();
  const [isListOpen, setIsListOpen] = useState(false);
  if (!carParks || !returnCarPark) return null;

  function handleSelect(carPark: CarPark): void {
    selectCarPark(carPark);
    setIsListOpen(false);
  }

  const nearestCarParks = sortByDistance(carParks, searchCenter).slice(0, LISTED_CAR_PARK_COUNT);
  return (
    <>
      <ClosingSoonAlert carPark={returnCarPark} />
      <Card flexDirection="row" alignItems="center" paddingRight={10}>
        <View flex={1}>
          <ReturnCarParkItem
            carPark={returnCarPark}
            position={position}
            onPress={() => setIsListOpen(true)}
          />
        </View>
        <IconButton
          variant="tonal"
          icon={Navigation}
          label={t('trip.directionsTo', { carParkName: returnCarPark.name })}
          onPress={() => void device.openDirections(returnCarPark, 'driving')}
        />
      </Card>
      <ModalSheet
        isOpen={isListOpen}
        title={t('trip.active.returnCarParks')}
        onClose={() => setIsListOpen(false)}
      >
        <View role="radiogroup">
          <GroupedList>
            {nearestCarParks.map((carPark) => (
              <ReturnCarParkItem
                key={carPark.id}
                carPark={carPark}
                position={position}
                isChecked={carPark.id === returnCarPark.id}
                onPress={() => handleSelect(carPark)}
              />
            ))}
          </GroupedList>
        </View>
      </ModalSheet>
    </>
  );
}
