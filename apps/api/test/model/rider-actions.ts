import type { Insurance } from '@garbi/shared';
import { expect } from 'vitest';
import { signMandate } from '../support/payments';
import { isUnpaid } from './billing-rules';
import {
  BILLED_STATES,
  findRental,
  setRentalState,
  UNFINISHED_TRIP_STATES,
  type ModelRental,
  type ModelRider,
  type ModelVehicle,
} from './model-state';
import {
  applyCommand,
  cancelTrip,
  endAtPlugIn,
  findFinishRefusal,
  findReserveRefusal,
  startTrip,
} from './rental-rules';
import { createModelRider, expectOutcome, type Scenario } from './scenario';

const FULL_INSURANCE_CENTS_PER_MINUTE = 10;

export async function reserveVehicle(
  { model }: Scenario,
  { rider, vehicle }: { rider: ModelRider; vehicle: ModelVehicle },
) {
  const response = await rider.client.post('/reservations').send({ vehicleId: vehicle.id });

  const heldRental = findRental(model, rider, ['reserved']);
  if (heldRental?.vehicle === vehicle) return expect(response.body.id).toBe(heldRental.reservationId);
  const refusal = findReserveRefusal(model, rider, vehicle);
  expectOutcome(response, refusal);
  if (refusal) return;
  model.rentals.push({
    rider,
    vehicle,
    reservationId: response.body.id,
    state: 'reserved',
    stateChangedAt: model.now,
    centsPerMinute: model.perMinuteCents,
    debits: [],
    refundedCents: 0,
  });
}

export async function cancelReservation({ model }: Scenario, rental: ModelRental) {
  const response = await rental.rider.client.post(`/reservations/${rental.reservationId}/cancel`);

  expectOutcome(response, rental.startAt === undefined ? undefined : 'trip_active');
  if (rental.state === 'reserved') setRentalState(model, rental, 'reservation_cancelled');
  if (rental.state === 'unlocking') cancelTrip(model, rental);
}

export async function createTrip({ model, carPark }: Scenario, rental: ModelRental, insurance: Insurance) {
  const { rider, reservationId, state } = rental;
  const response = await rider.client.post('/trips').send({ reservationId, insurance, position: carPark });

  if (state === 'reservation_expired' || state === 'reservation_cancelled')
    return expectOutcome(response, state);
  if (state === 'cancelled') return expectOutcome(response, 'reservation_cancelled');
  if (state !== 'reserved') return expect(response.body.id).toBe(rental.tripId);
  expectOutcome(response);
  setRentalState(model, rental, 'unlocking');
  rental.tripId = response.body.id;
  if (insurance === 'full') rental.centsPerMinute += FULL_INSURANCE_CENTS_PER_MINUTE;
}

export async function unlockTrip({ model }: Scenario, rental: ModelRental) {
  const response = await rental.rider.client.post(`/trips/${rental.tripId}/unlock`);

  if (rental.state === 'active') return expectOutcome(response);
  if (rental.state !== 'unlocking') return expectOutcome(response, 'invalid_trip_state');
  const result = applyCommand(model, rental.vehicle, 'unlock');
  if (result === 'success') {
    startTrip(model, rental);
    return expectOutcome(response);
  }
  rental.hasFailedUnlock = true;
  expectOutcome(response, result === 'failure' ? 'unlock_failed' : 'unlock_timeout');
}

export async function finishTrip({ model, carPark }: Scenario, rental: ModelRental) {
  const { rider, tripId, state, vehicle } = rental;
  const response = await rider.client.post(`/trips/${tripId}/finish`);

  if (state === 'ending' || BILLED_STATES.includes(state)) return expectOutcome(response);
  if (state !== 'active') return expectOutcome(response, 'invalid_trip_state');
  const refusal = findFinishRefusal(model, vehicle);
  if (refusal)
    return expect(response.body).toMatchObject({ code: refusal, nearestCarPark: { id: carPark.id } });
  endAtPlugIn(model, rental);
  expectOutcome(response, rental.state === 'active' ? 'vehicle_moving' : undefined);
}

export async function disputeTrip({ model }: Scenario, rental: ModelRental) {
  const response = await rental.rider.client
    .post(`/trips/${rental.tripId}/dispute`)
    .send({ body: 'Too long.' });

  if (rental.state !== 'completed' || rental.wasDisputed)
    return expectOutcome(response, 'invalid_trip_state');
  expectOutcome(response);
  setRentalState(model, rental, 'disputed');
  rental.wasDisputed = true;
}

export async function signNewMandate({ server }: Scenario, rider: ModelRider) {
  await signMandate(server, rider.client);

  rider.mandateNumber += 1;
  rider.hasActiveMandate = true;
}

/** A new rider replaces a deleted one. */
export async function deleteAccount({ server, model }: Scenario, rider: ModelRider) {
  const response = await rider.client.delete('/me');

  const hasUnpaidTrip = model.rentals.some((rental) => rental.rider === rider && isUnpaid(rental));
  if (findRental(model, rider, UNFINISHED_TRIP_STATES)) return expectOutcome(response, 'trip_active');
  if (hasUnpaidTrip) return expectOutcome(response, 'payment_unpaid');
  expectOutcome(response);
  const reservedRental = findRental(model, rider);
  if (reservedRental) setRentalState(model, reservedRental, 'reservation_cancelled');
  rider.hasActiveMandate = false;
  model.riders[model.riders.indexOf(rider)] = await createModelRider(server);
}
