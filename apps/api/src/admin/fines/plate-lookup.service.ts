import type { DriverIdentity, PlateLookupRequest, PlateMatch } from '@garbi/shared/admin/fines';
import { listInstantsAt } from '@garbi/shared/admin/time';
import { Injectable } from '@nestjs/common';
import { addMinutes } from 'date-fns/addMinutes';
import { and, asc, eq, gte, lt, or, sql, type SQL } from 'drizzle-orm';
import { listLicenceApprovals } from '../../licences/list-licence-approvals';
import { Clock } from '../../adapters/clock';
import { recordAuditEntry } from '../../audit/record-audit-entry';
import { Database } from '../../database/database';
import { tripEvents, trips, vehicles } from '../../database/schema';
import { createNotFoundError } from '../../http/api-error';
import { RestrictedRecordsService } from '../../users/restricted-records.service';
import { selectTripSummaries } from '../trips/select-trip-summaries';

/** A rider has the vehicle until the trip completes. `endAt` is the billed time, which staff can move earlier. */
const completedAt = sql`(
  select max(${tripEvents.createdAt}) from ${tripEvents}
  where ${tripEvents.tripId} = ${trips.id} and ${tripEvents.type} = 'completed'
)`;

/** Matches the vehicle's trips that overlap the minute from `minuteStart`. */
function matchTripsInMinute(vehicleId: string, minuteStart: Date, now: Date): SQL | undefined {
  // A vehicle's trips do not overlap, so none before this one needs to be read.
  const previousStartAt = sql`(
    select max(start_at) from ${trips} where vehicle_id = ${vehicleId} and start_at < ${minuteStart}
  )`;
  return and(
    eq(trips.vehicleId, vehicleId),
    gte(trips.startAt, sql`coalesce(${previousStartAt}, ${minuteStart})`),
    lt(trips.startAt, addMinutes(minuteStart, 1)),
    sql`coalesce(${completedAt}, ${trips.endAt}, ${now}) >= ${minuteStart}`,
  );
}

@Injectable()
export class PlateLookupService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly restrictedRecords: RestrictedRecordsService,
  ) {}

  async lookUpPlate(staffId: string, { plate, localTime }: PlateLookupRequest): Promise<PlateMatch[]> {
    const now = this.clock.getNow();
    const [vehicle] = await this.database
      .select({ id: vehicles.id })
      .from(vehicles)
      .where(eq(vehicles.plate, plate));
    if (!vehicle) throw createNotFoundError('Vehicle', plate);
    await recordAuditEntry(this.database, {
      staffId,
      action: 'plate_looked_up',
      targetId: vehicle.id,
      createdAt: now,
    });

    const conditions = listInstantsAt(localTime).map((instant) =>
      matchTripsInMinute(vehicle.id, instant, now),
    );
    const matchingTrips = await selectTripSummaries(this.database, or(...conditions), [asc(trips.startAt)]);
    return Promise.all(matchingTrips.map(async (trip) => ({ trip, driver: await this.findDriver(trip) })));
  }

  /** Returns the identity that was approved when the trip was created. */
  private async findDriver({ rider, createdAt }: PlateMatch['trip']): Promise<DriverIdentity | null> {
    const restrictedRecord = await this.restrictedRecords.findRecord(rider.id);
    const approvals = restrictedRecord?.approvals ?? (await listLicenceApprovals(this.database, rider.id));
    const identity =
      approvals.findLast(({ approvedAt }) => approvedAt <= new Date(createdAt)) ?? approvals[0];
    return identity ? { fullName: identity.fullName, licenceNumber: identity.licenceNumber } : null;
  }
}
