import { walkingRouteSchema, type Position, type WalkingRoute } from '@garbi/shared';
import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../runtime/runtime-context';
import { useIsOnline } from '../runtime/use-is-online';

/** About 10 m, so that GPS noise requests no new route. */
const COORDINATE_DECIMALS = 4;

function formatPosition({ lat, lon }: Position): string {
  return `${lat.toFixed(COORDINATE_DECIMALS)},${lon.toFixed(COORDINATE_DECIMALS)}`;
}

export function useWalkingRoute(
  origin: Position | null,
  destination: Position,
): UseQueryResult<WalkingRoute> {
  const { api } = useRuntime();
  const isOnline = useIsOnline();
  const params = origin && { from: formatPosition(origin), to: formatPosition(destination) };
  return useQuery({
    queryKey: ['walking-route', params],
    queryFn: params ? () => api.sendRequest(walkingRouteSchema, { url: '/route', params }) : skipToken,
    // Offline, the previous route would stay on screen however far the rider walks.
    placeholderData: params && isOnline ? keepPreviousData : undefined,
    staleTime: Infinity,
    gcTime: 0,
  });
}
