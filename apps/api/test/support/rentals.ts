import type { TestServer } from '@garbi/dev-server/testing/start-test-server';
import { reservationSchema, tripSchema, type Insurance } from '@garbi/shared';
import { eq } from 'drizzle-orm';
import { tripEvents } from '../../src/database/schema';
import { createRider, type Rider } from './clients';
import { advanceClock } from './clock';
import { createCarPark, createVehicle, updateVehicle } from './fleet';

interface RentalOptions {
  /** Defaults to a new eligible rider. */
  rider?: Rider;
  insurance?: Insurance;
  /** The time between the unlock and the plug-in, by which the clock advances. Defaults to 12. */
  minutes?: number;
}

/** Reserves a new vehicle at a new car park. */
export async function createActiveReservation(server: TestServer, options: RentalOptions = {}) {
  const rider = options.rider ?? (await createRider(server));
  const carPark = await createCarPark(server);
  const vehicle = await createVehicle(server, carPark);
  const response = await rider.post('/reservations').send({ vehicleId: vehicle.id }).expect(201);
  return { rider, carPark, vehicle, reservation: reservationSchema.parse(response.body) };
}

export async function createUnlockingTrip(server: TestServer, options: RentalOptions = {}) {
  const rental = await createActiveReservation(server, options);
  const response = await rental.rider
    .post('/trips')
    .send({
      reservationId: rental.reservation.id,
      insurance: options.insurance ?? 'third_party',
      position: rental.carPark,
    })
    .expect(201);
  return { ...rental, trip: tripSchema.parse(response.body) };
}

/** The vehicle is unplugged at `carPark`, in the simulator's manual mode. */
export async function createActiveTrip(server: TestServer, options: RentalOptions = {}) {
  const rental = await createUnlockingTrip(server, options);
  const response = await rental.rider.post(`/trips/${rental.trip.id}/unlock`).expect(200);
  await updateVehicle(server, rental.vehicle.id, { isPluggedIn: false });
  return { ...rental, trip: tripSchema.parse(response.body) };
}

/** Returns an active trip whose vehicle has just been plugged in again at `carPark`. */
export async function createPluggedInTrip(server: TestServer, options: RentalOptions = {}) {
  const rental = await createActiveTrip(server, options);
  await advanceClock(server, { minutes: options.minutes ?? 12 });
  await updateVehicle(server, rental.vehicle.id, { isPluggedIn: true });
  return rental;
}

/** No job has run since the trip completed, so its payment is `pending`. */
export async function createCompletedTrip(server: TestServer, options: RentalOptions = {}) {
  const rental = await createPluggedInTrip(server, options);
  const response = await rental.rider.post(`/trips/${rental.trip.id}/finish`).expect(200);
  return { ...rental, trip: tripSchema.parse(response.body) };
}

export async function getTrip(rider: Rider, tripId: string) {
  const response = await rider.get(`/trips/${tripId}`).expect(200);
  return tripSchema.parse(response.body);
}

export function listTripEvents(server: TestServer, tripId: string) {
  return server.database
    .select({ type: tripEvents.type, detail: tripEvents.detail })
    .from(tripEvents)
    .where(eq(tripEvents.tripId, tripId))
    .orderBy(tripEvents.id);
}
