import type { TripSummary } from '@garbi/shared/admin/trips';
import { eq, type SQL } from 'drizzle-orm';
import { endCarParks } from '../../car-parks/trip-car-parks';
import type { Database } from '../../database/database';
import { PAGE_QUERY_LIMIT } from '../../database/pagination';
import { carParks, trips, users, vehicles } from '../../database/schema';
import { riderReferenceColumns } from '../riders/rider-reference-columns';
import { selectInstant, selectNullableInstant } from '../select-instant';

/** Returns at most `PAGE_QUERY_LIMIT` trips. */
export function selectTripSummaries(
  database: Database,
  condition: SQL | undefined,
  order: SQL[],
): Promise<TripSummary[]> {
  return database
    .select({
      id: trips.id,
      state: trips.state,
      rider: riderReferenceColumns,
      plate: vehicles.plate,
      startCarParkName: carParks.name,
      endCarParkName: endCarParks.name,
      createdAt: selectInstant(trips.createdAt),
      startAt: selectNullableInstant(trips.startAt),
      endAt: selectNullableInstant(trips.endAt),
      disputedAt: selectNullableInstant(trips.disputedAt),
      minutes: trips.minutes,
      totalCents: trips.totalCents,
      paymentState: trips.paymentState,
    })
    .from(trips)
    .innerJoin(users, eq(users.id, trips.userId))
    .innerJoin(vehicles, eq(vehicles.id, trips.vehicleId))
    .innerJoin(carParks, eq(carParks.id, trips.startCarParkId))
    .leftJoin(endCarParks, eq(endCarParks.id, trips.endCarParkId))
    .where(condition)
    .orderBy(...order)
    .limit(PAGE_QUERY_LIMIT);
}
