import { sql } from 'drizzle-orm';
import type { Database } from '../database/database';
import { buildParkedState, matchReservableVehicles } from '../vehicles/availability';
import type { MergedReport } from './merge-reports';

export type UpdatedVehicle = {
  vehicleId: string;
  hasAvailabilityChanged: boolean;
};

/** Writes `reports` in one statement, and returns the vehicles that exist and had no later report. */
export async function storeReports(
  database: Database,
  reports: readonly MergedReport[],
  now: Date,
): Promise<UpdatedVehicle[]> {
  const records = reports.map(({ position, ...report }) => ({ ...report, ...position }));
  const hasNewPosition = sql`report.lat is not null and report."positionReportedAt" >= coalesce(reported_at, '-infinity')`;

  // Rows are locked in id order, so that processes with overlapping batches cannot deadlock.
  const { rows } = await database.execute<UpdatedVehicle>(sql`
    with report as materialized (
      select record.*, ${matchReservableVehicles(now)} as was_reservable
      from json_to_recordset(${JSON.stringify(records)}) as record(
        "vehicleId" uuid, "reportedAt" timestamptz, lat float8, lon float8, "positionReportedAt" timestamptz,
        "batteryPct" integer, "isLocked" boolean, "isMoving" boolean, "isPluggedIn" boolean, "plugChangedAt" timestamptz
      )
      join vehicles on vehicles.id = record."vehicleId"
      where record."reportedAt" >= coalesce(reported_at, '-infinity')
      order by vehicles.id
      for no key update of vehicles
    )
    update vehicles set
      reported_at = report."reportedAt",
      battery_pct = report."batteryPct",
      is_moving = report."isMoving",
      is_plugged_in = report."isPluggedIn",
      plug_changed_at = report."plugChangedAt",
      lat = case when ${hasNewPosition} then report.lat else vehicles.lat end,
      lon = case when ${hasNewPosition} then report.lon else vehicles.lon end,
      is_locked = case when report."reportedAt" < command_confirmed_at then is_locked else report."isLocked" end,
      state = case
        when state in ('available', 'charging_blocked') then ${buildParkedState(sql`report."batteryPct"`)}
        else state
      end
    from report
    where vehicles.id = report."vehicleId"
    returning report."vehicleId", (${matchReservableVehicles(now)}) <> was_reservable as "hasAvailabilityChanged"
  `);
  return rows;
}
