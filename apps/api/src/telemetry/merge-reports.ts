import { idSchema } from '@garbi/shared';
import { compareAsc } from 'date-fns/compareAsc';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { min } from 'date-fns/min';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import type { TelemetryReport } from '../adapters/vehicle-gateway';

/** A report dated further ahead is discarded: its times cannot be trusted for billing. */
const MAX_CLOCK_SKEW_MS = 60_000;

export interface MergedReport extends TelemetryReport {
  /** The time of the report that supplied `position`. */
  positionReportedAt: Date;
}

/** Shifts the times of a vehicle whose clock is ahead, so that none is later than the report's arrival. */
function correctClockSkew(report: TelemetryReport, receivedAt: Date): TelemetryReport {
  const skewMs = Math.max(0, differenceInMilliseconds(report.reportedAt, receivedAt));
  return {
    ...report,
    reportedAt: subMilliseconds(report.reportedAt, skewMs),
    plugChangedAt: subMilliseconds(min([report.plugChangedAt, report.reportedAt]), skewMs),
  };
}

function isAcceptable({ vehicleId, reportedAt }: TelemetryReport, receivedAt: Date): boolean {
  return (
    idSchema.safeParse(vehicleId).success &&
    differenceInMilliseconds(reportedAt, receivedAt) <= MAX_CLOCK_SKEW_MS
  );
}

/** Returns the latest of `reports` for each vehicle, with the latest position that any of them has. */
export function mergeReports(reports: readonly TelemetryReport[], receivedAt: Date): MergedReport[] {
  const chronologicalReports = reports
    .filter((report) => isAcceptable(report, receivedAt))
    .sort((first, second) => compareAsc(first.reportedAt, second.reportedAt))
    .map((report) => correctClockSkew(report, receivedAt));

  const reportsByVehicleId = new Map<string, MergedReport>();
  for (const report of chronologicalReports) {
    const earlierReport = reportsByVehicleId.get(report.vehicleId);
    const { position, positionReportedAt } =
      earlierReport && !report.position
        ? earlierReport
        : { position: report.position, positionReportedAt: report.reportedAt };
    reportsByVehicleId.set(report.vehicleId, { ...report, position, positionReportedAt });
  }
  return [...reportsByVehicleId.values()];
}
