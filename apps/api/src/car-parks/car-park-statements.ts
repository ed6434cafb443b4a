import type { CarPark } from '@garbi/shared';
import { and, count, desc, eq, sql, type Column, type Placeholder, type SQL } from 'drizzle-orm';
import type { Database } from '../database/database';
import type { PreparedStatement } from '../database/prepared-statement';
import { carParks, vehicles, type VehicleRow } from '../database/schema';
import { matchReservableVehicles } from '../vehicles/availability';

export interface CarParkStatements {
  allCarParks: PreparedStatement<{ now: Date }, CarPark>;
  carParksByIds: PreparedStatement<{ carParkIds: string[]; now: Date }, CarPark>;
  /** Highest battery first. */
  reservableVehicles: PreparedStatement<{ carParkId: string; now: Date }, VehicleRow>;
}

const IS_RESERVABLE = matchReservableVehicles(sql.placeholder('now'));

/** Selects the car parks in `carParkIds`, or all without it. Grouping the vehicles first joins far fewer rows. */
function buildCarParkQuery(database: Database, carParkIds?: Placeholder) {
  const matchIds = (column: Column): SQL | undefined => carParkIds && sql`${column} = any(${carParkIds})`;
  const counts = database
    .select({
      carParkId: vehicles.carParkId,
      parkedCount: count().as('parked_count'),
      reservableCount: sql`count(*) filter (where ${IS_RESERVABLE})`.as('reservable_count'),
    })
    .from(vehicles)
    .where(matchIds(vehicles.carParkId))
    .groupBy(vehicles.carParkId)
    .as('counts');

  const { id, name, address, lat, lon, openingHours, accessNotes, chargerCount } = carParks;
  return database
    .select({
      id,
      name,
      address,
      lat,
      lon,
      openingHours,
      accessNotes,
      chargerCount,
      availableCount: sql<number>`coalesce(${counts.reservableCount}, 0)::integer`,
      freeChargerCount: sql<number>`greatest(0, ${chargerCount} - coalesce(${counts.parkedCount}, 0))::integer`,
    })
    .from(carParks)
    .leftJoin(counts, eq(counts.carParkId, id))
    .where(matchIds(id))
    .orderBy(name);
}

export function prepareCarParkStatements(database: Database): CarParkStatements {
  return {
    allCarParks: buildCarParkQuery(database).prepare('select_all_car_parks'),
    carParksByIds: buildCarParkQuery(database, sql.placeholder('carParkIds')).prepare('select_car_parks'),
    reservableVehicles: database
      .select()
      .from(vehicles)
      .where(and(eq(vehicles.carParkId, sql.placeholder('carParkId')), IS_RESERVABLE))
      .orderBy(desc(vehicles.batteryPct), vehicles.plate)
      .prepare('select_reservable_vehicles'),
  };
}
