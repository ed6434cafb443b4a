import type { Database } from '@garbi/api/database/database';
import { sql } from 'drizzle-orm';

/** Empties the tables of the API and of the simulators. */
export async function deleteAllRows(database: Database): Promise<void> {
  const { rows } = await database.execute<{ name: string }>(
    sql`select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'dev')`,
  );
  // PostgreSQL checks foreign keys at the end of a statement, so one statement needs no table order.
  const deletions = rows.map(({ name }, index) => `deletion_${index} as (delete from ${name})`);
  await database.execute(sql.raw(`with ${deletions.join(', ')} select`));
}
