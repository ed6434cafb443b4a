import { BILLED_TRIP_STATES } from '@garbi/shared';
import { and, eq, inArray, ne } from 'drizzle-orm';
import type { QueryExecutor } from '../database/database';
import { trips } from '../database/schema';

export async function hasUnpaidTrips(executor: QueryExecutor, userId: string): Promise<boolean> {
  const unpaidTripCount = await executor.$count(
    trips,
    and(
      eq(trips.userId, userId),
      inArray(trips.state, BILLED_TRIP_STATES),
      ne(trips.paymentState, 'confirmed'),
    ),
  );
  return unpaidTripCount > 0;
}
