import type { Database } from '@garbi/api/database/database';
import { eq, sql } from 'drizzle-orm';
import { jsonb, pgSchema, text } from 'drizzle-orm/pg-core';
import type { ZodType } from 'zod';

const devState = pgSchema('dev').table('state', { key: text().primaryKey(), value: jsonb().notNull() });

/** Stores the state of the clock, the simulator and the fake bank, so that it survives a restart. */
export class DevStateStore {
  private constructor(private readonly database: Database) {}

  static async open(database: Database): Promise<DevStateStore> {
    await database.execute(sql`
      create schema if not exists dev;
      create table if not exists dev.state (key text primary key, value jsonb not null)
    `);
    return new DevStateStore(database);
  }

  async readValue<T>(key: string, schema: ZodType<T>): Promise<T | undefined> {
    const [row] = await this.database.select().from(devState).where(eq(devState.key, key));
    return row && schema.parse(row.value);
  }

  async writeValue(key: string, value: unknown): Promise<void> {
    await this.database
      .insert(devState)
      .values({ key, value })
      .onConflictDoUpdate({ target: devState.key, set: { value } });
  }
}
