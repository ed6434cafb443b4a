import { expect } from 'vitest';
import { confirmDebit, submitBatch } from './bank-actions';
import { calculateBillCents } from './billing-rules';
import { advanceClockAndRunJobs } from './clock-actions';
import { expectGuarantees } from './guarantees';
import { listRentals, OPEN_STATES, type ModelRental } from './model-state';
import { cancelReservation, finishTrip, reserveVehicle, signNewMandate } from './rider-actions';
import { REPAIRED_CONDITION, RETURNED_CONDITION, type Scenario } from './scenario';
import { endMaintenance, payRefund, resolveDispute } from './staff-actions';
import {
  listRefundableTrips,
  listRidersWithoutMandate,
  listSubmittedDebits,
  listVehiclesInMaintenance,
} from './targets';
import { changeVehicle } from './vehicle-actions';

function calculateNetPaidCents({ debits, refundedCents }: ModelRental) {
  const confirmedDebits = debits.filter(({ state }) => state === 'confirmed');
  return confirmedDebits.reduce((sum, { amountCents }) => sum + amountCents, 0) - refundedCents;
}

async function closeRentalsWithoutStaff(scenario: Scenario) {
  const { model } = scenario;
  for (const vehicle of model.vehicles)
    await changeVehicle(scenario, vehicle, { ...REPAIRED_CONDITION, ...RETURNED_CONDITION });
  for (const rental of listRentals(model, ['reserved', 'unlocking']))
    await cancelReservation(scenario, rental);
  for (const rental of listRentals(model, ['active'])) await finishTrip(scenario, rental);
  await advanceClockAndRunJobs(scenario, 15);

  expect(listRentals(model, OPEN_STATES).map(({ state }) => state)).toEqual([]);
}

async function collectAllBills(scenario: Scenario) {
  const { model } = scenario;
  for (const rider of listRidersWithoutMandate(model)) await signNewMandate(scenario, rider);
  for (const rental of listRentals(model, ['disputed'])) await resolveDispute(scenario, rental, 1);
  await submitBatch(scenario);
  for (const debit of listSubmittedDebits(model)) await confirmDebit(scenario, debit);
  for (const rental of listRefundableTrips(model)) await payRefund(scenario, rental);

  // A debit that the bank returns after an account's deletion has no mandate to be retried on.
  const rentals = model.rentals.filter(({ rider }) => model.riders.includes(rider));
  expect(rentals.map(calculateNetPaidCents)).toEqual(rentals.map(calculateBillCents));
}

async function reserveForEveryRider(scenario: Scenario) {
  const { model } = scenario;
  for (const vehicle of listVehiclesInMaintenance(model)) await endMaintenance(scenario, vehicle);
  await advanceClockAndRunJobs(scenario, 15);
  for (const [index, rider] of model.riders.entries()) {
    await reserveVehicle(scenario, { rider, vehicle: model.vehicles[index]! });
  }

  expect(listRentals(model, ['reserved']).length).toBe(model.riders.length);
}

/** Shows that the state is no dead end: each rider can close their rental, pay exactly their bills and ride again. */
export async function settleScenario(scenario: Scenario) {
  await closeRentalsWithoutStaff(scenario);
  await collectAllBills(scenario);
  await reserveForEveryRider(scenario);
  await expectGuarantees(scenario);
}
