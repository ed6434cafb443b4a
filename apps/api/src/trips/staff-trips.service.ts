import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { recordAuditEntry } from '../audit/record-audit-entry';
import { requireCarPark } from '../car-parks/require-car-park';
import { getSingleRow } from '../database/query-results';
import { supportMessages } from '../database/schema';
import { createValidationError } from '../http/api-error';
import { TripChargesService } from '../payments/trip-charges.service';
import { SupportService } from '../support/support.service';
import { assertTripState } from './assert-trip-state';
import { findDisputeMessageId } from './find-dispute-message-id';
import { getStartAt, type TripEnd } from './trip-billing';
import { TripEndingService } from './trip-ending.service';
import { TripTransactionsService, type TripContext } from './trip-transactions.service';
import { beginEnding, closeDispute } from './trip-transitions';

interface DisputeDecision {
  /** `null` upholds the charge. */
  correctedEndAt: Date | null;
  reply?: string;
}

function assertInstantBetween(field: string, instant: Date, earliest: Date, latest: Date): void {
  if (instant >= earliest && instant <= latest) return;
  throw createValidationError([
    { field, message: `Expected a time from ${earliest.toISOString()} to ${latest.toISOString()}` },
  ]);
}

@Injectable()
export class StaffTripsService {
  constructor(
    private readonly transactions: TripTransactionsService,
    private readonly ending: TripEndingService,
    private readonly charges: TripChargesService,
    private readonly support: SupportService,
  ) {}

  /** Completes the trip with no telemetry check. A vehicle that does not confirm the lock goes to maintenance. */
  async endTrip(staffId: string, tripId: string, end: TripEnd): Promise<void> {
    const endingTrip = await this.transactions.runTransaction({ tripId }, async (context) => {
      const { transaction, trip, now } = context;
      assertTripState(trip, ['active', 'ending']);
      assertInstantBetween('endAt', end.endAt, getStartAt(trip), now);
      await requireCarPark(transaction, end.carParkId);

      await beginEnding(context, end, 'support');
      await recordAuditEntry(transaction, {
        staffId,
        action: 'trip_ended',
        targetId: tripId,
        createdAt: now,
      });
      return trip;
    });
    await this.ending.requestLock(endingTrip);
    await this.ending.forceCompletion(tripId);
  }

  /** Commits the decision together with its reply. A correction can only shorten the trip. */
  resolveDispute(staffId: string, tripId: string, { correctedEndAt, reply }: DisputeDecision): Promise<void> {
    return this.transactions.runTransaction({ tripId }, async (context) => {
      const { transaction, trip, now } = context;
      assertTripState(trip, ['disputed']);
      if (correctedEndAt)
        assertInstantBetween('correctedEndAt', correctedEndAt, getStartAt(trip), trip.endAt ?? now);

      await this.replyToDispute(context, staffId, reply);
      await closeDispute(context, correctedEndAt);
      await this.charges.adjustCharge(transaction, tripId);
      const action = correctedEndAt ? 'dispute_corrected' : 'dispute_upheld';
      await recordAuditEntry(transaction, { staffId, action, targetId: tripId, createdAt: now });
    });
  }

  private async replyToDispute(
    { transaction, trip }: TripContext,
    staffId: string,
    reply: string | undefined,
  ): Promise<void> {
    const messageId = await findDisputeMessageId(transaction, trip.id);
    if (!messageId) return;
    if (!reply)
      throw createValidationError([{ field: 'reply', message: `Expected a reply to message ${messageId}` }]);

    const message = getSingleRow(
      await transaction.select().from(supportMessages).where(eq(supportMessages.id, messageId)).for('update'),
    );
    await this.support.saveReply(transaction, staffId, message, reply);
  }
}
