import { TEST_START_TIME } from '@garbi/dev-server/testing/test-start-time';
import { describe, expect } from 'vitest';
import { getMe } from '../support/accounts';
import { createRider } from '../support/clients';
import { it } from '../support/fixtures';
import { createActiveReservation, createActiveTrip, createCompletedTrip } from '../support/rentals';
import { createRiderWithHistory, PERSONAL_DATA } from './rider-with-history';

describe('GET /me', () => {
  it('returns a new rider with the server’s time', async ({ server }) => {
    const rider = await createRider(server, { verification: 'none' });

    expect(await getMe(rider)).toEqual({
      user: rider.user,
      licence: null,
      reservation: null,
      trip: null,
      unreadReplyCount: 0,
      serverTime: TEST_START_TIME.toISOString(),
    });
  });

  it('includes the active reservation', async ({ server }) => {
    const { rider, reservation } = await createActiveReservation(server);

    expect(await getMe(rider)).toMatchObject({ reservation, trip: null });
  });

  it('omits an expired reservation before the expiry job has run', async ({ server }) => {
    const { rider } = await createActiveReservation(server);

    await server.clock.addOffset(15 * 60);

    expect((await getMe(rider)).reservation).toBeNull();
  });

  it('includes the unfinished trip', async ({ server }) => {
    const { rider, trip } = await createActiveTrip(server);

    expect(await getMe(rider)).toMatchObject({ reservation: null, trip: { id: trip.id, state: 'active' } });
  });

  it('omits a completed trip', async ({ server }) => {
    const { rider } = await createCompletedTrip(server);

    expect((await getMe(rider)).trip).toBeNull();
  });
});

describe('PATCH /me', () => {
  it('changes the language and the phone number without a new review', async ({ server }) => {
    const rider = await createRider(server);

    await rider.patch('/me').send({ language: 'ca', phone: '699 88 77 66' }).expect(200);

    expect((await getMe(rider)).user).toEqual({ ...rider.user, language: 'ca', phone: '+34699887766' });
  });

  it('ignores the fields that a rider cannot change', async ({ server }) => {
    const rider = await createRider(server, { verification: 'pending_review' });

    await rider.patch('/me').send({ verification: 'approved', birthDate: '1970-01-01' }).expect(200);

    expect((await getMe(rider)).user).toEqual(rider.user);
  });
});

describe('GET /me/export', () => {
  it('returns the rider’s data, decrypted', async ({ server }) => {
    const { rider, trip, frontPhoto } = await createRiderWithHistory(server);
    const { email, fullName, phone, iban, licenceNumber, message } = PERSONAL_DATA;

    const response = await rider.get('/me/export');

    expect(response.body).toMatchObject({
      user: { email, fullName, phone },
      termsAcceptance: { acceptedAt: TEST_START_TIME.toISOString() },
      licence: { frontPhotoBase64: frontPhoto.toString('base64') },
      licenceApprovals: [{ licenceNumber }],
      mandates: [{ iban }],
      reservations: [{ id: trip.reservationId }],
      trips: [{ id: trip.id }],
      payments: [{ amountCents: trip.totalCents }],
      supportMessages: [{ body: message }],
    });
  });

  it('returns nothing of another rider', async ({ server }) => {
    await createRiderWithHistory(server);
    const otherRider = await createRider(server, { verification: 'none', mandateStatus: 'none' });

    const response = await otherRider.get('/me/export');

    expect(response.body).toMatchObject({
      user: otherRider.user,
      licence: null,
      licenceApprovals: [],
      mandates: [],
      reservations: [],
      trips: [],
      payments: [],
      supportMessages: [],
    });
  });
});
