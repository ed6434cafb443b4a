import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressControl } from '../support/interactions';
import { createSignedInRider, renderApp, restartApp } from '../support/render-app';
import { waitUntilStored } from '../support/rentals';

const SEARCH_LABEL = 'Where are you going?';
const CAMP_NOU_RESULT = /Camp Nou, Landmark/;

async function renderSearch(searchText: string) {
  const { phone } = await createSignedInRider();
  await renderApp(phone);
  await pressButton(SEARCH_LABEL);
  await screen.findByText('Plan where to park');
  await fillField(SEARCH_LABEL, searchText);
  return phone;
}

async function renderDestination() {
  const phone = await renderSearch(' camp nou ');
  await pressButton(CAMP_NOU_RESULT);
  return phone;
}

it('says when no place matches', async () => {
  await renderSearch('xqzw');

  expect(await screen.findByRole('heading', { name: 'No places found' })).toBeOnTheScreen();
});

it('lists the nearest car park to a destination with its walk, hours and free chargers', async () => {
  await renderDestination();

  expect(await screen.findByText('Les Corts')).toBeOnTheScreen();
  expect(screen.getByText('4 free chargers · 5 min walk · Closes at 00:00')).toBeOnTheScreen();
});

it('estimates the time and cost from the car park nearest to the rider', async () => {
  await renderDestination();

  expect(await screen.findByText('From Estació del Nord, with third-party cover.')).toBeOnTheScreen();
  expect(screen.getByText('20 min')).toBeOnTheScreen();
  expect(screen.getByText('€9.00')).toBeOnTheScreen();
});

it('leads from a destination to the nearest motorbikes', async () => {
  await renderDestination();
  await screen.findByText(/^From Estació del Nord/);

  await pressButton('Choose a motorbike');

  expect(await screen.findByRole('button', { name: 'Reserve 4821 MKL' })).toBeOnTheScreen();
});

it('removes the chosen destination from the map', async () => {
  await renderDestination();
  await pressButton('Choose a motorbike');
  await screen.findByRole('button', { name: 'Reserve 4821 MKL' });
  await pressButton('Close');

  await pressButton('Clear the destination');

  expect(await screen.findByRole('button', { name: SEARCH_LABEL })).toBeOnTheScreen();
});

it('opens a recent place after a restart without a network', async () => {
  const phone = await renderDestination();
  await waitUntilStored(phone, 'Les Corts');
  await phone.networkMonitor.setIsOnline(false);
  await restartApp(phone, '/search');

  await pressButton(CAMP_NOU_RESULT);

  expect(await screen.findByText('Les Corts')).toBeOnTheScreen();
});

it('clears the recent places', async () => {
  await renderDestination();
  await screen.findByText('Les Corts');
  await pressButton('Back');
  await pressButton('Clear the search');

  await pressControl('link', 'Clear');

  expect(await screen.findByText('Plan where to park')).toBeOnTheScreen();
});
