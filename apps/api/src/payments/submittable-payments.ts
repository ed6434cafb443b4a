import { eq, sql, type SQL } from 'drizzle-orm';
import { payments, trips } from '../database/schema';

export const IS_TRIP_DISPUTED = eq(trips.state, 'disputed');

/** Matches the payments that can enter a batch. The default `isTripDisputed` needs a join with `trips`. */
export function matchSubmittablePayments(isTripDisputed: SQL = IS_TRIP_DISPUTED): SQL {
  return sql`(${payments.state} = 'pending' and not (${isTripDisputed}))`;
}
