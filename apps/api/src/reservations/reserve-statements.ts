import { and, eq, exists, isNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../database/database';
import type { PreparedStatement } from '../database/prepared-statement';
import {
  carParks,
  licences,
  reservations,
  users,
  vehicles,
  type CarParkRow,
  type LicenceRow,
  type ReservationRow,
  type UserRow,
  type VehicleRow,
} from '../database/schema';
import { matchReservableVehicles } from '../vehicles/availability';
import { rentedVehicleColumns, type RentedVehicleRow } from '../vehicles/to-vehicle';

/** Everything that decides whether a rider may reserve a vehicle. */
export interface ReserveContext {
  user: Pick<UserRow, 'birthDate' | 'verification' | 'mandateStatus'>;
  licence: Pick<LicenceRow, 'category' | 'expiry'> | null;
  hasRental: boolean;
  vehicle: RentedVehicleRow & Pick<VehicleRow, 'state'>;
  carPark: CarParkRow | null;
}

export type ContextStatement = PreparedStatement<{ userId: string; vehicleId: string }, ReserveContext>;

export function prepareContextStatement(database: Database): ContextStatement {
  const heldVehicles = alias(vehicles, 'held_vehicles');
  const heldVehicleQuery = database
    .select({ id: heldVehicles.id })
    .from(heldVehicles)
    .where(eq(heldVehicles.currentUserId, users.id));

  return database
    .select({
      user: {
        birthDate: users.birthDate,
        verification: users.verification,
        mandateStatus: users.mandateStatus,
      },
      licence: { category: licences.category, expiry: licences.expiry },
      hasRental: exists(heldVehicleQuery).mapWith(Boolean),
      vehicle: { ...rentedVehicleColumns, state: vehicles.state },
      carPark: carParks,
    })
    .from(users)
    .leftJoin(licences, eq(licences.userId, users.id))
    .innerJoin(vehicles, eq(vehicles.id, sql.placeholder('vehicleId')))
    .leftJoin(carParks, eq(carParks.id, vehicles.carParkId))
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('select_reserve_context');
}

export type NewReservation = Omit<ReservationRow, 'id' | 'state'>;
export type InsertStatement = PreparedStatement<NewReservation, ReservationRow>;

/**
 * The statement assigns the vehicle to the rider and inserts the reservation. It returns no row when the vehicle is
 * not reservable, and raises a unique violation when the rider already has a vehicle.
 */
export function prepareInsertStatement(database: Database): InsertStatement {
  const lockedUser = database.$with('locked_user').as(
    database
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, sql.placeholder('userId')), isNull(users.deletedAt)))
      .for('no key update'),
  );
  const reservedVehicle = database.$with('reserved_vehicle').as(
    database
      .update(vehicles)
      .set({ state: 'reserved', currentUserId: lockedUser.id })
      .from(lockedUser)
      .where(
        and(
          eq(vehicles.id, sql.placeholder('vehicleId')),
          eq(vehicles.carParkId, sql.placeholder('carParkId')),
          eq(vehicles.state, 'available'),
          matchReservableVehicles(sql.placeholder('createdAt')),
        ),
      )
      .returning({ id: vehicles.id, carParkId: vehicles.carParkId, currentUserId: vehicles.currentUserId }),
  );
  const newRow = database
    .select({
      id: sql`gen_random_uuid()`.as('id'),
      userId: reservedVehicle.currentUserId,
      vehicleId: reservedVehicle.id,
      perMinuteCents: sql`${sql.placeholder('perMinuteCents')}`.as('per_minute_cents'),
      createdAt: sql`${sql.placeholder('createdAt')}`.as('created_at'),
      carParkId: reservedVehicle.carParkId,
      state: sql`'active'`.as('state'),
      fullInsuranceCentsPerMinute: sql`${sql.placeholder('fullInsuranceCentsPerMinute')}`.as(
        'full_insurance_cents_per_minute',
      ),
      expiresAt: sql`${sql.placeholder('expiresAt')}`.as('expires_at'),
    })
    .from(reservedVehicle);

  return database
    .with(lockedUser, reservedVehicle)
    .insert(reservations)
    .select(newRow)
    .returning()
    .prepare('insert_reservation');
}
