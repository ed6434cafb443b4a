import { DEFAULT_PHONE_POSITION } from '@garbi/dev-server/phone/phone-state';
import { sendStaffRequest } from '@garbi/dev-server/testing/send-staff-request';
import { screen, waitFor } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';
import { RESERVATION_REMINDER_ID } from '../../src/services/notifier';
import type { FakePhone } from '../fakes/fake-phone';
import { spyOnPositionWatch } from '../map/spy-on-position-watch';
import { pressButton } from '../support/interactions';
import { renderApp, restartApp, setAppState } from '../support/render-app';
import { advanceClocks, createRiderWithReservation, waitUntilStored } from '../support/rentals';

function findCountdown(text: string) {
  return screen.findByRole('timer', { name: text });
}

function getReminder(phone: FakePhone) {
  return phone.notifier.scheduledNotifications.get(RESERVATION_REMINDER_ID);
}

describe('countdown', () => {
  it('shows 04:00 after 10 minutes in the background from 14:00', async () => {
    const { server, phone } = await createRiderWithReservation();
    await advanceClocks(server, phone, { minutes: 1 });
    await renderApp(phone);
    await findCountdown('14:00');

    await setAppState('background');
    await advanceClocks(server, phone, { minutes: 10 });
    await setAppState('active');

    expect(await findCountdown('04:00')).toBeOnTheScreen();
  });

  it('shows the expiry, and no negative time, when a late reminder brings the app back', async () => {
    const { server, phone } = await createRiderWithReservation();
    await renderApp(phone);
    await findCountdown('15:00');

    await setAppState('background');
    await advanceClocks(server, phone, { minutes: 16 });
    await setAppState('active');

    expect(await screen.findByText(/We held 4821 MKL until 10:15/)).toBeOnTheScreen();
    expect(screen.queryByRole('timer')).toBeNull();
  });

  it('follows server time when the device clock is 10 minutes fast', async () => {
    const { phone } = await createRiderWithReservation();
    phone.device.timeMs = addMinutes(phone.device.timeMs, 10).getTime();

    await renderApp(phone);

    expect(await findCountdown('15:00')).toBeOnTheScreen();
  });

  it('resumes after a restart without a network, with Start trip disabled', async () => {
    const { server, phone, reservation } = await createRiderWithReservation();
    await renderApp(phone);
    await waitUntilStored(phone, reservation.id);
    await phone.networkMonitor.setIsOnline(false);
    await advanceClocks(server, phone, { minutes: 3 });

    await restartApp(phone);

    expect(await findCountdown('12:00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start trip' })).toBeDisabled();
  });
});

describe('reminder', () => {
  it('is due 5 minutes before the expiry on a device clock that is 10 minutes fast', async () => {
    const { phone } = await createRiderWithReservation();
    phone.device.timeMs = addMinutes(phone.device.timeMs, 10).getTime();

    await renderApp(phone);

    await waitFor(() => expect(getReminder(phone)?.at).toEqual(addMinutes(phone.device.timeMs, 10)));
  });

  it('names the expiry time once the rider allows notifications', async () => {
    const { phone } = await createRiderWithReservation();
    phone.notifier.permission = 'undetermined';
    await renderApp(phone);

    await pressButton('Remind me');

    await waitFor(() => expect(getReminder(phone)?.text).toBe('Your reservation of 4821 MKL ends at 10:15.'));
  });

  it('is withdrawn when the trip starts', async () => {
    const { phone } = await createRiderWithReservation();
    await renderApp(phone);
    await waitFor(() => expect(getReminder(phone)).toBeDefined());

    await pressButton('Start trip');
    await pressButton(/^Unlock and pay/);

    await waitFor(() => expect(getReminder(phone)).toBeUndefined());
  });
});

describe('location', () => {
  it('opens the walk in the maps app', async () => {
    const { phone, reservation } = await createRiderWithReservation();
    phone.locationProvider.position = DEFAULT_PHONE_POSITION;
    await renderApp(phone);
    await screen.findByText('Walk 560 m north-east');

    await pressButton('Maps');

    expect(phone.device.openDirections).toHaveBeenCalledWith(reservation.carPark, 'walking');
  });

  it('replaces the walking directions with the access notes when the rider moves offline', async () => {
    const { phone, reservation } = await createRiderWithReservation();
    phone.locationProvider.position = DEFAULT_PHONE_POSITION;
    const moveRider = spyOnPositionWatch(phone);
    await renderApp(phone);
    await screen.findByText('Walk 560 m north-east');
    await phone.networkMonitor.setIsOnline(false);

    await moveRider({ lat: 41.397, lon: 2.186 });

    expect(await screen.findByText(reservation.carPark.accessNotes)).toBeOnTheScreen();
    expect(screen.queryByText(/^Walk/)).toBeNull();
  });

  it('asks for a retry when the phone has no position', async () => {
    const { phone } = await createRiderWithReservation();
    jest
      .spyOn(phone.locationProvider, 'getCurrentPosition')
      .mockRejectedValue(new Error('Location is unavailable'));
    await renderApp(phone);

    await pressButton('Start trip');

    expect(await screen.findByText(/We can’t find your location.*try again/)).toBeOnTheScreen();
  });

  it('asks for precise location, and not to move closer, when it is approximate', async () => {
    const { phone } = await createRiderWithReservation();
    phone.locationProvider.permission = 'approximate';
    phone.locationProvider.position = DEFAULT_PHONE_POSITION;

    await renderApp(phone);

    await screen.findByRole('button', { name: 'Start trip', disabled: true });
    expect(screen.getByText(/Turn on precise location/)).toBeOnTheScreen();
    expect(screen.queryByText(/Move closer/)).toBeNull();
  });

  it('starts after the rider allows location in Settings', async () => {
    const { phone } = await createRiderWithReservation();
    phone.locationProvider.permission = 'blocked';
    await renderApp(phone, '/reservation');
    await pressButton('Open Settings');
    await setAppState('background');

    phone.locationProvider.permission = 'granted';
    await setAppState('active');
    await pressButton('Start trip');

    expect(await screen.findByRole('heading', { name: 'Choose your cover' })).toBeOnTheScreen();
  });
});

describe('end of a reservation', () => {
  it('cancels after a confirmation and returns to the map', async () => {
    const { rider, phone, reservation } = await createRiderWithReservation();
    await renderApp(phone);

    await pressButton('Cancel reservation');
    await pressButton('Yes, cancel it');

    expect(await screen.findByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
    expect(await rider.sendRequest('GET', `/reservations/${reservation.id}`)).toMatchObject({
      state: 'cancelled',
    });
  });

  it('reserves the same motorbike again after an expiry', async () => {
    const { server, phone } = await createRiderWithReservation();
    await renderApp(phone);
    await findCountdown('15:00');
    await advanceClocks(server, phone, { minutes: 15 });

    await pressButton('Reserve 4821 MKL again');

    expect(await screen.findByText('Held until 10:30')).toBeOnTheScreen();
  });

  it('offers another motorbike when the operator withdraws the reserved one', async () => {
    const { server, phone, reservation } = await createRiderWithReservation();
    await renderApp(phone);
    await findCountdown('15:00');

    await sendStaffRequest(server, 'POST', `/admin/vehicles/${reservation.vehicleId}/maintenance`);

    expect(await screen.findByRole('button', { name: 'Reserve 7305 MJT instead' })).toBeOnTheScreen();
    expect(screen.getByText('was cancelled')).toBeOnTheScreen();
  });
});
