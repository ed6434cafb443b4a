import type { CreateSupportMessageRequest, SupportMessage } from '@garbi/shared';
import { Injectable } from '@nestjs/common';
import { and, desc, eq } from 'drizzle-orm';
import { lockUser } from '../access/lock-user';
import { Clock } from '../adapters/clock';
import { recordAuditEntry } from '../audit/record-audit-entry';
import { Database, type Transaction } from '../database/database';
import { getSingleRow } from '../database/query-results';
import { supportMessages, trips, type SupportMessageRow } from '../database/schema';
import { EmailOutbox } from '../emails/email-outbox';
import { ApiError, createNotFoundError } from '../http/api-error';
import { matchUnreadReplies } from './match-unread-replies';
import { assertBelowMessageLimit } from './message-limit';
import { toSupportMessage } from './to-support-message';

interface NewSupportMessage extends CreateSupportMessageRequest {
  userId: string;
}

async function assertOwnTrip(transaction: Transaction, userId: string, tripId: string): Promise<void> {
  const tripCount = await transaction.$count(trips, and(eq(trips.id, tripId), eq(trips.userId, userId)));
  if (tripCount === 0) throw createNotFoundError('Trip', tripId);
}

@Injectable()
export class SupportService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly emailOutbox: EmailOutbox,
  ) {}

  createMessage(userId: string, { body, tripId }: CreateSupportMessageRequest): Promise<SupportMessage> {
    return this.database.transaction(async (transaction) => {
      await lockUser(transaction, userId);
      await assertBelowMessageLimit(transaction, userId, this.clock.getNow());
      if (tripId) await assertOwnTrip(transaction, userId, tripId);
      return this.insertMessage(transaction, { userId, tripId, body });
    });
  }

  /** The caller has locked the user and checked that `message.tripId` is theirs. */
  async insertMessage(transaction: Transaction, message: NewSupportMessage): Promise<SupportMessage> {
    const values = { ...message, createdAt: this.clock.getNow() };
    return toSupportMessage(
      getSingleRow(await transaction.insert(supportMessages).values(values).returning()),
    );
  }

  /** Returns the rider's messages, newest first. */
  async listMessages(userId: string): Promise<SupportMessage[]> {
    const rows = await this.database
      .select()
      .from(supportMessages)
      .where(eq(supportMessages.userId, userId))
      .orderBy(desc(supportMessages.createdAt), supportMessages.id);
    return rows.map(toSupportMessage);
  }

  async markRepliesRead(userId: string): Promise<void> {
    await this.database
      .update(supportMessages)
      .set({ replyReadAt: this.clock.getNow() })
      .where(matchUnreadReplies(userId));
  }

  /** A message has one reply: a second one is refused with `invalid_state`. */
  replyToMessage(staffId: string, messageId: string, reply: string): Promise<void> {
    const isMessage = eq(supportMessages.id, messageId);
    return this.database.transaction(async (transaction) => {
      const [message] = await transaction.select().from(supportMessages).where(isMessage).for('update');
      if (!message) throw createNotFoundError('Support message', messageId);
      if (message.repliedAt)
        throw new ApiError('invalid_state', `Support message ${messageId} already has a reply`);

      await this.saveReply(transaction, staffId, message, reply);
    });
  }

  /** The caller has locked `message`. Only a dispute's decision can follow an earlier reply, and is appended to it. */
  async saveReply(
    transaction: Transaction,
    staffId: string,
    message: SupportMessageRow,
    reply: string,
  ): Promise<void> {
    const { id, userId, body, reply: earlierReply } = message;
    const now = this.clock.getNow();
    await transaction
      .update(supportMessages)
      .set({ reply: earlierReply ? `${earlierReply}\n\n${reply}` : reply, repliedAt: now, replyReadAt: null })
      .where(eq(supportMessages.id, id));
    await this.emailOutbox.enqueueEmail(transaction, userId, { kind: 'support_reply', body, reply });
    await recordAuditEntry(transaction, { staffId, action: 'message_replied', targetId: id, createdAt: now });
  }
}
