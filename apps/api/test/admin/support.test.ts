import { expect } from 'vitest';
import { sendMessage } from '../support/accounts';
import { createRider, createStaffClient } from '../support/clients';
import { advanceClock } from '../support/clock';
import { it } from '../support/fixtures';
import { disputeTrip, readEmailTexts } from '../support/payments';
import { createCompletedTrip } from '../support/rentals';
import { listIds, listItems } from './lists';

it('lists open messages oldest first', async ({ server }) => {
  const rider = await createRider(server);
  const firstMessage = await sendMessage(rider, 'First');
  await advanceClock(server, { minutes: 1 });
  const secondMessage = await sendMessage(rider, 'Second');

  const ids = await listIds(await createStaffClient(server), '/admin/support-messages', { status: 'open' });

  expect(ids).toEqual([firstMessage.id, secondMessage.id]);
});

it("lists a trip's messages with their rider", async ({ server }) => {
  const { rider, trip } = await createCompletedTrip(server);
  await sendMessage(rider);
  await disputeTrip(rider, trip.id);

  const items = await listItems(await createStaffClient(server), '/admin/support-messages', {
    tripId: trip.id,
  });

  expect(items).toMatchObject([{ tripId: trip.id, rider: { email: rider.user.email } }]);
});

it("lists one rider's messages", async ({ server }) => {
  const message = await sendMessage(await createRider(server));
  await sendMessage(await createRider(server));

  const ids = await listIds(await createStaffClient(server), '/admin/support-messages', {
    riderId: message.userId,
  });

  expect(ids).toEqual([message.id]);
});

it('moves a message from open to answered on a reply', async ({ server }) => {
  const support = await createStaffClient(server, 'support');
  const { id } = await sendMessage(await createRider(server));

  await support.post(`/admin/support-messages/${id}/reply`).send({ reply: 'It is fixed.' }).expect(204);

  expect(await listIds(support, '/admin/support-messages', { status: 'open' })).toEqual([]);
  expect(await listIds(support, '/admin/support-messages', { status: 'answered' })).toEqual([id]);
});

it("delivers a reply to the rider's app and email", async ({ server }) => {
  const support = await createStaffClient(server, 'support');
  const rider = await createRider(server);
  const { id } = await sendMessage(rider);

  await support.post(`/admin/support-messages/${id}/reply`).send({ reply: 'It is fixed.' }).expect(204);

  expect((await rider.get('/support-messages')).body).toMatchObject([{ reply: 'It is fixed.' }]);
  expect(await readEmailTexts(server, rider)).toEqual([expect.stringContaining('It is fixed.')]);
});
