import { formatTimer, type Position, type Reservation } from '@garbi/shared';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { joinDetails } from '../../i18n/join-details';
import { useI18n } from '../../i18n/use-i18n';
import { ActiveRentalBanner } from '../../ui/ActiveRentalBanner';
import { formatWalkingTime } from '../car-park/format-walking-time';
import { useRemainingSeconds } from '../reservation/use-remaining-seconds';

interface ReservationBannerProps {
  reservation: Reservation;
  riderPosition: Position | null;
  onPress: () => void;
}

export function ReservationBanner({
  reservation,
  riderPosition,
  onPress,
}: ReservationBannerProps): ReactNode {
  const i18n = useI18n();
  const remainingSeconds = useRemainingSeconds(reservation);

  const { vehicle, carPark } = reservation;
  return (
    <ActiveRentalBanner
      icon={Footprints}
      title={i18n.t('map.banner.reservation', { plate: vehicle.plate })}
      subtitle={joinDetails(carPark.name, riderPosition && formatWalkingTime(i18n, riderPosition, carPark))}
      timerText={formatTimer(remainingSeconds)}
      onPress={onPress}
    />
  );
}
