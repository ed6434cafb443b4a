import { BILLED_TRIP_STATES, calculateTripCost } from '@garbi/shared';
import { and, eq, inArray } from 'drizzle-orm';
import { endCarParks } from '../car-parks/trip-car-parks';
import type { Database } from '../database/database';
import { carParks, trips, vehicles } from '../database/schema';
import type { ExportRow } from './create-csv-file';
import { AMOUNT_COLUMNS, createAmountCells, selectTimeCell } from './export-cells';
import { EXPORT_BATCH_SIZE, readInBatches, selectCursorTime, type Period } from './read-in-batches';

export const TRIP_COLUMNS = [
  'trip_id',
  'rider_id',
  'plate',
  'start_time',
  'end_time',
  'start_car_park',
  'end_car_park',
  'state',
  'payment_state',
  'insurance',
  'minutes',
  'riding_eur',
  'insurance_eur',
  ...AMOUNT_COLUMNS,
] as const;

/** Yields the billed trips that ended in `period`, oldest first. */
export async function* generateTripRows(
  database: Database,
  period: Period,
): AsyncGenerator<ExportRow<typeof TRIP_COLUMNS>[]> {
  const tripBatches = readInBatches(period, {
    time: trips.endAt,
    id: trips.id,
    loadBatch: (condition) =>
      database
        .select({
          id: trips.id,
          userId: trips.userId,
          state: trips.state,
          paymentState: trips.paymentState,
          insurance: trips.insurance,
          minutes: trips.minutes,
          perMinuteCents: trips.perMinuteCents,
          insuranceCentsPerMinute: trips.insuranceCentsPerMinute,
          totalCents: trips.totalCents,
          startTime: selectTimeCell(trips.startAt),
          endTime: selectTimeCell(trips.endAt),
          cursorTime: selectCursorTime(trips.endAt),
          plate: vehicles.plate,
          startCarParkName: carParks.name,
          endCarParkName: endCarParks.name,
        })
        .from(trips)
        .innerJoin(vehicles, eq(vehicles.id, trips.vehicleId))
        .innerJoin(carParks, eq(carParks.id, trips.startCarParkId))
        .leftJoin(endCarParks, eq(endCarParks.id, trips.endCarParkId))
        .where(and(condition, inArray(trips.state, BILLED_TRIP_STATES)))
        .orderBy(trips.endAt, trips.id)
        .limit(EXPORT_BATCH_SIZE),
  });

  for await (const batch of tripBatches) {
    yield batch.map((trip) => {
      const { ridingCents, insuranceCents } = calculateTripCost(trip.minutes, trip);
      return {
        trip_id: trip.id,
        rider_id: trip.userId,
        plate: trip.plate,
        start_time: trip.startTime,
        end_time: trip.endTime,
        start_car_park: trip.startCarParkName,
        end_car_park: trip.endCarParkName,
        state: trip.state,
        payment_state: trip.paymentState,
        insurance: trip.insurance,
        minutes: trip.minutes,
        riding_eur: ridingCents / 100,
        insurance_eur: insuranceCents / 100,
        ...createAmountCells(trip.totalCents),
      };
    });
  }
}
