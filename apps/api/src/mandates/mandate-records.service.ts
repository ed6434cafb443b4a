import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Cipher } from '../crypto/cipher';
import type { QueryExecutor, Transaction } from '../database/database';
import { mandateRequests, mandates, type MandateRow } from '../database/schema';
import { decryptMandateDetails, type MandateDetails } from './mandate-details';

export interface MandateRecord extends MandateDetails {
  reference: string;
  state: MandateRow['state'];
  signedAt: string;
}

@Injectable()
export class MandateRecordsService {
  constructor(private readonly cipher: Cipher) {}

  /** Returns every mandate that the rider has signed, decrypted, oldest first. */
  async listMandateRecords(executor: QueryExecutor, userId: string): Promise<MandateRecord[]> {
    const rows = await executor
      .select()
      .from(mandates)
      .where(eq(mandates.userId, userId))
      .orderBy(mandates.signedAt);
    return rows.map(({ reference, state, signedAt, encryptedDetails }) => ({
      reference,
      state,
      signedAt: signedAt.toISOString(),
      ...decryptMandateDetails(this.cipher, encryptedDetails),
    }));
  }

  async eraseMandates(transaction: Transaction, userId: string): Promise<void> {
    await transaction.delete(mandateRequests).where(eq(mandateRequests.userId, userId));
    await transaction.delete(mandates).where(eq(mandates.userId, userId));
  }
}
