import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, eq, isNotNull, ne, not, or, sql, type SQL } from 'drizzle-orm';
import { Clock } from '../adapters/clock';
import { VehicleGateway, type TelemetryReport } from '../adapters/vehicle-gateway';
import { CarParksService } from '../car-parks/car-parks.service';
import { findEnclosingCarPark } from '../car-parks/find-enclosing-car-park';
import { Database } from '../database/database';
import { trips, vehicles, type VehicleRow } from '../database/schema';
import { BackgroundTasks } from '../jobs/background-tasks';
import { TripEndingService } from '../trips/trip-ending.service';
import { TripUnlockingService } from '../trips/trip-unlocking.service';
import { isReachable } from '../vehicles/is-reachable';
import { VehicleCommandsService } from '../vehicles/vehicle-commands.service';
import { mergeReports } from './merge-reports';
import { storeReports } from './store-reports';

const IS_UNLOCKED_WITHOUT_TRIP = and(
  not(vehicles.isLocked),
  not(vehicles.isMoving),
  not(vehicles.isUnlockedByStaff),
  ne(vehicles.state, 'in_trip'),
);

/**
 * Stores vehicle reports and acts on them. Each action depends on the stored state and not on its change, so the next
 * report repeats an action that a failure interrupted.
 */
@Injectable()
export class TelemetryService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly gateway: VehicleGateway,
    private readonly backgroundTasks: BackgroundTasks,
    private readonly carParks: CarParksService,
    private readonly vehicleCommands: VehicleCommandsService,
    private readonly tripUnlocking: TripUnlockingService,
    private readonly tripEnding: TripEndingService,
  ) {}

  onModuleInit(): void {
    this.gateway.setTelemetryListener((reports) => this.ingestReports(reports));
  }

  async ingestReports(reports: readonly TelemetryReport[]): Promise<void> {
    const now = this.clock.getNow();
    const updatedVehicles = await storeReports(this.database, mergeReports(reports, now), now);
    if (updatedVehicles.some(({ hasAvailabilityChanged }) => hasAvailabilityChanged))
      this.carParks.clearCache();

    const vehicleIds = updatedVehicles.map(({ vehicleId }) => vehicleId);
    const isInBatch = sql`${vehicles.id} = any(${sql.param(vehicleIds)})`;
    await this.confirmPendingCommands(isInBatch);
    await this.lockVehiclesWithoutTrip(isInBatch, now);
  }

  /** A report of the requested lock state replaces a command's answer that was lost. */
  private async confirmPendingCommands(isInBatch: SQL): Promise<void> {
    const confirmsUnlock = and(
      eq(trips.state, 'unlocking'),
      isNotNull(trips.unlockRequestedAt),
      not(vehicles.isLocked),
    );
    const confirmsLock = and(eq(trips.state, 'ending'), vehicles.isLocked);
    const confirmedTrips = await this.database
      .select({ id: trips.id, state: trips.state })
      .from(trips)
      .innerJoin(vehicles, eq(vehicles.id, trips.vehicleId))
      .where(and(isInBatch, or(confirmsUnlock, confirmsLock)));

    for (const { id, state } of confirmedTrips) {
      if (state === 'unlocking') await this.tripUnlocking.startIfUnlocked(id);
      else await this.tripEnding.completeIfLocked(id);
    }
  }

  private async lockVehiclesWithoutTrip(isInBatch: SQL, now: Date): Promise<void> {
    const unlockedVehicles = await this.database
      .select()
      .from(vehicles)
      .where(and(isInBatch, IS_UNLOCKED_WITHOUT_TRIP));
    for (const vehicle of unlockedVehicles) {
      if (isReachable(vehicle, now))
        this.backgroundTasks.trackTask('lockVehicleWithoutTrip', this.lockIfInCarPark(vehicle));
    }
  }

  /** Outside a geofence, a stationary vehicle may have a rider who is waiting at a traffic light. */
  private async lockIfInCarPark(vehicle: VehicleRow): Promise<void> {
    if (!(await findEnclosingCarPark(this.database, vehicle))) return;
    if (!(await this.vehicleCommands.claimLockCommand(vehicle.id, IS_UNLOCKED_WITHOUT_TRIP))) return;
    await this.vehicleCommands.sendCommand(vehicle.id, 'lock');
  }
}
