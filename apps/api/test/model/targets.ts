import { calculateDueCents, calculateRefundDueCents, findUnreturnedDebit } from './billing-rules';
import { listRentals, type Model } from './model-state';
import { findReserveRefusal } from './rental-rules';

export function listPairs({ riders, vehicles }: Model) {
  return riders.flatMap((rider) => vehicles.map((vehicle) => ({ rider, vehicle })));
}

export function listReservablePairs(model: Model) {
  return listPairs(model).filter(({ rider, vehicle }) => !findReserveRefusal(model, rider, vehicle));
}

/** Returns each rider's latest rental in any state, so that requests are also repeated, late or out of order. */
export function listLatestRentals({ riders, rentals }: Model) {
  return riders.flatMap((rider) => rentals.findLast((rental) => rental.rider === rider) ?? []);
}

export function listLatestTrips(model: Model) {
  return listLatestRentals(model).filter(({ tripId }) => tripId);
}

export function listOwnCompletedTrips(model: Model) {
  return listRentals(model, ['completed']).filter(({ rider }) => model.riders.includes(rider));
}

export function listUndisputedDebitedTrips(model: Model) {
  return listOwnCompletedTrips(model).filter((rental) => !rental.wasDisputed && findUnreturnedDebit(rental));
}

export function listUnlockingVehicles(model: Model) {
  return listRentals(model, ['unlocking']).map(({ vehicle }) => vehicle);
}

export function listUndepartedVehicles(model: Model) {
  return listRentals(model, ['active'])
    .filter(
      ({ vehicle, startAt }) => vehicle.condition.isPluggedIn && vehicle.condition.plugChangedAt <= startAt!,
    )
    .map(({ vehicle }) => vehicle);
}

export function listReturnedTrips(model: Model) {
  return listRentals(model, ['active']).filter(
    ({ vehicle, startAt }) => vehicle.condition.isPluggedIn && vehicle.condition.plugChangedAt > startAt!,
  );
}

export function listReturnedVehicles(model: Model) {
  return listReturnedTrips(model).map(({ vehicle }) => vehicle);
}

export function listUnreturnedVehicles({ vehicles, now }: Model) {
  return vehicles.filter(
    ({ condition }) => !(condition.isPluggedIn && condition.isInCarPark) && condition.plugChangedAt < now,
  );
}

export function listFaultyVehicles({ vehicles }: Model) {
  return vehicles.filter(
    ({ condition }) =>
      !condition.isConnected || condition.commandResult !== 'success' || condition.batteryPct < 20,
  );
}

export function listVehiclesInMaintenance({ vehicles }: Model) {
  return vehicles.filter(({ isInMaintenance }) => isInMaintenance);
}

export function listRidersWithoutMandate({ riders }: Model) {
  return riders.filter(({ hasActiveMandate }) => !hasActiveMandate);
}

export function listUncollectedTrips({ rentals }: Model) {
  return rentals.filter((rental) => calculateDueCents(rental) > 0);
}

export function listDebits({ rentals }: Model) {
  return rentals.flatMap(({ rider, debits }) => debits.map((debit) => ({ rider, debit })));
}

export function listSubmittedDebits(model: Model) {
  return listDebits(model).filter(({ debit }) => debit.state === 'submitted');
}

export function listReturnedDebits(model: Model) {
  return listDebits(model).filter(({ debit }) => debit.state === 'returned');
}

export function listRefundedDebits(model: Model) {
  const rentals = model.rentals.filter(({ refundedCents }) => refundedCents > 0);
  return listDebits({ ...model, rentals }).filter(({ debit }) => debit.state === 'confirmed');
}

export function listRefundableTrips({ rentals }: Model) {
  return rentals.filter((rental) => calculateRefundDueCents(rental) > 0);
}
