import type { TripState } from '@garbi/shared';
import type { TripRow } from '../database/schema';
import { ApiError } from '../http/api-error';

export function assertTripState(
  trip: Pick<TripRow, 'id' | 'state'>,
  expectedStates: readonly TripState[],
): void {
  if (expectedStates.includes(trip.state)) return;
  throw new ApiError(
    'invalid_trip_state',
    `Trip ${trip.id} has state "${trip.state}"; expected one of: ${expectedStates.join(', ')}`,
  );
}
