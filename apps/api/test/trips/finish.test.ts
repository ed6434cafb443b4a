import { describe, expect, vi } from 'vitest';
import { carParks, payments } from '../../src/database/schema';
import { advanceClock, runJobs } from '../support/clock';
import { it } from '../support/fixtures';
import { createCarPark, offsetPosition, readVehicle, sendReport, updateVehicle } from '../support/fleet';
import {
  createActiveTrip,
  createCompletedTrip,
  createPluggedInTrip,
  createUnlockingTrip,
  getTrip,
  listTripEvents,
} from '../support/rentals';

describe('the cost', () => {
  it.for([
    { insurance: 'third_party', totalCents: 12 * 45 },
    { insurance: 'full', totalCents: 12 * (45 + 10) },
  ] as const)(
    'is $totalCents cents for 12 minutes with $insurance cover',
    async ({ insurance, totalCents }, { server }) => {
      const { rider, trip } = await createPluggedInTrip(server, { insurance, minutes: 12 });

      const response = await rider.post(`/trips/${trip.id}/finish`);

      expect(response.body).toMatchObject({
        state: 'completed',
        endSource: 'rider',
        minutes: 12,
        totalCents,
      });
    },
  );

  it('excludes the time between the plug-in and the request', async ({ server }) => {
    const { rider, trip } = await createPluggedInTrip(server, { minutes: 12 });
    await advanceClock(server, { minutes: 8 });

    const response = await rider.post(`/trips/${trip.id}/finish`);

    expect(response.body).toMatchObject({ minutes: 12, endAt: '2027-01-08T09:12:00.000Z' });
  });

  it('runs to a plug-in that is reported 5 minutes late without a position', async ({ server }) => {
    const { rider, trip, vehicle } = await createActiveTrip(server);
    const entrance = offsetPosition(await createCarPark(server), { northMeters: 40 });
    await advanceClock(server, { minutes: 11 });
    await updateVehicle(server, vehicle.id, entrance);
    await server.clock.addOffset(6 * 60);
    await sendReport(server, vehicle.id, {
      position: null,
      isPluggedIn: true,
      plugChangedAt: new Date('2027-01-08T09:12:00Z'),
    });

    const response = await rider.post(`/trips/${trip.id}/finish`);

    expect(response.body).toMatchObject({ state: 'completed', minutes: 12 });
  });

  it('runs to the last plug-in when the rider unplugged again', async ({ server }) => {
    const { rider, trip, vehicle } = await createPluggedInTrip(server, { minutes: 12 });
    await advanceClock(server, { minutes: 5 });
    await updateVehicle(server, vehicle.id, { isPluggedIn: false });
    await advanceClock(server, { minutes: 3 });
    await updateVehicle(server, vehicle.id, { isPluggedIn: true });

    const response = await rider.post(`/trips/${trip.id}/finish`);

    expect(response.body.minutes).toBe(20);
  });

  it('is zero when the vehicle was never unplugged', async ({ server }) => {
    const { rider, trip, vehicle } = await createUnlockingTrip(server);
    await updateVehicle(server, vehicle.id, { isAutomatic: false });
    await rider.post(`/trips/${trip.id}/unlock`).expect(200);
    await advanceClock(server, { minutes: 4 });

    const response = await rider.post(`/trips/${trip.id}/finish`);

    expect(response.body).toMatchObject({ state: 'completed', totalCents: 0, paymentState: 'confirmed' });
  });
});

describe('an accepted finish', () => {
  it.for([
    { batteryPct: 100, state: 'available' },
    { batteryPct: 19, state: 'charging_blocked' },
  ])(
    'leaves a vehicle with $batteryPct percent battery $state at the return car park',
    async ({ batteryPct, state }, { server }) => {
      const { rider, trip, vehicle } = await createActiveTrip(server);
      const { id: carParkId, lat, lon } = await createCarPark(server);
      await updateVehicle(server, vehicle.id, { lat, lon, batteryPct, isPluggedIn: true });

      await rider.post(`/trips/${trip.id}/finish`).expect(200);

      expect(await readVehicle(server, vehicle.id)).toMatchObject({ state, carParkId, isLocked: true });
    },
  );

  it("uses the car park's own geofence radius", async ({ server }) => {
    const { rider, trip, vehicle } = await createActiveTrip(server);
    const largeCarPark = await createCarPark(server, { geofenceRadiusMeters: 400 });
    await updateVehicle(server, vehicle.id, {
      ...offsetPosition(largeCarPark, { northMeters: 399 }),
      isPluggedIn: true,
    });

    const response = await rider.post(`/trips/${trip.id}/finish`);

    expect(response.body.endCarParkId).toBe(largeCarPark.id);
  });

  it('completes when the answer to the lock command arrives without a report', async ({ server }) => {
    const { rider, trip } = await createPluggedInTrip(server);
    vi.spyOn(server.vehicleSimulator, 'sendCommand').mockResolvedValue('success');

    const response = await rider.post(`/trips/${trip.id}/finish`);

    expect(response.body.state).toBe('completed');
  });

  it('sends no second command for a repeated request', async ({ server }) => {
    const { rider, trip } = await createCompletedTrip(server);
    const sendCommand = vi.spyOn(server.vehicleSimulator, 'sendCommand');

    const response = await rider.post(`/trips/${trip.id}/finish`);

    expect(response.body).toEqual(trip);
    expect(sendCommand).not.toHaveBeenCalled();
  });

  it('creates one payment for concurrent requests', async ({ server }) => {
    const { rider, trip } = await createPluggedInTrip(server);

    await Promise.all(Array.from({ length: 20 }, () => rider.post(`/trips/${trip.id}/finish`).expect(200)));

    expect(await server.database.$count(payments)).toBe(1);
  });
});

