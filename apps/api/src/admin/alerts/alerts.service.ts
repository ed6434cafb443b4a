import { UNFINISHED_TRIP_STATES } from '@garbi/shared';
import { ALERT_TYPES, type VehicleAlert } from '@garbi/shared/admin/alerts';
import type { Page, TextPageQuery } from '@garbi/shared/admin/pagination';
import { Injectable } from '@nestjs/common';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { Clock } from '../../adapters/clock';
import { Database } from '../../database/database';
import { carParks, tripEvents, trips, vehicles } from '../../database/schema';
import { buildPage } from '../pagination';
import { listAlertTypes } from './list-alert-types';

const hasRefusedFinish = sql<boolean>`${trips.id} is not null and (
  select count(*) > 0 from ${tripEvents}
  where ${tripEvents.tripId} = ${trips.id} and ${tripEvents.type} in ('finish_refused', 'lock_refused')
)`;

/** Orders by the most urgent alert, then by plate. */
function getSortKey({ types, plate }: VehicleAlert): string {
  return `${ALERT_TYPES.findIndex((type) => types.includes(type))} ${plate}`;
}

@Injectable()
export class AlertsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async listAlerts({ cursor = '' }: TextPageQuery): Promise<Page<VehicleAlert>> {
    const alerts = (await this.evaluateFleet())
      .filter((alert) => alert.types.length > 0 && getSortKey(alert) > cursor)
      .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
    return buildPage(alerts, getSortKey);
  }

  /** Reads every vehicle, because the riding zone is not in the database. */
  private async evaluateFleet(): Promise<VehicleAlert[]> {
    const now = this.clock.getNow();
    const { id, plate, state, reportedAt, lat, lon, isLocked, isPluggedIn } = vehicles;
    const trip = { id: trips.id, state: trips.state, startAt: trips.startAt };
    const rows = await this.database
      .select({
        id,
        plate,
        state,
        reportedAt,
        lat,
        lon,
        isLocked,
        isPluggedIn,
        carParkName: carParks.name,
        trip,
        hasRefusedFinish,
      })
      .from(vehicles)
      .leftJoin(carParks, eq(carParks.id, vehicles.carParkId))
      .leftJoin(trips, and(eq(trips.vehicleId, id), inArray(trips.state, UNFINISHED_TRIP_STATES)));

    return rows.map((row) => ({
      id: row.id,
      plate: row.plate,
      types: listAlertTypes(row, now),
      carParkName: row.carParkName,
      tripId: row.trip?.id ?? null,
      reportedAt: row.reportedAt?.toISOString() ?? null,
    }));
  }
}
