import type { Trip } from '@garbi/shared';
import { Injectable } from '@nestjs/common';
import { lockUser } from '../access/lock-user';
import { ApiError } from '../http/api-error';
import { SupportService } from '../support/support.service';
import { TripQueriesService } from './trip-queries.service';
import { TripTransactionsService } from './trip-transactions.service';
import { openDispute } from './trip-transitions';

@Injectable()
export class TripDisputesService {
  constructor(
    private readonly transactions: TripTransactionsService,
    private readonly queries: TripQueriesService,
    private readonly support: SupportService,
  ) {}

  async disputeTrip(userId: string, tripId: string, body: string): Promise<Trip> {
    await this.transactions.runTransaction({ tripId, userId }, async (context) => {
      // Refuses a rider whose account was deleted after this request was authenticated.
      await lockUser(context.transaction, userId);
      if (context.trip.disputedAt)
        throw new ApiError('invalid_trip_state', `Trip ${tripId} has already been disputed`);

      await openDispute(context);
      await this.support.insertMessage(context.transaction, { userId, tripId, body });
    });
    return this.queries.getTrip(tripId);
  }
}
