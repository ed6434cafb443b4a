import { DEFAULT_PHONE_POSITION } from '@garbi/dev-server/phone/phone-state';
import { sendStaffRequest } from '@garbi/dev-server/testing/send-staff-request';
import type { Trip } from '@garbi/shared';
import { screen } from '@testing-library/react-native';
import { subMinutes } from 'date-fns/subMinutes';
import { router } from 'expo-router';
import { AccessibilityInfo, Platform } from 'react-native';
import { MapSheet } from '../../src/ui/MapSheet';
import { FakeMapView } from '../fakes/FakeMapView';
import { fillField, pressButton, pressControl } from '../support/interactions';
import { renderApp, restartApp } from '../support/render-app';
import {
  advanceClocks,
  createRiderWithReservation,
  createRiderWithTrip,
  waitUntilStored,
} from '../support/rentals';

// Counts the renders of the real component.
jest.mock('../../src/ui/MapSheet', () => ({
  MapSheet: jest.fn(jest.requireActual('../../src/ui/MapSheet').MapSheet),
}));

function findElapsedTime(text: string) {
  return screen.findByRole('timer', { name: text });
}

describe('meter', () => {
  it('follows server time when the device clock is 10 minutes slow', async () => {
    const { server, phone } = await createRiderWithTrip('full');
    await advanceClocks(server, phone, { minutes: 11, seconds: 24 });
    phone.device.timeMs = subMinutes(phone.device.timeMs, 10).getTime();

    await renderApp(phone);

    expect(await findElapsedTime('11:24')).toBeOnTheScreen();
    expect(screen.getByText('€6.60')).toBeOnTheScreen();
  });

  it('renders neither the map nor the sheet on a tick', async () => {
    const { server, phone } = await createRiderWithTrip();
    await advanceClocks(server, phone, { seconds: 10 });
    const MapView = jest.fn(FakeMapView);
    phone.MapView = MapView;
    await renderApp(phone);
    await screen.findByRole('button', { name: 'Directions to Estació del Nord' });
    await waitUntilStored(phone, 'ridingZone');
    MapView.mockClear();
    jest.mocked(MapSheet).mockClear();

    await advanceClocks(server, phone, { seconds: 1 });
    await findElapsedTime('00:11');

    expect(MapView).toHaveBeenCalledTimes(0);
    expect(MapSheet).toHaveBeenCalledTimes(0);
  });

  it('keeps running through a restart without a network', async () => {
    const { server, phone, trip } = await createRiderWithTrip();
    await renderApp(phone);
    await waitUntilStored(phone, trip.reservationId);
    await phone.networkMonitor.setIsOnline(false);
    await advanceClocks(server, phone, { minutes: 20 });

    await restartApp(phone);

    expect(await findElapsedTime('20:00')).toBeOnTheScreen();
    expect(screen.getByText('€9.00')).toBeOnTheScreen();
  });

  it('runs when the signal is lost before the motorbike is unplugged', async () => {
    const { server, rider, phone, reservation } = await createRiderWithReservation();
    await server.updateVehicle(reservation.vehicleId, { isPluggedIn: true });
    const request = {
      reservationId: reservation.id,
      insurance: 'third_party',
      position: reservation.carPark,
    };
    const trip = await rider.sendRequest<Trip>('POST', '/trips', request);
    await rider.sendRequest('POST', `/trips/${trip.id}/unlock`);
    await renderApp(phone);
    await screen.findByText(/Ending now is free/);

    await phone.networkMonitor.setIsOnline(false);
    await advanceClocks(server, phone, { minutes: 5 });

    expect(await findElapsedTime('05:00')).toBeOnTheScreen();
  });

  it('returns to the time of the plug-in on reconnecting', async () => {
    const { server, phone, trip } = await createRiderWithTrip();
    await renderApp(phone);
    await waitUntilStored(phone, trip.reservationId);
    await phone.networkMonitor.setIsOnline(false);
    await advanceClocks(server, phone, { minutes: 12 });
    await server.updateVehicle(trip.vehicleId, { isPluggedIn: true });
    await advanceClocks(server, phone, { minutes: 3 });
    await findElapsedTime('15:00');

    await phone.networkMonitor.setIsOnline(true);

    expect(await findElapsedTime('12:00')).toBeOnTheScreen();
    expect(screen.getByText('€5.40')).toBeOnTheScreen();
  });
});

