import { drizzle, NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool, type PoolClient } from 'pg';
import type { Logger } from '../logging/logger';
import { StartupError } from '../startup-error';

const CASING = 'snake_case';
const CONNECTION_TIMEOUT_MS = 10_000;
/** Without probes, a query to a server that has vanished never fails, and the job that awaits it never runs again. */
const KEEP_ALIVE_DELAY_MS = 10_000;
/** Releases the row locks of a process that is frozen, or whose host failed without closing its connections. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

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

/**
 * Replaces the `transaction` of Drizzle 0.45, which keeps its pool client when `begin` fails. Each such lost
 * connection would shrink the pool until the process could run no query.
 */
function createTransactionRunner(pool: Pool): Database['transaction'] {
  // A Drizzle instance caches column names, so each client keeps its own.
  const databasesByClient = new WeakMap<PoolClient, NodePgDatabase>();

  return async (callback, config) => {
    const client = await pool.connect();
    try {
      const database = databasesByClient.get(client) ?? drizzle({ client, casing: CASING });
      databasesByClient.set(client, database);
      return await database.transaction(callback, config);
    } finally {
      client.release();
    }
  };
}

/** Opens a pool on `databaseUrl`. Throws `StartupError` when the server does not answer. */
export async function connectDatabase(databaseUrl: string, logger: Logger): Promise<Database> {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });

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
  const database = drizzle({ client: pool, casing: CASING });
  database.transaction = createTransactionRunner(pool);
  return database;
}

export function closeDatabase(database: Database): Promise<void> {
  return database.$client.end();
}
