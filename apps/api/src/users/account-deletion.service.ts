import { UNFINISHED_TRIP_STATES } from '@garbi/shared';
import { Injectable } from '@nestjs/common';
import { and, eq, inArray } from 'drizzle-orm';
import { lockUser } from '../access/lock-user';
import { RiderSessionsService } from '../access/rider-sessions.service';
import { Clock } from '../adapters/clock';
import { CarParksService } from '../car-parks/car-parks.service';
import { Database, type Transaction } from '../database/database';
import {
  licenceApprovals,
  licences,
  outboxEmails,
  sessions,
  signInLinks,
  supportMessages,
  trips,
  users,
} from '../database/schema';
import { ApiError } from '../http/api-error';
import { MandateRecordsService } from '../mandates/mandate-records.service';
import { hasUnpaidTrips } from '../payments/has-unpaid-trips';
import { ReservationsService } from '../reservations/reservations.service';
import { RestrictedRecordsService } from './restricted-records.service';
import { toUser } from './to-user';

/** `outboxEmails` is last, because a reply or reminder that holds a row of an earlier table still adds an email. */
const ERASED_TABLES = [sessions, licences, licenceApprovals, supportMessages, outboxEmails];

const ERASED_PROFILE = {
  email: null,
  fullName: null,
  birthDate: null,
  phone: null,
  verification: 'none',
  rejectionReason: null,
  mandateStatus: 'none',
} as const;

async function assertDeletable(transaction: Transaction, userId: string): Promise<void> {
  const isUnfinishedTrip = and(eq(trips.userId, userId), inArray(trips.state, UNFINISHED_TRIP_STATES));
  const unfinishedTripCount = await transaction.$count(trips, isUnfinishedTrip);
  if (unfinishedTripCount > 0) throw new ApiError('trip_active', `User ${userId} has an unfinished trip`);
  if (await hasUnpaidTrips(transaction, userId)) {
    throw new ApiError('payment_unpaid', `User ${userId} has a trip whose payment is not confirmed`);
  }
}

@Injectable()
export class AccountDeletionService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly riderSessions: RiderSessionsService,
    private readonly carParks: CarParksService,
    private readonly reservations: ReservationsService,
    private readonly mandateRecords: MandateRecordsService,
    private readonly restrictedRecords: RestrictedRecordsService,
  ) {}

  async deleteAccount(userId: string): Promise<void> {
    await this.database.transaction(async (transaction) => {
      const { email } = toUser(await lockUser(transaction, userId));
      // Cancelling first waits for a trip that is being created from the reservation, so the check then sees it.
      await this.reservations.cancelActiveReservation(transaction, userId);
      await assertDeletable(transaction, userId);
      await this.restrictedRecords.createRecord(transaction, userId);
      await this.erasePersonalData(transaction, userId, email);
    });
    this.riderSessions.clearCache();
    this.carParks.clearCache();
  }

  private async erasePersonalData(transaction: Transaction, userId: string, email: string): Promise<void> {
    await this.mandateRecords.eraseMandates(transaction, userId);
    await transaction
      .delete(signInLinks)
      .where(and(eq(signInLinks.email, email), eq(signInLinks.audience, 'rider')));
    for (const table of ERASED_TABLES) await transaction.delete(table).where(eq(table.userId, userId));
    await transaction
      .update(users)
      .set({ ...ERASED_PROFILE, deletedAt: this.clock.getNow() })
      .where(eq(users.id, userId));
  }
}