describe('active trip', () => {
  it('opens directions to the car park chosen from the list, also after a restart', async () => {
    const { phone } = await createRiderWithTrip();
    phone.MapView = null;
    await renderApp(phone, '/trip');
    await pressButton(/^Estació del Nord.*free chargers/);
    await pressControl('radio', /^Glòries/);
    await restartApp(phone, '/trip');

    await pressButton('Directions to Glòries');

    expect(phone.device.openDirections).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Glòries' }),
      'driving',
    );
  });

  it('lists the car parks around the destination', async () => {
    const { phone } = await createRiderWithTrip();
    await renderApp(phone, '/search');
    await fillField('Where are you going?', 'camp nou');
    await pressButton(/Camp Nou, Landmark/);
    await pressButton('Set as destination');

    await pressButton(/^Les Corts, .*km/);

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(/^Les Corts/);
    expect(screen.getByRole('radio', { name: /^Sarrià/ })).toBeOnTheScreen();
  });

  it('announces the loss of the network only for the screen on top', async () => {
    const { phone } = await createRiderWithTrip();
    const methodName =
      Platform.OS === 'ios' ? 'announceForAccessibilityWithOptions' : 'announceForAccessibility';
    await renderApp(phone);
    await screen.findByRole('button', { name: 'Directions to Estació del Nord' });
    const announceSpy = jest.spyOn(AccessibilityInfo, methodName).mockClear();

    await phone.networkMonitor.setIsOnline(false);

    expect(announceSpy.mock.calls.map(([message]) => message)).toEqual([
      expect.stringMatching(/Your trip continues/),
    ]);
  });

  it('shows the accident steps and the cover after a restart without a network', async () => {
    const { phone, trip } = await createRiderWithTrip('full');
    await renderApp(phone);
    await waitUntilStored(phone, trip.reservationId);
    await waitUntilStored(phone, 'insurerName');
    await phone.networkMonitor.setIsOnline(false);
    await restartApp(phone);

    await pressButton('Help');

    expect(await screen.findByText('Photograph the scene and the plates')).toBeOnTheScreen();
    expect(screen.getByText(/You pay at most €150.00/)).toBeOnTheScreen();
  });

  it('calls 112 from the help screen', async () => {
    const { phone } = await createRiderWithTrip();
    await renderApp(phone, '/trip/help');

    await pressButton('Emergency: call 112');

    expect(phone.device.callPhoneNumber).toHaveBeenCalledWith('112');
  });
});

describe('finishing', () => {
  it('names the nearest car park when the motorbike is outside one', async () => {
    const { server, phone, trip } = await createRiderWithTrip();
    await server.updateVehicle(trip.vehicleId, DEFAULT_PHONE_POSITION);
    await renderApp(phone, '/trip/end');

    await pressButton('Finish');

    expect(await screen.findByText(/The nearest is Estació del Nord, 560 m away/)).toBeOnTheScreen();
  });

  it('does not ask for the plug-in offline once it has been seen', async () => {
    const { server, phone, trip } = await createRiderWithTrip();
    await advanceClocks(server, phone, { minutes: 12 });
    await server.updateVehicle(trip.vehicleId, { isPluggedIn: true });
    await renderApp(phone, '/trip/end');
    await screen.findByText('Plugged in.');

    await phone.networkMonitor.setIsOnline(false);

    expect(screen.getByText(/The meter has stopped. Finish from the street/)).toBeOnTheScreen();
  });

  it('opens the summary once a lock that is never confirmed times out', async () => {
    const { server, phone, trip } = await createRiderWithTrip();
    await server.updateVehicle(trip.vehicleId, { isPluggedIn: true, commandResult: 'timeout' });
    await renderApp(phone, '/trip/end');
    await pressButton('Finish');
    await screen.findByText('Locking…');

    await advanceClocks(server, phone, { seconds: 61 });

    expect(await screen.findByText('Trip complete')).toBeOnTheScreen();
  });

  it('opens the summary of a trip that finished automatically while the app was closed', async () => {
    const { server, phone, trip } = await createRiderWithTrip();
    await advanceClocks(server, phone, { minutes: 12 });
    await renderApp(phone);
    await findElapsedTime('12:00');
    await waitUntilStored(phone, trip.reservationId);
    await screen.unmountAsync();
    await server.updateVehicle(trip.vehicleId, { isPluggedIn: true });
    await advanceClocks(server, phone, { minutes: 10 });

    await renderApp(phone);

    expect(await screen.findByText(/We finished this trip for you/)).toBeOnTheScreen();
  });

  it('opens the summary when support ends the trip while the rider is on the map', async () => {
    const { server, phone, trip } = await createRiderWithTrip();
    await renderApp(phone);
    await pressButton('Back to the map');

    await sendStaffRequest(server, 'POST', `/admin/trips/${trip.id}/end`, {
      endAt: trip.startAt,
      carParkId: trip.startCarParkId,
    });

    expect(await screen.findByText('Trip complete')).toBeOnTheScreen();
  });

  it('goes back from the summary to the map', async () => {
    const { server, phone, trip } = await createRiderWithTrip();
    await server.updateVehicle(trip.vehicleId, { isPluggedIn: true });
    await renderApp(phone);
    await pressButton('End trip');
    await pressButton('Finish');
    await screen.findByText('Trip complete');

    router.back();

    expect(await screen.findByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
  });

  it('sends support the trip and the time of the first attempt, also after a restart', async () => {
    const { server, rider, phone, trip } = await createRiderWithTrip();
    await advanceClocks(server, phone, { minutes: 12 });
    await renderApp(phone, '/trip/end');
    await pressButton('Finish');
    await screen.findByText('Plug in the motorbike to finish.');
    await advanceClocks(server, phone, { minutes: 5 });
    await restartApp(phone, '/trip/end');

    await pressButton('I can’t finish');
    await pressControl('radio', 'No charger is free or working');
    await pressButton('Send to support');

    await screen.findByText('Support has your trip');
    expect(await rider.sendRequest('GET', '/support-messages')).toMatchObject([
      { tripId: trip.id, body: expect.stringMatching(/first tried at 10:12.*No charger/) },
    ]);
  });
});
