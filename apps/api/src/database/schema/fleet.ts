import { DEFAULT_GEOFENCE_RADIUS_METERS, VEHICLE_STATES } from '@garbi/shared';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { WITH_TIME_ZONE } from './columns';
import { users } from './users';

export const carParks = pgTable('car_parks', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull().unique(),
  address: text().notNull(),
  lat: doublePrecision().notNull(),
  lon: doublePrecision().notNull(),
  openingHours: text().notNull(),
  accessNotes: text().notNull(),
  chargerCount: integer().notNull(),
  geofenceRadiusMeters: integer().notNull().default(DEFAULT_GEOFENCE_RADIUS_METERS),
});
export type CarParkRow = typeof carParks.$inferSelect;

export const vehicleStateEnum = pgEnum('vehicle_state', VEHICLE_STATES);

export const vehicles = pgTable(
  'vehicles',
  {
    id: uuid().primaryKey().defaultRandom(),
    plate: text().notNull().unique(),
    /** `null` from the start of a trip until it completes. */
    carParkId: uuid().references(() => carParks.id),
    state: vehicleStateEnum().notNull(),
    /** Unique, which limits a rider to one vehicle across reservations and trips. */
    currentUserId: uuid()
      .unique('vehicles_current_user_id_unique')
      .references(() => users.id),
    isUnlockedByStaff: boolean().notNull().default(false),
    /** The latest lock command that the vehicle has not confirmed. No process repeats it until it expires. */
    lockRequestedAt: timestamp(WITH_TIME_ZONE),
    /** The latest confirmed lock or unlock. A report taken before it does not change `isLocked`. */
    commandConfirmedAt: timestamp(WITH_TIME_ZONE),

    // The latest telemetry. `lat` and `lon` are the last known position.
    reportedAt: timestamp(WITH_TIME_ZONE),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    batteryPct: integer().notNull().default(0),
    isLocked: boolean().notNull().default(true),
    isMoving: boolean().notNull().default(false),
    isPluggedIn: boolean().notNull().default(false),
    plugChangedAt: timestamp(WITH_TIME_ZONE),
  },
  (table) => [
    index().on(table.carParkId),
    check(
      'vehicles_rider_matches_state',
      sql`(current_user_id is not null) = (state in ('reserved', 'in_trip'))`,
    ),
  ],
);
export type VehicleRow = typeof vehicles.$inferSelect;
