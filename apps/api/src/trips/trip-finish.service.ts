import { AUTOMATIC_FINISH_MINUTES, BILLED_TRIP_STATES, type FinishRefusal, type Trip } from '@garbi/shared';
import { Injectable } from '@nestjs/common';
import { addMinutes } from 'date-fns/addMinutes';
import { CarParksService } from '../car-parks/car-parks.service';
import type { TripRow } from '../database/schema';
import { ApiError } from '../http/api-error';
import { isReachable } from '../vehicles/is-reachable';
import { assertTripState } from './assert-trip-state';
import { recordTripEvent } from './record-trip-event';
import { checkReturn } from './trip-billing';
import { TripEndingService } from './trip-ending.service';
import { TripQueriesService } from './trip-queries.service';
import { TripTransactionsService, type TripContext } from './trip-transactions.service';
import { beginEnding } from './trip-transitions';

async function recordRefusal(
  { transaction, trip, now }: TripContext,
  refusal: FinishRefusal,
): Promise<FinishRefusal> {
  await recordTripEvent(transaction, {
    tripId: trip.id,
    type: 'finish_refused',
    detail: refusal,
    createdAt: now,
  });
  return refusal;
}

/** Returns a refusal and does not throw it, so that its event commits. */
async function beginRiderFinish(context: TripContext): Promise<FinishRefusal | null> {
  const { transaction, trip, vehicle, now } = context;
  if (!isReachable(vehicle, now)) return recordRefusal(context, 'vehicle_unreachable');

  const { end, refusal } = await checkReturn(transaction, trip, vehicle);
  if (refusal) return recordRefusal(context, refusal);
  await beginEnding(context, end, 'rider');
  return null;
}

/** Returns whether the trip entered the state `ending`. */
async function beginAutomaticFinish(context: TripContext): Promise<boolean> {
  const { transaction, trip, vehicle, now } = context;
  if (trip.state !== 'active' || !vehicle.reportedAt) return false;
  // A vehicle that regains its signal can send old reports while its rider is already riding away.
  if (!isReachable(vehicle, now)) return false;

  const { end } = await checkReturn(transaction, trip, vehicle);
  if (!end || vehicle.reportedAt < addMinutes(end.endAt, AUTOMATIC_FINISH_MINUTES)) return false;
  await beginEnding(context, end, 'automatic');
  return true;
}

/** Finishes an `active` trip whose vehicle reports that it has been returned. */
@Injectable()
export class TripFinishService {
  constructor(
    private readonly transactions: TripTransactionsService,
    private readonly queries: TripQueriesService,
    private readonly ending: TripEndingService,
    private readonly carParks: CarParksService,
  ) {}

  async finishTrip(userId: string, tripId: string): Promise<Trip> {
    const { trip, vehicle, refusal } = await this.transactions.runTransaction(
      { tripId, userId },
      async (context) => {
        assertTripState(context.trip, ['active', 'ending', ...BILLED_TRIP_STATES]);
        return {
          ...context,
          refusal: context.trip.state === 'active' ? await beginRiderFinish(context) : null,
        };
      },
    );
    const isRepeatedRequest = trip.state !== 'active';
    if (isRepeatedRequest) return this.queries.getTrip(tripId);

    if (refusal) {
      const nearestCarPark = await this.carParks.findNearestOpenCarPark(vehicle);
      const message = `The telemetry of vehicle ${vehicle.id} does not allow trip ${tripId} to finish`;
      throw new ApiError(refusal, message, { nearestCarPark });
    }

    await this.ending.requestLock(trip);
    const finishedTrip = await this.queries.getTrip(tripId);
    if (finishedTrip.state === 'active')
      throw new ApiError('vehicle_moving', `Vehicle ${vehicle.id} refused the lock command`);
    return finishedTrip;
  }

  async finishAutomatically(trip: TripRow): Promise<void> {
    const isEnding = await this.transactions.runTransaction({ tripId: trip.id }, beginAutomaticFinish);
    if (isEnding) await this.ending.requestLock(trip);
  }
}
