import type { Position } from '@garbi/shared';
import { router } from 'expo-router';
import IdCard from 'lucide-react-native/icons/id-card';
import Landmark from 'lucide-react-native/icons/landmark';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactNode } from 'react';
import { useRiderStatus } from '../../api/me';
import { useI18n } from '../../i18n/use-i18n';
import { navigateToCarPark } from '../../navigation/navigate';
import { getResumeRoute } from '../../navigation/resume-route';
import { ActiveRentalBanner } from '../../ui/ActiveRentalBanner';
import { ReservationBanner } from './ReservationBanner';
import { TripBanner } from './TripBanner';
import { useRecentlyExpiredReservation } from './use-recently-expired-reservation';

/** Leads back to the rider's trip, reservation or unfinished sign-up step. Renders nothing without one. */
export function MapBanner({ riderPosition }: { riderPosition: Position | null }): ReactNode {
  const { t } = useI18n();
  const { data: riderStatus } = useRiderStatus();
  const expiredReservation = useRecentlyExpiredReservation();
  if (!riderStatus) return null;

  const { trip, reservation, verification, mandateStatus } = riderStatus;
  const route = getResumeRoute(riderStatus) ?? '/payment';
  function openRoute(): void {
    router.navigate(route);
  }

  if (trip) return <TripBanner trip={trip} onPress={openRoute} />;
  if (expiredReservation) {
    const { carPark } = expiredReservation;
    return (
      <ActiveRentalBanner
        icon={TimerOff}
        title={t('map.banner.expired.title')}
        subtitle={t('map.banner.expired.subtitle', { carParkName: carPark.name })}
        onPress={() => navigateToCarPark(carPark.id)}
      />
    );
  }
  if (reservation)
    return <ReservationBanner reservation={reservation} riderPosition={riderPosition} onPress={openRoute} />;
  if (verification !== 'approved') {
    return (
      <ActiveRentalBanner
        icon={IdCard}
        title={t(`map.banner.${verification}.title`)}
        subtitle={t(`map.banner.${verification}.subtitle`)}
        onPress={openRoute}
      />
    );
  }
  if (mandateStatus === 'active') return null;
  return (
    <ActiveRentalBanner
      icon={Landmark}
      title={t(`map.banner.mandate.${mandateStatus}.title`)}
      subtitle={t(`map.banner.mandate.${mandateStatus}.subtitle`)}
      onPress={openRoute}
    />
  );
}
