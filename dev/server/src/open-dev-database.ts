import { closeDatabase, connectDatabase, type Database } from '@garbi/api/database/database';
import type { Logger } from '@garbi/api/logging/logger';
import { StartupError } from '@garbi/api/startup-error';
import { sql } from 'drizzle-orm';
import { executeOnServer } from './database-server';

async function createDatabaseIfMissing(databaseUrl: string, databaseName: string): Promise<void> {
  const matches = await executeOnServer(
    databaseUrl,
    sql`select from pg_database where datname = ${databaseName}`,
  );
  if (matches.length === 0)
    await executeOnServer(databaseUrl, sql`create database ${sql.identifier(databaseName)}`);
}

/** The development server creates the `dev` schema before any other table. */
async function hasForeignTables(database: Database): Promise<boolean> {
  const { rows } = await database.execute<{ schemaname: string }>(
    sql`select distinct schemaname from pg_stat_user_tables`,
  );
  return rows.length > 0 && !rows.some(({ schemaname }) => schemaname === 'dev');
}

/** Connects to the database of `databaseUrl`, creating it if needed. Refuses one that holds other data. */
export async function openDevDatabase(databaseUrl: string, logger: Logger): Promise<Database> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  await createDatabaseIfMissing(databaseUrl, databaseName);

  const database = await connectDatabase(databaseUrl, logger);
  if (!(await hasForeignTables(database))) return database;
  await closeDatabase(database);
  throw new StartupError(
    `Database "${databaseName}" has tables that the development server did not create. Set DATABASE_URL to another database.`,
  );
}
