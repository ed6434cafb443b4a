import { describe, expect } from 'vitest';
import { auditEntries, payments, supportMessages } from '../../src/database/schema';
import { it } from '../support/fixtures';
import { createDisputedTrip, resolveDispute } from '../support/payments';
import { createActiveTrip, createCompletedTrip, getTrip } from '../support/rentals';

const DISPUTE_REQUEST = { body: 'The first two chargers were broken.' };

describe('disputing a trip', () => {
  it('marks the trip as disputed', async ({ server }) => {
    const { rider, trip } = await createCompletedTrip(server);

    const response = await rider.post(`/trips/${trip.id}/dispute`).send(DISPUTE_REQUEST);

    expect(response.body).toMatchObject({ state: 'disputed', disputedAt: '2027-01-08T09:12:00.000Z' });
  });

  it('sends the reason to support', async ({ server }) => {
    const { rider, trip } = await createCompletedTrip(server);

    await rider.post(`/trips/${trip.id}/dispute`).send(DISPUTE_REQUEST);

    expect(await server.database.select().from(supportMessages)).toMatchObject([
      { tripId: trip.id, ...DISPUTE_REQUEST },
    ]);
  });

  it('refuses an unfinished trip', async ({ server }) => {
    const { rider, trip } = await createActiveTrip(server);

    const response = await rider.post(`/trips/${trip.id}/dispute`).send(DISPUTE_REQUEST);

    expect(response.body.code).toBe('invalid_trip_state');
  });

  it('refuses a second dispute after the decision', async ({ server }) => {
    const { rider, trip } = await createDisputedTrip(server);
    await resolveDispute(server, trip, null);

    const response = await rider.post(`/trips/${trip.id}/dispute`).send(DISPUTE_REQUEST);

    expect(response.body.code).toBe('invalid_trip_state');
  });
});

describe('resolving a dispute', () => {
  it('keeps the total when the charge is upheld', async ({ server }) => {
    const { rider, trip } = await createDisputedTrip(server);

    await resolveDispute(server, trip, null);

    expect(await getTrip(rider, trip.id)).toMatchObject({ state: 'completed', totalCents: 540 });
  });

  it('charges up to a corrected end time', async ({ server }) => {
    const { rider, trip } = await createDisputedTrip(server);

    await resolveDispute(server, trip, 8);

    expect(await getTrip(rider, trip.id)).toMatchObject({ state: 'completed', minutes: 8, totalCents: 360 });
    expect(await server.database.select().from(payments)).toMatchObject([{ amountCents: 360 }]);
  });

  it('is audited', async ({ server }) => {
    const { trip } = await createDisputedTrip(server);

    await resolveDispute(server, trip, null);

    expect(await server.database.select().from(auditEntries)).toMatchObject([
      { action: 'message_replied' },
      { action: 'dispute_upheld', targetId: trip.id },
    ]);
  });

  it.for([-1, 13])(
    'refuses to correct a 12-minute trip to %i minutes',
    async (correctedMinutes, { server }) => {
      const { trip } = await createDisputedTrip(server);

      const resolution = resolveDispute(server, trip, correctedMinutes);

      await expect(resolution).rejects.toMatchObject({ details: { fields: [{ field: 'correctedEndAt' }] } });
    },
  );

  it('refuses a trip that is not disputed', async ({ server }) => {
    const { trip } = await createCompletedTrip(server);

    const resolution = resolveDispute(server, trip, null);

    await expect(resolution).rejects.toMatchObject({ code: 'invalid_trip_state' });
  });
});
