import { ENTRY_OUTCOMES, type BankFileFormat, type BankFileImport } from '@garbi/shared/admin/collections';
import { Injectable } from '@nestjs/common';
import { desc, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { Clock } from '../adapters/clock';
import { recordAuditEntry } from '../audit/record-audit-entry';
import { Cipher } from '../crypto/cipher';
import { Database } from '../database/database';
import { bankFileEntries, bankFiles } from '../database/schema';
import { selectRecords } from '../database/select-records';
import { writeInBatches } from '../database/write-in-batches';
import { PaymentEventsService } from '../payments/payment-events.service';
import { transitionPayments } from '../payments/payment-transitions';
import type { BankFileContent } from './bank-file-content';
import { loadReferencedPayments } from './bank-file-payments';
import { BankFilesService } from './bank-files.service';
import { parseBankFile } from './iso20022/parse-bank-file';
import { matchBankEntries, type EntryMatch } from './match-bank-entries';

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
  async importBankFile(staffId: string, fileName: string, content: BankFileContent): Promise<BankFileImport> {
    const { format, matches } = await this.matchFile(content);
    const earlierFileId = await this.findBankFileId(content.hash);
    const file = {
      id: randomUUID(),
      fileName,
      format,
      contentHash: content.hash,
      createdAt: this.clock.getNow(),
    };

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

    const encryptedFile = this.cipher.encryptBytes(content.gzipBytes);
    await this.insertBankFile({ ...file, encryptedFile }, report);
    return { ...(await this.bankFilesService.getBankFile(file.id)), isRepeated: false };
  }

  private async matchFile(
    content: BankFileContent,
  ): Promise<{ format: BankFileFormat; matches: EntryMatch[] }> {
    const { format, entries } = await parseBankFile(content.readChunks());
    const payments = await loadReferencedPayments(this.database, entries);
    return { format, matches: await matchBankEntries(entries, payments) };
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
    const appliedMatches: EntryMatch[] = [];
    await writeInBatches(matches, async (chunk) => {
      const matchesByPaymentId = new Map(chunk.map((match) => [match.paymentId, match]));
      const paymentIds = chunk.flatMap(({ paymentId }) => paymentId ?? []);
      const confirmedIds = await this.database.transaction((transaction) =>
        transitionPayments(transaction, paymentIds, { state: 'confirmed', changedAt: this.clock.getNow() }),
      );
      appliedMatches.push(...confirmedIds.flatMap((paymentId) => matchesByPaymentId.get(paymentId) ?? []));
    });
    return appliedMatches;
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
        const rows = matches.map((match) => ({ bankFileId: file.id, entryNumber: ++entryNumber, ...match }));
        return transaction.insert(bankFileEntries).select(selectRecords(bankFileEntries, rows));
      });
    });
  }
}
