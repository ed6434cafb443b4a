import { DEFAULT_PHONE_POSITION } from '@garbi/dev-server/phone/phone-state';
import { test } from '../../support/app-test';
import { openMapBelow } from '../../support/open-map';

test('shows the pins, the list and the connection warnings', async ({ app, server, t }) => {
  await app.openPath('/', await server.createRider());
  await app.page.getByRole('button', { name: 'Estació del Nord' }).waitFor();
  await app.checkState('map-pins', t('search.placeholder'));

  await app.updatePhone({ isOnline: false });
  await app.checkState('map-offline', t('map.list.title'));

  await app.updatePhone({ isOnline: true, areTilesAvailable: false });
  await app.checkState('map-tiles-failed', t('map.notices.tilesFailed'));

  await app.updatePhone({ areTilesAvailable: true });
  await app.pressButton(t('map.showList'));
  await app.checkState('map-list', t('map.list.title'));

  await app.pressButton(t('map.showMap'));
  await app.page.locator('canvas').press('Minus');
  await app.checkState('map-clusters', t('search.placeholder'));

  await app.page.route('**/car-parks', (route) => route.abort());
  await app.page.reload();
  await app.checkState('map-unreachable', t('map.notices.unreachable'));
});

test('shows a build without a map', async ({ app, server, t }) => {
  await app.openPath('/?no-map', await server.createRider());
  await app.checkState('no-map-list', 'Estació del Nord');

  await app.pressButton('Estació del Nord');
  await app.checkState('no-map-car-park', '4821 MKL');

  await app.pressButton(t('carPark.reserveVehicle', { plate: '4821 MKL' }));
  await app.expectText(t('reservation.lookForPlate'));
  await app.checkState('no-map-reservation', 'Take the lift');
});

test('shows the map without car parks', async ({ app, server, t }) => {
  await app.page.route('**/car-parks', () => {});
  await app.openPath('/', await server.createRider());
  await app.checkState('map-loading', t('map.loading'));

  await app.page.route('**/car-parks', (route) => route.abort());
  await app.page.reload();
  await app.checkState('map-error', t('common.errors.loadFailed'));

  await app.updatePhone({ isOnline: false });
  await app.page.reload();
  await app.checkState('map-offline-without-cache', t('common.offline.message'));
});

test('shows the location explanation and the refusal', async ({ app, server, t }) => {
  await app.updatePhone({ locationPermission: 'undetermined' });
  await app.openPath('/', await server.createRider());
  await app.pressButton(t('map.locate'));
  await app.checkState('map-location-explanation', t('map.location.titles.undetermined'));

  await app.updatePhone({ locationPermission: 'blocked' });
  await app.page.reload();
  await app.pressButton(t('map.locate'));
  await app.checkState('map-location-denied', t('map.location.titles.blocked'));
});

test('shows the banner of a reservation until it expires', async ({ app, server, t }) => {
  const rider = await server.createRider();
  await rider.reserveVehicle();
  await app.updatePhone({ manualPosition: DEFAULT_PHONE_POSITION });
  await openMapBelow(app, '/reservation', rider);

  await app.checkState('map-reservation-banner', t('map.banner.reservation', { plate: '4821 MKL' }));

  await app.updatePhone({ isOnline: false });
  await app.expectText(t('common.offline.notice'));
  await server.advanceClock({ minutes: 15 });
  await app.updatePhone({ isOnline: true });
  await app.checkState('map-expired-banner', t('map.banner.expired.title'));
});

test('shows the banner of a trip', async ({ app, server, t }) => {
  const rider = await server.createRider();
  await rider.startTrip();
  await server.advanceClock({ minutes: 11 });
  await openMapBelow(app, '/trip', rider);

  await app.checkState('map-trip-banner', t('trip.active.status'));
});

test('shows the banner of a missing direct debit', async ({ app, server, t }) => {
  await app.openPath('/', await server.createRider({ mandateStatus: 'none' }));
  await app.page.getByRole('button', { name: 'Estació del Nord' }).waitFor();

  await app.checkState('map-sign-up-banner', t('map.banner.mandate.none.title'));
});
