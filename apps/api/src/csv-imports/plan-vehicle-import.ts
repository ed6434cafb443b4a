import { calculateDistanceMeters, type Position } from '@garbi/shared';
import { plateSchema } from '@garbi/shared/admin/fleet-fields';
import { eq, exists, isNotNull, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { QueryExecutor } from '../database/database';
import { carParks, trips, vehicles, type CarParkRow } from '../database/schema';
import { writeInBatches } from '../database/write-in-batches';
import { iterateWithoutBlocking } from '../event-loop/iterate-without-blocking';
import { isChange, planRow, type ImportPlan } from './import-plan';
import { loadCarParkFinder } from './load-car-park-finder';
import type { CsvRow } from './read-csv-table';
import { createRowError, validateRows } from './validate-rows';

const vehicleRowSchema = z.object({ plate: plateSchema, carPark: z.string() });

type VehicleRecord = typeof vehicles.$inferInsert & { id: string };

interface StoredVehicle extends Position {
  id: string;
  plate: string;
  carPark: string;
  isRented: boolean;
  hasTrips: boolean;
}

async function loadVehiclesByPlate(executor: QueryExecutor): Promise<Map<string, StoredVehicle>> {
  const { id, plate, lat, lon } = vehicles;
  const storedVehicles = await executor
    .select({
      id,
      plate,
      lat,
      lon,
      carPark: sql<string>`coalesce(${carParks.name}, '')`,
      isRented: isNotNull(vehicles.currentUserId).mapWith(Boolean),
      hasTrips: exists(executor.select({ id: trips.id }).from(trips).where(eq(trips.vehicleId, id))).mapWith(
        Boolean,
      ),
    })
    .from(vehicles)
    .leftJoin(carParks, eq(carParks.id, vehicles.carParkId));
  return new Map(storedVehicles.map((vehicle) => [vehicle.plate, vehicle]));
}

/** Riders move vehicles, so an old fleet file must not put one back on the map where it no longer is. */
function canMoveVehicle(vehicle: StoredVehicle, carPark: CarParkRow): boolean {
  if (vehicle.isRented) return false;
  return !vehicle.hasTrips || calculateDistanceMeters(vehicle, carPark) <= carPark.geofenceRadiusMeters;
}

function upsertVehicles(executor: QueryExecutor, records: VehicleRecord[]): Promise<unknown> {
  return executor
    .insert(vehicles)
    .values(records)
    .onConflictDoUpdate({
      target: vehicles.id,
      set: { carParkId: sql`excluded.car_park_id`, lat: sql`excluded.lat`, lon: sql`excluded.lon` },
      // A rider can reserve a vehicle between the plan and this statement.
      setWhere: isNull(vehicles.currentUserId),
    });
}

/** A row creates the vehicle with its plate, or moves it to the row's car park. */
export async function planVehicleImport(executor: QueryExecutor, csvRows: CsvRow[]): Promise<ImportPlan> {
  const { validRows, errors } = await validateRows(csvRows, {
    schema: vehicleRowSchema,
    getKey: ({ plate }) => plate,
    keyField: 'plate',
  });
  const findCarPark = await loadCarParkFinder(executor);
  const vehiclesByPlate = await loadVehiclesByPlate(executor);
  const rows: ImportPlan['rows'] = [];
  const records: VehicleRecord[] = [];

  for await (const row of iterateWithoutBlocking(validRows)) {
    const carPark = findCarPark(row.values.carPark);
    if (!carPark) {
      errors.push(createRowError(row, 'carPark', 'No car park has this name. Import the car parks first'));
      continue;
    }

    const { plate } = row.values;
    const vehicle = vehiclesByPlate.get(plate);
    const plannedRow = planRow({ ...row, values: { plate, carPark: carPark.name } }, vehicle);
    if (vehicle && plannedRow.action === 'update' && !canMoveVehicle(vehicle, carPark)) {
      plannedRow.action = 'skip';
    }
    rows.push(plannedRow);
    if (!isChange(plannedRow)) continue;

    const { id: carParkId, lat, lon } = carPark;
    // A new vehicle's battery counts as empty until its first report.
    records.push({ id: plannedRow.id, plate, carParkId, lat, lon, state: 'charging_blocked' });
  }

  // Telemetry locks vehicles in id order, and another order could deadlock with it.
  records.sort((first, second) => (first.id < second.id ? -1 : 1));
  return {
    rows,
    errors,
    applyChanges: () => writeInBatches(records, (batch) => upsertVehicles(executor, batch)),
  };
}
