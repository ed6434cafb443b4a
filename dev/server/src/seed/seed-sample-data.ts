import { settings, staffMembers } from '@garbi/api/database/schema/index';
import { SettingsService } from '@garbi/api/settings/settings.service';
import type { DevServer } from '../create-dev-server';
import { seedFleet } from './seed-fleet';
import { seedRiders } from './seed-riders';
import { seedStaffQueues } from './seed-staff-queues';
import { seedTrips } from './seed-trips';
import { TEST_STAFF } from './test-logins';

const SAMPLE_SETTINGS = {
  insurerName: 'Mestral Assegurances',
  insurancePolicyNumber: 'MA-2027-004821',
  supportPhone: '+34930000000',
  operatorLegalName: 'Garbí Mobilitat, S.L.',
  operatorTaxId: 'B12345674',
  operatorAddress: 'Carrer de Pallars, 100, 08018 Barcelona',
  operatorEmail: 'hola@garbi.example',
};

/** Fills an empty database: the fleet, the test logins, past trips, and work in every back-office queue. */
export async function seedSampleData(server: DevServer): Promise<void> {
  await server.database.update(settings).set(SAMPLE_SETTINGS);
  server.app.get(SettingsService).clearCache();
  await server.database
    .insert(staffMembers)
    .values(TEST_STAFF.map((member) => ({ ...member, createdAt: server.clock.getNow() })));

  await seedFleet(server);
  const riderIds = await seedRiders(server);
  await seedTrips(server, riderIds);
  await seedStaffQueues(server, riderIds);
}
