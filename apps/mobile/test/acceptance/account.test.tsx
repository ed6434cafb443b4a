import { screen } from '@testing-library/react-native';
import { createSignedOutPhone, openLink, readLinkPath, submitEmail } from '../support/accounts';
import { pressButton, pressControl } from '../support/interactions';
import { createSignedInRider, renderApp, restartApp } from '../support/render-app';

it('1. New email: opening the sign-in link shows Onboarding', async () => {
  const { server, phone } = await createSignedOutPhone();
  await renderApp(phone);
  await submitEmail('nou@example.com');
  await screen.findByText('Check your inbox');

  await openLink(await readLinkPath(server, 'nou@example.com'));

  expect(await screen.findByText('Tell us about you')).toBeOnTheScreen();
});

it('3. Licence under review: Profile shows "pending review" and Reserve is disabled', async () => {
  const { rider, phone } = await createSignedInRider({ verification: 'pending_review' });
  const carPark = await rider.getCarPark('Estació del Nord');
  await renderApp(phone);
  await pressButton('Look at the map');

  await pressControl('tab', 'Profile');

  expect(await screen.findByRole('button', { name: /^Driving licence.*Pending review$/ })).toBeOnTheScreen();

  await openLink(`/?carParkId=${carPark.id}`);

  expect(await screen.findByRole('button', { name: 'Reserve 4821 MKL' })).toBeDisabled();
});

it('11. Language: after choosing Catalan, the reopened app is in Catalan', async () => {
  const { phone } = await createSignedInRider();
  await renderApp(phone, '/profile');
  await pressControl('radio', 'Català');

  await restartApp(phone);
  await pressControl('tab', 'Perfil');

  for (const label of [
    'Mapa',
    'Historial',
    'Dades personals',
    'Carnet de conduir',
    'Mètode de pagament',
    'Tanca la sessió',
  ]) {
    expect(await screen.findByText(label)).toBeOnTheScreen();
  }
});
