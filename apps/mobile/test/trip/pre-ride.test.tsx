import { screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { router } from 'expo-router';
import { pressButton, pressControl } from '../support/interactions';
import { renderApp, restartApp } from '../support/render-app';
import { advanceClocks, createRiderWithReservation, waitUntilStored } from '../support/rentals';

async function openPreRide() {
  const context = await createRiderWithReservation();
  await renderApp(context.phone);
  await pressButton('Start trip');
  return context;
}

async function failUnlockWithFullCover(commandResult: 'failure' | 'timeout' = 'failure') {
  const context = await openPreRide();
  await context.server.updateVehicle(context.reservation.vehicleId, { commandResult });
  await pressControl('radio', /^Full cover/);
  await pressButton('Unlock and pay €0.55/min');
  await screen.findByRole('button', { name: 'Try again' });
  return context;
}

async function failUnlockThreeTimes() {
  const context = await failUnlockWithFullCover();
  for (const failedUnlockCount of [2, 3]) {
    await pressButton('Try again');
    await waitUntilStored(context.phone, `"failedUnlockCount":${failedUnlockCount}`);
  }
  await screen.findByText('won’t unlock');
  return context;
}

it('compares the covers by excess and by the price of a 20-minute trip', async () => {
  await openPreRide();

  await pressButton('Compare covers');

  expect(await screen.findByText('€150.00 excess')).toBeOnTheScreen();
  expect(screen.getByLabelText('Third-party: €9.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Full cover: €11.00')).toBeOnTheScreen();
});

it('sends the unlock with a timeout of 20 s', async () => {
  const { phone } = await openPreRide();
  const sendRequest = jest.spyOn(phone.httpClient, 'request');

  await pressButton(/^Unlock and pay/);
  await screen.findByRole('heading', { name: 'Unplug the motorbike' });

  expect(sendRequest).toHaveBeenCalledWith(
    expect.objectContaining({ url: expect.stringMatching(/\/unlock$/), timeout: 20_000 }),
  );
});

it('shows the billed cover after a failed unlock and a restart', async () => {
  const { phone } = await failUnlockWithFullCover();
  await waitUntilStored(phone, '"unlocking"');

  await restartApp(phone);

  expect(await screen.findByText('Full cover')).toBeOnTheScreen();
  expect(screen.getByText('€0.55/min')).toBeOnTheScreen();
});

it('shows the billed cover before unlocking when the rider changes it after a lost response', async () => {
  const { phone } = await openPreRide();
  const lostResponseUrls = new Set<unknown>(['/trips', '/me']);
  phone.httpClient.interceptors.response.use((response) => {
    if (!lostResponseUrls.has(response.config.url)) return response;
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, response.config);
  });
  await pressControl('radio', /^Full cover/);
  await pressButton('Unlock and pay €0.55/min');
  await screen.findByText(/We can’t reach Garbí/);
  await pressControl('radio', /^Third-party/);
  lostResponseUrls.delete('/trips');

  await pressButton('Unlock and pay €0.45/min');

  await screen.findByText('is still locked');
  expect(screen.getByText('€0.55/min')).toBeOnTheScreen();
  expect(phone.sentRequests).not.toContainEqual(expect.stringMatching(/\/unlock$/));
});

it('opens the guide by itself when the motorbike unlocks after the timeout', async () => {
  const { server, reservation } = await failUnlockWithFullCover('timeout');

  await server.updateVehicle(reservation.vehicleId, { isLocked: false });

  expect(await screen.findByRole('heading', { name: 'Unplug the motorbike' })).toBeOnTheScreen();
});

it('cancels at no cost after the third failure', async () => {
  const { rider } = await failUnlockThreeTimes();

  await pressButton('Cancel for free');

  expect(await screen.findByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
  expect(await rider.sendRequest('GET', '/me')).toMatchObject({ reservation: null, trip: null });
  expect(await rider.sendRequest('GET', '/trips')).toMatchObject({ items: [] });
});

it('adds requests that never arrive to the failures from before a restart', async () => {
  const { phone } = await failUnlockWithFullCover();
  await pressButton('Try again');
  await waitUntilStored(phone, '"failedUnlockCount":2');
  await restartApp(phone);
  phone.httpClient.interceptors.request.use((request) => {
    if (request.url?.endsWith('/unlock')) throw new AxiosError('Network Error');
    return request;
  });

  await pressButton('Try again');

  expect(await screen.findByText('won’t unlock')).toBeOnTheScreen();
});

it('reserves another motorbike with one tap after the third failure', async () => {
  await failUnlockThreeTimes();

  await pressButton('Switch to 7305 MJT');

  await screen.findByText('Look for this plate');
  expect(screen.getByText('7305 MJT')).toBeOnTheScreen();
});

it('reports the cancellation of a trip that never unlocked', async () => {
  const { server, phone } = await failUnlockWithFullCover();

  await advanceClocks(server, phone, { minutes: 6 });

  expect(await screen.findByText(/4821 MKL is no longer held for you/)).toBeOnTheScreen();
});

it('goes back from the guide to the trip and then to the map', async () => {
  await openPreRide();
  await pressButton(/^Unlock and pay/);
  await screen.findByRole('heading', { name: 'Unplug the motorbike' });

  router.back();
  await screen.findByRole('button', { name: 'End trip' });
  router.back();

  expect(await screen.findByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
});
