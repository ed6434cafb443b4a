import { closeDatabase, connectDatabase, type Database } from '@garbi/api/database/database';
import { createLogger } from '@garbi/api/logging/logger';
import { sql } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import { createDatabase, executeOnServer, replaceDatabaseName } from '../database-server';
import { deleteAllRows } from '../delete-all-rows';
import { readDevEnvironment } from '../dev-environment';

/** A database with a random name on the server of `DATABASE_URL`. */
export class TemporaryDatabase {
  private constructor(
    private readonly name: string,
    readonly url: string,
    readonly database: Database,
  ) {}

  static async create(): Promise<TemporaryDatabase> {
    const name = `garbi_test_${randomBytes(6).toString('hex')}`;
    const url = replaceDatabaseName(readDevEnvironment().DATABASE_URL, name);
    await createDatabase(url, name);
    return new TemporaryDatabase(name, url, await connectDatabase(url, createLogger('silent')));
  }

  /** Keeps the migrated tables, which is several times faster than creating a database for each test. */
  deleteAllRows(): Promise<void> {
    return deleteAllRows(this.database);
  }

  /** Has the server end every client's connection to this database. */
  async terminateConnections(): Promise<void> {
    await executeOnServer(
      this.url,
      sql`select pg_terminate_backend(pid) from pg_stat_activity
          where datname = ${this.name} and backend_type = 'client backend'`,
    );
  }

  async drop(): Promise<void> {
    await closeDatabase(this.database);
    await executeOnServer(this.url, sql`drop database ${sql.identifier(this.name)} with (force)`);
  }
}
