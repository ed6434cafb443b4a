import { formatTimeCursor, type Page, type PageQuery } from '@garbi/shared/admin/pagination';
import type { BankAccount, DueRefund } from '@garbi/shared/admin/refunds';
import { Injectable } from '@nestjs/common';
import { and, eq, isNull } from 'drizzle-orm';
import { Clock } from '../../adapters/clock';
import { recordAuditEntry } from '../../audit/record-audit-entry';
import { Database } from '../../database/database';
import { buildOldestFirstKeyset, buildPage, PAGE_QUERY_LIMIT } from '../../database/pagination';
import { refunds, trips, users } from '../../database/schema';
import { createNotFoundError } from '../../http/api-error';
import { MandateRecordsService } from '../../mandates/mandate-records.service';
import { RestrictedRecordsService } from '../../users/restricted-records.service';
import { riderReferenceColumns } from '../riders/rider-reference-columns';
import { selectInstant } from '../select-instant';

@Injectable()
export class RefundQueueService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly mandateRecords: MandateRecordsService,
    private readonly restrictedRecords: RestrictedRecordsService,
  ) {}

  async listDueRefunds({ cursor }: PageQuery): Promise<Page<DueRefund>> {
    const keyset = buildOldestFirstKeyset(refunds.createdAt, refunds.id, cursor);
    const rows = await this.database
      .select({
        id: refunds.id,
        tripId: refunds.tripId,
        rider: riderReferenceColumns,
        amountCents: refunds.amountCents,
        createdAt: selectInstant(refunds.createdAt),
      })
      .from(refunds)
      .innerJoin(trips, eq(trips.id, refunds.tripId))
      .innerJoin(users, eq(users.id, trips.userId))
      .where(and(isNull(refunds.paidAt), keyset.condition))
      .orderBy(...keyset.order)
      .limit(PAGE_QUERY_LIMIT);
    return buildPage(rows, ({ createdAt, id }) => formatTimeCursor(createdAt, id));
  }

  /** Returns the account of the rider's latest mandate, only while the refund is due, and audits the view. */
  async viewBankAccount(staffId: string, refundId: string): Promise<BankAccount> {
    const [trip] = await this.database
      .select({ id: trips.id, userId: trips.userId })
      .from(refunds)
      .innerJoin(trips, eq(trips.id, refunds.tripId))
      .where(and(eq(refunds.id, refundId), isNull(refunds.paidAt)));
    if (!trip) throw createNotFoundError('Due refund', refundId);

    const account = await this.getLatestAccount(trip.userId);
    const createdAt = this.clock.getNow();
    await recordAuditEntry(this.database, {
      staffId,
      action: 'refund_account_viewed',
      targetId: trip.id,
      createdAt,
    });
    return account;
  }

  private async getLatestAccount(userId: string): Promise<BankAccount> {
    const restrictedRecord = await this.restrictedRecords.findRecord(userId);
    const mandates =
      restrictedRecord?.mandates ?? (await this.mandateRecords.listMandateRecords(this.database, userId));
    const mandate = mandates.at(-1);
    if (!mandate) throw createNotFoundError('A mandate of user', userId);
    return { accountHolder: mandate.accountHolder, iban: mandate.iban };
  }
}
