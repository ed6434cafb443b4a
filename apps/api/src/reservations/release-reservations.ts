import { and, eq, inArray, lte, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database, QueryExecutor } from '../database/database';
import type { PreparedStatement } from '../database/prepared-statement';
import { carParks, reservations, vehicles } from '../database/schema';
import { buildParkedState } from '../vehicles/availability';
import { rentedVehicleColumns } from '../vehicles/to-vehicle';
import type { ReservationRecord } from './to-reservation';

/** A literal, because the generic plan of a prepared statement cannot match a parameter to a partial index. */
const IS_ACTIVE = sql`${reservations.state} = 'active'`;

/** Builds one statement that moves the active reservations matching `condition` to `state` and frees their vehicles. */
function buildReleaseQuery(executor: QueryExecutor, state: 'cancelled' | 'expired' | SQL, condition: SQL) {
  const idsWithLockedVehicle = executor
    .select({ id: reservations.id })
    .from(reservations)
    .innerJoin(vehicles, eq(vehicles.id, reservations.vehicleId))
    .where(and(IS_ACTIVE, condition))
    .orderBy(vehicles.id)
    .for('update', { of: vehicles });

  const reservation = executor.$with('reservation').as(
    executor
      .update(reservations)
      .set({ state })
      .where(and(IS_ACTIVE, inArray(reservations.id, idsWithLockedVehicle)))
      .returning(),
  );
  const vehicle = executor
    .$with('vehicle')
    .as(
      executor
        .update(vehicles)
        .set({ state: buildParkedState(), currentUserId: null })
        .from(reservation)
        .where(eq(vehicles.id, reservation.vehicleId))
        .returning(rentedVehicleColumns),
    );
  const carPark = alias(carParks, 'carPark');

  return executor
    .with(reservation, vehicle)
    .select()
    .from(reservation)
    .innerJoin(vehicle, eq(vehicle.id, reservation.vehicleId))
    .innerJoin(carPark, eq(carPark.id, reservation.carParkId));
}

export async function expireReservations(database: Database, now: Date): Promise<void> {
  await buildReleaseQuery(database, 'expired', lte(reservations.expiresAt, now));
}

/** A reservation that has reached `expiresAt` is released as expired, which is what its rider already sees. */
export async function cancelReservations(executor: QueryExecutor, condition: SQL, now: Date): Promise<void> {
  const state = sql`(case when ${lte(reservations.expiresAt, now)} then 'expired' else 'cancelled' end)::reservation_state`;
  await buildReleaseQuery(executor, state, condition);
}

export type CancelStatement = PreparedStatement<
  { reservationId: string; userId: string; now: Date },
  ReservationRecord
>;

/** The statement returns no row unless the reservation is the rider's and is active at `now`. */
export function prepareCancelStatement(database: Database): CancelStatement {
  const condition = sql`
    ${reservations.id} = ${sql.placeholder('reservationId')}
    and ${reservations.userId} = ${sql.placeholder('userId')}
    and ${reservations.expiresAt} > ${sql.placeholder('now')}
  `;
  return buildReleaseQuery(database, 'cancelled', condition).prepare('cancel_reservation');
}
