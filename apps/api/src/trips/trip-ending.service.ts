import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { setTimeout } from 'node:timers/promises';
import { vehicles, type TripRow } from '../database/schema';
import { BackgroundTasks } from '../jobs/background-tasks';
import { TripChargesService } from '../payments/trip-charges.service';
import { VehicleCommandsService } from '../vehicles/vehicle-commands.service';
import { TripTransactionsService, type TripContext } from './trip-transactions.service';
import { completeTrip, resumeTrip } from './trip-transitions';

const LOCK_WAIT_TIMEOUT_MS = 5000;

/** Moves a trip out of the state `ending`. */
@Injectable()
export class TripEndingService {
  constructor(
    private readonly backgroundTasks: BackgroundTasks,
    private readonly transactions: TripTransactionsService,
    private readonly vehicleCommands: VehicleCommandsService,
    private readonly charges: TripChargesService,
  ) {}

  /** Sends the lock command. After `LOCK_WAIT_TIMEOUT_MS` this resolves, and the answer is applied in the background. */
  async requestLock(trip: TripRow): Promise<void> {
    const lockTask = this.sendLockCommand(trip);
    this.backgroundTasks.trackTask('lockEndingTrip', lockTask);
    await Promise.race([lockTask, setTimeout(LOCK_WAIT_TIMEOUT_MS, undefined, { ref: false })]);
  }

  /** Repeats a lock command that has expired, or that a terminated process never sent or never applied. */
  async retryLock(trip: TripRow): Promise<void> {
    // A vehicle that has been unplugged since may be waiting at a traffic light.
    const isStillReturned = and(eq(vehicles.currentUserId, trip.userId), vehicles.isPluggedIn);
    const isClaimed = await this.vehicleCommands.claimLockCommand(trip.vehicleId, isStillReturned);
    if (isClaimed) await this.requestLock(trip);
    else await this.completeIfLocked(trip.id);
  }

  completeIfLocked(tripId: string): Promise<void> {
    return this.transactions.runInState(tripId, 'ending', async (context) => {
      if (context.vehicle.isLocked) await this.completeAndCharge(context);
    });
  }

  /** Completes the trip whether or not its vehicle is locked. */
  forceCompletion(tripId: string): Promise<void> {
    return this.transactions.runInState(tripId, 'ending', (context) => this.completeAndCharge(context));
  }

  private async sendLockCommand(trip: TripRow): Promise<void> {
    const result = await this.vehicleCommands.sendCommand(trip.vehicleId, 'lock');
    if (result === 'success') await this.completeIfLocked(trip.id);
    if (result === 'failure') await this.applyLockRefusal(trip.id);
  }

  private applyLockRefusal(tripId: string): Promise<void> {
    return this.transactions.runInState(tripId, 'ending', async (context) => {
      // An end set by staff stands, or a broken lock would keep the trip active for ever.
      if (context.trip.endSource !== 'support') await resumeTrip(context);
    });
  }

  private async completeAndCharge(context: TripContext): Promise<void> {
    await completeTrip(context);
    await this.charges.chargeTrip(context.transaction, context.trip.id);
  }
}
