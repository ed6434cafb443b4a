import type { DevServer } from '../create-dev-server';
import { seedFleet } from './seed-fleet';

/** Fills an empty database with the sample fleet. */
export async function seedSampleData(server: DevServer): Promise<void> {
  await seedFleet(server);
}
