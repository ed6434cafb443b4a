import { reservationSchema, type Reservation } from '@garbi/shared';
import {
  skipToken,
  useMutation,
  useQuery,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useRuntime } from '../runtime/runtime-context';
import type { ApiClient } from './api-client';
import { refreshCarParks, removeReservedVehicle } from './car-parks';
import { refreshMe, updateRiderStatus } from './me';

interface VehicleChange {
  reservationId: string;
  newVehicleId: string;
}

function reserveVehicle(api: ApiClient, vehicleId: string): Promise<Reservation> {
  return api.sendRequest(reservationSchema, { method: 'POST', url: '/reservations', data: { vehicleId } });
}

function cancelReservation(api: ApiClient, reservationId: string): Promise<Reservation> {
  return api.sendRequest(reservationSchema, { method: 'POST', url: `/reservations/${reservationId}/cancel` });
}

async function storeNewReservation(queryClient: QueryClient, reservation: Reservation): Promise<void> {
  void notificationAsync(NotificationFeedbackType.Success);
  await updateRiderStatus(queryClient, { reservation, trip: null });
  await removeReservedVehicle(queryClient, reservation);
}

/** A refusal means that the cache was outdated, and a request without a response may have taken effect. */
function refreshAfterFailure(queryClient: QueryClient): void {
  void refreshMe(queryClient);
  void refreshCarParks(queryClient);
}

export function useReservation(reservationId: string | undefined): UseQueryResult<Reservation> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['reservation', reservationId],
    queryFn: reservationId
      ? () => api.sendRequest(reservationSchema, { url: `/reservations/${reservationId}` })
      : skipToken,
  });
}

/** The mutation's variable is the vehicle's ID. */
export function useReserveVehicle(): UseMutationResult<Reservation, Error, string> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (vehicleId) => reserveVehicle(api, vehicleId),
    onSuccess: (reservation) => storeNewReservation(queryClient, reservation),
    onError: () => refreshAfterFailure(queryClient),
  });
}

/** Also cancels the reservation's `unlocking` trip. `onCancelled` runs even if the caller has unmounted. */
export function useCancelReservation(
  reservationId: string,
  onCancelled: () => void,
): UseMutationResult<Reservation, Error, void> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: () => cancelReservation(api, reservationId),
    onSuccess: async () => {
      await updateRiderStatus(queryClient, { reservation: null, trip: null });
      void refreshCarParks(queryClient);
      onCancelled();
    },
    onError: () => refreshAfterFailure(queryClient),
  });
}

/** Cancels a reservation and reserves another vehicle. */
export function useChangeVehicle(): UseMutationResult<Reservation, Error, VehicleChange> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: async ({ reservationId, newVehicleId }) => {
      await cancelReservation(api, reservationId);
      return reserveVehicle(api, newVehicleId);
    },
    onSuccess: (reservation) => storeNewReservation(queryClient, reservation),
    onError: () => refreshAfterFailure(queryClient),
  });
}
