import { describe, expect } from 'vitest';
import {
  restrictedRecords,
  sessions,
  signInLinks,
  staffSessions,
  trips,
  vehicles,
} from '../../src/database/schema';
import { RestrictedRecordsService } from '../../src/users/restricted-records.service';
import { createLinkToken, signInRider, submitLicence, verifyLink } from '../support/accounts';
import { createRider, createStaffClient } from '../support/clients';
import { advanceClock } from '../support/clock';
import { it } from '../support/fixtures';
import { createCarPark, createVehicle } from '../support/fleet';
import { createActiveReservation, createActiveTrip, createCompletedTrip } from '../support/rentals';
import { searchTables } from '../support/search-tables';
import { createRiderWithHistory, PERSONAL_DATA } from './rider-with-history';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const PERSONAL_VALUES = [...Object.values(PERSONAL_DATA), JPEG_SIGNATURE];

describe('deleting an account', () => {
  it('is refused during a trip', async ({ server }) => {
    const { rider } = await createActiveTrip(server);

    const response = await rider.delete('/me');

    expect(response).toMatchObject({ status: 409, body: { code: 'trip_active' } });
  });

  it('is refused until every payment is confirmed', async ({ server }) => {
    const { rider } = await createCompletedTrip(server);

    const response = await rider.delete('/me');

    expect(response).toMatchObject({ status: 409, body: { code: 'payment_unpaid' } });
  });

  it('frees a reserved motorbike', async ({ server }) => {
    const { rider, carPark, vehicle } = await createActiveReservation(server);
    const otherRider = await createRider(server);

    await rider.delete('/me').expect(204);

    expect((await otherRider.get(`/car-parks/${carPark.id}`)).body.vehicles).toMatchObject([
      { id: vehicle.id },
    ]);
  });

  it('leaves no motorbike held when the rider reserves at the same time', async ({ server }) => {
    const rider = await createRider(server);
    const vehicle = await createVehicle(server, await createCarPark(server));

    await Promise.all([
      rider.delete('/me').expect(204),
      rider.post('/reservations').send({ vehicleId: vehicle.id }),
    ]);

    expect(await server.database.select().from(vehicles)).toMatchObject([{ currentUserId: null }]);
  });

  it('revokes the sessions of every phone', async ({ server }) => {
    const rider = await createRider(server);
    const otherPhone = await signInRider(server, rider.user.email);
    await otherPhone.get('/support-messages').expect(200);

    await rider.delete('/me');

    expect((await otherPhone.get('/support-messages')).status).toBe(401);
  });

  it('invalidates an unused sign-in link', async ({ server }) => {
    const rider = await createRider(server);
    const token = await createLinkToken(server, rider.user.email);

    await rider.delete('/me');

    expect((await verifyLink(server, token)).body.code).toBe('link_invalid');
  });

  it('lets the address register as a new rider', async ({ server }) => {
    const rider = await createRider(server);
    await rider.delete('/me');

    const { user } = await signInRider(server, rider.user.email);

    expect(user.id).not.toBe(rider.user.id);
    expect(user.verification).toBe('none');
  });

  it('leaves personal data in no table but the restricted record', async ({ server }) => {
    const { rider } = await createRiderWithHistory(server);
    const tablesBefore = await searchTables(server, PERSONAL_VALUES);

    await rider.delete('/me').expect(204);

    expect(tablesBefore).toEqual([
      'licence_approvals',
      'licence_photos',
      'mandates',
      'outbox_emails',
      'sign_in_links',
      'support_messages',
      'users',
    ]);
    expect(await searchTables(server, PERSONAL_VALUES)).toEqual(['restricted_records']);
  });

  it('keeps the trips for accounting', async ({ server }) => {
    const { rider, trip } = await createRiderWithHistory(server);

    await rider.delete('/me').expect(204);

    expect(await server.database.select().from(trips)).toMatchObject([
      { totalCents: trip.totalCents, paymentState: 'confirmed' },
    ]);
  });
});

describe('the restricted record', () => {
  it('does not exist for a rider who has not ridden', async ({ server }) => {
    const { rider } = await createActiveReservation(server);

    await rider.delete('/me').expect(204);

    expect(await server.database.$count(restrictedRecords)).toBe(0);
  });

  it('holds only the approved name, the licence number and the mandates', async ({ server }) => {
    const { rider } = await createRiderWithHistory(server);
    const { fullName, licenceNumber, iban } = PERSONAL_DATA;
    await submitLicence(rider, { fullName: 'Unreviewed Name' });

    await rider.delete('/me');

    const record = await server.app.get(RestrictedRecordsService).findRecord(rider.user.id);
    expect(record).toEqual({
      approvals: [{ fullName, licenceNumber, approvedAt: expect.any(Date) }],
      mandates: [expect.objectContaining({ iban })],
    });
  });

  it('is purged three years after the last trip', async ({ server }) => {
    const { rider } = await createCompletedTrip(server);
    await advanceClock(server, { days: 100 });
    await rider.delete('/me').expect(204);

    await advanceClock(server, { days: 995 });
    const recordCountOnLastDay = await server.database.$count(restrictedRecords);
    await advanceClock(server, { days: 1 });

    expect(recordCountOnLastDay).toBe(1);
    expect(await server.database.$count(restrictedRecords)).toBe(0);
  });
});

describe('purging expired credentials', () => {
  it('erases a link 24 hours after it expires', async ({ server }) => {
    await createLinkToken(server);

    await advanceClock(server, { hours: 24, minutes: 15 });

    expect(await server.database.$count(signInLinks)).toBe(0);
  });

  it('erases only the sessions that have expired', async ({ server }) => {
    await createRider(server);
    await createStaffClient(server);
    await advanceClock(server, { days: 179, hours: 23 });
    const rider = await createRider(server);
    const { staffMember } = await createStaffClient(server);

    await advanceClock(server, { hours: 2 });

    expect(await server.database.select().from(sessions)).toMatchObject([{ userId: rider.user.id }]);
    expect(await server.database.select().from(staffSessions)).toMatchObject([{ staffId: staffMember.id }]);
  });
});
