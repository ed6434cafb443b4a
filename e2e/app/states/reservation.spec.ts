import { DEFAULT_PHONE_POSITION } from '@garbi/dev-server/phone/phone-state';
import { sendStaffRequest } from '@garbi/dev-server/testing/send-staff-request';
import { test } from '../../support/app-test';

test('shows a reservation from its start to its expiry', async ({ app, server, t }) => {
  const rider = await server.createRider();
  const { carPark } = await rider.reserveVehicle();
  await app.updatePhone({ manualPosition: DEFAULT_PHONE_POSITION });
  await app.openPath('/reservation', rider);
  await app.checkState('reservation-counting-down', t('reservation.compass.northEast'));

  await app.pressButton(t('reservation.start.action'));
  await app.checkState('reservation-move-closer', t('reservation.start.tooFarTitle'));

  await app.pressButton(t('reservation.cancel.action'));
  await app.checkState('reservation-confirm-cancel', t('reservation.cancel.title'));
  await app.pressButton(t('reservation.cancel.keep'));

  await app.updatePhone({ manualPosition: null });
  await test.expect(app.page.getByText(t('reservation.start.tooFarTitle'))).toBeHidden();
  await app.checkState('reservation-arrived', carPark.accessNotes);

  await app.updatePhone({ hasPositionFix: false });
  await app.pressButton(t('reservation.start.action'));
  await app.checkState('reservation-locating', t('reservation.start.locating'));
  await app.checkState('reservation-location-unavailable', t('reservation.start.noPositionTitle'));

  await app.updatePhone({ isOnline: false });
  await app.checkState('reservation-offline', t('reservation.start.offline'));

  await server.advanceClock({ minutes: 15 });
  await app.updatePhone({ isOnline: true });
  await app.checkState('reservation-expired', t('reservation.ended.reserveAgain', { plate: '4821 MKL' }));
});

test('shows a reservation at the car park until it is cancelled', async ({ app, server, t }) => {
  const rider = await server.createRider();
  const reservation = await rider.reserveVehicle();
  await app.updatePhone({ notificationPermission: 'undetermined' });
  await app.openPath('/reservation', rider);
  await app.checkState('reservation-reminder-offer', t('reservation.reminder.allow'));

  await app.updatePhone({ notificationPermission: 'blocked' });
  await app.checkState('reservation-notifications-denied', t('reservation.reminder.blocked'));

  await server.advanceClock({ minutes: 11 });
  await app.checkState('reservation-last-minutes', t('reservation.expiringSoon'));

  await sendStaffRequest(server, 'POST', `/admin/vehicles/${reservation.vehicleId}/maintenance`);
  await app.checkState(
    'reservation-cancelled',
    t('reservation.ended.availableAt', { carParkName: 'Estació del Nord' }),
  );
});

test('shows each location permission on a reservation', async ({ app, server, t }) => {
  const rider = await server.createRider();
  await rider.reserveVehicle();
  await app.openPath('/reservation', rider);

  for (const locationPermission of [
    'undetermined',
    'denied',
    'blocked',
    'approximate',
    'services_off',
  ] as const) {
    const title = t(`map.location.titles.${locationPermission}`);
    await app.updatePhone({ locationPermission });
    await app.checkState(`reservation-location-${locationPermission.replace('_', '-')}`, title);
  }
});

test('shows a link to a reservation that no longer exists', async ({ app, server, t }) => {
  await app.openPath('/reservation', await server.createRider());

  await app.checkState('reservation-none', t('reservation.none.message'));
});
