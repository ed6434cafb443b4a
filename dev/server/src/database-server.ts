import { closeDatabase, connectDatabase } from '@garbi/api/database/database';
import { createLogger } from '@garbi/api/logging/logger';
import { StartupError } from '@garbi/api/startup-error';
import { DrizzleQueryError, sql, type SQL } from 'drizzle-orm';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `statement` in the maintenance database of the server of `databaseUrl`, and returns its rows. */
export async function executeOnServer(databaseUrl: string, statement: SQL): Promise<unknown[]> {
  const database = await connectDatabase(
    replaceDatabaseName(databaseUrl, 'postgres'),
    createLogger('silent'),
  );
  try {
    const { rows } = await database.execute(statement);
    return rows;
  } finally {
    await closeDatabase(database);
  }
}

export async function createDatabase(databaseUrl: string, databaseName: string): Promise<void> {
  try {
    await executeOnServer(databaseUrl, sql`create database ${sql.identifier(databaseName)}`);
  } catch (error) {
    if (!(error instanceof DrizzleQueryError)) throw error;
    throw new StartupError(
      `The user of DATABASE_URL cannot create database "${databaseName}": ${error.cause?.message}`,
    );
  }
}
