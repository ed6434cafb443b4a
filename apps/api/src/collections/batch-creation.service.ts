import { getServiceDate } from '@garbi/shared';
import { MAX_BATCH_PAYMENT_COUNT, type Batch } from '@garbi/shared/admin/collections';
import { Injectable } from '@nestjs/common';
import { eq, inArray } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import { Clock } from '../adapters/clock';
import { recordAuditEntry } from '../audit/record-audit-entry';
import { AppConfig } from '../config/app-config';
import { Cipher } from '../crypto/cipher';
import { Database, type Transaction } from '../database/database';
import { getSingleRow } from '../database/query-results';
import { collectionBatches, mandates, payments, trips } from '../database/schema';
import { ApiError } from '../http/api-error';
import { decryptMandateDetails } from '../mandates/mandate-details';
import { calculateCollectionDate } from '../payments/collection-dates';
import { getTripPeriod } from '../payments/get-trip-period';
import { transitionPayments } from '../payments/payment-transitions';
import { matchSubmittablePayments } from '../payments/submittable-payments';
import { sumAmountCents } from '../payments/sum-amount-cents';
import { BatchesService } from './batches.service';
import { buildPain008, type DirectDebit } from './iso20022/build-pain-008';

const MESSAGE_ID_RANDOM_BYTES = 4;

interface AnnouncedDebit extends DirectDebit {
  announcedDate: string | null;
}

function generateMessageId(now: Date): string {
  const suffix = randomBytes(MESSAGE_ID_RANDOM_BYTES).toString('hex').toUpperCase();
  return `GARBI-${getServiceDate(now).replaceAll('-', '')}-${suffix}`;
}

@Injectable()
export class BatchCreationService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly config: AppConfig,
    private readonly cipher: Cipher,
    private readonly batchesService: BatchesService,
  ) {}

  /** Submits the oldest pending payments in a new batch, whose file never changes afterwards. */
  async createBatch(staffId: string): Promise<Batch> {
    const createdAt = this.clock.getNow();
    const batchId = await this.database.transaction(async (transaction) => {
      const debits = await this.claimDebits(transaction);
      if (debits.length === 0) throw new ApiError('invalid_state', 'No pending payment can enter a batch');

      const id = await this.insertBatch(transaction, debits, createdAt);
      const paymentIds = debits.map(({ paymentId }) => paymentId);
      await transaction.update(payments).set({ batchId: id }).where(inArray(payments.id, paymentIds));
      await transitionPayments(transaction, paymentIds, { state: 'submitted', changedAt: createdAt });
      await recordAuditEntry(transaction, { staffId, action: 'batch_created', targetId: id, createdAt });
      return id;
    });
    return this.batchesService.getBatch(batchId);
  }

  /** Skips the payments that a concurrent batch, dispute or bank event has locked. */
  private async claimDebits(transaction: Transaction): Promise<AnnouncedDebit[]> {
    const rows = await transaction
      .select({ payment: payments, trip: trips, mandate: mandates })
      .from(payments)
      .innerJoin(trips, eq(trips.id, payments.tripId))
      .innerJoin(mandates, eq(mandates.id, payments.mandateId))
      .where(matchSubmittablePayments())
      .orderBy(payments.createdAt)
      .limit(MAX_BATCH_PAYMENT_COUNT)
      .for('no key update', { of: [trips, payments], skipLocked: true });

    return rows.map(({ payment, trip, mandate }) => {
      const { accountHolder, iban, nonEeaDetails } = decryptMandateDetails(
        this.cipher,
        mandate.encryptedDetails,
      );
      return {
        paymentId: payment.id,
        amountCents: payment.amountCents,
        announcedDate: payment.announcedDate,
        mandateReference: mandate.reference,
        signedAt: mandate.signedAt,
        accountHolder,
        iban,
        nonEeaDetails,
        tripStartAt: getTripPeriod(trip).startAt,
      };
    });
  }

  private async insertBatch(
    transaction: Transaction,
    debits: AnnouncedDebit[],
    createdAt: Date,
  ): Promise<string> {
    const announcedDates = debits.flatMap(({ announcedDate }) => announcedDate ?? []);
    const header = {
      messageId: generateMessageId(createdAt),
      collectionDate: calculateCollectionDate(createdAt, announcedDates),
      createdAt,
    };
    const xml = buildPain008({ ...header, creditor: this.config.creditor, debits });

    const rows = await transaction
      .insert(collectionBatches)
      .values({
        ...header,
        paymentCount: debits.length,
        totalCents: sumAmountCents(debits),
        encryptedFile: this.cipher.encryptBytes(Buffer.from(xml)),
      })
      .returning({ id: collectionBatches.id });
    return getSingleRow(rows).id;
  }
}
