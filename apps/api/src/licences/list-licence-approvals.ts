import { eq } from 'drizzle-orm';
import type { QueryExecutor } from '../database/database';
import { licenceApprovals } from '../database/schema';

/** Returns the rider's approvals, oldest first. */
export function listLicenceApprovals(
  executor: QueryExecutor,
  userId: string,
): Promise<(typeof licenceApprovals.$inferSelect)[]> {
  return executor
    .select()
    .from(licenceApprovals)
    .where(eq(licenceApprovals.userId, userId))
    .orderBy(licenceApprovals.id);
}
