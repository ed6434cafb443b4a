import { test } from '../../support/app-test';

test('shows the unknown route', async ({ app, t }) => {
  await app.openPath('/unknown/link');

  await app.checkState('app-unknown-route', t('common.notFound.message'));
});
