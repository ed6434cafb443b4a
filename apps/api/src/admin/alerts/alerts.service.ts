import { UNFINISHED_TRIP_STATES } from '@garbi/shared';
import { ALERT_TYPES, type AlertType, type VehicleAlert } from '@garbi/shared/admin/alerts';
import type { Page, TextPageQuery } from '@garbi/shared/admin/pagination';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, inArray, sql, type SQL } from 'drizzle-orm';
import { Clock } from '../../adapters/clock';
import { Database } from '../../database/database';
import { buildPage, PAGE_QUERY_LIMIT } from '../../database/pagination';
import { carParks, trips, vehicles } from '../../database/schema';
import { selectNullableInstant } from '../select-instant';
import { buildAlertConditions } from './alert-conditions';

/** Selects the alerts that apply to a vehicle, most urgent first. */
function selectAlertTypes(conditions: Record<AlertType, SQL>): SQL<AlertType[]> {
  const elements = ALERT_TYPES.map((type) => sql`case when ${conditions[type]} then ${type} end`);
  return sql`array_remove(array[${sql.join(elements, sql`, `)}], null)`;
}

/** Orders by the most urgent alert, then by plate. It is null for a vehicle without an alert. */
function selectSortKey(conditions: Record<AlertType, SQL>): SQL<string> {
  const branches = ALERT_TYPES.map((type, index) => sql`when ${conditions[type]} then ${index}::text`);
  return sql`(case ${sql.join(branches, sql` `)} end || ' ' || ${vehicles.plate})`;
}

@Injectable()
export class AlertsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async listAlerts({ cursor = '' }: TextPageQuery): Promise<Page<VehicleAlert>> {
    const conditions = buildAlertConditions(this.clock.getNow());
    const sortKey = selectSortKey(conditions);
    const rows = await this.database
      .select({
        sortKey,
        alert: {
          id: vehicles.id,
          plate: vehicles.plate,
          types: selectAlertTypes(conditions),
          carParkName: carParks.name,
          tripId: trips.id,
          reportedAt: selectNullableInstant(vehicles.reportedAt),
        },
      })
      .from(vehicles)
      .leftJoin(carParks, eq(carParks.id, vehicles.carParkId))
      .leftJoin(trips, and(eq(trips.vehicleId, vehicles.id), inArray(trips.state, UNFINISHED_TRIP_STATES)))
      .where(gt(sortKey, cursor))
      .orderBy(sortKey)
      .limit(PAGE_QUERY_LIMIT);

    const { items, nextCursor } = buildPage(rows, (row) => row.sortKey);
    return { items: items.map(({ alert }) => alert), nextCursor };
  }
}
