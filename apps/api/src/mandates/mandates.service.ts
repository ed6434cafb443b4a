import type { Mandate, StartMandateResponse } from '@garbi/shared';
import { Injectable } from '@nestjs/common';
import { addMinutes } from 'date-fns/addMinutes';
import { desc, eq } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import { lockUser } from '../access/lock-user';
import { Clock } from '../adapters/clock';
import { MandateProvider } from '../adapters/mandate-provider';
import { AppConfig } from '../config/app-config';
import { generateToken, hashToken } from '../crypto/tokens';
import { Database } from '../database/database';
import { mandateRequests, mandates } from '../database/schema';
import { getTripPeriod } from '../payments/get-trip-period';
import { listOutstandingTrips } from '../payments/payment-attempts';
import { deriveMandateStatus } from '../payments/rider-mandate';
import { sumAmountCents } from '../payments/sum-amount-cents';

export const MANDATE_FORM_PATH = '/mandate/form';

const MANDATE_PAGE_MINUTES = 30;
const REFERENCE_BYTES = 8;

@Injectable()
export class MandatesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly config: AppConfig,
    private readonly mandateProvider: MandateProvider,
  ) {}

  /** Opens a mandate page, which replaces the rider's previous one. No status changes until it is signed. */
  async startMandate(userId: string): Promise<StartMandateResponse> {
    const token = generateToken();
    const request = {
      userId,
      tokenHash: hashToken(token),
      reference: `GARBI-${randomBytes(REFERENCE_BYTES).toString('hex').toUpperCase()}`,
      expiresAt: addMinutes(this.clock.getNow(), MANDATE_PAGE_MINUTES),
    };
    const { language } = await this.database.transaction(async (transaction) => {
      const user = await lockUser(transaction, userId);
      await transaction
        .insert(mandateRequests)
        .values(request)
        .onConflictDoUpdate({ target: mandateRequests.userId, set: request });
      return user;
    });

    const query = new URLSearchParams({ token, language }).toString();
    return { url: await this.mandateProvider.start(`${this.config.publicUrl}${MANDATE_FORM_PATH}?${query}`) };
  }

  async getMandate(userId: string): Promise<Mandate> {
    const riderMandates = await this.database
      .select({ state: mandates.state, maskedIban: mandates.maskedIban })
      .from(mandates)
      .where(eq(mandates.userId, userId))
      .orderBy(desc(mandates.signedAt));
    const outstandingTrips = await listOutstandingTrips(this.database, userId);

    const status = deriveMandateStatus(riderMandates);
    const currentMandate = riderMandates.find(({ state }) => state === status);
    const replacement =
      status === 'active' ? riderMandates.find(({ state }) => state === 'pending') : undefined;
    return {
      status,
      maskedIban: currentMandate?.maskedIban ?? null,
      replacementMaskedIban: replacement?.maskedIban ?? null,
      outstandingCents: sumAmountCents(outstandingTrips),
      outstandingTrips: outstandingTrips.map(({ trip, amountCents }) => ({
        tripId: trip.id,
        endAt: getTripPeriod(trip).endAt,
        amountCents,
      })),
    };
  }
}
