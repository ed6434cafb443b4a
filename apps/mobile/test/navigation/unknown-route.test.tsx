import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/interactions';
import { createSignedInRider, renderApp } from '../support/render-app';

it('leads from an unknown link to the map', async () => {
  const { phone } = await createSignedInRider();
  await renderApp(phone, '/unknown/link');

  await pressButton('Go to the start');

  expect(await screen.findByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
});
