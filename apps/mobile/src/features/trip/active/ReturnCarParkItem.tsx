import { calculateDistanceMeters, isCarParkOpen, type CarPark, type Position } from '@garbi/shared';
import SquareParking from 'lucide-react-native/icons/square-parking';
import type { ReactNode } from 'react';
import { joinDetails } from '../../../i18n/join-details';
import { useI18n } from '../../../i18n/use-i18n';
import { useCurrentMinute } from '../../../runtime/use-current-minute';
import { ListItem } from '../../../ui/ListItem';
import { formatOpeningStatus } from '../../car-park/format-opening-status';

interface ReturnCarParkItemProps {
  carPark: CarPark;
  position: Position;
  /** Set for an option of the list. */
  isChecked?: boolean;
  onPress: () => void;
}

export function ReturnCarParkItem({
  carPark,
  position,
  isChecked,
  onPress,
}: ReturnCarParkItemProps): ReactNode {
  const { t, formatDistance } = useI18n();
  const now = useCurrentMinute();
  const isOpen = isCarParkOpen(carPark, now);
  const availability = isOpen
    ? t('carPark.freeChargerCount', { count: carPark.freeChargerCount })
    : formatOpeningStatus(t, carPark.openingHours, now);

  return (
    <ListItem
      icon={SquareParking}
      iconTone={isOpen && carPark.freeChargerCount > 0 ? 'primary' : 'neutral'}
      title={carPark.name}
      subtitle={joinDetails(formatDistance(calculateDistanceMeters(position, carPark)), availability)}
      isChecked={isChecked}
      onPress={onPress}
    />
  );
}
