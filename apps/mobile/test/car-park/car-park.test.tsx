import { screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { findMapTab, getMe } from '../support/accounts';
import { openCarPark } from '../support/car-parks';
import { pressButton, pressControl } from '../support/interactions';
import { createSignedInRider, renderApp, restartApp } from '../support/render-app';
import { advanceClocks, waitUntilStored } from '../support/rentals';

async function renderCarPark(carParkName?: string, riderOverrides?: object) {
  const context = await createSignedInRider(riderOverrides);
  await renderApp(context.phone);
  await openCarPark(carParkName);
  return context;
}

it('shows the address, opening hours, charger count and access notes', async () => {
  await renderCarPark('La Boqueria');

  expect(await screen.findByText('Plaça de la Gardunya, 1 · 15 min walk')).toBeOnTheScreen();
  expect(screen.getByText('06:00–01:00')).toBeOnTheScreen();
  expect(screen.getByText('8 chargers')).toBeOnTheScreen();
  expect(screen.getByText(/^Enter behind the market/)).toBeOnTheScreen();
});

it('preselects the motorbike with the highest battery', async () => {
  await renderCarPark();

  expect(await screen.findByRole('radio', { checked: true })).toHaveAccessibleName(
    '4821 MKL, 96% battery, about 96 km',
  );
});

it('reserves the motorbike that the rider selects', async () => {
  const { rider } = await renderCarPark();
  await pressControl('radio', /^1962 MLB/);

  await pressButton('Reserve 1962 MLB');

  await screen.findByRole('button', { name: 'Start trip' });
  expect((await getMe(rider)).reservation?.vehicle.plate).toBe('1962 MLB');
});

it('lists the seventh motorbike only on request', async () => {
  await renderCarPark('Passeig de Gràcia');
  const initialOptions = await screen.findAllByRole('radio');

  await pressButton('Show more motorbikes');

  expect(initialOptions).toHaveLength(6);
  expect(screen.getAllByRole('radio')).toHaveLength(7);
});

it('opens the reservation when it succeeded but its response was lost', async () => {
  const { phone } = await renderCarPark();
  phone.httpClient.interceptors.response.use((response) => {
    if (response.config.url === '/reservations') throw new AxiosError('Network Error');
    return response;
  });

  await pressButton('Reserve 4821 MKL');

  expect(await screen.findByRole('button', { name: 'Start trip' })).toBeOnTheScreen();
});

it('closes a car park that a link opened', async () => {
  const { phone, rider } = await createSignedInRider();
  const { id } = await rider.getCarPark('Joanic');
  await renderApp(phone, `/?carParkId=${id}`);

  await pressButton('Close');

  expect(await findMapTab()).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Joanic' })).not.toBeOnTheScreen();
});

it('selects the next motorbike when another rider has just taken the chosen one', async () => {
  const { server } = await renderCarPark();
  await screen.findByText('3 motorbikes available');
  await (await server.createRider()).reserveVehicle();

  await pressButton('Reserve 4821 MKL');

  expect(await screen.findByRole('button', { name: 'Reserve 7305 MJT', disabled: false })).toBeOnTheScreen();
  expect(screen.getByText('That motorbike was just taken.')).toBeOnTheScreen();
});

it('leads from a car park without motorbikes to the nearest one that has some', async () => {
  await renderCarPark('Moll de la Fusta');
  await screen.findByText('No motorbikes here right now.');

  await pressButton('La Boqueria, 920 m · Closes at 01:00, 4 motorbikes');

  expect(await screen.findByText('4 motorbikes available')).toBeOnTheScreen();
});

it('warns 30 minutes before the car park closes', async () => {
  const { server, phone } = await renderCarPark('Joanic');

  await advanceClocks(server, phone, { hours: 12, minutes: 30 });

  expect(await screen.findByText('Closes at 23:00. Pick up your motorbike before then.')).toBeOnTheScreen();
});

it('offers no motorbike while the car park is closed', async () => {
  const { server, phone } = await renderCarPark('Joanic');

  await advanceClocks(server, phone, { hours: 13 });

  expect(
    await screen.findByText('Closed until 07:00. You can reserve here once it opens.'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Reserve/ })).not.toBeOnTheScreen();
});

it('disables Reserve for a rider whose licence has expired', async () => {
  await renderCarPark('Estació del Nord', { licenceExpiry: '2027-01-07' });

  expect(await screen.findByText(/^Your licence has expired/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Reserve 4821 MKL' })).toBeDisabled();
});

it('shows the cached motorbikes after a restart without a network', async () => {
  const { phone } = await renderCarPark();
  await waitUntilStored(phone, '4821 MKL');
  await phone.networkMonitor.setIsOnline(false);

  await restartApp(phone);
  await openCarPark();

  expect(await screen.findAllByRole('radio')).toHaveLength(3);
});

it('lists the features of the motorbike', async () => {
  await renderCarPark();

  await pressControl('link', 'Features');

  expect(await screen.findByText('Heated grips')).toBeOnTheScreen();
});
