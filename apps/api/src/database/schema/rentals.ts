import { INSURANCES, PAYMENT_STATES, RESERVATION_STATES, TRIP_END_SOURCES, TRIP_STATES } from '@garbi/shared';
import { TRIP_EVENT_TYPES } from '@garbi/shared/admin/trip-events';
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { WITH_TIME_ZONE } from './columns';
import { carParks, vehicles } from './fleet';
import { users } from './users';

export const reservationStateEnum = pgEnum('reservation_state', RESERVATION_STATES);
export const insuranceEnum = pgEnum('insurance', INSURANCES);
export const tripStateEnum = pgEnum('trip_state', TRIP_STATES);
export const tripEndSourceEnum = pgEnum('trip_end_source', TRIP_END_SOURCES);
export const paymentStateEnum = pgEnum('payment_state', PAYMENT_STATES);

const rentalColumns = {
  id: uuid().primaryKey().defaultRandom(),
  userId: uuid()
    .notNull()
    .references(() => users.id),
  vehicleId: uuid()
    .notNull()
    .references(() => vehicles.id),
  perMinuteCents: integer().notNull(),
  createdAt: timestamp(WITH_TIME_ZONE).notNull(),
};

export const reservations = pgTable(
  'reservations',
  {
    ...rentalColumns,
    carParkId: uuid()
      .notNull()
      .references(() => carParks.id),
    state: reservationStateEnum().notNull(),
    fullInsuranceCentsPerMinute: integer().notNull(),
    expiresAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  (table) => [
    uniqueIndex('reservations_active_user_unique')
      .on(table.userId)
      .where(sql`state = 'active'`),
    uniqueIndex('reservations_active_vehicle_unique')
      .on(table.vehicleId)
      .where(sql`state = 'active'`),
    index().on(table.userId, table.createdAt),
  ],
);
export type ReservationRow = typeof reservations.$inferSelect;

const IS_UNFINISHED = sql`state in ('unlocking', 'active', 'ending')`;

export const trips = pgTable(
  'trips',
  {
    ...rentalColumns,
    reservationId: uuid()
      .notNull()
      .unique('trips_reservation_id_unique')
      .references(() => reservations.id),
    state: tripStateEnum().notNull(),
    stateChangedAt: timestamp(WITH_TIME_ZONE).notNull(),
    insurance: insuranceEnum().notNull(),
    insuranceCentsPerMinute: integer().notNull(),
    startCarParkId: uuid()
      .notNull()
      .references(() => carParks.id),
    endCarParkId: uuid().references(() => carParks.id),
    startAt: timestamp(WITH_TIME_ZONE),
    endAt: timestamp(WITH_TIME_ZONE),
    endSource: tripEndSourceEnum(),
    minutes: integer().notNull().default(0),
    totalCents: integer().notNull().default(0),
    paymentState: paymentStateEnum().notNull().default('pending'),
    /** The first unlock command. Only a report taken from then on can start the trip. */
    unlockRequestedAt: timestamp(WITH_TIME_ZONE),
    failedUnlockCount: integer().notNull().default(0),
    disputedAt: timestamp(WITH_TIME_ZONE),
  },
  (table) => [
    uniqueIndex('trips_unfinished_user_unique').on(table.userId).where(IS_UNFINISHED),
    uniqueIndex('trips_unfinished_vehicle_unique').on(table.vehicleId).where(IS_UNFINISHED),
    index().on(table.userId, table.startAt, table.id),
    index().on(table.vehicleId, table.startAt),
    index().on(table.createdAt, table.id),
    index().on(table.endAt, table.id),
    index().on(table.state, table.createdAt, table.id),
    index('trips_dispute_queue_index')
      .on(table.disputedAt, table.id)
      .where(sql`state = 'disputed'`),
    index('trips_unfinished_index').on(table.createdAt, table.id).where(IS_UNFINISHED),
    index('trips_failed_payment_index')
      .on(table.createdAt, table.id)
      .where(sql`payment_state = 'failed'`),
    check(
      'trips_total_matches_rates',
      sql`total_cents = minutes * (per_minute_cents + insurance_cents_per_minute)`,
    ),
  ],
);
export type TripRow = typeof trips.$inferSelect;

export const tripEvents = pgTable(
  'trip_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    tripId: uuid()
      .notNull()
      .references(() => trips.id),
    type: text({ enum: TRIP_EVENT_TYPES }).notNull(),
    /** A code that qualifies `type`, such as the refusal of a `finish_refused` event. Never personal data. */
    detail: text(),
    createdAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  (table) => [index().on(table.tripId)],
);
