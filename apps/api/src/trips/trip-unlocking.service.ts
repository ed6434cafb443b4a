import type { Trip } from '@garbi/shared';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { trips } from '../database/schema';
import { ApiError } from '../http/api-error';
import { VehicleCommandsService } from '../vehicles/vehicle-commands.service';
import { assertTripState } from './assert-trip-state';
import { recordTripEvent } from './record-trip-event';
import { TripQueriesService } from './trip-queries.service';
import { TripTransactionsService, type TripContext } from './trip-transactions.service';
import { cancelTrip, startTrip } from './trip-transitions';

async function recordUnlockRequest({ transaction, trip, now }: TripContext): Promise<void> {
  if (trip.unlockRequestedAt) return;
  await transaction.update(trips).set({ unlockRequestedAt: now }).where(eq(trips.id, trip.id));
}

async function recordFailedUnlock(
  { transaction, trip, now }: TripContext,
  result: 'failure' | 'timeout',
): Promise<void> {
  await transaction
    .update(trips)
    .set({ failedUnlockCount: trip.failedUnlockCount + 1 })
    .where(eq(trips.id, trip.id));
  await recordTripEvent(transaction, {
    tripId: trip.id,
    type: 'unlock_failed',
    detail: result,
    createdAt: now,
  });
}

function hasReportedUnlock({ trip, vehicle }: TripContext): boolean {
  if (vehicle.isLocked || !vehicle.reportedAt || !trip.unlockRequestedAt) return false;
  return vehicle.reportedAt >= trip.unlockRequestedAt;
}

/** Moves a trip out of the state `unlocking`. */
@Injectable()
export class TripUnlockingService {
  constructor(
    private readonly transactions: TripTransactionsService,
    private readonly queries: TripQueriesService,
    private readonly vehicleCommands: VehicleCommandsService,
  ) {}

  async unlockTrip(userId: string, tripId: string): Promise<Trip> {
    const { state, vehicleId } = await this.transactions.runTransaction(
      { tripId, userId },
      async (context) => {
        assertTripState(context.trip, ['unlocking', 'active']);
        await recordUnlockRequest(context);
        return context.trip;
      },
    );
    if (state === 'active') return this.queries.getTrip(tripId);

    const result = await this.vehicleCommands.sendCommand(vehicleId, 'unlock');
    await this.transactions.runInState(tripId, 'unlocking', (context) =>
      result === 'success' ? startTrip(context) : recordFailedUnlock(context, result),
    );

    // While the command was pending, a report may have started the trip, or the rider may have cancelled it.
    const trip = await this.queries.getTrip(tripId);
    if (trip.startAt) return trip;
    assertTripState(trip, ['unlocking']);
    throw new ApiError(
      result === 'timeout' ? 'unlock_timeout' : 'unlock_failed',
      `The unlock command for vehicle ${vehicleId} has result "${result}"`,
      { failedUnlockCount: trip.failedUnlockCount },
    );
  }

  /** Starts the trip if its vehicle has reported an unlock whose answer was lost. */
  startIfUnlocked(tripId: string): Promise<void> {
    return this.transactions.runInState(tripId, 'unlocking', async (context) => {
      if (hasReportedUnlock(context)) await startTrip(context);
    });
  }

  cancelIfUnlocking(tripId: string): Promise<void> {
    return this.transactions.runInState(tripId, 'unlocking', (context) => cancelTrip(context, 'rider'));
  }

  closeUnlockWindow(tripId: string): Promise<void> {
    return this.transactions.runInState(tripId, 'unlocking', (context) =>
      hasReportedUnlock(context) ? startTrip(context) : cancelTrip(context, 'automatic'),
    );
  }
}
