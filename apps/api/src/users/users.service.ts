import type { Me, UpdateUserRequest, User } from '@garbi/shared';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { lockUser } from '../access/lock-user';
import { Clock } from '../adapters/clock';
import { Database } from '../database/database';
import { licences, supportMessages, users, vehicles } from '../database/schema';
import { ApiError } from '../http/api-error';
import { toLicence } from '../licences/to-licence';
import { ReservationsService } from '../reservations/reservations.service';
import { matchUnreadReplies } from '../support/match-unread-replies';
import { TripQueriesService } from '../trips/trip-queries.service';
import { toUser } from './to-user';

type Rental = Pick<Me, 'reservation' | 'trip'>;

const NO_RENTAL: Rental = { reservation: null, trip: null };

@Injectable()
export class UsersService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly reservations: ReservationsService,
    private readonly tripQueries: TripQueriesService,
  ) {}

  /** Every open app polls this, so it is one query for a rider who holds no vehicle. */
  async getMe(userId: string): Promise<Me> {
    const [account] = await this.database
      .select({
        user: users,
        licence: licences,
        vehicleId: vehicles.id,
        unreadReplyCount: this.database.$count(supportMessages, matchUnreadReplies(userId)),
      })
      .from(users)
      .leftJoin(licences, eq(licences.userId, users.id))
      .leftJoin(vehicles, eq(vehicles.currentUserId, users.id))
      .where(eq(users.id, userId));
    // Another process caches a session for a moment after the account's deletion.
    if (!account || account.user.deletedAt)
      throw new ApiError('unauthenticated', `User ${userId} has been deleted`);

    const rental = account.vehicleId ? await this.getRental(userId) : NO_RENTAL;
    return {
      user: toUser(account.user),
      licence: account.licence && toLicence(account.licence),
      ...rental,
      unreadReplyCount: account.unreadReplyCount,
      serverTime: this.clock.getNow().toISOString(),
    };
  }

  updateUser(userId: string, request: UpdateUserRequest): Promise<User> {
    return this.database.transaction(async (transaction) => {
      const user = await lockUser(transaction, userId);
      const { language = user.language, phone = user.phone } = request;
      await transaction.update(users).set({ language, phone }).where(eq(users.id, userId));
      return toUser({ ...user, language, phone });
    });
  }

  /** Reads the reservation first, so one that converts between the two queries is found as a trip. */
  private async getRental(userId: string): Promise<Rental> {
    const reservation = await this.reservations.findActiveReservation(userId);
    const trip = await this.tripQueries.findUnfinishedTrip(userId);
    return { reservation: trip ? null : reservation, trip };
  }
}
