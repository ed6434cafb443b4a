import { and, eq, gt, sql } from 'drizzle-orm';
import type { Database } from '../database/database';
import type { PreparedStatement } from '../database/prepared-statement';
import { sessions } from '../database/schema';

export type SessionStatement = PreparedStatement<
  { tokenHash: string; now: Date },
  { userId: string; expiresAt: Date }
>;

/** The statement returns no row unless the rider's session exists and is valid at `now`. */
export function prepareSessionStatement(database: Database): SessionStatement {
  return database
    .select({ userId: sessions.userId, expiresAt: sessions.expiresAt })
    .from(sessions)
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.expiresAt, sql.placeholder('now')),
      ),
    )
    .prepare('select_session');
}
