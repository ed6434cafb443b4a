import type { CarPark } from '@garbi/shared';
import { and, count, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../database/database';
import type { PreparedStatement } from '../database/prepared-statement';
import { carParks, vehicles, type VehicleRow } from '../database/schema';
import { matchReservableVehicles } from '../vehicles/availability';

export interface CarParkStatements {
  allCarParks: PreparedStatement<{ now: Date }, CarPark>;
  carParkById: PreparedStatement<{ carParkId: string; now: Date }, CarPark>;
  /** Highest battery first. */
  reservableVehicles: PreparedStatement<{ carParkId: string; now: Date }, VehicleRow>;
}

const CAR_PARK_ID = sql.placeholder('carParkId');
const IS_RESERVABLE = matchReservableVehicles(sql.placeholder('now'));

function buildCarParkQuery(database: Database, condition?: SQL) {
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
      availableCount: sql<number>`(count(*) filter (where ${IS_RESERVABLE}))::integer`,
      freeChargerCount: sql<number>`greatest(0, ${chargerCount} - ${count(vehicles.id)})::integer`,
    })
    .from(carParks)
    .leftJoin(vehicles, eq(vehicles.carParkId, id))
    .where(condition)
    .groupBy(id)
    .orderBy(name);
}

export function prepareCarParkStatements(database: Database): CarParkStatements {
  return {
    allCarParks: buildCarParkQuery(database).prepare('select_car_parks'),
    carParkById: buildCarParkQuery(database, eq(carParks.id, CAR_PARK_ID)).prepare('select_car_park'),
    reservableVehicles: database
      .select()
      .from(vehicles)
      .where(and(eq(vehicles.carParkId, CAR_PARK_ID), IS_RESERVABLE))
      .orderBy(desc(vehicles.batteryPct), vehicles.plate)
      .prepare('select_reservable_vehicles'),
  };
}
