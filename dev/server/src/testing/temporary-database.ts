import { closeDatabase, connectDatabase, type Database } from '@garbi/api/database/database';
import { createLogger } from '@garbi/api/logging/logger';
import { sql } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import { DEV_DATABASE_URL } from '../dev-config';
import { executeOnServer, replaceDatabaseName } from '../database-server';

/** A database with a random name on the server of `DATABASE_URL`. */
export class TemporaryDatabase {
  private constructor(
    private readonly name: string,
    readonly url: string,
    readonly database: Database,
  ) {}

  static async create(): Promise<TemporaryDatabase> {
    const name = `garbi_test_${randomBytes(6).toString('hex')}`;
    await executeOnServer(DEV_DATABASE_URL, sql`create database ${sql.identifier(name)}`);
    const url = replaceDatabaseName(DEV_DATABASE_URL, name);
    return new TemporaryDatabase(name, url, await connectDatabase(url, createLogger('silent')));
  }

  /** Keeps the migrated tables, which is several times faster than creating a database for each test. */
  async deleteAllRows(): Promise<void> {
    const { rows } = await this.database.execute<{ name: string }>(
      sql`select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'dev')`,
    );
    // PostgreSQL checks foreign keys at the end of a statement, so one statement needs no table order.
    const deletions = rows.map(({ name }, index) => `deletion_${index} as (delete from ${name})`);
    await this.database.execute(sql.raw(`with ${deletions.join(', ')} select`));
  }

  /** Has the server end every client's connection to this database. */
  async terminateConnections(): Promise<void> {
    await executeOnServer(
      DEV_DATABASE_URL,
      sql`select pg_terminate_backend(pid) from pg_stat_activity
          where datname = ${this.name} and backend_type = 'client backend'`,
    );
  }

  async drop(): Promise<void> {
    await closeDatabase(this.database);
    await executeOnServer(DEV_DATABASE_URL, sql`drop database ${sql.identifier(this.name)} with (force)`);
  }
}
