import { ENTRY_OUTCOMES, type BankFileImport } from '@garbi/shared/admin/collections';
import { Injectable } from '@nestjs/common';
import { desc, eq, or, sql } from 'drizzle-orm';
import { hash, randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { Clock } from '../adapters/clock';
import { recordAuditEntry } from '../audit/record-audit-entry';
import { Cipher } from '../crypto/cipher';
import { Database } from '../database/database';
import { bankFileEntries, bankFiles, collectionBatches, payments } from '../database/schema';
import { selectRecords } from '../database/select-records';
import { writeInBatches } from '../database/write-in-batches';
import { PaymentEventsService } from '../payments/payment-events.service';
import { transitionPayments } from '../payments/payment-transitions';
import { BankFilesService } from './bank-files.service';
import type { BankEntry } from './iso20022/bank-entry';
import { parseBankFile } from './iso20022/parse-bank-file';
import { isEndToEndId } from './iso20022/sepa-formats';
import { matchBankEntries, type BatchedPayment, type EntryMatch } from './match-bank-entries';

function isStateChange({ outcome }: EntryMatch): boolean {
  return outcome === 'confirmed' || outcome === 'failed';
}

@Injectable()
export class BankFileImportService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly cipher: Cipher,
    private readonly paymentEvents: PaymentEventsService,
    private readonly bankFilesService: BankFilesService,
  ) {}

  /**
   * Commits in steps, so that a large file does not hold locks on thousands of riders. Each step is idempotent, so
   * importing the file again completes an interrupted import and otherwise changes nothing.
   */
  async importBankFile(staffId: string, fileName: string, content: Buffer): Promise<BankFileImport> {
    const { format, entries } = await parseBankFile(content);
    const matches = matchBankEntries(entries, await this.findBatchedPayments(entries));
    const contentHash = hash('sha256', content);
    const earlierFileId = await this.findBankFileId(contentHash);
    const file = { id: randomUUID(), fileName, format, contentHash, createdAt: this.clock.getNow() };

    // Recorded first, so that an interrupted import is audited too.
    await recordAuditEntry(this.database, {
      staffId,
      action: 'bank_file_imported',
      targetId: earlierFileId ?? file.id,
      createdAt: file.createdAt,
    });
    const report = await this.applyMatches(matches);
    if (earlierFileId && !report.some(isStateChange)) {
      return { ...(await this.bankFilesService.getBankFile(earlierFileId)), isRepeated: true };
    }

    // The cipher and the database driver each copy their input several times, and XML compresses to a small fraction.
    const encryptedFile = this.cipher.encryptBytes(await promisify(gzip)(content));
    await this.insertBankFile({ ...file, encryptedFile }, report);
    return { ...(await this.bankFilesService.getBankFile(file.id)), isRepeated: false };
  }

  private async findBatchedPayments(entries: BankEntry[]): Promise<BatchedPayment[]> {
    const messageIds = entries.flatMap(({ batchMessageId }) => batchMessageId ?? []);
    const batchIds = this.database
      .select({ id: collectionBatches.id })
      .from(collectionBatches)
      .where(sql`${collectionBatches.messageId} = any(${sql.param(messageIds)})`);
    // PostgreSQL reads an end-to-end identifier as the payment's UUID.
    const paymentIds = entries.flatMap(({ endToEndId }) => endToEndId ?? []).filter(isEndToEndId);

    return this.database
      .select({
        id: payments.id,
        tripId: payments.tripId,
        amountCents: payments.amountCents,
        state: payments.state,
        batchMessageId: collectionBatches.messageId,
      })
      .from(payments)
      .innerJoin(collectionBatches, eq(collectionBatches.id, payments.batchId))
      .where(
        or(
          sql`${payments.id} = any(${sql.param(paymentIds)})`,
          sql`${payments.batchId} = any(array${batchIds})`,
        ),
      );
  }

  /** Returns `matches`, with the outcome `unchanged` where the payment's state did not allow the change. */
  private async applyMatches(matches: EntryMatch[]): Promise<EntryMatch[]> {
    // Failures go first, so that a debit which the same file credits and returns is never seen as collected.
    const appliedFailures = await this.applyFailures(matches.filter(({ outcome }) => outcome === 'failed'));
    const appliedConfirmations = await this.applyConfirmations(
      matches.filter(({ outcome }) => outcome === 'confirmed'),
    );
    const appliedMatches = new Set([...appliedFailures, ...appliedConfirmations]);

    return matches.map((match) =>
      isStateChange(match) && !appliedMatches.has(match) ? { ...match, outcome: 'unchanged' } : match,
    );
  }

  private async applyFailures(matches: EntryMatch[]): Promise<EntryMatch[]> {
    const appliedMatches: EntryMatch[] = [];
    for (const match of matches) {
      const { paymentId, reasonCode, isBatchRejection } = match;
      const failure = { reasonCode: reasonCode ?? undefined, isBatchRejection };
      if (paymentId && (await this.paymentEvents.failPayment(paymentId, failure))) appliedMatches.push(match);
    }
    return appliedMatches;
  }

  private async applyConfirmations(matches: EntryMatch[]): Promise<EntryMatch[]> {
    const matchesByPaymentId = new Map(matches.map((match) => [match.paymentId, match]));
    const confirmedIds: string[] = [];
    const paymentIds = matches.flatMap(({ paymentId }) => paymentId ?? []);
    await writeInBatches(paymentIds, async (chunk) => {
      const changedIds = await this.database.transaction((transaction) =>
        transitionPayments(transaction, chunk, { state: 'confirmed', changedAt: this.clock.getNow() }),
      );
      confirmedIds.push(...changedIds);
    });
    return confirmedIds.flatMap((paymentId) => matchesByPaymentId.get(paymentId) ?? []);
  }

  private async findBankFileId(contentHash: string): Promise<string | undefined> {
    const [bankFile] = await this.database
      .select({ id: bankFiles.id })
      .from(bankFiles)
      .where(eq(bankFiles.contentHash, contentHash))
      .orderBy(desc(bankFiles.createdAt));
    return bankFile?.id;
  }

  private insertBankFile(file: typeof bankFiles.$inferSelect, report: EntryMatch[]): Promise<void> {
    const sortedReport = ENTRY_OUTCOMES.flatMap((outcome) =>
      report.filter((match) => match.outcome === outcome),
    );

    return this.database.transaction(async (transaction) => {
      await transaction.insert(bankFiles).values(file);
      let entryNumber = 0;
      await writeInBatches(sortedReport, (matches) => {
        const rows = matches.map((match) => ({ ...match, bankFileId: file.id, entryNumber: ++entryNumber }));
        return transaction.insert(bankFileEntries).select(selectRecords(bankFileEntries, rows));
      });
    });
  }
}
