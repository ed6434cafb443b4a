import { tripSchema, type CreateTripRequest, type Trip } from '@garbi/shared';
import {
  useMutation,
  useQuery,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRuntime } from '../runtime/runtime-context';
import { refreshCarParks } from './car-parks';
import { refreshMe, updateRiderStatus } from './me';
import { usePollInterval } from './use-poll-interval';

/** Longer than the 15 s for which the API waits for the vehicle. */
const UNLOCK_TIMEOUT_MS = 20_000;

function getTripKey(tripId: string): string[] {
  return ['trip', tripId];
}

export function storeTrip(queryClient: QueryClient, trip: Trip): void {
  queryClient.setQueryData(getTripKey(trip.id), trip);
}

export function useTrip(tripId: string, pollIntervalMs?: number): UseQueryResult<Trip> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: getTripKey(tripId),
    queryFn: () => api.sendRequest(tripSchema, { url: `/trips/${encodeURIComponent(tripId)}` }),
    refetchInterval: usePollInterval(pollIntervalMs),
  });
}

export function useCreateTrip(): UseMutationResult<Trip, Error, CreateTripRequest> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (data) => api.sendRequest(tripSchema, { method: 'POST', url: '/trips', data }),
    onSuccess: (trip) => updateRiderStatus(queryClient, { reservation: null, trip }),
    onError: () => void refreshMe(queryClient),
  });
}

/** The mutation's variable is the trip's ID. */
export function useUnlockTrip(): UseMutationResult<Trip, Error, string> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (tripId) =>
      api.sendRequest(tripSchema, {
        method: 'POST',
        url: `/trips/${tripId}/unlock`,
        timeout: UNLOCK_TIMEOUT_MS,
      }),
    onSuccess: (trip) => updateRiderStatus(queryClient, { trip }),
    onError: () => void refreshMe(queryClient),
  });
}

export function useFinishTrip(tripId: string): UseMutationResult<Trip, Error, void> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: () => api.sendRequest(tripSchema, { method: 'POST', url: `/trips/${tripId}/finish` }),
    onSuccess: async (trip) => {
      const isLocking = trip.state === 'ending';
      if (!isLocking) storeTrip(queryClient, trip);
      await updateRiderStatus(queryClient, { trip: isLocking ? trip : null });
      void refreshCarParks(queryClient);
    },
    onError: () => void refreshMe(queryClient),
  });
}
