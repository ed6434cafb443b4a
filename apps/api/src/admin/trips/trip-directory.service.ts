import { idSchema, UNFINISHED_TRIP_STATES } from '@garbi/shared';
import { formatTimeCursor, type Page, type PageQuery } from '@garbi/shared/admin/pagination';
import type { InboxMessage } from '@garbi/shared/admin/support';
import type { TripDetail, TripFilter, TripQuery, TripSummary } from '@garbi/shared/admin/trips';
import { Injectable } from '@nestjs/common';
import { and, eq, inArray, or, type SQL } from 'drizzle-orm';
import { Clock } from '../../adapters/clock';
import { Database } from '../../database/database';
import { buildNewestFirstKeyset, buildOldestFirstKeyset, buildPage } from '../../database/pagination';
import { tripEvents, trips, vehicles } from '../../database/schema';
import { findDisputeMessageId } from '../../trips/find-dispute-message-id';
import { TripQueriesService } from '../../trips/trip-queries.service';
import { buildRiderSearchCondition } from '../riders/build-rider-search-condition';
import { matchAnyId, matchIdPrefix, matchPlates } from '../search-conditions';
import { selectInstant } from '../select-instant';
import { SupportInboxService } from '../support/support-inbox.service';
import { selectTripSummaries } from './select-trip-summaries';

const FILTER_CONDITIONS: Record<TripFilter, SQL> = {
  unfinished: inArray(trips.state, UNFINISHED_TRIP_STATES),
  completed: eq(trips.state, 'completed'),
  cancelled: eq(trips.state, 'cancelled'),
  payment_failed: eq(trips.paymentState, 'failed'),
};

@Injectable()
export class TripDirectoryService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly tripQueries: TripQueriesService,
    private readonly inbox: SupportInboxService,
  ) {}

  async listTrips({ q, filter, riderId, vehicleId, cursor }: TripQuery): Promise<Page<TripSummary>> {
    const keyset = buildNewestFirstKeyset(trips.createdAt, trips.id, cursor);
    const condition = and(
      q ? await this.buildSearchCondition(q) : undefined,
      filter && FILTER_CONDITIONS[filter],
      riderId ? eq(trips.userId, riderId) : undefined,
      vehicleId ? eq(trips.vehicleId, vehicleId) : undefined,
      keyset.condition,
    );
    const rows = await selectTripSummaries(this.database, condition, keyset.order);
    return buildPage(rows, ({ createdAt, id }) => formatTimeCursor(createdAt, id));
  }

  async listDisputes({ cursor }: PageQuery): Promise<Page<TripSummary>> {
    const keyset = buildOldestFirstKeyset(trips.disputedAt, trips.id, cursor);
    const rows = await selectTripSummaries(
      this.database,
      and(eq(trips.state, 'disputed'), keyset.condition),
      keyset.order,
    );
    return buildPage(rows, ({ disputedAt, createdAt, id }) => formatTimeCursor(disputedAt ?? createdAt, id));
  }

  async getTrip(tripId: string): Promise<TripDetail> {
    const trip = await this.tripQueries.getTrip(tripId);
    const { id, type, detail, createdAt } = tripEvents;
    const events = await this.database
      .select({ id, type, detail, createdAt: selectInstant(createdAt) })
      .from(tripEvents)
      .where(eq(tripEvents.tripId, tripId))
      .orderBy(id);
    const disputeMessage = trip.state === 'disputed' ? await this.findDisputeMessage(tripId) : null;
    return { ...trip, events, disputeMessage, serverTime: this.clock.getNow().toISOString() };
  }

  private async findDisputeMessage(tripId: string): Promise<InboxMessage | null> {
    const messageId = await findDisputeMessageId(this.database, tripId);
    return messageId ? this.inbox.getMessage(messageId) : null;
  }

  /** Resolves the vehicles first, so that the planner knows their number when it chooses an index. */
  private async buildSearchCondition(searchText: string): Promise<SQL | undefined> {
    if (idSchema.safeParse(searchText).success) return eq(trips.id, searchText);

    const matchingVehicles = await this.database
      .select({ id: vehicles.id })
      .from(vehicles)
      .where(matchPlates(searchText));
    return or(
      matchIdPrefix(trips.id, searchText),
      await buildRiderSearchCondition(this.database, trips.userId, searchText),
      matchAnyId(trips.vehicleId, matchingVehicles),
    );
  }
}
