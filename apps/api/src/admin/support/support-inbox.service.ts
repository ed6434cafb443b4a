import { formatTimeCursor, type Page } from '@garbi/shared/admin/pagination';
import type { InboxMessage, MessageQuery } from '@garbi/shared/admin/support';
import { Injectable } from '@nestjs/common';
import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import { Database } from '../../database/database';
import {
  buildNewestFirstKeyset,
  buildOldestFirstKeyset,
  buildPage,
  PAGE_QUERY_LIMIT,
} from '../../database/pagination';
import { supportMessages, users } from '../../database/schema';
import { createNotFoundError } from '../../http/api-error';
import { riderReferenceColumns } from '../riders/rider-reference-columns';
import { selectInstant, selectNullableInstant } from '../select-instant';

const messageColumns = {
  id: supportMessages.id,
  rider: { ...riderReferenceColumns, language: users.language },
  tripId: supportMessages.tripId,
  body: supportMessages.body,
  createdAt: selectInstant(supportMessages.createdAt),
  reply: supportMessages.reply,
  repliedAt: selectNullableInstant(supportMessages.repliedAt),
};

const STATUS_CONDITIONS = {
  open: isNull(supportMessages.repliedAt),
  answered: isNotNull(supportMessages.repliedAt),
};

@Injectable()
export class SupportInboxService {
  constructor(private readonly database: Database) {}

  /** Open messages are a queue, oldest first. Every other list is newest first. */
  async listMessages({ status, riderId, tripId, cursor }: MessageQuery): Promise<Page<InboxMessage>> {
    const buildKeyset = status === 'open' ? buildOldestFirstKeyset : buildNewestFirstKeyset;
    const keyset = buildKeyset(supportMessages.createdAt, supportMessages.id, cursor);
    const rows = await this.database
      .select(messageColumns)
      .from(supportMessages)
      .innerJoin(users, eq(users.id, supportMessages.userId))
      .where(
        and(
          status && STATUS_CONDITIONS[status],
          riderId ? eq(supportMessages.userId, riderId) : undefined,
          tripId ? eq(supportMessages.tripId, tripId) : undefined,
          keyset.condition,
        ),
      )
      .orderBy(...keyset.order)
      .limit(PAGE_QUERY_LIMIT);
    return buildPage(rows, ({ createdAt, id }) => formatTimeCursor(createdAt, id));
  }

  async getMessage(messageId: string): Promise<InboxMessage> {
    const [message] = await this.database
      .select(messageColumns)
      .from(supportMessages)
      .innerJoin(users, eq(users.id, supportMessages.userId))
      .where(eq(supportMessages.id, messageId));
    if (!message) throw createNotFoundError('Support message', messageId);
    return message;
  }
}
