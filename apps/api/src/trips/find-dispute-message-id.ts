import { and, eq, gte } from 'drizzle-orm';
import type { QueryExecutor } from '../database/database';
import { supportMessages, trips } from '../database/schema';

/** Returns the ID of the message that opened the trip's dispute. Deleting an account erases that message. */
export async function findDisputeMessageId(
  executor: QueryExecutor,
  tripId: string,
): Promise<string | undefined> {
  const [message] = await executor
    .select({ id: supportMessages.id })
    .from(supportMessages)
    .innerJoin(trips, eq(trips.id, supportMessages.tripId))
    .where(and(eq(trips.id, tripId), gte(supportMessages.createdAt, trips.disputedAt)))
    .orderBy(supportMessages.createdAt, supportMessages.id)
    .limit(1);
  return message?.id;
}
