import type { RemoteTestServer } from '@garbi/dev-server/testing/remote-test-server';
import type { Insurance } from '@garbi/shared';
import { waitFor } from '@testing-library/react-native';
import type { Duration } from 'date-fns';
import { milliseconds } from 'date-fns/milliseconds';
import type { FakePhone } from '../fakes/fake-phone';
import { createSignedInRider } from './render-app';

/** The rider has reserved 4821 MKL and stands at its car park, Estació del Nord. */
export async function createRiderWithReservation() {
  const { server, rider, phone } = await createSignedInRider();
  const reservation = await rider.reserveVehicle();
  phone.locationProvider.position = reservation.carPark;
  return { server, rider, phone, reservation };
}

/** The rider has unlocked and unplugged 4821 MKL, and is still at Estació del Nord. */
export async function createRiderWithTrip(insurance?: Insurance) {
  const { server, rider, phone } = await createSignedInRider();
  const trip = await rider.startTrip(insurance);
  phone.locationProvider.position = trip.startCarPark;
  return { server, rider, phone, trip };
}

export async function advanceClocks(server: RemoteTestServer, phone: FakePhone, duration: Duration) {
  await server.advanceClock(duration);
  phone.device.timeMs += milliseconds(duration);
}

export function waitUntilStored(phone: FakePhone, text: string) {
  return waitFor(() => expect(phone.storage.getStoredText()).toContain(text));
}
