import type { Database } from '@garbi/api/database/database';
import { staffMembers } from '@garbi/api/database/schema/index';
import { z } from 'zod';
import type { DevServer } from '../create-dev-server';
import { deleteAllRows } from '../delete-all-rows';
import { DevStateStore } from '../dev-state-store';
import { seedSampleData } from './seed-sample-data';

/** The seed spans many transactions, so Ctrl-C or a restart can leave part of it. */
const IS_SEEDING_KEY = 'isSeeding';

/** Call before `createDevServer`, which inserts the settings row again. */
export async function discardInterruptedSeed(database: Database): Promise<void> {
  const store = await DevStateStore.open(database);
  if (await store.readValue(IS_SEEDING_KEY, z.boolean())) await deleteAllRows(database);
}

export async function seedEmptyDatabase(server: DevServer): Promise<void> {
  if ((await server.database.$count(staffMembers)) > 0) return;
  await server.store.writeValue(IS_SEEDING_KEY, true);
  await seedSampleData(server);
  await server.store.writeValue(IS_SEEDING_KEY, false);
}
