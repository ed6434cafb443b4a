import type { Vehicle } from '@garbi/shared';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { hasErrorCode } from '../../api/errors';
import { useRiderStatus } from '../../api/me';
import { useReserveVehicle } from '../../api/reservations';

export interface ReserveForm {
  /** The rider's choice, or the first vehicle, which has the highest battery. */
  selectedVehicle: Vehicle | undefined;
  /** The rider's choice is no longer available, so `selectedVehicle` is another one. */
  isSelectionReplaced: boolean;
  isReserving: boolean;
  error: Error | null;
  selectVehicle: (vehicleId: string) => void;
  reserveSelectedVehicle: () => void;
}

export function useReserveForm(vehicles: readonly Vehicle[], onReserved: () => void): ReserveForm {
  const mutation = useReserveVehicle();
  const [chosenVehicleId, setChosenVehicleId] = useState<string>();
  const selectedVehicle = vehicles.find(({ id }) => id === chosenVehicleId) ?? vehicles[0];
  // A request whose response was lost may have succeeded, which the reloaded status then shows.
  const reservedVehicleId = useRiderStatus().data?.reservation?.vehicleId;
  const hasReserved = mutation.isSuccess || (mutation.isError && mutation.variables === reservedVehicleId);
  const isReserving = mutation.isPending || hasReserved;
  const isChoiceMissing = chosenVehicleId !== undefined && chosenVehicleId !== selectedVehicle?.id;

  const handleReserved = useEffectEvent(onReserved);
  useEffect(() => {
    if (hasReserved) handleReserved();
  }, [hasReserved]);

  function selectVehicle(vehicleId: string): void {
    if (isReserving) return;
    mutation.reset();
    setChosenVehicleId(vehicleId);
  }

  function handleRefusal(error: Error): void {
    if (!hasErrorCode(error, 'mandate_not_active')) return;
    mutation.reset();
    router.navigate('/payment');
  }

  function reserveSelectedVehicle(): void {
    if (!selectedVehicle) return;
    setChosenVehicleId(selectedVehicle.id);
    mutation.mutate(selectedVehicle.id, { onError: handleRefusal });
  }

  return {
    selectedVehicle,
    isSelectionReplaced: isChoiceMissing && selectedVehicle !== undefined && !isReserving,
    isReserving,
    error: mutation.error,
    selectVehicle,
    reserveSelectedVehicle,
  };
}
