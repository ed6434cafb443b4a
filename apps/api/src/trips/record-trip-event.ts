import type { TripEventType } from '@garbi/shared/admin/trip-events';
import type { QueryExecutor } from '../database/database';
import { tripEvents } from '../database/schema';

interface TripEvent {
  tripId: string;
  type: TripEventType;
  detail?: string | null;
  createdAt: Date;
}

/** Pass the transaction of the change as `executor`, so that both commit or neither does. */
export async function recordTripEvent(executor: QueryExecutor, event: TripEvent): Promise<void> {
  await executor.insert(tripEvents).values(event);
}
