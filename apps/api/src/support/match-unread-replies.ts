import { and, eq, isNotNull, isNull, type SQL } from 'drizzle-orm';
import { supportMessages } from '../database/schema';

/** Returns the condition for the messages of `userId` whose reply is unread. */
export function matchUnreadReplies(userId: string): SQL | undefined {
  return and(
    eq(supportMessages.userId, userId),
    isNotNull(supportMessages.repliedAt),
    isNull(supportMessages.replyReadAt),
  );
}
