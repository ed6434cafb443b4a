import { METERS_PER_LATITUDE_DEGREE, type Me, type Reservation, type Trip } from '@garbi/shared';
import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../support/interactions';
import { createSignedInRider, renderApp } from '../support/render-app';
import { advanceClocks, createRiderWithReservation, createRiderWithTrip } from '../support/rentals';

it('4. Reservation countdown: starts at 15:00 and lowers the car park count', async () => {
  const { rider, phone } = await createSignedInRider();
  await renderApp(phone);
  await pressButton('Estació del Nord, 3 motorbikes');

  await pressButton('Reserve 4821 MKL');

  expect(await screen.findByRole('timer', { name: '15:00' })).toBeOnTheScreen();
  expect(await rider.getCarPark('Estació del Nord')).toMatchObject({ availableCount: 2 });
  expect(
    screen.getByLabelText('Estació del Nord, 2 motorbikes', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

it('5. Reservation expiry: expires after 15 minutes and releases the motorbike', async () => {
  const { server, rider, phone, reservation } = await createRiderWithReservation();
  await renderApp(phone);
  await screen.findByText('Held until 10:15');

  await advanceClocks(server, phone, { minutes: 15 });

  expect(await screen.findByText('has expired')).toBeOnTheScreen();
  const { state } = await rider.sendRequest<Reservation>('GET', `/reservations/${reservation.id}`);
  const { vehicles } = await rider.getCarPark('Estació del Nord');
  expect(state).toBe('expired');
  expect(vehicles[0]).toMatchObject({ id: reservation.vehicleId, state: 'available' });
});

it('7. Start too far away: asks a rider 500 m from the car park to move closer', async () => {
  const { phone, reservation } = await createRiderWithReservation();
  const { lat, lon } = reservation.carPark;
  phone.locationProvider.position = { lat: lat + 500 / METERS_PER_LATITUDE_DEGREE, lon };
  await renderApp(phone);

  await pressButton('Start trip');

  expect(await screen.findByText('Move closer to the car park.')).toBeOnTheScreen();
});

it('8. End without charging: asks for the plug-in and keeps the trip active', async () => {
  const { rider, phone, trip } = await createRiderWithTrip();
  await renderApp(phone);
  await pressButton('End trip');

  await pressButton('Finish');

  expect(await screen.findByText('Plug in the motorbike to finish.')).toBeOnTheScreen();
  expect(await rider.sendRequest<Trip>('GET', `/trips/${trip.id}`)).toMatchObject({ state: 'active' });
});

it('9. Full-cover cost: bills 12 minutes at the base rate plus the insurance rate', async () => {
  const { server, rider, phone, reservation } = await createRiderWithReservation();
  await renderApp(phone);
  await pressButton('Start trip');
  await pressControl('radio', /^Full cover/);
  await pressButton('Unlock and pay €0.55/min');
  await pressButton('Skip, I know this motorbike');
  await advanceClocks(server, phone, { minutes: 12 });
  await server.updateVehicle(reservation.vehicleId, { isPluggedIn: true });
  await pressButton('End trip');

  await pressButton('Finish');

  await screen.findByText('Trip complete');
  expect(screen.getAllByText('€6.60')).not.toHaveLength(0);
  expect(await rider.sendRequest('GET', '/trips')).toMatchObject({ items: [{ totalCents: 12 * (45 + 10) }] });
});

it('takes a returning rider from the map to an unlocked motorbike in four taps', async () => {
  const { rider, phone } = await createSignedInRider();
  phone.locationProvider.position = await rider.getCarPark('Estació del Nord');
  await renderApp(phone);

  await pressButton('Estació del Nord, 3 motorbikes');
  await pressButton('Reserve 4821 MKL');
  await pressButton('Start trip');
  await pressButton('Unlock and pay €0.45/min');

  await screen.findByRole('heading', { name: 'Unplug the motorbike' });
  expect(await rider.sendRequest<Me>('GET', '/me')).toMatchObject({
    trip: { state: 'active', insurance: 'third_party' },
  });
});

it('completes a trip without a map, by roles and labels alone', async () => {
  const { server, rider, phone } = await createSignedInRider();
  const carPark = await rider.getCarPark('Estació del Nord');
  phone.locationProvider.position = carPark;
  phone.MapView = null;
  await renderApp(phone);

  await pressButton(/^Estació del Nord/);
  await pressButton('Reserve 4821 MKL');
  await pressButton('Start trip');
  await pressButton('Unlock and pay €0.45/min');
  await pressButton('Skip, I know this motorbike');
  await advanceClocks(server, phone, { minutes: 5 });
  await pressButton('End trip');
  await server.updateVehicle(carPark.vehicles[0]!.id, { isPluggedIn: true });
  await pressButton('Finish');

  expect(await screen.findByRole('heading', { name: 'Trip complete' })).toBeOnTheScreen();
});
