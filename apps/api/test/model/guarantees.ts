import { expect } from 'vitest';
import { payments, refunds, trips, vehicles } from '../../src/database/schema';
import { UsersService } from '../../src/users/users.service';
import {
  calculateBillCents,
  calculateDueCents,
  calculateRefundDueCents,
  findUnreturnedDebit,
  isUnpaid,
} from './billing-rules';
import { BILLED_STATES, findRental, listRentals, OPEN_STATES, type ModelRental } from './model-state';
import { toInstant, type Scenario } from './scenario';

function toOptionalInstant(modelTime: number | undefined) {
  return modelTime === undefined ? null : toInstant(modelTime);
}

/** A rider pays from the confirmed unlock to the final plug-in or an end time set by staff, and for nothing else. */
async function expectCorrectBills({ server, model }: Scenario) {
  const { id, state, startAt, endAt, totalCents } = trips;
  const rows = await server.database
    .select({ id, state, startAt, endAt, totalCents })
    .from(trips)
    .orderBy(id);

  const expectedRows = model.rentals
    .filter(({ tripId }) => tripId)
    .map((rental) => ({
      id: rental.tripId!,
      state: rental.state,
      startAt: toOptionalInstant(rental.startAt),
      endAt: toOptionalInstant(rental.endAt),
      totalCents: calculateBillCents(rental),
    }));
  expect(rows).toEqual(expectedRows.sort((first, second) => first.id.localeCompare(second.id)));
}

/** A rider always has a next step: the status from which the app selects its screen is the true one. */
async function expectCurrentStatuses({ server, model }: Scenario) {
  for (const rider of model.riders) {
    const { user, reservation, trip } = await server.app.get(UsersService).getMe(rider.client.user.id);

    const rental = findRental(model, rider);
    expect(reservation?.id ?? trip?.reservationId).toBe(rental?.reservationId);
    expect(trip?.id).toBe(rental?.tripId);
    expect(user.mandateStatus).toBe(rider.hasActiveMandate ? 'active' : 'failed');
  }
}

/** A motorbike has one rider, and a rider has one motorbike. */
async function expectExclusiveRentals({ server, model }: Scenario) {
  const rows = await server.database.select().from(vehicles);

  const riderIds = rows.flatMap(({ currentUserId }) => currentUserId ?? []);
  expect(new Set(riderIds).size).toBe(riderIds.length);
  for (const { vehicle, rider } of listRentals(model, OPEN_STATES)) {
    expect(rows.find(({ id }) => id === vehicle.id)?.currentUserId).toBe(rider.client.user.id);
  }
  for (const vehicle of model.vehicles) {
    expect(rows.find(({ id }) => id === vehicle.id)?.state === 'maintenance').toBe(vehicle.isInMaintenance);
  }
}

function listExpectedPayments(rental: ModelRental) {
  const debit = findUnreturnedDebit(rental);
  if (debit) return [{ state: debit.state, amountCents: debit.amountCents }];
  const amountCents = calculateDueCents(rental);
  return amountCents > 0 && rental.rider.hasActiveMandate ? [{ state: 'pending', amountCents }] : [];
}

/** A trip is collected once. */
async function expectSingleCollections({ server: { database }, model }: Scenario) {
  const tripRows = await database.select({ id: trips.id, paymentState: trips.paymentState }).from(trips);
  const refundRows = await database.select().from(refunds);
  // A pending payment without a mandate cannot enter a batch, and the next job run fails it.
  const livePayments = (await database.select().from(payments)).filter(
    ({ state, mandateId }) => state !== 'failed' && !(state === 'pending' && mandateId === null),
  );

  for (const rental of model.rentals) {
    expect(livePayments.filter(({ tripId }) => tripId === rental.tripId)).toMatchObject(
      listExpectedPayments(rental),
    );
  }
  for (const rental of listRentals(model, BILLED_STATES)) {
    const dueRefund = refundRows.find(({ tripId, paidAt }) => tripId === rental.tripId && !paidAt);
    expect(dueRefund?.amountCents ?? 0).toBe(calculateRefundDueCents(rental));
    expect(tripRows.find(({ id }) => id === rental.tripId)?.paymentState !== 'confirmed').toBe(
      isUnpaid(rental),
    );
  }
}

export async function expectGuarantees(scenario: Scenario) {
  await Promise.all([
    expectCorrectBills(scenario),
    expectCurrentStatuses(scenario),
    expectExclusiveRentals(scenario),
    expectSingleCollections(scenario),
  ]);
}
