import { sendStaffRequest } from '@garbi/dev-server/testing/send-staff-request';
import { test } from '../../support/app-test';

const EIXAMPLE = { lat: 41.4005, lon: 2.1722 };
const GRACIA = { lat: 41.404, lon: 2.158 };
const BADALONA = { lat: 41.452, lon: 2.25 };

test('shows the states of a trip in progress', async ({ app, server, t }) => {
  await sendStaffRequest(server, 'PUT', '/admin/settings', {
    ...(await sendStaffRequest<object>(server, 'GET', '/admin/settings')),
    insurerName: 'Mútua Exemple',
    insurancePolicyNumber: 'MX-2027-004821',
    supportPhone: '+34931234567',
  });
  const rider = await server.createRider();
  const { vehicleId } = await rider.startTrip('full');
  await server.advanceClock({ minutes: 11, seconds: 24 });
  await server.updateVehicle(vehicleId, { ...EIXAMPLE, batteryPct: 89 });
  await app.openPath('/trip', rider);
  await app.checkState('trip-riding', 'Sagrada Família');

  await app.pressButton(/^Sagrada Família, \d+\sm/);
  await app.checkState('trip-return-car-parks', t('trip.active.returnCarParks'));
  await app.pressButton(t('common.done'));

  await app.updatePhone({ isOnline: false });
  await app.checkState('trip-offline', t('trip.alerts.offline'));

  await app.pressButton(t('common.help'));
  await app.checkState('trip-help', t('trip.help.accident.title'));
  await app.page.getByText(t('insurance.policyNumber')).scrollIntoViewIfNeeded();
  await app.checkState('trip-help-insurance', 'MX-2027-004821');
  await app.pressButton(t('common.back'));
  await app.updatePhone({ isOnline: true });

  await server.updateVehicle(vehicleId, { batteryPct: 14 });
  await app.checkState('trip-low-battery', t('trip.alerts.lowBattery.title'));

  await server.updateVehicle(vehicleId, { ...BADALONA, batteryPct: 58 });
  await app.checkState('trip-outside-zone', t('trip.alerts.outsideZone.title'));

  const { lat, lon } = await rider.getCarPark('Sagrada Família');
  await server.updateVehicle(vehicleId, { lat, lon, isPluggedIn: true });
  await app.checkState('trip-plugged-in', t('trip.alerts.pluggedIn.message'));
});

test('shows a suggested car park that closes soon', async ({ app, server, t }) => {
  await server.advanceClock({ hours: 11, minutes: 15 });
  const rider = await server.createRider();
  const { vehicleId } = await rider.startTrip();
  await server.updateVehicle(vehicleId, GRACIA);
  await server.advanceClock({ hours: 1, minutes: 15 });
  await app.openPath('/trip', rider);

  await app.checkState('trip-closing-soon', t('trip.alerts.closingSoon.message'));
});

test('shows a trip whose motorbike has not been unplugged', async ({ app, server, t }) => {
  const rider = await server.createRider();
  const { vehicleId } = await rider.reserveVehicle();
  await server.updateVehicle(vehicleId, { isPluggedIn: true });
  await app.openPath('/reservation', rider);
  await app.pressButton(t('reservation.start.action'));
  await app.pressButton(/0[.,]45/);
  await app.pressButton(t('trip.guide.skip'));

  await app.checkState('trip-never-unplugged', t('trip.alerts.neverUnplugged.message'));
});
