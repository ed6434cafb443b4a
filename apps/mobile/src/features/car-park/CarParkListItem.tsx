import { calculateDistanceMeters, isCarParkOpen, type CarPark, type Position } from '@garbi/shared';
import SquareParking from 'lucide-react-native/icons/square-parking';
import type { ReactNode } from 'react';
import { joinDetails } from '../../i18n/join-details';
import { useI18n } from '../../i18n/use-i18n';
import { ListItem } from '../../ui/ListItem';
import { formatOpeningStatus } from './format-opening-status';

interface CarParkListItemProps {
  carPark: CarPark;
  /** The distance is measured from here. With `null`, none is shown. */
  origin: Position | null;
  now: Date;
  onSelect: (carPark: CarPark) => void;
}

export function CarParkListItem({ carPark, origin, now, onSelect }: CarParkListItemProps): ReactNode {
  const { t, formatDistance } = useI18n();
  const distanceText = origin && formatDistance(calculateDistanceMeters(origin, carPark));
  const isAvailable = carPark.availableCount > 0 && isCarParkOpen(carPark, now);

  return (
    <ListItem
      icon={SquareParking}
      title={carPark.name}
      subtitle={joinDetails(distanceText, formatOpeningStatus(t, carPark.openingHours, now))}
      badge={{
        label: t('carPark.motorbikeCount', { count: carPark.availableCount }),
        tone: isAvailable ? 'primary' : 'neutral',
      }}
      onPress={() => onSelect(carPark)}
    />
  );
}
