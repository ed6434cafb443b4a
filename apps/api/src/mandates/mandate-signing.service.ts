import type { Language } from '@garbi/shared';
import { Injectable } from '@nestjs/common';
import { and, eq, gt } from 'drizzle-orm';
import { Clock } from '../adapters/clock';
import { AppConfig } from '../config/app-config';
import { Cipher } from '../crypto/cipher';
import { hashToken } from '../crypto/tokens';
import { Database, type QueryExecutor, type Transaction } from '../database/database';
import { getSingleRow } from '../database/query-results';
import { mandateRequests, mandates, users, type MandateRow } from '../database/schema';
import { EmailOutbox } from '../emails/email-outbox';
import { lockMandateOwner, updateMandateStatus } from '../payments/rider-mandate';
import type { BankAccount } from './bank-account';
import { MandateActivationService } from './mandate-activation.service';
import { encryptMandateDetails } from './mandate-details';
import { getMandateWording } from './mandate-wording';

export interface MandateRequest {
  userId: string;
  reference: string;
  riderName: string | null;
  /** Set once the request is signed. */
  mandateId: string | null;
}

export interface Signature {
  account: BankAccount;
  language: Language;
  ipAddress: string;
  userAgent: string;
}

@Injectable()
export class MandateSigningService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly config: AppConfig,
    private readonly cipher: Cipher,
    private readonly emailOutbox: EmailOutbox,
    private readonly mandateActivation: MandateActivationService,
  ) {}

  /** Returns `null` when `token` is unknown, expired or replaced. */
  async findRequest(token: string, executor: QueryExecutor = this.database): Promise<MandateRequest | null> {
    const [request] = await executor
      .select({
        userId: mandateRequests.userId,
        reference: mandateRequests.reference,
        riderName: users.fullName,
        mandateId: mandates.id,
      })
      .from(mandateRequests)
      .innerJoin(users, eq(users.id, mandateRequests.userId))
      .leftJoin(mandates, eq(mandates.reference, mandateRequests.reference))
      .where(
        and(
          eq(mandateRequests.tokenHash, hashToken(token)),
          gt(mandateRequests.expiresAt, this.clock.getNow()),
        ),
      );
    return request ?? null;
  }

  /** Signs the request of `token`, which belongs to `userId`. A request that is already signed stays as it is. */
  async signMandate(userId: string, token: string, signature: Signature): Promise<void> {
    const mandate = await this.database.transaction(async (transaction) => {
      await lockMandateOwner(transaction, userId);
      const request = await this.findRequest(token, transaction);
      if (!request || request.mandateId) return null;
      return this.insertPendingMandate(transaction, request, signature);
    });
    if (mandate) await this.mandateActivation.refreshMandate(mandate);
  }

  private async insertPendingMandate(
    transaction: Transaction,
    { userId, reference }: MandateRequest,
    { account, ...client }: Signature,
  ): Promise<MandateRow> {
    const { creditor } = this.config;
    const text = getMandateWording(client.language, creditor.name).join('\n');
    const consent = { ...client, text, creditorIdentifier: creditor.identifier };
    const details = encryptMandateDetails(this.cipher, { ...account, consent });
    const signedAt = this.clock.getNow();

    await transaction
      .update(mandates)
      .set({ state: 'replaced' })
      .where(and(eq(mandates.userId, userId), eq(mandates.state, 'pending')));
    const mandate = getSingleRow(
      await transaction
        .insert(mandates)
        .values({ userId, reference, state: 'pending', signedAt, ...details })
        .returning(),
    );
    await updateMandateStatus(transaction, userId);

    await this.emailOutbox.enqueueEmail(transaction, userId, {
      kind: 'mandate_signed',
      accountHolder: account.accountHolder,
      maskedIban: mandate.maskedIban,
      mandateReference: reference,
      signedAt: signedAt.toISOString(),
    });
    return mandate;
  }
}
