import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { subMinutes } from 'date-fns/subMinutes';
import { and, desc, eq, gt } from 'drizzle-orm';
import type { Transaction } from '../database/database';
import { supportMessages } from '../database/schema';
import { ApiError } from '../http/api-error';

const MAX_RECENT_MESSAGE_COUNT = 10;
const MESSAGE_LIMIT_MINUTES = 10;

/** The caller has locked the user. A dispute's message is exempt, so the count can be above the limit. */
export async function assertBelowMessageLimit(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  const windowStart = subMinutes(now, MESSAGE_LIMIT_MINUTES);
  const [limitingMessage] = await transaction
    .select({ createdAt: supportMessages.createdAt })
    .from(supportMessages)
    .where(and(eq(supportMessages.userId, userId), gt(supportMessages.createdAt, windowStart)))
    .orderBy(desc(supportMessages.createdAt))
    .offset(MAX_RECENT_MESSAGE_COUNT - 1)
    .limit(1);
  if (!limitingMessage) return;

  const retryAfterSeconds = differenceInSeconds(limitingMessage.createdAt, windowStart, {
    roundingMethod: 'ceil',
  });
  throw new ApiError(
    'rate_limited',
    `User ${userId} reached the limit of ${MAX_RECENT_MESSAGE_COUNT} messages in ${MESSAGE_LIMIT_MINUTES} minutes`,
    { retryAfterSeconds },
  );
}