describe('a refused finish', () => {
  it('keeps the trip active when the vehicle is not charging', async ({ server }) => {
    const { rider, trip } = await createActiveTrip(server);

    const response = await rider.post(`/trips/${trip.id}/finish`);

    expect(response.status).toBe(409);
    expect(response.body.code).toBe('not_charging');
    expect(await getTrip(rider, trip.id)).toMatchObject({ state: 'active' });
  });

  it('is written to the event log', async ({ server }) => {
    const { rider, trip } = await createActiveTrip(server);

    await rider.post(`/trips/${trip.id}/finish`).expect(409);

    expect(await listTripEvents(server, trip.id)).toContainEqual({
      type: 'finish_refused',
      detail: 'not_charging',
    });
  });

  it('names the nearest open car park when the vehicle is outside every geofence', async ({ server }) => {
    const { rider, trip, vehicle, carPark } = await createActiveTrip(server);
    const closedCarPark = await createCarPark(server, { openingHours: '11:00-23:00' });
    await updateVehicle(server, vehicle.id, offsetPosition(closedCarPark, { northMeters: -151 }));

    const response = await rider.post(`/trips/${trip.id}/finish`);

    expect(response.body).toMatchObject({
      code: 'outside_car_park',
      nearestCarPark: { id: carPark.id, distanceMeters: expect.closeTo(849, 0) },
    });
  });

  it('names no car park when all are closed', async ({ server }) => {
    const { rider, trip } = await createActiveTrip(server);
    await server.database.update(carParks).set({ openingHours: '11:00-23:00' });

    const response = await rider.post(`/trips/${trip.id}/finish`);

    expect(response.body.nearestCarPark).toBeNull();
  });

  it('reports a vehicle that has been silent for over 2 minutes as unreachable', async ({ server }) => {
    const { rider, trip, vehicle } = await createPluggedInTrip(server);
    await updateVehicle(server, vehicle.id, { isConnected: false });
    await advanceClock(server, { seconds: 121 });

    const response = await rider.post(`/trips/${trip.id}/finish`);

    expect(response.body.code).toBe('vehicle_unreachable');
  });

  it('reports the state of a trip that has not started', async ({ server }) => {
    const { rider, trip } = await createUnlockingTrip(server);

    const response = await rider.post(`/trips/${trip.id}/finish`);

    expect(response.body.code).toBe('invalid_trip_state');
  });
});

describe('the automatic finish', () => {
  it('waits while the vehicle has been plugged in for under 10 minutes', async ({ server }) => {
    const { rider, trip } = await createPluggedInTrip(server);

    await advanceClock(server, { minutes: 9, seconds: 59 });

    expect(await getTrip(rider, trip.id)).toMatchObject({ state: 'active' });
  });

  it('bills up to the plug-in after 10 minutes', async ({ server }) => {
    const { rider, trip } = await createPluggedInTrip(server, { minutes: 12 });

    await advanceClock(server, { minutes: 10 });

    expect(await getTrip(rider, trip.id)).toMatchObject({
      state: 'completed',
      endSource: 'automatic',
      minutes: 12,
    });
  });

  it('does not act on missing telemetry', async ({ server }) => {
    const { rider, trip, vehicle } = await createPluggedInTrip(server);
    await updateVehicle(server, vehicle.id, { isConnected: false });

    await advanceClock(server, { hours: 3 });

    expect(await getTrip(rider, trip.id)).toMatchObject({ state: 'active' });
  });

  it('does not act on a report that arrives 3 minutes late', async ({ server }) => {
    const { rider, trip, vehicle } = await createPluggedInTrip(server, { minutes: 12 });
    await updateVehicle(server, vehicle.id, { isConnected: false });
    await advanceClock(server, { minutes: 13 });

    await sendReport(server, vehicle.id, { reportedAt: new Date('2027-01-08T09:22:00Z') });
    await runJobs(server);

    expect(await getTrip(rider, trip.id)).toMatchObject({ state: 'active' });
  });

  it('does not act on a vehicle that is plugged in outside a car park', async ({ server }) => {
    const { rider, trip, vehicle, carPark } = await createPluggedInTrip(server);
    await updateVehicle(server, vehicle.id, offsetPosition(carPark, { northMeters: 500 }));

    await advanceClock(server, { hours: 1 });

    expect(await getTrip(rider, trip.id)).toMatchObject({ state: 'active' });
  });
});
