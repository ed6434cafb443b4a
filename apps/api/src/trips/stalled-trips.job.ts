import { AUTOMATIC_FINISH_MINUTES, UNLOCK_WINDOW_MINUTES } from '@garbi/shared';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { subMinutes } from 'date-fns/subMinutes';
import { subSeconds } from 'date-fns/subSeconds';
import { and, eq, getTableColumns, lte, or, sql } from 'drizzle-orm';
import { COMMAND_TIMEOUT_MS } from '../adapters/vehicle-gateway';
import { Database } from '../database/database';
import { trips, vehicles, type TripRow } from '../database/schema';
import { JobScheduler } from '../jobs/job-scheduler';
import { Logger } from '../logging/logger';
import { TripEndingService } from './trip-ending.service';
import { TripFinishService } from './trip-finish.service';
import { TripUnlockingService } from './trip-unlocking.service';

const ENDING_TIMEOUT_SECONDS = 60;

/** Resolves the trips that wait for a rider, a vehicle or an API process that has stopped responding. */
@Injectable()
export class StalledTripsJob implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly logger: Logger,
    private readonly jobScheduler: JobScheduler,
    private readonly unlocking: TripUnlockingService,
    private readonly finish: TripFinishService,
    private readonly ending: TripEndingService,
  ) {}

  onModuleInit(): void {
    this.jobScheduler.registerJob('resolveStalledTrips', (now) => this.resolveStalledTrips(now));
  }

  private async resolveStalledTrips(now: Date): Promise<void> {
    const stalledTrips = await this.listStalledTrips(now);
    await Promise.all(
      stalledTrips.map((trip) =>
        this.resolveTrip(trip, now).catch((error: unknown) =>
          this.logger.error({ tripId: trip.id, error }, 'Resolving a stalled trip failed'),
        ),
      ),
    );
  }

  private listStalledTrips(now: Date): Promise<TripRow[]> {
    // `stateChangedAt` is the start of the trip or its latest lock refusal, so a refusal also delays the next attempt.
    const hasStayedPluggedIn = sql`
      ${vehicles.isPluggedIn} and ${vehicles.reportedAt} >=
        greatest(${vehicles.plugChangedAt}, ${trips.stateChangedAt}) + make_interval(mins => ${AUTOMATIC_FINISH_MINUTES})
    `;
    return this.database
      .select(getTableColumns(trips))
      .from(trips)
      .innerJoin(vehicles, eq(vehicles.id, trips.vehicleId))
      .where(
        or(
          and(
            eq(trips.state, 'unlocking'),
            lte(trips.stateChangedAt, subMinutes(now, UNLOCK_WINDOW_MINUTES)),
          ),
          and(eq(trips.state, 'active'), hasStayedPluggedIn),
          and(eq(trips.state, 'ending'), lte(trips.stateChangedAt, subMilliseconds(now, COMMAND_TIMEOUT_MS))),
        ),
      );
  }

  private resolveTrip(trip: TripRow, now: Date): Promise<void> {
    if (trip.state === 'unlocking') return this.unlocking.closeUnlockWindow(trip.id);
    if (trip.state === 'active') return this.finish.finishAutomatically(trip);
    if (trip.stateChangedAt > subSeconds(now, ENDING_TIMEOUT_SECONDS)) return this.ending.retryLock(trip);
    return this.ending.forceCompletion(trip.id);
  }
}
