import type { Reservation } from '@garbi/shared';
import { useQueryClient } from '@tanstack/react-query';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useEffect, type ReactNode } from 'react';
import { refreshCarParks, useCarPark } from '../../api/car-parks';
import { useI18n } from '../../i18n/use-i18n';
import { navigateToMap } from '../../navigation/navigate';
import { Button } from '../../ui/Button';
import { IconPanel } from '../../ui/IconPanel';
import { InlineAlert } from '../../ui/InlineAlert';
import { QueryFallback } from '../../ui/QueryFallback';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { formatPlate } from './format-plate';
import { ReserveAgainButton } from './ReserveAgainButton';
import { VehicleCard } from './VehicleCard';

export function EndedReservation({ reservation }: { reservation: Reservation }): ReactNode {
  const { t, formatDate } = useI18n();
  const queryClient = useQueryClient();
  const carParkQuery = useCarPark(reservation.carPark.id);
  // The cached list predates the release of the reserved vehicle.
  const vehicles = carParkQuery.isFetchedAfterMount ? carParkQuery.data?.vehicles : undefined;
  const offeredVehicle = vehicles?.find(({ id }) => id === reservation.vehicleId) ?? vehicles?.[0];
  const carParkName = reservation.carPark.name;
  const reason = reservation.state === 'cancelled' ? 'cancelled' : 'expired';
  const description = t(`reservation.ended.${reason}.message`, {
    plate: formatPlate(reservation.vehicle),
    time: formatDate(reservation.expiresAt, 'time'),
  });

  // The countdown can end a moment before the API releases the vehicle.
  useEffect(() => {
    if (reservation.state !== 'active') void refreshCarParks(queryClient);
  }, [queryClient, reservation.state]);

  const footer = (
    <>
      {offeredVehicle && <ReserveAgainButton endedReservation={reservation} vehicle={offeredVehicle} />}
      <Button
        variant={offeredVehicle ? 'text' : 'primary'}
        label={t('common.backToMap')}
        onPress={navigateToMap}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <IconPanel icon={reason === 'expired' ? TimerOff : CalendarX} />
      <ScreenTitle
        title={t('reservation.ended.title')}
        accent={t(`reservation.ended.${reason}.accent`)}
        description={description}
        hasLineBreak
        isAnnounced
      />
      {!vehicles && <QueryFallback query={carParkQuery} placeholderHeights={[100]} />}
      {vehicles?.length === 0 && <InlineAlert message={t('reservation.ended.noVehicles', { carParkName })} />}
      {offeredVehicle && (
        <VehicleCard vehicle={offeredVehicle} caption={t('reservation.ended.availableAt', { carParkName })} />
      )}
    </Screen>
  );
}
