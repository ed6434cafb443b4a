import { UNFINISHED_TRIP_STATES } from '@garbi/shared';
import { and, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { endCarParks, startCarParks } from '../car-parks/trip-car-parks';
import type { Database } from '../database/database';
import type { PreparedStatement } from '../database/prepared-statement';
import { mandates, payments, trips, vehicles } from '../database/schema';
import type { TripRecord } from './to-trip';

/** The reads that every phone repeats during a trip. */
export interface TripStatements {
  tripById: PreparedStatement<{ tripId: string }, TripRecord>;
  unfinishedTrip: PreparedStatement<{ userId: string }, TripRecord>;
}

function buildTripQuery(database: Database, condition: SQL | undefined) {
  const latestMaskedIban = database
    .select({ maskedIban: mandates.maskedIban })
    .from(payments)
    .leftJoin(mandates, eq(mandates.id, payments.mandateId))
    .where(eq(payments.tripId, trips.id))
    .orderBy(desc(payments.attemptNumber))
    .limit(1);

  return database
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
}

/** Returns the trips that match `condition`, latest `startAt` first. */
export function selectTripRecords(
  database: Database,
  condition: SQL | undefined,
  limit?: number,
): Promise<TripRecord[]> {
  const query = buildTripQuery(database, condition);
  return limit === undefined ? query : query.limit(limit);
}

export function prepareTripStatements(database: Database): TripStatements {
  const isUnfinishedTrip = and(
    eq(trips.userId, sql.placeholder('userId')),
    inArray(trips.state, UNFINISHED_TRIP_STATES),
  );
  return {
    tripById: buildTripQuery(database, eq(trips.id, sql.placeholder('tripId'))).prepare('select_trip'),
    unfinishedTrip: buildTripQuery(database, isUnfinishedTrip).prepare('select_unfinished_trip'),
  };
}
