import type { TestServer } from '@garbi/dev-server/testing/start-test-server';
import { describe, expect } from 'vitest';
import { auditEntries } from '../../src/database/schema';
import { SupportService } from '../../src/support/support.service';
import { getLatestEmail, getMe, sendMessage } from '../support/accounts';
import { createRider, createStaffClient } from '../support/clients';
import { advanceClock, runJobs } from '../support/clock';
import { it } from '../support/fixtures';
import { createActiveTrip } from '../support/rentals';

const REPLY = 'Try the charger in bay 4.';

async function replyToMessage(server: TestServer, messageId: string) {
  const { staffMember } = await createStaffClient(server, 'support');
  await server.app.get(SupportService).replyToMessage(staffMember.id, messageId, REPLY);
}

async function createAnsweredMessage(server: TestServer) {
  const rider = await createRider(server);
  const message = await sendMessage(rider);
  await replyToMessage(server, message.id);
  return { rider, message };
}

describe('messages', () => {
  it('refuses an eleventh message in ten minutes and says when to retry', async ({ server }) => {
    const rider = await createRider(server);
    await sendMessage(rider);
    await advanceClock(server, { minutes: 4 });
    await Promise.all(Array.from({ length: 9 }, () => sendMessage(rider)));

    const response = await rider.post('/support-messages').send({ body: 'Hello?' });

    expect(response.body).toMatchObject({ code: 'rate_limited', retryAfterSeconds: 360 });
  });

  it('lists a rider’s messages, newest first', async ({ server }) => {
    const rider = await createRider(server);
    const firstMessage = await sendMessage(rider);
    await advanceClock(server, { minutes: 1 });
    const secondMessage = await sendMessage(rider);

    const response = await rider.get('/support-messages');

    expect(response.body).toEqual([secondMessage, firstMessage]);
  });

  it('lists no message of another rider', async ({ server }) => {
    await sendMessage(await createRider(server));
    const otherRider = await createRider(server);

    const response = await otherRider.get('/support-messages');

    expect(response.body).toEqual([]);
  });

  it('attaches the rider’s own trip', async ({ server }) => {
    const { rider, trip } = await createActiveTrip(server);

    const response = await rider.post('/support-messages').send({ body: 'Help', tripId: trip.id });

    expect(response).toMatchObject({ status: 201, body: { tripId: trip.id, reply: null } });
  });

  it('refuses to attach another rider’s trip', async ({ server }) => {
    const { trip } = await createActiveTrip(server);
    const otherRider = await createRider(server);

    const response = await otherRider.post('/support-messages').send({ body: 'Help', tripId: trip.id });

    expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });

  it.for([
    ['only whitespace', ' \n '],
    ['4,001 characters', 'a'.repeat(4001)],
  ])('refuses a body of %s', async ([, body], { server }) => {
    const rider = await createRider(server);

    const response = await rider.post('/support-messages').send({ body });

    expect(response.body).toMatchObject({ code: 'validation_failed', fields: [{ field: 'body' }] });
  });
});

describe('replies', () => {
  it('shows a new reply as unread', async ({ server }) => {
    const { rider } = await createAnsweredMessage(server);

    const response = await rider.get('/support-messages');

    expect(response.body).toMatchObject([{ reply: REPLY, isReplyUnread: true }]);
    expect((await getMe(rider)).unreadReplyCount).toBe(1);
  });

  it('emails the reply with the rider’s message', async ({ server }) => {
    const { rider, message } = await createAnsweredMessage(server);

    await runJobs(server);

    expect(getLatestEmail(server, rider.user.email).text).toContain(
      `${REPLY}\n\nYour message:\n${message.body}`,
    );
  });

  it('writes an audit entry', async ({ server }) => {
    const { message } = await createAnsweredMessage(server);

    const entries = await server.database.select().from(auditEntries);

    expect(entries).toMatchObject([{ action: 'message_replied', targetId: message.id }]);
  });

  it('refuses a second reply', async ({ server }) => {
    const { message } = await createAnsweredMessage(server);

    await expect(replyToMessage(server, message.id)).rejects.toMatchObject({ code: 'invalid_state' });
  });

  it('marks only the caller’s replies as read', async ({ server }) => {
    const { rider } = await createAnsweredMessage(server);
    const { rider: otherRider } = await createAnsweredMessage(server);

    await rider.post('/support-messages/read').expect(204);

    expect((await getMe(rider)).unreadReplyCount).toBe(0);
    expect((await getMe(otherRider)).unreadReplyCount).toBe(1);
  });

  it('keeps a reply unread that arrives after the rider last looked', async ({ server }) => {
    const rider = await createRider(server);
    const message = await sendMessage(rider);
    await rider.post('/support-messages/read');

    await replyToMessage(server, message.id);

    expect((await getMe(rider)).unreadReplyCount).toBe(1);
  });
});
