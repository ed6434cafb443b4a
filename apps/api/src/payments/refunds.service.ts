import { Injectable } from '@nestjs/common';
import { eq, inArray } from 'drizzle-orm';
import { Clock } from '../adapters/clock';
import { recordAuditEntry } from '../audit/record-audit-entry';
import { Database } from '../database/database';
import { refunds, trips } from '../database/schema';
import { createNotFoundError } from '../http/api-error';
import { recordTripEvent } from '../trips/record-trip-event';
import { lockTrips } from './payment-transitions';

@Injectable()
export class RefundsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Records that staff transferred the refund. Repeating it has no effect. */
  markRefundPaid(staffId: string, refundId: string): Promise<void> {
    const isSelected = eq(refunds.id, refundId);
    const createdAt = this.clock.getNow();

    return this.database.transaction(async (transaction) => {
      await lockTrips(
        transaction,
        inArray(trips.id, transaction.select({ id: refunds.tripId }).from(refunds).where(isSelected)),
      );
      const [refund] = await transaction.select().from(refunds).where(isSelected);
      if (!refund) throw createNotFoundError('Refund', refundId);
      if (refund.paidAt) return;

      const { tripId } = refund;
      await transaction.update(refunds).set({ paidAt: createdAt }).where(isSelected);
      await recordTripEvent(transaction, {
        tripId,
        type: 'payment_changed',
        detail: 'refund_paid',
        createdAt,
      });
      await recordAuditEntry(transaction, { staffId, action: 'refund_paid', targetId: tripId, createdAt });
    });
  }
}
