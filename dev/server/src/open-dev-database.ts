import { closeDatabase, connectDatabase, type Database } from '@garbi/api/database/database';
import type { Logger } from '@garbi/api/logging/logger';
import { StartupError } from '@garbi/api/startup-error';
import { sql } from 'drizzle-orm';
import { createDatabase, executeOnServer } from './database-server';

async function createDatabaseIfMissing(databaseUrl: string, databaseName: string): Promise<void> {
  const matches = await executeOnServer(
    databaseUrl,
    sql`select from pg_database where datname = ${databaseName}`,
  );
  if (matches.length === 0) await createDatabase(databaseUrl, databaseName);
}

/** The development server creates `dev.state` before any other table. */
async function hasForeignTables(database: Database): Promise<boolean> {
  const { rows } = await database.execute<{ name: string }>(
    sql`select format('%s.%s', schemaname, relname) as name from pg_stat_user_tables`,
  );
  return rows.length > 0 && !rows.some(({ name }) => name === 'dev.state');
}

/** Connects to the database of `databaseUrl`, creating it if needed. Refuses one that holds other data. */
export async function openDevDatabase(databaseUrl: string, logger: Logger): Promise<Database> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  if (!databaseName)
    throw new StartupError('DATABASE_URL has no database name; expected one such as /garbi_dev');
  await createDatabaseIfMissing(databaseUrl, databaseName);

  const database = await connectDatabase(databaseUrl, logger);
  if (!(await hasForeignTables(database))) return database;
  await closeDatabase(database);
  throw new StartupError(
    `Database "${databaseName}" has tables that the development server did not create. Set DATABASE_URL to another database.`,
  );
}
