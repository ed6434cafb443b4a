import type { PaymentState } from '@garbi/shared';
import type {
  Batch,
  BatchPayment,
  BatchPaymentsQuery,
  CollectionsSummary,
} from '@garbi/shared/admin/collections';
import { formatTimeCursor, type Page, type PageQuery } from '@garbi/shared/admin/pagination';
import { Injectable, StreamableFile } from '@nestjs/common';
import { and, eq, gt, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import { Clock } from '../adapters/clock';
import { selectInstant, selectNullableInstant } from '../admin/select-instant';
import { recordAuditEntry } from '../audit/record-audit-entry';
import { Cipher } from '../crypto/cipher';
import { Database } from '../database/database';
import { buildNewestFirstKeyset, buildPage, PAGE_QUERY_LIMIT } from '../database/pagination';
import { collectionBatches, mandates, payments, trips, users } from '../database/schema';
import { createNotFoundError } from '../http/api-error';
import { formatEndToEndId } from './iso20022/sepa-formats';
import { sumUnsettledPayments } from './sum-unsettled-payments';

@Injectable()
export class BatchesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly cipher: Cipher,
  ) {}

  getSummary(): Promise<CollectionsSummary> {
    return sumUnsettledPayments(this.database);
  }

  async listBatches({ cursor }: PageQuery): Promise<Page<Batch>> {
    const { condition, order } = buildNewestFirstKeyset(
      collectionBatches.createdAt,
      collectionBatches.id,
      cursor,
    );
    return buildPage(await this.selectBatches(condition, order), ({ createdAt, id }) =>
      formatTimeCursor(createdAt, id),
    );
  }

  async getBatch(batchId: string): Promise<Batch> {
    const [batch] = await this.selectBatches(eq(collectionBatches.id, batchId));
    if (!batch) throw createNotFoundError('Batch', batchId);
    return batch;
  }

  async listPayments(batchId: string, { state, cursor }: BatchPaymentsQuery): Promise<Page<BatchPayment>> {
    if ((await this.database.$count(collectionBatches, eq(collectionBatches.id, batchId))) === 0) {
      throw createNotFoundError('Batch', batchId);
    }
    const rows = await this.database
      .select({
        id: payments.id,
        tripId: payments.tripId,
        riderName: users.fullName,
        maskedIban: mandates.maskedIban,
        amountCents: payments.amountCents,
        state: payments.state,
        reasonCode: payments.failureReasonCode,
      })
      .from(payments)
      .innerJoin(trips, eq(trips.id, payments.tripId))
      .innerJoin(users, eq(users.id, trips.userId))
      .leftJoin(mandates, eq(mandates.id, payments.mandateId))
      .where(
        and(
          eq(payments.batchId, batchId),
          state && eq(payments.state, state),
          cursor ? gt(payments.id, cursor) : undefined,
        ),
      )
      .orderBy(payments.id)
      .limit(PAGE_QUERY_LIMIT);
    const batchPayments = rows.map((row) => ({ ...row, endToEndId: formatEndToEndId(row.id) }));
    return buildPage(batchPayments, ({ id }) => id);
  }

  async downloadBatch(staffId: string, batchId: string): Promise<StreamableFile> {
    const [batch] = await this.database
      .select()
      .from(collectionBatches)
      .where(eq(collectionBatches.id, batchId));
    if (!batch?.encryptedFile) throw createNotFoundError('The file of batch', batchId);

    const createdAt = this.clock.getNow();
    await recordAuditEntry(this.database, {
      staffId,
      action: 'batch_downloaded',
      targetId: batchId,
      createdAt,
    });
    return new StreamableFile(this.cipher.decryptBytes(batch.encryptedFile), {
      type: 'application/xml',
      disposition: `attachment; filename="${batch.messageId}.xml"`,
    });
  }

  /** Repeating it keeps the first `sentAt`. */
  async markBatchSent(staffId: string, batchId: string): Promise<Batch> {
    const sentAt = this.clock.getNow();
    await this.database.transaction(async (transaction) => {
      const { rowCount } = await transaction
        .update(collectionBatches)
        .set({ sentAt })
        .where(and(eq(collectionBatches.id, batchId), isNull(collectionBatches.sentAt)));
      if (rowCount === 0) return;
      await recordAuditEntry(transaction, {
        staffId,
        action: 'batch_sent',
        targetId: batchId,
        createdAt: sentAt,
      });
    });
    return this.getBatch(batchId);
  }

  private selectBatches(condition: SQL | undefined, order: SQL[] = []): Promise<Batch[]> {
    return this.database
      .select({
        id: collectionBatches.id,
        messageId: collectionBatches.messageId,
        collectionDate: collectionBatches.collectionDate,
        paymentCount: collectionBatches.paymentCount,
        totalCents: collectionBatches.totalCents,
        // Nearly every payment is confirmed, so subtracting the others reads far fewer rows than counting them.
        confirmedCount:
          sql`${collectionBatches.paymentCount} - ${this.countPayments('submitted')} - ${this.countPayments('failed')}`.mapWith(
            Number,
          ),
        failedCount: this.countPayments('failed'),
        hasFile: isNotNull(collectionBatches.encryptedFile).mapWith(Boolean),
        createdAt: selectInstant(collectionBatches.createdAt),
        sentAt: selectNullableInstant(collectionBatches.sentAt),
      })
      .from(collectionBatches)
      .where(condition)
      .orderBy(...order)
      .limit(PAGE_QUERY_LIMIT);
  }

  private countPayments(state: PaymentState): SQL<number> {
    return this.database.$count(
      payments,
      and(eq(payments.batchId, collectionBatches.id), eq(payments.state, state)),
    );
  }
}
