import { tripDetailSchema, type TripDetail } from '@garbi/shared/admin/trips';
import type { UseQueryResult } from '@tanstack/react-query';
import { POLL_INTERVAL_MS, useApiQuery } from '../../api/use-api-query';

export function useTrip(tripId: string): UseQueryResult<TripDetail> {
  return useApiQuery(tripDetailSchema, `/admin/trips/${tripId}`, { refetchInterval: POLL_INTERVAL_MS });
}
