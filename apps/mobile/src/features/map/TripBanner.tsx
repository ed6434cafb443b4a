import { formatTimer, type Trip } from '@garbi/shared';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Motorbike from 'lucide-react-native/icons/motorbike';
import type { ReactNode } from 'react';
import { joinDetails } from '../../i18n/join-details';
import { useI18n } from '../../i18n/use-i18n';
import { ActiveRentalBanner } from '../../ui/ActiveRentalBanner';
import { useTripMeter } from '../trip/use-trip-meter';

export function TripBanner({ trip, onPress }: { trip: Trip; onPress: () => void }): ReactNode {
  const { t, formatCents } = useI18n();
  const { elapsedSeconds, totalCents } = useTripMeter(trip);
  const { plate } = trip.vehicle;

  if (trip.state === 'unlocking') {
    const title = t('map.banner.unlocking', { plate });
    return (
      <ActiveRentalBanner icon={LockOpen} title={title} subtitle={trip.startCarPark.name} onPress={onPress} />
    );
  }
  return (
    <ActiveRentalBanner
      icon={Motorbike}
      title={t(trip.state === 'ending' ? 'map.banner.ending' : 'trip.active.status')}
      subtitle={joinDetails(plate, formatCents(totalCents))}
      timerText={formatTimer(elapsedSeconds)}
      onPress={onPress}
    />
  );
}
