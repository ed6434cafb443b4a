import type { TestServer } from '@garbi/dev-server/testing/start-test-server';
import { dailyTotalListSchema, overviewSchema } from '@garbi/shared/admin/overview';
import { expect } from 'vitest';
import { sendMessage } from '../support/accounts';
import { createRider, createStaffClient } from '../support/clients';
import { advanceClock } from '../support/clock';
import { it } from '../support/fixtures';
import { createCarPark, createVehicle, updateVehicle } from '../support/fleet';
import { disputeTrip } from '../support/payments';
import { createActiveTrip, createCompletedTrip } from '../support/rentals';
import { listItems } from './lists';

async function listDailyTotals(server: TestServer) {
  const admin = await createStaffClient(server);
  const response = await admin.get('/admin/overview/daily-totals').expect(200);
  return dailyTotalListSchema.parse(response.body);
}

it('counts the active trips and the fleet', async ({ server }) => {
  const admin = await createStaffClient(server);
  const { carPark } = await createActiveTrip(server);
  await createVehicle(server, carPark);

  const response = await admin.get('/admin/overview');

  expect(overviewSchema.parse(response.body)).toMatchObject({
    activeTripCount: 1,
    vehicleCount: 2,
    availableVehicleCount: 1,
    carParkCount: 1,
  });
});

it('lists the emptiest car park first', async ({ server }) => {
  const admin = await createStaffClient(server);
  await createVehicle(server, await createCarPark(server, { name: 'Arenes' }));
  await createCarPark(server, { name: 'Born' });

  const response = await admin.get('/admin/overview');

  expect(overviewSchema.parse(response.body).emptiestCarParks).toMatchObject([
    { name: 'Born', availableCount: 0 },
    { name: 'Arenes', availableCount: 1 },
  ]);
});

it('counts the work in each queue', async ({ server }) => {
  const admin = await createStaffClient(server);
  await sendMessage(await createRider(server, { verification: 'pending_review' }));
  const { rider, trip } = await createCompletedTrip(server);
  await disputeTrip(rider, trip.id);

  const response = await admin.get('/admin/queues');

  expect(response.body).toEqual({ licences: 1, messages: 2, disputes: 1, refunds: 0 });
});

it('returns a total for each of 30 days, also without trips', async ({ server }) => {
  const totals = await listDailyTotals(server);

  expect(totals).toHaveLength(30);
  expect(totals[0]).toEqual({ date: '2026-12-10', tripCount: 0, revenueCents: 0 });
});

it('counts a trip on the Barcelona date on which it ended', async ({ server }) => {
  await advanceClock(server, { hours: 13, minutes: 40 });
  await createCompletedTrip(server, { minutes: 10 });
  await createCompletedTrip(server, { minutes: 20 });

  const totals = await listDailyTotals(server);

  expect(totals.slice(-2)).toEqual([
    { date: '2027-01-08', tripCount: 1, revenueCents: 450 },
    { date: '2027-01-09', tripCount: 1, revenueCents: 900 },
  ]);
});

it('recalculates the daily totals after a minute', async ({ server }) => {
  await listDailyTotals(server);
  await createCompletedTrip(server, { minutes: 1 });

  const totals = await listDailyTotals(server);

  expect(totals.at(-1)?.tripCount).toBe(1);
});

it('lists only the vehicles that have an alert, most urgent first', async ({ server }) => {
  const carPark = await createCarPark(server);
  await createVehicle(server, carPark);
  const unpluggedVehicle = await createVehicle(server, carPark, { isPluggedIn: false });
  const { rider, trip } = await createActiveTrip(server);
  await rider.post(`/trips/${trip.id}/finish`).expect(409);

  const alerts = await listItems(await createStaffClient(server), '/admin/alerts');

  expect(alerts).toMatchObject([
    { tripId: trip.id, types: ['unable_to_finish'] },
    { id: unpluggedVehicle.id, types: ['parked_unplugged'], carParkName: carPark.name },
  ]);
});

it('removes the alert of a rider who then manages to finish', async ({ server }) => {
  const { rider, trip, vehicle } = await createActiveTrip(server);
  await rider.post(`/trips/${trip.id}/finish`).expect(409);

  await updateVehicle(server, vehicle.id, { isPluggedIn: true });
  await rider.post(`/trips/${trip.id}/finish`).expect(200);

  expect(await listItems(await createStaffClient(server), '/admin/alerts')).toEqual([]);
});
