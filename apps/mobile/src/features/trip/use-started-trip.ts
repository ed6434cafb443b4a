import type { Trip } from '@garbi/shared';
import { useRiderStatus } from '../../api/me';
import { useLastDefined } from '../reservation/use-last-defined';
import { useTripSummaryRedirect } from './use-trip-summary-redirect';

/** Returns the rider's unlocked trip. When it ends, its summary opens, and its last state stays until then. */
export function useStartedTrip(pollIntervalMs?: number): Trip | undefined {
  const trip = useRiderStatus().data?.trip;
  useTripSummaryRedirect(pollIntervalMs);
  return useLastDefined(trip?.startAt ? trip : undefined);
}
