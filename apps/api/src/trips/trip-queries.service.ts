import {
  BILLED_TRIP_STATES,
  getServiceMonth,
  SERVICE_TIME_ZONE,
  type Trip,
  type TripPage,
} from '@garbi/shared';
import { Injectable } from '@nestjs/common';
import { and, count, desc, eq, inArray, sql, sum, type SQL } from 'drizzle-orm';
import { Clock } from '../adapters/clock';
import { Database } from '../database/database';
import { buildPage } from '../database/pagination';
import { trips } from '../database/schema';
import { createNotFoundError } from '../http/api-error';
import { toTrip, type TripRecord } from './to-trip';
import { checkReturn } from './trip-billing';
import { prepareTripStatements, selectTripRecords, type TripStatements } from './trip-statements';

const HISTORY_PAGE_SIZE = 20;

@Injectable()
export class TripQueriesService {
  private readonly statements: TripStatements;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {
    this.statements = prepareTripStatements(database);
  }

  /** Returns any rider's trip. */
  async getTrip(tripId: string): Promise<Trip> {
    const [record] = await this.statements.tripById.execute({ tripId });
    if (!record) throw createNotFoundError('Trip', tripId);
    return this.buildTrip(record);
  }

  async getRiderTrip(userId: string, tripId: string): Promise<Trip> {
    const trip = await this.getTrip(tripId);
    if (trip.userId !== userId) throw createNotFoundError('Trip', tripId);
    return trip;
  }

  async findUnfinishedTrip(userId: string): Promise<Trip | null> {
    const [record] = await this.statements.unfinishedTrip.execute({ userId });
    return record ? this.buildTrip(record) : null;
  }

  /** Returns the rider's trips in every state. */
  listAllTrips(userId: string): Promise<Trip[]> {
    return this.selectTrips(eq(trips.userId, userId));
  }

  /** `cursor` is the id of the last trip of the previous page. */
  async getHistoryPage(userId: string, cursor?: string): Promise<TripPage> {
    const isInHistory = and(eq(trips.userId, userId), inArray(trips.state, BILLED_TRIP_STATES));
    const isAfterCursor = cursor ? this.buildCursorCondition(userId, cursor) : undefined;
    const loadedTrips = await this.selectTrips(and(isInHistory, isAfterCursor), HISTORY_PAGE_SIZE + 1);

    const page = buildPage(loadedTrips, ({ id }) => id, HISTORY_PAGE_SIZE);
    return { ...page, months: await this.selectMonthTotals(isInHistory, page.items) };
  }

  private buildCursorCondition(userId: string, cursor: string): SQL {
    const cursorKey = this.database
      .select({ startAt: trips.startAt, id: trips.id })
      .from(trips)
      .where(and(eq(trips.id, cursor), eq(trips.userId, userId)));
    return sql`(${trips.startAt}, ${trips.id}) < ${cursorKey}`;
  }

  private selectMonthTotals(condition: SQL | undefined, items: Trip[]): Promise<TripPage['months']> {
    const months = items.flatMap(({ startAt }) => (startAt ? [getServiceMonth(new Date(startAt))] : []));
    const startMonth = sql<string>`to_char(${trips.startAt} at time zone ${SERVICE_TIME_ZONE}, 'YYYY-MM')`;
    return this.database
      .select({
        month: startMonth.as('month'),
        tripCount: count(),
        totalCents: sum(trips.totalCents).mapWith(Number),
      })
      .from(trips)
      .where(and(condition, inArray(startMonth, months)))
      .groupBy(({ month }) => month)
      .orderBy(({ month }) => desc(month));
  }

  private async selectTrips(condition: SQL | undefined, limit?: number): Promise<Trip[]> {
    const records = await selectTripRecords(this.database, condition, limit);
    return Promise.all(records.map((record) => this.buildTrip(record)));
  }

  private async buildTrip(record: TripRecord): Promise<Trip> {
    return toTrip(record, await this.findMeterStoppedAt(record), this.clock.getNow());
  }

  private async findMeterStoppedAt({ trip, vehicle }: TripRecord): Promise<Date | null> {
    if (trip.state !== 'active' || !vehicle.isPluggedIn) return null;
    const { end } = await checkReturn(this.database, trip, vehicle);
    return end?.endAt ?? null;
  }
}
