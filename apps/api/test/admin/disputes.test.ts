import type { TestServer } from '@garbi/dev-server/testing/start-test-server';
import { tripDetailSchema } from '@garbi/shared/admin/trips';
import { expect, vi } from 'vitest';
import { TripChargesService } from '../../src/payments/trip-charges.service';
import { createStaffClient } from '../support/clients';
import { advanceClock } from '../support/clock';
import { it } from '../support/fixtures';
import { disputeTrip, readEmailTexts, sendBankEvents } from '../support/payments';
import { createCompletedTrip, getTrip } from '../support/rentals';
import { listIds } from './lists';

const REPLY = 'We have checked the barrier.';
const UPHOLD_REQUEST = { correctedEndAt: null, reply: REPLY };

/** Creates a collected trip of 12 minutes, which its rider disputes. */
async function createDispute(server: TestServer) {
  const support = await createStaffClient(server, 'support');
  const { rider, trip } = await createCompletedTrip(server);
  await sendBankEvents(server, trip.id, ['submitted', 'confirmed']);
  await disputeTrip(rider, trip.id);
  return { support, rider, trip, path: `/admin/trips/${trip.id}/resolve-dispute` };
}

it('lists disputes in the order in which they were opened', async ({ server }) => {
  const earlier = await createCompletedTrip(server);
  const later = await createCompletedTrip(server);
  await disputeTrip(later.rider, later.trip.id);
  await createCompletedTrip(server);
  await disputeTrip(earlier.rider, earlier.trip.id);

  const ids = await listIds(await createStaffClient(server), '/admin/disputes');

  expect(ids).toEqual([later.trip.id, earlier.trip.id]);
});

it("returns the message that opened the dispute among the trip's messages", async ({ server }) => {
  const support = await createStaffClient(server, 'support');
  const { rider, trip } = await createCompletedTrip(server);
  await rider.post('/support-messages').send({ tripId: trip.id, body: 'Earlier' });
  await advanceClock(server, { minutes: 1 });
  await rider.post(`/trips/${trip.id}/dispute`).send({ body: 'Dispute' });
  await advanceClock(server, { minutes: 1 });
  await rider.post('/support-messages').send({ tripId: trip.id, body: 'Later' });

  const response = await support.get(`/admin/trips/${trip.id}`);

  expect(tripDetailSchema.parse(response.body).disputeMessage?.body).toBe('Dispute');
});

it.for([
  { decision: 'upheld', correctedEndAt: null, expectedCents: 540 },
  { decision: 'corrected', correctedEndAt: '2027-01-08T09:05:00Z', expectedCents: 225 },
])(
  'charges $expectedCents cents for a 12-minute trip whose charge is $decision',
  async ({ correctedEndAt, expectedCents }, { server }) => {
    const { support, rider, trip, path } = await createDispute(server);

    await support.post(path).send({ correctedEndAt, reply: REPLY }).expect(204);

    expect(await getTrip(rider, trip.id)).toMatchObject({ state: 'completed', totalCents: expectedCents });
  },
);

it("delivers a decision's reply to the rider's app", async ({ server }) => {
  const { support, rider, path } = await createDispute(server);

  await support.post(path).send(UPHOLD_REQUEST).expect(204);

  expect((await rider.get('/support-messages')).body).toMatchObject([{ reply: REPLY }]);
});

it("emails a decision's reply to the rider", async ({ server }) => {
  const { support, rider, path } = await createDispute(server);

  await support.post(path).send(UPHOLD_REQUEST).expect(204);

  expect(await readEmailTexts(server, rider)).toContainEqual(expect.stringContaining(REPLY));
});

it.for([undefined, ' '])('refuses a decision with the reply %j', async (reply, { server }) => {
  const { support, path } = await createDispute(server);

  const response = await support.post(path).send({ ...UPHOLD_REQUEST, reply });

  expect(response.body.fields).toMatchObject([{ field: 'reply' }]);
});

it('saves neither the decision nor its reply when adjusting the charge fails', async ({ server }) => {
  const { support, rider, trip, path } = await createDispute(server);
  vi.spyOn(server.app.get(TripChargesService), 'adjustCharge').mockRejectedValue(
    new Error('Simulated failure'),
  );

  await support.post(path).send(UPHOLD_REQUEST).expect(500);

  expect((await getTrip(rider, trip.id)).state).toBe('disputed');
  expect((await rider.get('/support-messages')).body).toMatchObject([{ reply: null }]);
});

it("appends a decision's reply, as unread, to one that the rider has read", async ({ server }) => {
  const { support, rider, path } = await createDispute(server);
  const [messageId] = await listIds(support, '/admin/support-messages');
  await support.post(`/admin/support-messages/${messageId}/reply`).send({ reply: 'We will check.' });
  await rider.post('/support-messages/read').expect(204);

  await support.post(path).send(UPHOLD_REQUEST).expect(204);

  expect((await rider.get('/support-messages')).body).toMatchObject([
    { reply: `We will check.\n\n${REPLY}`, isReplyUnread: true },
  ]);
});

it('needs no reply once the rider has deleted their account', async ({ server }) => {
  const { support, rider, path } = await createDispute(server);
  await rider.delete('/me').expect(204);

  const response = await support.post(path).send({ correctedEndAt: null });

  expect(response.status).toBe(204);
});
