import { Injectable } from '@nestjs/common';
import { requireCarPark } from '../car-parks/require-car-park';
import { recordAuditEntry } from '../audit/record-audit-entry';
import { createValidationError } from '../http/api-error';
import { TripChargesService } from '../payments/trip-charges.service';
import { assertTripState } from './assert-trip-state';
import { getStartAt, type TripEnd } from './trip-billing';
import { TripEndingService } from './trip-ending.service';
import { TripTransactionsService } from './trip-transactions.service';
import { beginEnding, closeDispute } from './trip-transitions';

interface DisputeDecision {
  /** `null` upholds the charge. */
  correctedEndAt: Date | null;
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

  /** A correction can only shorten the trip. */
  resolveDispute(staffId: string, tripId: string, { correctedEndAt }: DisputeDecision): Promise<void> {
    return this.transactions.runTransaction({ tripId }, async (context) => {
      const { transaction, trip, now } = context;
      assertTripState(trip, ['disputed']);
      if (correctedEndAt)
        assertInstantBetween('correctedEndAt', correctedEndAt, getStartAt(trip), trip.endAt ?? now);

      await closeDispute(context, correctedEndAt);
      await this.charges.adjustCharge(transaction, tripId);
      const action = correctedEndAt ? 'dispute_corrected' : 'dispute_upheld';
      await recordAuditEntry(transaction, { staffId, action, targetId: tripId, createdAt: now });
    });
  }
}
