import type { RemoteTestServer } from '@garbi/dev-server/testing/remote-test-server';
import { sendStaffRequest } from '@garbi/dev-server/testing/send-staff-request';
import { REJECTION_REASONS } from '@garbi/shared';
import { test } from '../../support/app-test';
import { openCarPark, openMapBelow } from '../../support/open-map';

async function setAcceptedLicenceCategories(server: RemoteTestServer, acceptedLicenceCategories: string[]) {
  const settings = await sendStaffRequest<object>(server, 'GET', '/admin/settings');
  await sendStaffRequest(server, 'PUT', '/admin/settings', { ...settings, acceptedLicenceCategories });
}

test('shows the motorbikes, their features and the refusals', async ({ app, server, t }) => {
  const rider = await server.createRider();
  await openCarPark(app, rider);
  await app.checkState('car-park-motorbikes', '4821 MKL');

  await app.page.getByRole('link', { name: t('carPark.features.open') }).click();
  await app.checkState('car-park-features', t('carPark.features.title'));
  await app.pressButton(t('common.done'));

  await app.page.getByRole('radio', { name: '4821 MKL' }).click();
  await (await server.createRider()).reserveVehicle();
  await app.checkState('car-park-motorbike-taken', t('carPark.refusals.vehicleTaken'));

  await rider.reserveVehicle('Glòries');
  await app.pressButton(t('carPark.reserveVehicle', { plate: '7305 MJT' }));
  await app.checkState('car-park-rental-in-progress', t('carPark.refusals.rentalInProgress'));

  await app.updatePhone({ isOnline: false });
  await app.checkState('car-park-offline', t('carPark.refusals.offline'));
});

test('shows a car park with more motorbikes than it lists at first', async ({ app, server, t }) => {
  await openCarPark(app, await server.createRider(), 'Passeig de Gràcia');
  await app.page.getByText(t('carPark.showMoreVehicles')).scrollIntoViewIfNeeded();
  await app.checkState('car-park-more-motorbikes', t('carPark.showMoreVehicles'));
});

test('shows a car park without motorbikes', async ({ app, server, t }) => {
  await openCarPark(app, await server.createRider(), 'Moll de la Fusta');
  await app.checkState('car-park-empty', t('carPark.empty.title'));

  await app.page.route('**/car-parks/*', (route) => route.abort());
  await app.pressButton('La Boqueria');
  await app.checkState('car-park-error', t('common.errors.loadFailed'));

  await app.page.route('**/car-parks/*', () => {});
  await app.pressButton(t('common.retry'));
  await app.checkState('car-park-loading', 'La Boqueria');
});

test('shows a car park that closes', async ({ app, server, t }) => {
  await server.advanceClock({ hours: 12, minutes: 30 });
  await openCarPark(app, await server.createRider(), 'Joanic');
  await app.expectText('2271 MNY');
  await app.checkState('car-park-closing-soon', t('carPark.closingSoon.message'));

  await server.advanceClock({ hours: 1 });
  await app.page.reload();
  await app.checkState('car-park-closed', t('carPark.nearestAlternative'));
});

test('shows the age refusal', async ({ app, server, t }) => {
  await openCarPark(app, await server.createRider({ birthDate: '2002-06-15' }));
  await app.pressButton(t('carPark.reserveVehicle', { plate: '4821 MKL' }));

  await app.checkState('car-park-under-age', t('carPark.refusals.underAge', { minimumAge: 25 }));
});

test('shows the refusal of an expired licence', async ({ app, server, t }) => {
  await openCarPark(app, await server.createRider({ licenceExpiry: '2026-12-31' }));
  await app.expectText('4821 MKL');

  await app.checkState('car-park-licence-expired', t('carPark.refusals.licenceExpired'));
});

test('shows the refusal of a licence category', async ({ app, server, t }) => {
  await setAcceptedLicenceCategories(server, ['A1', 'A2', 'A']);
  await openCarPark(app, await server.createRider({ licenceCategory: 'B' }));
  await app.expectText('4821 MKL');

  await app.checkState(
    'car-park-licence-category',
    t('carPark.refusals.licenceCategory', { categories: 'A1, A2, A' }),
  );
});

test('shows the refusal of a missing licence', async ({ app, server, t }) => {
  await openMapBelow(app, '/onboarding', await server.createRider({ verification: 'none' }));
  await app.pressButton('Estació del Nord');
  await app.expectText('4821 MKL');

  await app.checkState('car-park-licence-missing', t('carPark.refusals.licenceMissing'));
});

test('shows the refusals of a licence that is not approved', async ({ app, server, t }) => {
  const rider = await server.createRider({ verification: 'pending_review' });
  await openMapBelow(app, '/verification', rider);
  await app.pressButton('Estació del Nord');
  await app.expectText('4821 MKL');
  await app.checkState('car-park-licence-pending', t('carPark.refusals.licencePending'));

  await server.sendRequest('POST', `/dev/riders/${rider.user.id}/review`, {
    rejectionReason: REJECTION_REASONS[0],
  });
  await app.pressButton(t('common.close'));
  await app.pressButton('Estació del Nord');
  await app.checkState('car-park-licence-rejected', t('carPark.refusals.licenceRejected'));
});
