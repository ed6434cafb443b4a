import type { TestServer } from '@garbi/dev-server/testing/start-test-server';
import { expect } from 'vitest';
import { auditEntries } from '../../src/database/schema';
import { MaintenanceService } from '../../src/vehicles/maintenance.service';
import { createStaffClient } from '../support/clients';
import { advanceClock } from '../support/clock';
import { it } from '../support/fixtures';
import { createCarPark, createVehicle, readVehicle } from '../support/fleet';
import { createActiveReservation, createActiveTrip } from '../support/rentals';

async function createStaffContext(server: TestServer) {
  const { staffMember } = await createStaffClient(server);
  return { staffId: staffMember.id, maintenance: server.app.get(MaintenanceService) };
}

it('cancels the reservation of a vehicle that enters maintenance', async ({ server }) => {
  const { staffId, maintenance } = await createStaffContext(server);
  const { rider, reservation, vehicle } = await createActiveReservation(server);

  await maintenance.startMaintenance(staffId, vehicle.id);

  const response = await rider.get(`/reservations/${reservation.id}`);
  expect(response.body.state).toBe('cancelled');
  expect(await readVehicle(server, vehicle.id)).toMatchObject({ state: 'maintenance', currentUserId: null });
});

it('leaves a reservation expired when maintenance starts before the expiry job has run', async ({
  server,
}) => {
  const { staffId, maintenance } = await createStaffContext(server);
  const { rider, reservation, vehicle } = await createActiveReservation(server);
  await server.clock.addOffset(15 * 60);

  await maintenance.startMaintenance(staffId, vehicle.id);

  const response = await rider.get(`/reservations/${reservation.id}`);
  expect(response.body.state).toBe('expired');
});

it('refuses maintenance for a vehicle in a trip', async ({ server }) => {
  const { staffId, maintenance } = await createStaffContext(server);
  const { vehicle } = await createActiveTrip(server);

  const result = maintenance.startMaintenance(staffId, vehicle.id);

  await expect(result).rejects.toMatchObject({ code: 'invalid_state' });
});

it.for([
  { batteryPct: 20, state: 'available' },
  { batteryPct: 19, state: 'charging_blocked' },
])(
  'returns a vehicle with $batteryPct percent battery as $state',
  async ({ batteryPct, state }, { server }) => {
    const { staffId, maintenance } = await createStaffContext(server);
    const vehicle = await createVehicle(server, await createCarPark(server), {
      state: 'maintenance',
      batteryPct,
    });

    await maintenance.endMaintenance(staffId, vehicle.id);

    expect(await readVehicle(server, vehicle.id)).toMatchObject({ state });
  },
);

it('refuses a command for a vehicle that is not in maintenance', async ({ server }) => {
  const { staffId, maintenance } = await createStaffContext(server);
  const { vehicle } = await createActiveTrip(server);

  const result = maintenance.sendCommand(staffId, vehicle.id, 'lock');

  await expect(result).rejects.toMatchObject({ code: 'invalid_state' });
});

it('leaves a vehicle unlocked when staff unlocked it', async ({ server }) => {
  const { staffId, maintenance } = await createStaffContext(server);
  const vehicle = await createVehicle(server, await createCarPark(server), { state: 'maintenance' });

  await maintenance.sendCommand(staffId, vehicle.id, 'unlock');
  await advanceClock(server, { minutes: 1 });

  expect(await readVehicle(server, vehicle.id)).toMatchObject({ isLocked: false });
});

it('locks a vehicle that leaves maintenance unlocked', async ({ server }) => {
  const { staffId, maintenance } = await createStaffContext(server);
  const vehicle = await createVehicle(server, await createCarPark(server), { state: 'maintenance' });
  await maintenance.sendCommand(staffId, vehicle.id, 'unlock');

  await maintenance.endMaintenance(staffId, vehicle.id);
  await advanceClock(server, { minutes: 1 });

  expect(await readVehicle(server, vehicle.id)).toMatchObject({ isLocked: true });
});

it('audits each action', async ({ server }) => {
  const { staffId, maintenance } = await createStaffContext(server);
  const vehicle = await createVehicle(server, await createCarPark(server));

  await maintenance.startMaintenance(staffId, vehicle.id);
  await maintenance.sendCommand(staffId, vehicle.id, 'unlock');
  await maintenance.sendCommand(staffId, vehicle.id, 'lock');
  await maintenance.endMaintenance(staffId, vehicle.id);

  const entries = await server.database.select().from(auditEntries);
  expect(entries.map(({ action }) => action).sort()).toEqual([
    'maintenance_ended',
    'maintenance_started',
    'vehicle_lock_requested',
    'vehicle_unlock_requested',
  ]);
});
