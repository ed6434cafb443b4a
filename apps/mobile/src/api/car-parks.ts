import {
  carParkDetailSchema,
  carParkListSchema,
  type CarPark,
  type CarParkDetail,
  type Reservation,
} from '@garbi/shared';
import { useQuery, type QueryClient, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../runtime/runtime-context';
import { PERSISTED_QUERIES } from './query-keys';
import { usePollInterval } from './use-poll-interval';

const LIST_POLL_INTERVAL_MS = 15_000;
const DETAIL_POLL_INTERVAL_MS = 10_000;

const LIST_KEY = [PERSISTED_QUERIES.carParks, 'list'];

function getDetailKey(carParkId: string): QueryKey {
  return [PERSISTED_QUERIES.carParks, 'detail', carParkId];
}

export function useCarParks(): UseQueryResult<CarPark[]> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: LIST_KEY,
    queryFn: ({ signal }) => api.sendRequest(carParkListSchema, { url: '/car-parks', signal }),
    refetchInterval: usePollInterval(LIST_POLL_INTERVAL_MS),
  });
}

export function useCarPark(carParkId: string): UseQueryResult<CarParkDetail> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: getDetailKey(carParkId),
    queryFn: ({ signal }) => api.sendRequest(carParkDetailSchema, { url: `/car-parks/${carParkId}`, signal }),
    refetchInterval: usePollInterval(DETAIL_POLL_INTERVAL_MS),
  });
}

/** Reloads the list and every detail that is on screen. */
export function refreshCarParks(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [PERSISTED_QUERIES.carParks] });
}

/**
 * Lowers the cached count at once. It does not reload, because another API process may still answer with the
 * previous count.
 */
export async function removeReservedVehicle(
  queryClient: QueryClient,
  { carPark, vehicleId }: Reservation,
): Promise<void> {
  await queryClient.cancelQueries({ queryKey: [PERSISTED_QUERIES.carParks] });
  const detail = queryClient.setQueryData<CarParkDetail>(getDetailKey(carPark.id), (cachedDetail) => {
    if (!cachedDetail) return undefined;
    const vehicles = cachedDetail.vehicles.filter(({ id }) => id !== vehicleId);
    return { ...cachedDetail, vehicles, availableCount: vehicles.length };
  });
  queryClient.setQueryData<CarPark[]>(LIST_KEY, (carParks) =>
    carParks?.map((item) => {
      if (item.id !== carPark.id) return item;
      return { ...item, availableCount: detail?.availableCount ?? Math.max(0, item.availableCount - 1) };
    }),
  );
}
