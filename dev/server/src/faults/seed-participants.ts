import { RiderSessionsService } from '@garbi/api/access/rider-sessions.service';
import { StaffSessionsService } from '@garbi/api/access/staff-sessions.service';
import { SystemClock } from '@garbi/api/adapters/system-clock';
import { Cipher } from '@garbi/api/crypto/cipher';
import type { Database } from '@garbi/api/database/database';
import { getSingleRow } from '@garbi/api/database/query-results';
import { carParks, staffMembers, vehicles, type CarParkRow } from '@garbi/api/database/schema/index';
import { ALWAYS_OPEN, type Session } from '@garbi/shared';
import { RiderFactory, riderOptionsSchema } from '../riders/rider-factory';
import { TelematicsUnit } from '../testing/mqtt/telematics-unit';
import type { ProductionStack } from '../testing/production-stack';

const RIDER_COUNT = 40;
/** Few enough that riders often compete for a vehicle. */
const VEHICLE_COUNT = 100;

const clock = new SystemClock();

async function insertCarPark(database: Database): Promise<CarParkRow> {
  const values = {
    name: 'Estació del Nord',
    address: 'Carrer d’Alí Bei, 54',
    lat: 41.394,
    lon: 2.1823,
    openingHours: ALWAYS_OPEN,
    accessNotes: '',
    chargerCount: VEHICLE_COUNT,
  };
  return getSingleRow(await database.insert(carParks).values(values).returning());
}

/** Inserts the vehicles, and connects a telematics unit for each. */
export async function connectFleet({
  temporaryDatabase,
  broker,
}: ProductionStack): Promise<TelematicsUnit[]> {
  const { database } = temporaryDatabase;
  const { id: carParkId, lat, lon } = await insertCarPark(database);
  const values = Array.from({ length: VEHICLE_COUNT }, (_, index) => ({
    plate: `${1000 + index} FLT`,
    state: 'available' as const,
    carParkId,
    lat,
    lon,
  }));
  const rows = await database.insert(vehicles).values(values).returning();
  return Promise.all(rows.map(({ id }) => TelematicsUnit.connect(broker, id)));
}

export function createRiderSessions({
  temporaryDatabase,
  encryptionKey,
}: ProductionStack): Promise<Session[]> {
  const { database } = temporaryDatabase;
  const sessions = new RiderSessionsService(database, clock);
  const factory = new RiderFactory(database, clock, new Cipher(encryptionKey), sessions);
  return Promise.all(
    Array.from({ length: RIDER_COUNT }, () =>
      factory.createRider(riderOptionsSchema.parse({ licenceExpiry: '2099-12-31' })),
    ),
  );
}

/** Returns the session token of a new admin. */
export async function createAdminSession(database: Database): Promise<string> {
  const admin = getSingleRow(
    await database
      .insert(staffMembers)
      .values({
        email: 'montse@garbi.example',
        fullName: 'Montse Roca',
        role: 'admin',
        createdAt: clock.getNow(),
      })
      .returning(),
  );
  return new StaffSessionsService(database, clock).createSession(database, admin.id);
}
