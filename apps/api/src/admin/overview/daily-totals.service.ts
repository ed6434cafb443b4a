import { TZDate } from '@date-fns/tz';
import { BILLED_TRIP_STATES, getServiceDate, SERVICE_TIME_ZONE } from '@garbi/shared';
import { DAILY_TOTAL_DAY_COUNT, type DailyTotal } from '@garbi/shared/admin/overview';
import { Injectable } from '@nestjs/common';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { isSameMinute } from 'date-fns/isSameMinute';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { and, count, gte, inArray, sql, sum } from 'drizzle-orm';
import { Clock } from '../../adapters/clock';
import { Database } from '../../database/database';
import { trips } from '../../database/schema';

const endDate = sql<string>`(${trips.endAt} at time zone ${SERVICE_TIME_ZONE})::date`.as('end_date');

@Injectable()
export class DailyTotalsService {
  private cache?: { calculatedAt: Date; totals: DailyTotal[] };

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Returns one total for each date, ending today. It sums a month of trips, so it is calculated once a minute. */
  async listDailyTotals(): Promise<DailyTotal[]> {
    const now = this.clock.getNow();
    if (!this.cache || !isSameMinute(this.cache.calculatedAt, now)) {
      this.cache = { calculatedAt: now, totals: await this.calculateDailyTotals(now) };
    }
    return this.cache.totals;
  }

  private async calculateDailyTotals(now: Date): Promise<DailyTotal[]> {
    const end = new TZDate(now, SERVICE_TIME_ZONE);
    const start = startOfDay(subDays(end, DAILY_TOTAL_DAY_COUNT - 1));
    const totals = await this.database
      .select({ date: endDate, tripCount: count(), revenueCents: sum(trips.totalCents).mapWith(Number) })
      .from(trips)
      .where(and(inArray(trips.state, BILLED_TRIP_STATES), gte(trips.endAt, start)))
      .groupBy(endDate);

    return eachDayOfInterval({ start, end })
      .map(getServiceDate)
      .map((date) => totals.find((total) => total.date === date) ?? { date, tripCount: 0, revenueCents: 0 });
  }
}
