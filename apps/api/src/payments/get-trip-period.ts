import type { TripRow } from '../database/schema';

/** Returns the ISO 8601 instants of a billed trip. */
export function getTripPeriod({ id, state, startAt, endAt }: TripRow): { startAt: string; endAt: string } {
  if (!startAt || !endAt)
    throw new Error(`Trip ${id} has state "${state}"; expected a trip with startAt and endAt`);
  return { startAt: startAt.toISOString(), endAt: endAt.toISOString() };
}
