import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { resolveResourcePath } from '../resource-path';
import type { Database } from './database';
import { settings } from './schema';

/** Applies pending migrations. An advisory lock makes concurrent callers wait for each other. */
export async function migrateDatabase(database: Database): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(drizzle({ client }), { migrationsFolder: resolveResourcePath('migrations') });
  } finally {
    // Destroying the connection releases the advisory lock.
    client.release(true);
  }
  await database.insert(settings).values({ id: 1 }).onConflictDoNothing();
}
