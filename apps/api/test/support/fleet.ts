import type { TestServer } from '@garbi/dev-server/testing/start-test-server';
import type { VehicleChanges } from '@garbi/dev-server/vehicles/simulated-vehicle';
import {
  ALWAYS_OPEN,
  METERS_PER_LATITUDE_DEGREE,
  MIN_RESERVABLE_BATTERY_PCT,
  type Position,
} from '@garbi/shared';
import { subHours } from 'date-fns/subHours';
import { eq } from 'drizzle-orm';
import type { TelemetryReport } from '../../src/adapters/vehicle-gateway';
import { CarParksService } from '../../src/car-parks/car-parks.service';
import { getSingleRow } from '../../src/database/query-results';
import { carParks, vehicles, type CarParkRow } from '../../src/database/schema';
import { BackgroundTasks } from '../../src/jobs/background-tasks';
import { TelemetryService } from '../../src/telemetry/telemetry.service';
import { createAnonymousClient } from './clients';

/** Makes default names and plates unique. */
let sequenceNumber = 0;

export function offsetPosition({ lat, lon }: Position, { northMeters }: { northMeters: number }): Position {
  return { lat: lat + northMeters / METERS_PER_LATITUDE_DEGREE, lon };
}

/** Inserts a car park that is always open. Each one in a test is 1 km north of the one before. */
export async function createCarPark(
  server: TestServer,
  overrides: Partial<typeof carParks.$inferInsert> = {},
) {
  const carParkCount = await server.database.$count(carParks);
  const values = {
    name: `Car park ${++sequenceNumber}`,
    address: 'Carrer d’Alí Bei, 54',
    ...offsetPosition({ lat: 41.394, lon: 2.1823 }, { northMeters: carParkCount * 1000 }),
    openingHours: ALWAYS_OPEN,
    accessNotes: 'Take the lift to level −1.',
    chargerCount: 8,
    ...overrides,
  };
  const carPark = getSingleRow(await server.database.insert(carParks).values(values).returning());
  server.app.get(CarParksService).clearCache();
  return carPark;
}

/** Inserts a vehicle that is locked and plugged in at `carPark`, and has just reported. */
export async function createVehicle(
  server: TestServer,
  carPark: CarParkRow,
  overrides: Partial<typeof vehicles.$inferInsert> = {},
) {
  const now = server.clock.getNow();
  const { batteryPct = 90 } = overrides;
  const values: typeof vehicles.$inferInsert = {
    plate: `${String(++sequenceNumber % 10_000).padStart(4, '0')} TST`,
    carParkId: carPark.id,
    lat: carPark.lat,
    lon: carPark.lon,
    batteryPct,
    state: batteryPct < MIN_RESERVABLE_BATTERY_PCT ? 'charging_blocked' : 'available',
    isPluggedIn: true,
    plugChangedAt: subHours(now, 2),
    reportedAt: now,
    ...overrides,
  };
  const vehicle = getSingleRow(await server.database.insert(vehicles).values(values).returning());
  server.app.get(CarParksService).clearCache();
  return vehicle;
}

export async function readVehicle(server: TestServer, vehicleId: string) {
  return getSingleRow(await server.database.select().from(vehicles).where(eq(vehicles.id, vehicleId)));
}

/** Changes the simulated vehicle, and waits for its report and for the commands that the report triggers. */
export async function updateVehicle(server: TestServer, vehicleId: string, changes: VehicleChanges) {
  await createAnonymousClient(server).patch(`/dev/vehicles/${vehicleId}`).send(changes).expect(200);
  await server.app.get(BackgroundTasks).waitUntilIdle();
}

/** Delivers a report without the simulator. It is dated now and repeats the stored telemetry, except for `overrides`. */
export async function sendReport(server: TestServer, vehicleId: string, overrides: Partial<TelemetryReport>) {
  const { lat, lon, batteryPct, isLocked, isMoving, isPluggedIn, plugChangedAt } = await readVehicle(
    server,
    vehicleId,
  );
  const reportedAt = server.clock.getNow();
  const report: TelemetryReport = {
    vehicleId,
    reportedAt,
    position: { lat, lon },
    batteryPct,
    isLocked,
    isMoving,
    isPluggedIn,
    plugChangedAt: plugChangedAt ?? reportedAt,
    ...overrides,
  };
  await server.app.get(TelemetryService).ingestReports([report]);
  await server.app.get(BackgroundTasks).waitUntilIdle();
}
