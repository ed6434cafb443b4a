import { INSURANCES } from '@garbi/shared';
import fc from 'fast-check';
import { confirmDebit, rejectBatch, returnDebit, submitBatch } from './bank-actions';
import { advanceClockAndRunJobs, advanceClockOnly } from './clock-actions';
import { defineStep } from './define-step';
import { raceRequestsAtExpiry } from './expiry-actions';
import { listRentals, type VehicleCondition } from './model-state';
import {
  cancelReservation,
  createTrip,
  deleteAccount,
  disputeTrip,
  finishTrip,
  reserveVehicle,
  signNewMandate,
  unlockTrip,
} from './rider-actions';
import { REPAIRED_CONDITION, RETURNED_CONDITION } from './scenario';
import {
  changePrice,
  endMaintenance,
  endTrip,
  payRefund,
  resolveDispute,
  startMaintenance,
} from './staff-actions';
import * as targets from './targets';
import { changeVehicle, sendOutdatedReport } from './vehicle-actions';

/** At and around each time limit of the rules. */
const CLOCK_ADVANCES_SECONDS = [1, 14, 15, 45, 59, 60, 61, 120, 299, 300, 600, 899, 900];
const BILLED_FRACTIONS = [0, 0.4, 0.7, 1];

const COMMAND_FAULTS: Partial<VehicleCondition>[] = [
  { isConnected: false },
  { commandResult: 'failure' },
  { commandResult: 'timeout' },
];

const VEHICLE_EVENTS: Partial<VehicleCondition>[] = [
  ...COMMAND_FAULTS,
  { batteryPct: 19 },
  { isLocked: false },
  { isLocked: true },
  { isMoving: true },
  { isPluggedIn: true },
  { isPluggedIn: false, isInCarPark: true },
];

/** The next step of an ordinary rental. These weigh most, so that sequences reach the late states. */
const EXPECTED_STEPS = [
  defineStep(16, reserveVehicle, targets.listReservablePairs),
  defineStep(20, createTrip, (model) => listRentals(model, ['reserved']), INSURANCES),
  defineStep(12, unlockTrip, (model) => listRentals(model, ['unlocking'])),
  defineStep(30, changeVehicle, targets.listUndepartedVehicles, [{ isPluggedIn: false, isInCarPark: false }]),
  defineStep(30, changeVehicle, targets.listUnreturnedVehicles, [RETURNED_CONDITION]),
  defineStep(12, finishTrip, targets.listReturnedTrips),
];

const RIDER_STEPS = [
  defineStep(1, reserveVehicle, targets.listPairs),
  defineStep(1, cancelReservation, targets.listLatestRentals),
  defineStep(2, cancelReservation, (model) => listRentals(model, ['unlocking'])),
  defineStep(1, createTrip, targets.listLatestRentals, INSURANCES),
  defineStep(3, raceRequestsAtExpiry, (model) => listRentals(model, ['reserved'])),
  defineStep(1, unlockTrip, targets.listLatestTrips),
  defineStep(2, finishTrip, targets.listLatestTrips),
  defineStep(3, disputeTrip, targets.listOwnCompletedTrips),
  defineStep(12, disputeTrip, targets.listUndisputedDebitedTrips),
  defineStep(1, signNewMandate, (model) => model.riders),
  defineStep(4, signNewMandate, targets.listRidersWithoutMandate),
  defineStep(1, deleteAccount, (model) => model.riders),
];

const VEHICLE_STEPS = [
  defineStep(3, changeVehicle, (model) => model.vehicles, VEHICLE_EVENTS),
  defineStep(3, changeVehicle, targets.listUnlockingVehicles, COMMAND_FAULTS),
  defineStep(8, changeVehicle, targets.listReturnedVehicles, COMMAND_FAULTS),
  defineStep(5, changeVehicle, targets.listFaultyVehicles, [REPAIRED_CONDITION]),
  defineStep(1, sendOutdatedReport, (model) => model.vehicles),
];

const STAFF_STEPS = [
  defineStep(1, startMaintenance, (model) => model.vehicles),
  defineStep(8, endMaintenance, targets.listVehiclesInMaintenance),
  defineStep(1, endTrip, (model) => listRentals(model, ['active', 'ending']), BILLED_FRACTIONS),
  defineStep(8, resolveDispute, (model) => listRentals(model, ['disputed']), BILLED_FRACTIONS),
  defineStep(20, payRefund, targets.listRefundableTrips),
  defineStep(1, changePrice, () => [39, 52]),
];

const BANK_STEPS = [
  defineStep(6, submitBatch, targets.listUncollectedTrips),
  defineStep(10, confirmDebit, targets.listSubmittedDebits),
  defineStep(1, confirmDebit, targets.listDebits),
  defineStep(3, confirmDebit, targets.listReturnedDebits),
  defineStep(2, returnDebit, targets.listDebits),
  defineStep(20, returnDebit, targets.listRefundedDebits),
  defineStep(1, rejectBatch, targets.listDebits),
];

const CLOCK_STEPS = [
  defineStep(8, advanceClockAndRunJobs, () => CLOCK_ADVANCES_SECONDS),
  defineStep(2, advanceClockOnly, () => CLOCK_ADVANCES_SECONDS),
];

export const stepArbitrary = fc.oneof(
  ...EXPECTED_STEPS,
  ...RIDER_STEPS,
  ...VEHICLE_STEPS,
  ...STAFF_STEPS,
  ...BANK_STEPS,
  ...CLOCK_STEPS,
);
