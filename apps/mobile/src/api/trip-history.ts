import { tripPageSchema, tripSchema, type DisputeTripRequest, type Trip, type TripPage } from '@garbi/shared';
import {
  useInfiniteQuery,
  useMutation,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useRuntime } from '../runtime/runtime-context';
import { refreshSupportMessages } from './support';
import { storeTrip } from './trips';

export type TripHistoryQuery = UseInfiniteQueryResult<InfiniteData<TripPage>>;

export function useTripHistory(): TripHistoryQuery {
  const { api } = useRuntime();
  return useInfiniteQuery<TripPage, Error, InfiniteData<TripPage>, QueryKey, string | null>({
    queryKey: ['trip-history'],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.sendRequest(tripPageSchema, { url: '/trips', params: { cursor }, signal }),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    // The tab stays mounted, so subscribing again is what reloads it on each visit.
    subscribed: useIsFocused(),
    staleTime: 0,
  });
}

export function useDisputeTrip(tripId: string): UseMutationResult<Trip, Error, DisputeTripRequest> {
  const { api, queryClient } = useRuntime();
  const url = `/trips/${encodeURIComponent(tripId)}/dispute`;
  return useMutation({
    mutationFn: (data) => api.sendRequest(tripSchema, { method: 'POST', url, data }),
    onSuccess: (trip) => {
      storeTrip(queryClient, trip);
      void refreshSupportMessages(queryClient);
    },
  });
}
