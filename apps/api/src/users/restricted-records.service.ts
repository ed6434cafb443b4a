import { Injectable } from '@nestjs/common';
import { addYears } from 'date-fns/addYears';
import { eq, max } from 'drizzle-orm';
import { z } from 'zod';
import { listLicenceApprovals } from '../licences/list-licence-approvals';
import { Cipher } from '../crypto/cipher';
import { Database, type Transaction } from '../database/database';
import { getSingleRow } from '../database/query-results';
import { restrictedRecords, trips } from '../database/schema';
import { MandateRecordsService } from '../mandates/mandate-records.service';
import { RESTRICTED_RECORD_YEARS } from '../terms/retention-periods';

const restrictedRecordSchema = z.object({
  /** Oldest first. */
  approvals: z.array(
    z.object({ fullName: z.string(), licenceNumber: z.string(), approvedAt: z.coerce.date() }),
  ),
  /** Oldest first, each with its evidence of consent. */
  mandates: z.array(z.looseObject({ reference: z.string(), accountHolder: z.string(), iban: z.string() })),
});
type RestrictedRecord = z.infer<typeof restrictedRecordSchema>;

/** What remains of a deleted rider who has ridden, for traffic fines and bank claims. */
@Injectable()
export class RestrictedRecordsService {
  constructor(
    private readonly database: Database,
    private readonly cipher: Cipher,
    private readonly mandateRecords: MandateRecordsService,
  ) {}

  /** Stores the identities that staff approved and the mandates. Does nothing for a rider who has not ridden. */
  async createRecord(transaction: Transaction, userId: string): Promise<void> {
    const { lastEndAt } = getSingleRow(
      await transaction
        .select({ lastEndAt: max(trips.endAt) })
        .from(trips)
        .where(eq(trips.userId, userId)),
    );
    if (!lastEndAt) return;

    const approvals = await listLicenceApprovals(transaction, userId);
    const mandates = await this.mandateRecords.listMandateRecords(transaction, userId);
    await transaction.insert(restrictedRecords).values({
      userId,
      encryptedRecord: this.cipher.encryptJson(restrictedRecordSchema.parse({ approvals, mandates })),
      purgeAt: addYears(lastEndAt, RESTRICTED_RECORD_YEARS),
    });
  }

  async findRecord(userId: string): Promise<RestrictedRecord | undefined> {
    const [row] = await this.database
      .select()
      .from(restrictedRecords)
      .where(eq(restrictedRecords.userId, userId));
    return row && restrictedRecordSchema.parse(this.cipher.decryptJson(row.encryptedRecord));
  }
}
