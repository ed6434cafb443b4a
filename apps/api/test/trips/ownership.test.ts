import { expect } from 'vitest';
import { createRider } from '../support/clients';
import { it } from '../support/fixtures';
import { readVehicle } from '../support/fleet';
import {
  createActiveReservation,
  createActiveTrip,
  createCompletedTrip,
  createPluggedInTrip,
  createUnlockingTrip,
  getTrip,
} from '../support/rentals';

it.for([
  { method: 'get', route: '/reservations/:id', state: 'active', createRental: createActiveReservation },
  {
    method: 'post',
    route: '/reservations/:id/cancel',
    state: 'active',
    createRental: createActiveReservation,
  },
  {
    method: 'post',
    route: '/reservations/:id/cancel',
    state: 'converted',
    createRental: createUnlockingTrip,
  },
] as const)(
  "answers 404 on $route for another rider's $state reservation",
  async ({ method, route, createRental }, { server }) => {
    const { rider, reservation, vehicle } = await createRental(server);
    const otherRider = await createRider(server);

    const response = await otherRider[method](route.replace(':id', reservation.id));

    expect(response.status).toBe(404);
    expect(await readVehicle(server, vehicle.id)).toMatchObject({ currentUserId: rider.user.id });
  },
);

it.for([
  { method: 'get', route: '/trips/:id', body: undefined, createRental: createActiveTrip },
  { method: 'post', route: '/trips/:id/unlock', body: undefined, createRental: createUnlockingTrip },
  { method: 'post', route: '/trips/:id/finish', body: undefined, createRental: createPluggedInTrip },
  {
    method: 'post',
    route: '/trips/:id/dispute',
    body: { body: 'Too expensive.' },
    createRental: createCompletedTrip,
  },
] as const)(
  "answers 404 on $route for another rider's trip",
  async ({ method, route, body, createRental }, { server }) => {
    const { rider, trip } = await createRental(server);
    const otherRider = await createRider(server);

    const response = await otherRider[method](route.replace(':id', trip.id)).send(body);

    expect(response.status).toBe(404);
    expect(await getTrip(rider, trip.id)).toMatchObject({ state: trip.state });
  },
);
