import {
  INSURANCES,
  meSchema,
  reservationSchema,
  tripSchema,
  type Insurance,
  type Reservation,
  type Trip,
} from '@garbi/shared';
import { millisecondsInMinute } from 'date-fns/constants';
import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';
import type { TelematicsUnit } from '../testing/mqtt/telematics-unit';
import { pickRandomItem } from './pick-random-item';
import { retryUntil } from './retry-until';
import type { TripLedger } from './trip-ledger';
import { findErrorCode, parseResponse, type UnreliableNetwork } from './unreliable-network';

const RIDE_DURATION_MS = 100;
const CENTS_PER_MINUTE: Record<Insurance, number> = { third_party: 45, full: 55 };

/** Uses only what the app offers: the rider's routes, and a retry after a failure. */
export class SimulatedRider {
  private readonly headers: Record<string, string>;

  constructor(
    sessionToken: string,
    private readonly network: UnreliableNetwork,
    private readonly units: TelematicsUnit[],
    private readonly ledger: TripLedger,
  ) {
    this.headers = { authorization: `Bearer ${sessionToken}` };
  }

  async rideTrip(): Promise<void> {
    const reservation = await retryUntil('a reservation', () => this.reserveRandomVehicle());
    const unit = this.units.find(({ vehicleId }) => vehicleId === reservation.vehicleId);
    assert(unit, `Vehicle ${reservation.vehicleId} has no telematics unit`);
    this.ledger.recordReservation(unit.vehicleId);

    const insurance = pickRandomItem(INSURANCES);
    const { id: tripId, startAt } = await this.startTrip(reservation, insurance);
    assert(
      startAt && !unit.state.isLocked,
      `The unlock of trip ${tripId} succeeded; expected an unlocked vehicle`,
    );

    unit.reportState({ isPluggedIn: false, isMoving: true });
    await setTimeout(RIDE_DURATION_MS);
    unit.reportState({ isPluggedIn: true, isMoving: false });
    const pluggedInAt = unit.state.plugChangedAt;
    await this.waitForTrip(
      tripId,
      'a stopped meter',
      (trip) => trip.meterStoppedAt === pluggedInAt.toISOString(),
    );

    this.ledger.recordReturn(unit.vehicleId);
    await this.finishTrip(tripId);
    const minutes = Math.ceil((pluggedInAt.getTime() - Date.parse(startAt)) / millisecondsInMinute);
    this.ledger.riddenTrips.push({ tripId, expectedCents: minutes * CENTS_PER_MINUTE[insurance] });
  }

  private async reserveRandomVehicle(): Promise<Reservation | null> {
    const { network, headers } = this;
    const data = { vehicleId: pickRandomItem(this.units).vehicleId };
    const response = await network.sendRequest({ method: 'POST', url: '/reservations', headers, data });
    const errorCode = findErrorCode(response);
    if (errorCode === 'vehicle_unavailable') return null;
    // One copy of an earlier, duplicated request was refused, and the other found the vehicle free.
    if (errorCode === 'rental_in_progress')
      return (await network.fetchBody({ url: '/me', headers }, meSchema)).reservation;
    return parseResponse(response, reservationSchema);
  }

  private async startTrip({ id: reservationId, carPark }: Reservation, insurance: Insurance): Promise<Trip> {
    const trip = await this.postTripRequest('/trips', { reservationId, insurance, position: carPark });
    return this.postTripRequest(`/trips/${trip.id}/unlock`);
  }

  private async finishTrip(tripId: string): Promise<void> {
    const { state } = await this.postTripRequest(`/trips/${tripId}/finish`);
    if (state !== 'completed')
      await this.waitForTrip(tripId, 'completion', (trip) => trip.state === 'completed');
  }

  private postTripRequest(url: string, data: object = {}): Promise<Trip> {
    return this.network.fetchBody({ method: 'POST', url, headers: this.headers, data }, tripSchema);
  }

  private async waitForTrip(
    tripId: string,
    description: string,
    isReady: (trip: Trip) => boolean,
  ): Promise<void> {
    const request = { url: `/trips/${tripId}`, headers: this.headers };
    await retryUntil(`${description} of trip ${tripId}`, async () =>
      isReady(await this.network.fetchBody(request, tripSchema)),
    );
  }
}
