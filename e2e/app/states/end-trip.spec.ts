import { DEFAULT_PHONE_POSITION } from '@garbi/dev-server/phone/phone-state';
import { test } from '../../support/app-test';
import { holdRequests } from '../../support/hold-requests';

test('shows the steps of a return', async ({ app, server, t }) => {
  const rider = await server.createRider();
  await rider.startTrip('full');
  await server.advanceClock({ minutes: 11, seconds: 51 });
  await app.openPath('/trip/end', rider);

  for (const [index, step] of (['ticketMachine', 'barrier', 'bay', 'plugIn'] as const).entries()) {
    await app.pressButton(t(`trip.end.steps.${step}.title`));
    await app.checkState(`end-trip-step-${index + 1}`, t(`trip.end.steps.${step}.hint`));
  }

  await app.pressButton(t('trip.end.steps.topCase.hint'));
  await app.checkState('end-trip-step-5-top-case', t('trip.guide.closeTopCase.description'));

  await app.pressButton(t('common.next'));
  await app.checkState('end-trip-step-5-key', t('trip.guide.returnKey.description'));

  await app.pressButton(t('common.done'));
  await app.checkState('end-trip-step-5', t('trip.end.steps.topCase.hint'));
});

test('shows each answer to a finish', async ({ app, page, server, t }) => {
  const rider = await server.createRider();
  const { vehicleId } = await rider.startTrip('full');
  const { lat, lon } = await rider.getCarPark('Sagrada Família');
  const finishButton = page.getByRole('button', { name: t('trip.end.finish.idle'), exact: true });
  await server.updateVehicle(vehicleId, { isConnected: false });
  await server.advanceClock({ minutes: 11, seconds: 51 });
  await app.openPath('/trip/end', rider);

  const releaseRequests = await holdRequests(page, '**/finish');
  await finishButton.click();
  await app.checkState('end-trip-checking', t('trip.end.finish.checking'));
  releaseRequests();
  await app.checkState('end-trip-unreachable', t('trip.end.unreachable.title'));

  await server.updateVehicle(vehicleId, { ...DEFAULT_PHONE_POSITION, isConnected: true });
  await finishButton.click();
  await app.checkState('end-trip-outside-car-park', t('trip.end.outsideCarPark.title'));

  await server.updateVehicle(vehicleId, { lat, lon });
  await finishButton.click();
  await app.checkState('end-trip-not-charging', t('trip.end.notCharging'));

  await server.updateVehicle(vehicleId, { isPluggedIn: true, isMoving: true });
  await app.checkState('end-trip-plug-in-detected', t('trip.alerts.pluggedIn.message'));

  await finishButton.click();
  await app.checkState('end-trip-moving', t('trip.end.moving.title'));

  await server.updateVehicle(vehicleId, { commandResult: 'timeout' });
  await finishButton.click();
  await app.checkState('end-trip-locking', t('trip.end.lockingNote'));
});

test('shows the report of a trip that cannot be finished', async ({ app, server, t }) => {
  const rider = await server.createRider();
  await rider.startTrip();
  await server.advanceClock({ minutes: 12 });
  await app.openPath('/trip/end', rider);
  await app.expectText(t('trip.cannotFinish.action'));
  await app.updatePhone({ isOnline: false });
  await app.checkState('end-trip-offline', t('common.offline.notice'));

  await app.pressButton(t('trip.cannotFinish.action'));
  await app.checkState('end-trip-report-offline', t('trip.cannotFinish.offline'));

  await app.updatePhone({ isOnline: true });
  await test.expect(app.page.getByRole('button', { name: t('trip.cannotFinish.send') })).toBeEnabled();
  await app.checkState('end-trip-report', t('trip.cannotFinish.title'));

  await app.pressButton(t('trip.cannotFinish.send'));
  await app.checkState('end-trip-report-sent', t('trip.cannotFinish.sentTitle'));
});
