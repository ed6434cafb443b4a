import { ELIGIBILITY_REFUSALS, type Reservation, type Vehicle } from '@garbi/shared';
import type { ReactNode } from 'react';
import { hasErrorCode } from '../../api/errors';
import { useReserveVehicle } from '../../api/reservations';
import { useI18n } from '../../i18n/use-i18n';
import { navigateToCarPark } from '../../navigation/navigate';
import { Button } from '../../ui/Button';
import { InlineAlert } from '../../ui/InlineAlert';
import { RequestErrorAlert } from '../../ui/RequestErrorAlert';

interface ReserveAgainButtonProps {
  endedReservation: Reservation;
  vehicle: Vehicle;
}

export function ReserveAgainButton({ endedReservation, vehicle }: ReserveAgainButtonProps): ReactNode {
  const { t } = useI18n();
  const { mutate: reserveVehicle, isPending, error } = useReserveVehicle();
  const isSameVehicle = vehicle.id === endedReservation.vehicleId;

  function handleError(refusal: Error): void {
    const isExplainedByCarParkDetail = hasErrorCode(refusal, ...ELIGIBILITY_REFUSALS, 'car_park_closed');
    if (isExplainedByCarParkDetail) navigateToCarPark(endedReservation.carPark.id);
  }

  return (
    <>
      {hasErrorCode(error, 'vehicle_unavailable') ? (
        <InlineAlert tone="warning" message={t('carPark.refusals.vehicleTaken')} />
      ) : (
        <RequestErrorAlert error={error} />
      )}
      <Button
        label={t(isSameVehicle ? 'reservation.ended.reserveAgain' : 'reservation.ended.reserveOther', {
          plate: vehicle.plate,
        })}
        isLoading={isPending}
        onPress={() => reserveVehicle(vehicle.id, { onError: handleError })}
      />
    </>
  );
}
