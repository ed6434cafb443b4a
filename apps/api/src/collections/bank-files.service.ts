import type {
  BankFile,
  BankFileEntriesQuery,
  BankFileEntry,
  EntryOutcome,
} from '@garbi/shared/admin/collections';
import { formatTimeCursor, type Page, type PageQuery } from '@garbi/shared/admin/pagination';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { subMonths } from 'date-fns/subMonths';
import { and, eq, gt, isNotNull, lte, sql, type SQL } from 'drizzle-orm';
import { selectInstant } from '../admin/select-instant';
import { Database } from '../database/database';
import { buildNewestFirstKeyset, buildPage, PAGE_QUERY_LIMIT } from '../database/pagination';
import { bankFileEntries, bankFiles, collectionBatches } from '../database/schema';
import { createNotFoundError } from '../http/api-error';
import { JobScheduler } from '../jobs/job-scheduler';
import { BANK_FILE_MONTHS } from '../terms/retention-periods';

/** An import numbers the entries of each outcome consecutively, so two index lookups count thousands of them. */
function countEntries(outcomes: EntryOutcome[]): SQL<number> {
  const counts = outcomes.map(
    (outcome) => sql`(
      select coalesce(max(entry_number) - min(entry_number) + 1, 0) from ${bankFileEntries}
      where bank_file_id = ${bankFiles}.id and outcome = ${outcome}
    )`,
  );
  return sql.join(counts, sql` + `).mapWith(Number);
}

@Injectable()
export class BankFilesService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobScheduler: JobScheduler,
  ) {}

  onModuleInit(): void {
    this.jobScheduler.registerJob('purgeExpiredBankFiles', (now) => this.purgeExpiredBankFiles(now));
  }

  async listBankFiles({ cursor }: PageQuery): Promise<Page<BankFile>> {
    const { condition, order } = buildNewestFirstKeyset(bankFiles.createdAt, bankFiles.id, cursor);
    return buildPage(await this.selectBankFiles(condition, order), ({ createdAt, id }) =>
      formatTimeCursor(createdAt, id),
    );
  }

  async getBankFile(bankFileId: string): Promise<BankFile> {
    const [bankFile] = await this.selectBankFiles(eq(bankFiles.id, bankFileId));
    if (!bankFile) throw createNotFoundError('Bank file', bankFileId);
    return bankFile;
  }

  async listEntries(bankFileId: string, { cursor }: BankFileEntriesQuery): Promise<Page<BankFileEntry>> {
    if ((await this.database.$count(bankFiles, eq(bankFiles.id, bankFileId))) === 0) {
      throw createNotFoundError('Bank file', bankFileId);
    }
    const { entryNumber, outcome, reference, tripId, amount, currency, reasonCode } = bankFileEntries;
    const rows = await this.database
      .select({ id: entryNumber, outcome, reference, tripId, amount, currency, reasonCode })
      .from(bankFileEntries)
      .where(and(eq(bankFileEntries.bankFileId, bankFileId), gt(entryNumber, cursor)))
      .orderBy(entryNumber)
      .limit(PAGE_QUERY_LIMIT);
    return buildPage(rows, ({ id }) => String(id));
  }

  private selectBankFiles(condition: SQL | undefined, order: SQL[] = []): Promise<BankFile[]> {
    return this.database
      .select({
        id: bankFiles.id,
        fileName: bankFiles.fileName,
        format: bankFiles.format,
        confirmedCount: countEntries(['confirmed']),
        failedCount: countEntries(['failed']),
        unchangedCount: countEntries(['unchanged']),
        unmatchedCount: countEntries(['unmatched', 'amount_mismatch']),
        createdAt: selectInstant(bankFiles.createdAt),
      })
      .from(bankFiles)
      .where(condition)
      .orderBy(...order)
      .limit(PAGE_QUERY_LIMIT);
  }

  private async purgeExpiredBankFiles(now: Date): Promise<void> {
    const cutoff = subMonths(now, BANK_FILE_MONTHS);
    await this.database.delete(bankFiles).where(lte(bankFiles.createdAt, cutoff));
    await this.database
      .update(collectionBatches)
      .set({ encryptedFile: null })
      .where(and(lte(collectionBatches.createdAt, cutoff), isNotNull(collectionBatches.encryptedFile)));
  }
}
