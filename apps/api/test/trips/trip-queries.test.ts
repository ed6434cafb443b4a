import { tripPageSchema } from '@garbi/shared';
import { describe, expect } from 'vitest';
import { createRider } from '../support/clients';
import { advanceClock } from '../support/clock';
import { it } from '../support/fixtures';
import { updateVehicle } from '../support/fleet';
import {
  createActiveTrip,
  createCompletedTrip,
  createPluggedInTrip,
  createUnlockingTrip,
  getTrip,
} from '../support/rentals';

const SITGES = { lat: 41.2372, lon: 1.8059 };

describe('GET /trips/:id', () => {
  it('returns the cost so far of an active trip', async ({ server }) => {
    const { rider, trip } = await createActiveTrip(server);

    await advanceClock(server, { minutes: 3, seconds: 1 });

    expect(await getTrip(rider, trip.id)).toMatchObject({
      minutes: 4,
      totalCents: 180,
      meterStoppedAt: null,
    });
  });

  it('stops the meter while the vehicle is plugged in at a car park', async ({ server }) => {
    const { rider, trip } = await createPluggedInTrip(server, { minutes: 12 });

    await advanceClock(server, { minutes: 5 });

    expect(await getTrip(rider, trip.id)).toMatchObject({
      minutes: 12,
      meterStoppedAt: '2027-01-08T09:12:00.000Z',
    });
  });

  it('flags a vehicle that leaves the riding zone', async ({ server }) => {
    const { rider, trip, vehicle } = await createActiveTrip(server);

    await updateVehicle(server, vehicle.id, SITGES);

    expect(trip.isOutsideZone).toBe(false);
    expect(await getTrip(rider, trip.id)).toMatchObject({
      state: 'active',
      isOutsideZone: true,
      vehiclePosition: SITGES,
    });
  });

  it('does not reveal where the vehicle of a completed trip is now', async ({ server }) => {
    const { rider, trip, vehicle } = await createCompletedTrip(server);

    await updateVehicle(server, vehicle.id, SITGES);

    expect(await getTrip(rider, trip.id)).toMatchObject({ vehiclePosition: null, isOutsideZone: false });
  });

  it('names the account that pays for a completed trip', async ({ server }) => {
    const { rider, trip } = await createCompletedTrip(server);

    const { maskedIban } = await getTrip(rider, trip.id);

    expect(maskedIban).toMatch(/^ES.+1332$/);
  });
});

describe('GET /trips', () => {
  it('is empty for a rider whose trips are cancelled or unfinished', async ({ server }) => {
    const { rider, reservation } = await createUnlockingTrip(server);
    await rider.post(`/reservations/${reservation.id}/cancel`).expect(200);
    await createActiveTrip(server, { rider });

    const response = await rider.get('/trips');

    expect(response.body).toEqual({ items: [], months: [], nextCursor: null });
  });

  it("omits other riders' trips", async ({ server }) => {
    await createCompletedTrip(server);
    const { rider, trip } = await createCompletedTrip(server);

    const response = await rider.get('/trips');

    expect(response.body).toMatchObject({ items: [{ id: trip.id }], months: [{ tripCount: 1 }] });
  });

  it('splits months at midnight in Barcelona', async ({ server }) => {
    await advanceClock(server, { days: 23, hours: 13, minutes: 50 });
    const { rider } = await createCompletedTrip(server, { minutes: 10 });
    const { trip: februaryTrip } = await createCompletedTrip(server, { rider, minutes: 2 });

    const response = await rider.get('/trips');

    expect(februaryTrip.startAt).toBe('2027-01-31T23:00:00.000Z');
    expect(response.body.months).toEqual([
      { month: '2027-02', tripCount: 1, totalCents: 90 },
      { month: '2027-01', tripCount: 1, totalCents: 450 },
    ]);
  });

  it('pages through 21 trips, latest first, with the whole month total on each page', async ({ server }) => {
    const rider = await createRider(server);
    const expectedIds: string[] = [];
    while (expectedIds.length < 21) {
      const { trip } = await createCompletedTrip(server, { rider, minutes: 1 });
      expectedIds.unshift(trip.id);
    }

    const firstPage = tripPageSchema.parse((await rider.get('/trips')).body);
    const lastPage = tripPageSchema.parse(
      (await rider.get('/trips').query({ cursor: firstPage.nextCursor })).body,
    );

    expect([...firstPage.items, ...lastPage.items].map(({ id }) => id)).toEqual(expectedIds);
    expect(lastPage).toMatchObject({ months: [{ tripCount: 21, totalCents: 21 * 45 }], nextCursor: null });
  });

  it('names a malformed cursor', async ({ server }) => {
    const rider = await createRider(server);

    const response = await rider.get('/trips').query({ cursor: 'page-2' });

    expect(response.body.fields).toMatchObject([{ field: 'cursor' }]);
  });
});
