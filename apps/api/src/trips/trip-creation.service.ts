import {
  calculateDistanceMeters,
  getTripRates,
  isWithinStartDistance,
  MAX_START_DISTANCE_METERS,
  type CreateTripRequest,
  type Insurance,
  type Position,
  type Trip,
} from '@garbi/shared';
import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { lockUser } from '../access/lock-user';
import { Clock } from '../adapters/clock';
import { Database, type Transaction } from '../database/database';
import { getSingleRow } from '../database/query-results';
import {
  carParks,
  reservations,
  trips,
  vehicles,
  type CarParkRow,
  type ReservationRow,
  type TripRow,
} from '../database/schema';
import { ApiError, createNotFoundError } from '../http/api-error';
import { getReservationState } from '../reservations/to-reservation';
import { recordTripEvent } from './record-trip-event';
import { TripQueriesService } from './trip-queries.service';

/** Locks the reservation's vehicle, which every change to a reservation does first, and then reads the reservation. */
async function lockReservation(
  transaction: Transaction,
  userId: string,
  reservationId: string,
): Promise<{ reservation: ReservationRow; carPark: CarParkRow }> {
  const isRequested = and(eq(reservations.id, reservationId), eq(reservations.userId, userId));
  const [row] = await transaction
    .select({ carPark: carParks })
    .from(reservations)
    .innerJoin(vehicles, eq(vehicles.id, reservations.vehicleId))
    .innerJoin(carParks, eq(carParks.id, reservations.carParkId))
    .where(isRequested)
    .for('no key update', { of: vehicles });
  if (!row) throw createNotFoundError('Reservation', reservationId);

  const reservation = getSingleRow(await transaction.select().from(reservations).where(isRequested));
  return { reservation, carPark: row.carPark };
}

function assertReservationActive(reservation: ReservationRow, now: Date): void {
  const state = getReservationState(reservation, now);
  if (state === 'active') return;
  throw new ApiError(
    state === 'expired' ? 'reservation_expired' : 'reservation_cancelled',
    `Reservation ${reservation.id} has state "${state}"; expected "active"`,
  );
}

function assertNearCarPark(position: Position, carPark: CarParkRow): void {
  if (isWithinStartDistance(position, carPark)) return;
  const distanceMeters = Math.round(calculateDistanceMeters(position, carPark));
  throw new ApiError(
    'too_far_from_car_park',
    `position is ${distanceMeters} m from car park ${carPark.id}; expected at most ${MAX_START_DISTANCE_METERS} m`,
    { distanceMeters },
  );
}

async function convertReservation(
  transaction: Transaction,
  reservation: ReservationRow,
  insurance: Insurance,
  now: Date,
): Promise<TripRow> {
  const { id: reservationId, userId, vehicleId, carParkId } = reservation;
  await transaction.update(vehicles).set({ state: 'in_trip' }).where(eq(vehicles.id, vehicleId));
  await transaction
    .update(reservations)
    .set({ state: 'converted' })
    .where(eq(reservations.id, reservationId));

  const trip = getSingleRow(
    await transaction
      .insert(trips)
      .values({
        userId,
        vehicleId,
        reservationId,
        insurance,
        ...getTripRates(reservation, insurance),
        startCarParkId: carParkId,
        state: 'unlocking',
        stateChangedAt: now,
        createdAt: now,
      })
      .returning(),
  );
  await recordTripEvent(transaction, { tripId: trip.id, type: 'created', createdAt: now });
  return trip;
}

@Injectable()
export class TripCreationService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly queries: TripQueriesService,
  ) {}

  /** Converts the reservation into an `unlocking` trip, or returns the trip into which it was converted. */
  async createTrip(userId: string, { reservationId, insurance, position }: CreateTripRequest): Promise<Trip> {
    const trip = await this.database.transaction(async (transaction) => {
      await lockUser(transaction, userId);
      const { reservation, carPark } = await lockReservation(transaction, userId, reservationId);
      if (reservation.state === 'converted') {
        return getSingleRow(
          await transaction.select().from(trips).where(eq(trips.reservationId, reservationId)),
        );
      }

      const now = this.clock.getNow();
      assertReservationActive(reservation, now);
      assertNearCarPark(position, carPark);
      return convertReservation(transaction, reservation, insurance, now);
    });
    return this.queries.getTrip(trip.id);
  }
}
