import {
  findRental,
  listRentals,
  setRentalState,
  UNFINISHED_TRIP_STATES,
  type Model,
  type ModelRental,
  type ModelRider,
  type ModelVehicle,
} from './model-state';

const COMMAND_SECONDS = 15;
const ENDING_SECONDS = 60;
const REACHABLE_SECONDS = 2 * 60;
const UNLOCKING_SECONDS = 5 * 60;
const OFFERED_SECONDS = 10 * 60;
const AUTOMATIC_FINISH_SECONDS = 10 * 60;
export const RESERVATION_SECONDS = 15 * 60;
const MIN_BATTERY_PCT = 20;

export function findReserveRefusal(model: Model, rider: ModelRider, vehicle: ModelVehicle) {
  const { isLocked, batteryPct, reportedAt } = vehicle.report;
  const isReady = isLocked && batteryPct >= MIN_BATTERY_PCT && model.now - reportedAt < OFFERED_SECONDS;
  if (!rider.hasActiveMandate) return 'mandate_not_active';
  if (findRental(model, rider)) return 'rental_in_progress';
  if (!isReady || vehicle.isInMaintenance || findRental(model, vehicle)) return 'vehicle_unavailable';
  return undefined;
}

export function findFinishRefusal(model: Model, { report }: ModelVehicle) {
  if (model.now - report.reportedAt > REACHABLE_SECONDS) return 'vehicle_unreachable';
  if (!report.isInCarPark) return 'outside_car_park';
  if (!report.isPluggedIn) return 'not_charging';
  return undefined;
}

export function cancelTrip(model: Model, rental: ModelRental) {
  setRentalState(model, rental, 'cancelled');
  rental.vehicle.isInMaintenance = rental.hasFailedUnlock === true;
}

export function completeTrip(model: Model, rental: ModelRental) {
  setRentalState(model, rental, 'completed');
  rental.vehicle.isInMaintenance = !rental.vehicle.report.isLocked;
}

export function applyReport(model: Model, vehicle: ModelVehicle) {
  if (!vehicle.condition.isConnected) return;
  vehicle.report = { ...vehicle.condition, reportedAt: model.now };
  const { isLocked, isMoving, isInCarPark } = vehicle.report;
  const rental = findRental(model, vehicle, UNFINISHED_TRIP_STATES);

  if (rental?.state === 'unlocking' && rental.hasFailedUnlock && !isLocked) startTrip(model, rental);
  if (rental?.state === 'ending' && isLocked) completeTrip(model, rental);
  if (!rental && !isLocked && !isMoving && isInCarPark && model.now >= vehicle.lockExpiresAt) {
    applyCommand(model, vehicle, 'lock');
  }
}

export function applyCommand(model: Model, vehicle: ModelVehicle, command: 'lock' | 'unlock') {
  const { isConnected, commandResult, isMoving } = vehicle.condition;
  if (command === 'lock') vehicle.lockExpiresAt = model.now + COMMAND_SECONDS;
  if (!isConnected || commandResult === 'timeout') return 'timeout';
  if (commandResult === 'failure' || (command === 'lock' && isMoving)) return 'failure';

  vehicle.condition.isLocked = command === 'lock';
  vehicle.lockExpiresAt = model.now;
  applyReport(model, vehicle);
  return 'success';
}

export function startTrip(model: Model, rental: ModelRental) {
  setRentalState(model, rental, 'active');
  rental.startAt = model.now;
}

function lockEndingTrip(model: Model, rental: ModelRental) {
  if (applyCommand(model, rental.vehicle, 'lock') !== 'failure') return;
  setRentalState(model, rental, 'active');
  rental.endAt = undefined;
}

export function endAtPlugIn(model: Model, rental: ModelRental) {
  setRentalState(model, rental, 'ending');
  rental.endAt = Math.max(rental.startAt!, rental.vehicle.report.plugChangedAt);
  lockEndingTrip(model, rental);
}

export function expireReservations(model: Model) {
  for (const rental of listRentals(model, ['reserved'])) {
    if (model.now - rental.stateChangedAt >= RESERVATION_SECONDS)
      setRentalState(model, rental, 'reservation_expired');
  }
}

export function resolveStalledTrip(model: Model, rental: ModelRental) {
  const { state, stateChangedAt, vehicle } = rental;
  const { isLocked, isPluggedIn, plugChangedAt, reportedAt } = vehicle.report;
  const stateSeconds = model.now - stateChangedAt;
  const isReturned = !findFinishRefusal(model, vehicle);
  const returnedSeconds = isReturned ? reportedAt - Math.max(plugChangedAt, stateChangedAt) : 0;

  if (state === 'unlocking' && stateSeconds >= UNLOCKING_SECONDS) cancelTrip(model, rental);
  if (state === 'active' && returnedSeconds >= AUTOMATIC_FINISH_SECONDS) endAtPlugIn(model, rental);
  if (state !== 'ending' || stateSeconds < COMMAND_SECONDS) return;

  if (isLocked || stateSeconds >= ENDING_SECONDS) completeTrip(model, rental);
  else if (isPluggedIn && model.now >= vehicle.lockExpiresAt) lockEndingTrip(model, rental);
}
