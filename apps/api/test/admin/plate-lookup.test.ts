import type { TestServer } from '@garbi/dev-server/testing/start-test-server';
import { plateMatchListSchema } from '@garbi/shared/admin/fines';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { licenceApprovals, trips } from '../../src/database/schema';
import { createStaffClient } from '../support/clients';
import { advanceClock } from '../support/clock';
import { it } from '../support/fixtures';
import { disputeTrip, resolveDispute, sendBankEvents } from '../support/payments';
import { createActiveTrip, createCompletedTrip } from '../support/rentals';
import { listAuditEntries } from './lists';

const DRIVER = { fullName: 'Laia Serra', licenceNumber: '99999999R' };

async function lookUpPlate(server: TestServer, plate: string, localTime: string) {
  const admin = await createStaffClient(server);
  const response = await admin.post('/admin/plate-lookups').send({ plate, localTime }).expect(200);
  return plateMatchListSchema.parse(response.body);
}

it.for(['10:00', '10:06', '10:12'])(
  'names the driver of a trip from 10:00 to 10:12 at %s',
  async (time, { server }) => {
    const { vehicle, trip } = await createCompletedTrip(server);

    const matches = await lookUpPlate(server, vehicle.plate, `2027-01-08T${time}`);

    expect(matches).toMatchObject([{ trip: { id: trip.id }, driver: DRIVER }]);
  },
);

it.for(['09:59', '10:13'])('names nobody for a trip from 10:00 to 10:12 at %s', async (time, { server }) => {
  const { vehicle } = await createCompletedTrip(server);

  expect(await lookUpPlate(server, vehicle.plate, `2027-01-08T${time}`)).toEqual([]);
});

it('names the driver of a trip in progress', async ({ server }) => {
  const { vehicle } = await createActiveTrip(server);
  await advanceClock(server, { minutes: 30 });

  expect(await lookUpPlate(server, vehicle.plate, '2027-01-08T10:20')).toMatchObject([{ driver: DRIVER }]);
});

it('names the identity that was approved at the time of the trip', async ({ server }) => {
  const { rider, vehicle } = await createCompletedTrip(server);
  const laterApproval = { fullName: 'Laia Puig', licenceNumber: '11111111H', issueDate: '2020-01-01' };
  await server.database
    .insert(licenceApprovals)
    .values({ ...laterApproval, userId: rider.user.id, approvedAt: server.clock.getNow() });

  expect(await lookUpPlate(server, vehicle.plate, '2027-01-08T10:06')).toMatchObject([{ driver: DRIVER }]);
});

it('returns both trips when the vehicle changed rider in that minute', async ({ server }) => {
  const first = await createCompletedTrip(server);
  const second = await createCompletedTrip(server);
  await server.database
    .update(trips)
    .set({ vehicleId: first.vehicle.id })
    .where(eq(trips.id, second.trip.id));

  const matches = await lookUpPlate(server, first.vehicle.plate, '2027-01-08T10:12');

  expect(matches.map(({ trip }) => trip.id)).toEqual([first.trip.id, second.trip.id]);
});

it('names the driver in minutes that a dispute removed from the bill', async ({ server }) => {
  const { rider, vehicle, trip } = await createCompletedTrip(server);
  await disputeTrip(rider, trip.id);
  await resolveDispute(server, trip, 5);

  expect(await lookUpPlate(server, vehicle.plate, '2027-01-08T10:10')).toMatchObject([{ driver: DRIVER }]);
});

it('searches the second occurrence of the hour that repeats in October', async ({ server }) => {
  await advanceClock(server, {
    seconds: differenceInSeconds('2027-10-31T02:25:00+01:00', server.clock.getNow()),
  });
  const { vehicle } = await createCompletedTrip(server);

  expect(await lookUpPlate(server, vehicle.plate, '2027-10-31T02:30')).toMatchObject([{ driver: DRIVER }]);
});

it('names a driver who deleted their account', async ({ server }) => {
  const { rider, vehicle, trip } = await createCompletedTrip(server);
  await sendBankEvents(server, trip.id, ['submitted', 'confirmed']);
  await rider.delete('/me').expect(204);

  expect(await lookUpPlate(server, vehicle.plate, '2027-01-08T10:06')).toMatchObject([{ driver: DRIVER }]);
});

it('audits a lookup', async ({ server }) => {
  const { vehicle } = await createActiveTrip(server);

  await lookUpPlate(server, vehicle.plate, '2027-01-08T10:00');

  expect(await listAuditEntries(await createStaffClient(server))).toMatchObject([
    { action: 'plate_looked_up', targetName: vehicle.plate },
  ]);
});

it('refuses a plate that is not in the fleet', async ({ server }) => {
  const admin = await createStaffClient(server);

  const response = await admin
    .post('/admin/plate-lookups')
    .send({ plate: '9999 ZZZ', localTime: '2027-01-08T10:00' });

  expect(response.status).toBe(404);
});
