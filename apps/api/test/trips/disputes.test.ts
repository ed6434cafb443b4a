import type { TestServer } from '@garbi/dev-server/testing/start-test-server';
import { describe, expect } from 'vitest';
import { auditEntries, payments, supportMessages } from '../../src/database/schema';
import { StaffTripsService } from '../../src/trips/staff-trips.service';
import { createStaffClient } from '../support/clients';
import { it } from '../support/fixtures';
import { createActiveTrip, createCompletedTrip, getTrip } from '../support/rentals';

const DISPUTE_REQUEST = { body: 'The first two chargers were broken.' };

async function createDisputedTrip(server: TestServer) {
  const rental = await createCompletedTrip(server, { minutes: 12 });
  await rental.rider.post(`/trips/${rental.trip.id}/dispute`).send(DISPUTE_REQUEST).expect(200);
  return rental;
}

async function resolveDispute(server: TestServer, tripId: string, correctedEndAt: Date | null) {
  const { staffMember } = await createStaffClient(server);
  await server.app
    .get(StaffTripsService)
    .resolveDispute(staffMember.id, tripId, { correctedEndAt, reply: 'We have checked the trip.' });
}

describe('disputing a trip', () => {
  it('marks the trip as disputed', async ({ server }) => {
    const { rider, trip } = await createCompletedTrip(server);

    const response = await rider.post(`/trips/${trip.id}/dispute`).send(DISPUTE_REQUEST);

    expect(response.body).toMatchObject({ state: 'disputed', disputedAt: '2027-01-08T09:12:00.000Z' });
  });

  it('sends the reason to support', async ({ server }) => {
    const { trip } = await createDisputedTrip(server);

    const messages = await server.database.select().from(supportMessages);

    expect(messages).toMatchObject([{ tripId: trip.id, ...DISPUTE_REQUEST }]);
  });

  it('refuses an unfinished trip', async ({ server }) => {
    const { rider, trip } = await createActiveTrip(server);

    const response = await rider.post(`/trips/${trip.id}/dispute`).send(DISPUTE_REQUEST);

    expect(response.body.code).toBe('invalid_trip_state');
  });

  it('refuses a second dispute after the decision', async ({ server }) => {
    const { rider, trip } = await createDisputedTrip(server);
    await resolveDispute(server, trip.id, null);

    const response = await rider.post(`/trips/${trip.id}/dispute`).send(DISPUTE_REQUEST);

    expect(response.body.code).toBe('invalid_trip_state');
  });
});

describe('resolving a dispute', () => {
  it('keeps the total when the charge is upheld', async ({ server }) => {
    const { rider, trip } = await createDisputedTrip(server);

    await resolveDispute(server, trip.id, null);

    expect(await getTrip(rider, trip.id)).toMatchObject({ state: 'completed', totalCents: 540 });
  });

  it('charges up to a corrected end time', async ({ server }) => {
    const { rider, trip } = await createDisputedTrip(server);

    await resolveDispute(server, trip.id, new Date('2027-01-08T09:08:00Z'));

    expect(await getTrip(rider, trip.id)).toMatchObject({ state: 'completed', minutes: 8, totalCents: 360 });
    expect(await server.database.select().from(payments)).toMatchObject([{ amountCents: 360 }]);
  });

  it('is audited', async ({ server }) => {
    const { trip } = await createDisputedTrip(server);

    await resolveDispute(server, trip.id, null);

    expect(await server.database.select().from(auditEntries)).toMatchObject([
      { action: 'dispute_upheld', targetId: trip.id },
    ]);
  });

  it.for(['2027-01-08T08:59:59Z', '2027-01-08T09:12:01Z'])(
    'refuses the end time %s, which is outside the trip',
    async (endAt, { server }) => {
      const { trip } = await createDisputedTrip(server);

      const resolution = resolveDispute(server, trip.id, new Date(endAt));

      await expect(resolution).rejects.toMatchObject({ details: { fields: [{ field: 'correctedEndAt' }] } });
    },
  );

  it('refuses a trip that is not disputed', async ({ server }) => {
    const { trip } = await createCompletedTrip(server);

    const resolution = resolveDispute(server, trip.id, null);

    await expect(resolution).rejects.toMatchObject({ code: 'invalid_trip_state' });
  });
});
