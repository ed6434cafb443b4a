import DataLoader from 'dataloader';
import { sql } from 'drizzle-orm';
import type { Database } from '../database/database';
import { sessions } from '../database/schema';

/** Loads a rider's session, expired or not, by its token hash. */
export type SessionLoader = DataLoader<string, typeof sessions.$inferSelect | undefined>;

/** The requests that arrive in one turn of the event loop share one query. */
export function createSessionLoader(database: Database): SessionLoader {
  const statement = database
    .select()
    .from(sessions)
    .where(sql`${sessions.tokenHash} = any(${sql.placeholder('tokenHashes')})`)
    .prepare('select_sessions');

  return new DataLoader(
    async (tokenHashes) => {
      const rows = await statement.execute({ tokenHashes });
      const rowsByTokenHash = new Map(rows.map((row) => [row.tokenHash, row]));
      return tokenHashes.map((tokenHash) => rowsByTokenHash.get(tokenHash));
    },
    { cache: false, batchScheduleFn: (dispatchBatch) => setImmediate(dispatchBatch) },
  );
}
