import type { SupportMessage } from '@garbi/shared';
import type { SupportMessageRow } from '../database/schema';

export function toSupportMessage(row: SupportMessageRow): SupportMessage {
  return {
    id: row.id,
    userId: row.userId,
    tripId: row.tripId,
    body: row.body,
    createdAt: row.createdAt.toISOString(),
    reply: row.reply,
    repliedAt: row.repliedAt?.toISOString() ?? null,
    isReplyUnread: row.repliedAt !== null && row.replyReadAt === null,
  };
}
