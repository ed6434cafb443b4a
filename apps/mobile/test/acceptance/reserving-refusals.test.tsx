import { screen } from '@testing-library/react-native';
import { getMe } from '../support/accounts';
import { findPin, openCarPark, renderAppOfflineWithCache } from '../support/car-parks';
import { pressButton } from '../support/interactions';
import { createSignedInRider, renderApp } from '../support/render-app';

it('2. Under-age rider: refuses a 24-year-old with the age message', async () => {
  const { phone, rider } = await createSignedInRider({ birthDate: '2002-06-15' });
  await renderApp(phone);
  await openCarPark();

  await pressButton('Reserve 4821 MKL');

  expect(
    await screen.findByText('You need to be 25 or over to ride. You can reserve from 15 June 2027.'),
  ).toBeOnTheScreen();
  expect((await getMe(rider)).reservation).toBeNull();
});

it('6. Second reservation: refuses another motorbike and keeps the first', async () => {
  const { phone, rider } = await createSignedInRider();
  await renderApp(phone);
  await openCarPark();
  await screen.findByText('3 motorbikes available');
  const firstReservation = await rider.reserveVehicle('Sagrada Família');

  await pressButton('Reserve 4821 MKL');

  expect(await screen.findByText(/You already have a motorbike/)).toBeOnTheScreen();
  expect((await getMe(rider)).reservation?.id).toBe(firstReservation.id);
});

it('10. Offline map: shows the cached pins with the warning and disables Reserve', async () => {
  const { phone } = await createSignedInRider();

  await renderAppOfflineWithCache(phone);

  expect(await findPin('Estació del Nord, 3 motorbikes')).toBeOnTheScreen();
  expect(screen.getByText(/These car parks .* may be out of date/)).toBeOnTheScreen();
  await openCarPark();
  expect(await screen.findByRole('button', { name: 'Reserve' })).toBeDisabled();
});

it('12. Declined payment: the next attempt to reserve leads to Payment setup', async () => {
  const { server, phone, rider } = await createSignedInRider();
  const trip = await rider.finishTrip(await rider.startTrip());
  await server.sendRequest('POST', `/dev/trips/${trip.id}/decline-payment`);
  await renderApp(phone);
  await openCarPark();

  await pressButton('Reserve 7305 MJT');

  expect(await screen.findByRole('heading', { name: /Your bank\sdeclined a payment/ })).toBeOnTheScreen();
});
