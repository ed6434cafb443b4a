import { UNFINISHED_TRIP_STATES } from '@garbi/shared';
import { ALERT_TYPES, type AlertType, type VehicleAlert } from '@garbi/shared/admin/alerts';
import type { Page, TextPageQuery } from '@garbi/shared/admin/pagination';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, inArray, or, sql, type SQL } from 'drizzle-orm';
import { Clock } from '../../adapters/clock';
import { Database } from '../../database/database';
import { buildPage, PAGE_QUERY_LIMIT } from '../../database/pagination';
import { carParks, trips, vehicles } from '../../database/schema';
import { selectNullableInstant } from '../select-instant';
import { buildTripConditions, buildVehicleConditions } from './alert-conditions';

const IS_UNFINISHED = inArray(trips.state, UNFINISHED_TRIP_STATES);

/** Selects the alerts that apply to a vehicle, most urgent first. */
function selectAlertTypes(conditions: Record<AlertType, SQL>): SQL<AlertType[]> {
  const elements = ALERT_TYPES.map((type) => sql`case when ${conditions[type]} then ${type} end`);
  return sql`array_remove(array[${sql.join(elements, sql`, `)}], null)`;
}

/** Orders by the most urgent alert, then by plate. */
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

  async listAlerts({ cursor }: TextPageQuery): Promise<Page<VehicleAlert>> {
    const now = this.clock.getNow();
    const conditions = { ...buildVehicleConditions(now), ...buildTripConditions(now) };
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
      .leftJoin(trips, and(eq(trips.vehicleId, vehicles.id), IS_UNFINISHED))
      .where(and(this.matchVehiclesWithAlert(now), cursor ? gt(sortKey, cursor) : undefined))
      .orderBy(sortKey)
      .limit(PAGE_QUERY_LIMIT);

    const { items, nextCursor } = buildPage(rows, (row) => row.sortKey);
    return { items: items.map(({ alert }) => alert), nextCursor };
  }

  /** Finds the vehicles first, which keeps the rest of the fleet out of the join with `trips` and out of the sort. */
  private matchVehiclesWithAlert(now: Date): SQL {
    const idsFromVehicles = this.database
      .select({ id: vehicles.id })
      .from(vehicles)
      .leftJoin(carParks, eq(carParks.id, vehicles.carParkId))
      .where(or(...Object.values(buildVehicleConditions(now))));
    const idsFromTrips = this.database
      .select({ id: trips.vehicleId })
      .from(trips)
      .where(and(IS_UNFINISHED, or(...Object.values(buildTripConditions(now)))));
    return sql`${vehicles.id} = any(array${idsFromVehicles.unionAll(idsFromTrips)})`;
  }
}
