import type { Vehicle } from '@garbi/shared';
import { router } from 'expo-router';
import { useState } from 'react';
import { hasErrorCode } from '../../api/errors';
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
  const isReserving = mutation.isPending || mutation.isSuccess;
  const isChoiceMissing = chosenVehicleId !== undefined && chosenVehicleId !== selectedVehicle?.id;

  function selectVehicle(vehicleId: string): void {
    if (isReserving) return;
    mutation.reset();
    setChosenVehicleId(vehicleId);
  }

  function handleRefusal(error: Error): void {
    if (!hasErrorCode(error, 'mandate_not_active')) return;
    mutation.reset();
    router.push('/payment');
  }

  function reserveSelectedVehicle(): void {
    if (!selectedVehicle) return;
    setChosenVehicleId(selectedVehicle.id);
    mutation.mutate(selectedVehicle.id, { onSuccess: onReserved, onError: handleRefusal });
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
