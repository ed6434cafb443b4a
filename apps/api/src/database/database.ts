import { drizzle, NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool } from 'pg';
import type { Logger } from '../logging/logger';
import { StartupError } from '../startup-error';

const CONNECTION_TIMEOUT_MS = 10_000;

/** The Drizzle client over a connection pool. Also its injection token. */
export abstract class Database extends NodePgDatabase {
  abstract readonly $client: Pool;
}

export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

/** A `Database` or a `Transaction`. */
export type QueryExecutor = PgDatabase<NodePgQueryResultHKT>;

function createUnreachableError(databaseUrl: string, cause: unknown): StartupError {
  const address = new URL(databaseUrl);
  address.password = '';
  address.search = '';
  const reason = cause instanceof Error && cause.message ? cause.message : 'connection refused';
  return new StartupError(
    `Cannot connect to PostgreSQL at ${address.href} (${reason}). Start the server, or set DATABASE_URL.`,
  );
}

/** Opens a pool on `databaseUrl`. Throws `StartupError` when the server does not answer. */
export async function connectDatabase(databaseUrl: string, logger: Logger): Promise<Database> {
  const pool = new Pool({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });

  // A lost connection emits "error" on the pool when idle and on the client when in use. Unhandled, it ends the process.
  const logLostConnection = (error: Error): void => logger.warn({ error }, 'Database connection lost');
  pool.on('error', logLostConnection);
  pool.on('connect', (client) => client.on('error', logLostConnection));

  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    throw createUnreachableError(databaseUrl, error);
  }
  return drizzle({ client: pool, casing: 'snake_case' });
}

export function closeDatabase(database: Database): Promise<void> {
  return database.$client.end();
}
