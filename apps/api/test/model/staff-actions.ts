import { listRefunds } from '../support/payments';
import { calculateRefundDueCents } from './billing-rules';
import {
  findRental,
  setRentalState,
  UNFINISHED_TRIP_STATES,
  type ModelRental,
  type ModelVehicle,
} from './model-state';
import { applyCommand, completeTrip } from './rental-rules';
import { expectOutcome, toInstant, type Scenario } from './scenario';

function interpolateTime(earliest: number, latest: number, fraction: number) {
  return earliest + Math.floor((latest - earliest) * fraction);
}

export async function startMaintenance({ admin, model }: Scenario, vehicle: ModelVehicle) {
  const response = await admin.post(`/admin/vehicles/${vehicle.id}/maintenance`);

  const hasTrip = findRental(model, vehicle, UNFINISHED_TRIP_STATES) !== undefined;
  if (vehicle.isInMaintenance || hasTrip) return expectOutcome(response, 'invalid_state');
  expectOutcome(response);
  const reservedRental = findRental(model, vehicle);
  if (reservedRental) setRentalState(model, reservedRental, 'reservation_cancelled');
  vehicle.isInMaintenance = true;
}

export async function endMaintenance({ admin }: Scenario, vehicle: ModelVehicle) {
  expectOutcome(await admin.delete(`/admin/vehicles/${vehicle.id}/maintenance`));

  vehicle.isInMaintenance = false;
}

/** Bills `fraction` of the time since the start. */
export async function endTrip({ admin, model, carPark }: Scenario, rental: ModelRental, fraction: number) {
  const endAt = interpolateTime(rental.startAt!, model.now, fraction);
  const request = { endAt: toInstant(endAt), carParkId: carPark.id };
  expectOutcome(await admin.post(`/admin/trips/${rental.tripId}/end`).send(request));

  rental.endAt = endAt;
  applyCommand(model, rental.vehicle, 'lock');
  completeTrip(model, rental);
}

/** Keeps `fraction` of the billed time. A `fraction` of 1 upholds the charge. */
export async function resolveDispute({ admin, model }: Scenario, rental: ModelRental, fraction: number) {
  const endAt = interpolateTime(rental.startAt!, rental.endAt!, fraction);
  const correctedEndAt = fraction === 1 ? null : toInstant(endAt);
  const request = { correctedEndAt, reply: 'We have checked the trip.' };
  expectOutcome(await admin.post(`/admin/trips/${rental.tripId}/resolve-dispute`).send(request));

  rental.endAt = endAt;
  setRentalState(model, rental, 'completed');
}

export async function payRefund({ server, admin }: Scenario, rental: ModelRental) {
  const refund = (await listRefunds(server)).find(({ tripId }) => tripId === rental.tripId);
  expectOutcome(await admin.post(`/admin/refunds/${refund?.id}/mark-paid`));

  rental.refundedCents += calculateRefundDueCents(rental);
}

export async function changePrice({ admin, model }: Scenario, perMinuteCents: number) {
  const { body: settings } = await admin.get('/admin/settings');
  expectOutcome(await admin.put('/admin/settings').send({ ...settings, perMinuteCents }));

  model.perMinuteCents = perMinuteCents;
}
