import type { TripState } from '@garbi/shared';
import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { Clock } from '../adapters/clock';
import { CarParksService } from '../car-parks/car-parks.service';
import { Database, type Transaction } from '../database/database';
import { getSingleRow } from '../database/query-results';
import { trips, users, vehicles, type TripRow, type VehicleRow } from '../database/schema';
import { createNotFoundError } from '../http/api-error';

/** A trip and its vehicle, as they were when `transaction` locked their rows at `now`. */
export interface TripContext {
  transaction: Transaction;
  trip: TripRow;
  vehicle: VehicleRow;
  now: Date;
}

interface TripKey {
  tripId: string;
  /** When set, another rider's trip is not found. */
  userId?: string;
}

/** Serialises the requests, reports and jobs that act on one trip. */
@Injectable()
export class TripTransactionsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly carParks: CarParksService,
  ) {}

  /** Runs `callback` in a transaction that holds the row locks of the trip's rider, its vehicle and the trip. */
  async runTransaction<T>(key: TripKey, callback: (context: TripContext) => Promise<T>): Promise<T> {
    const result = await this.database.transaction(async (transaction) =>
      callback(await this.lockRows(transaction, key)),
    );
    this.carParks.clearCache();
    return result;
  }

  /** Like `runTransaction`, but does nothing when the trip has left `expectedState`. */
  runInState(
    tripId: string,
    expectedState: TripState,
    callback: (context: TripContext) => Promise<void>,
  ): Promise<void> {
    return this.runTransaction({ tripId }, async (context) => {
      if (context.trip.state === expectedState) await callback(context);
    });
  }

  private async lockRows(transaction: Transaction, { tripId, userId }: TripKey): Promise<TripContext> {
    const [rental] = await transaction
      .select({ vehicleId: trips.vehicleId })
      .from(trips)
      .innerJoin(users, eq(users.id, trips.userId))
      .where(and(eq(trips.id, tripId), userId === undefined ? undefined : eq(trips.userId, userId)))
      .for('no key update', { of: users });
    if (!rental) throw createNotFoundError('Trip', tripId);

    const vehicle = getSingleRow(
      await transaction.select().from(vehicles).where(eq(vehicles.id, rental.vehicleId)).for('no key update'),
    );
    const trip = getSingleRow(
      await transaction.select().from(trips).where(eq(trips.id, tripId)).for('no key update'),
    );
    return { transaction, trip, vehicle, now: this.clock.getNow() };
  }
}
