import { desc, eq, sql, type SQL } from 'drizzle-orm';
import { endCarParks, startCarParks } from '../car-parks/trip-car-parks';
import type { Database } from '../database/database';
import { mandates, payments, trips, vehicles } from '../database/schema';
import type { TripRecord } from './to-trip';

/** Returns the trips that match `condition`, latest `startAt` first. */
export function selectTripRecords(
  database: Database,
  condition: SQL | undefined,
  limit?: number,
): Promise<TripRecord[]> {
  const latestMaskedIban = database
    .select({ maskedIban: mandates.maskedIban })
    .from(payments)
    .leftJoin(mandates, eq(mandates.id, payments.mandateId))
    .where(eq(payments.tripId, trips.id))
    .orderBy(desc(payments.attemptNumber))
    .limit(1);

  const query = database
    .select({
      trip: trips,
      vehicle: vehicles,
      startCarPark: startCarParks,
      endCarPark: endCarParks,
      maskedIban: sql<string | null>`${latestMaskedIban}`,
    })
    .from(trips)
    .innerJoin(vehicles, eq(vehicles.id, trips.vehicleId))
    .innerJoin(startCarParks, eq(startCarParks.id, trips.startCarParkId))
    .leftJoin(endCarParks, eq(endCarParks.id, trips.endCarParkId))
    .where(condition)
    .orderBy(desc(trips.startAt), desc(trips.id));
  return limit === undefined ? query : query.limit(limit);
}
