import { test } from '../../support/app-test';
import { holdRequests } from '../../support/hold-requests';

test('shows the covers, the unlock and the guide', async ({ app, page, server, t }) => {
  const rider = await server.createRider();
  await rider.reserveVehicle();
  await app.openPath('/reservation', rider);
  await app.pressButton(t('reservation.start.action'));
  await app.checkState('pre-ride-third-party', t('insurance.summaries.third_party'));

  await page.getByRole('radio', { name: t('common.insurance.full') }).click();
  await app.checkState('pre-ride-full-cover', /0[.,]55/);

  await app.pressButton(t('insurance.comparison.title'));
  await app.checkState('pre-ride-comparison', t('insurance.comparison.motorbike'));
  await app.pressButton(t('common.done'));

  const releaseRequests = await holdRequests(page, '**/unlock');
  await app.pressButton(/0[.,]55/);
  await app.checkState('pre-ride-unlocking', t('trip.unlock.unlocking.message', { plate: '4821 MKL' }));
  releaseRequests();

  for (const [index, name] of (['unplug', 'helmet', 'openTopCase', 'power', 'start'] as const).entries()) {
    if (index > 0) await app.pressButton(t('common.next'));
    await app.checkState(`guide-step-${index + 1}`, t(`trip.guide.${name}.description`));
  }
});

test('shows the failures of an unlock', async ({ app, server, t }) => {
  const rider = await server.createRider();
  const { vehicleId } = await rider.reserveVehicle();
  await server.updateVehicle(vehicleId, { commandResult: 'failure' });
  await app.openPath('/reservation', rider);
  await app.pressButton(t('reservation.start.action'));
  await app.pressButton(/0[.,]45/);
  await app.checkState('pre-ride-unlock-failed', t('trip.unlock.locked.accent'));

  await server.updateVehicle(vehicleId, { commandResult: 'timeout' });
  await app.pressButton(t('common.retry'));
  await app.checkState('pre-ride-unlock-timeout', t('trip.unlock.unanswered.accent'));

  await app.pressButton(t('common.retry'));
  await app.checkState('pre-ride-third-failure', t('trip.unlock.changeVehicle', { plate: '7305 MJT' }));
});
