import { sql } from 'drizzle-orm';
import type { Transaction } from '../database/database';

/** An import plans from the stored records, so another import or a deletion must wait until it commits. */
export async function lockImports(transaction: Transaction): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('csv_imports'))`);
}
