import type { TestServer } from '@garbi/dev-server/testing/start-test-server';
import { VehicleSimulator } from '@garbi/dev-server/vehicles/vehicle-simulator';
import { describe, expect } from 'vitest';
import { createAnonymousClient } from '../support/clients';
import { advanceClock } from '../support/clock';
import { it } from '../support/fixtures';
import { createCarPark, createVehicle, readVehicle, updateVehicle } from '../support/fleet';
import { createUnlockingTrip } from '../support/rentals';

async function startAutomaticRide(server: TestServer) {
  const rental = await createUnlockingTrip(server);
  const destination = await createCarPark(server);
  await rental.rider.post(`/trips/${rental.trip.id}/unlock`).expect(200);
  return { ...rental, destination };
}

describe('automatic mode', () => {
  it('is halfway to the nearest other car park 10 s after the unlock', async ({ server }) => {
    const { vehicle, carPark, destination } = await startAutomaticRide(server);

    await server.clock.addOffset(10);
    await server.vehicleSimulator.runStep();

    expect(await readVehicle(server, vehicle.id)).toMatchObject({
      lat: expect.closeTo((carPark.lat + destination.lat) / 2, 6),
      isMoving: true,
      isPluggedIn: false,
    });
  });

  it.for([0, 20, 7200])(
    'lets a rider who first taps Finish after %i s finish 3 s later',
    async (seconds, { server }) => {
      const { rider, trip, destination } = await startAutomaticRide(server);
      await advanceClock(server, { seconds });

      const firstResponse = await rider.post(`/trips/${trip.id}/finish`);
      await advanceClock(server, { seconds: 3 });
      const secondResponse = await rider.post(`/trips/${trip.id}/finish`);

      expect(firstResponse.body.code).toBe('not_charging');
      expect(secondResponse.body).toMatchObject({ state: 'completed', endCarParkId: destination.id });
    },
  );

  it('stays at its charger when it is unlocked without a trip', async ({ server }) => {
    const carPark = await createCarPark(server);
    const vehicle = await createVehicle(server, carPark, { state: 'maintenance', isUnlockedByStaff: true });

    await server.vehicleSimulator.sendCommand(vehicle.id, 'unlock');

    expect(await readVehicle(server, vehicle.id)).toMatchObject({ isLocked: false, isPluggedIn: true });
  });

  it('charges a parked vehicle', async ({ server }) => {
    const vehicle = await createVehicle(server, await createCarPark(server), { batteryPct: 50 });

    for (let stepIndex = 0; stepIndex < 60; stepIndex++) await server.vehicleSimulator.runStep();

    expect(await readVehicle(server, vehicle.id)).toMatchObject({ batteryPct: 52 });
  });

  it('reports a newly registered vehicle as charged', async ({ server }) => {
    const vehicle = await createVehicle(server, await createCarPark(server), {
      batteryPct: 0,
      reportedAt: null,
    });

    await server.vehicleSimulator.reportAllVehicles();

    expect(await readVehicle(server, vehicle.id)).toMatchObject({ batteryPct: 100, state: 'available' });
  });
});

describe('manual mode', () => {
  it('is listed with the plate and state of the vehicle', async ({ server }) => {
    const vehicle = await createVehicle(server, await createCarPark(server));
    await updateVehicle(server, vehicle.id, { commandResult: 'failure' });

    const response = await createAnonymousClient(server).get('/dev/vehicles');

    expect(response.body).toMatchObject([
      { plate: vehicle.plate, state: 'available', isAutomatic: false, commandResult: 'failure' },
    ]);
  });

  it('survives a restart', async ({ server }) => {
    const vehicle = await createVehicle(server, await createCarPark(server));
    await updateVehicle(server, vehicle.id, { isConnected: false });

    const restartedSimulator = await VehicleSimulator.load({ ...server, isClockFrozen: true });

    expect(await restartedSimulator.sendCommand(vehicle.id, 'unlock')).toBe('timeout');
  });

  it('hands a trip back to automatic mode', async ({ server }) => {
    const { vehicle, destination } = await startAutomaticRide(server);
    await updateVehicle(server, vehicle.id, { isConnected: false });

    await updateVehicle(server, vehicle.id, { isAutomatic: true });
    await advanceClock(server, { seconds: 20 });

    expect(await readVehicle(server, vehicle.id)).toMatchObject({ lat: expect.closeTo(destination.lat, 6) });
  });

  it('answers 404 for an unknown vehicle', async ({ server }) => {
    const response = await createAnonymousClient(server).patch(`/dev/vehicles/${crypto.randomUUID()}`);

    expect(response.status).toBe(404);
  });
});
