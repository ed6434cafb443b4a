import { test } from '../../support/app-test';

test('shows the unknown route', async ({ app, t }) => {
  await app.openPath('/unknown/link');

  await app.checkState('app-unknown-route', t('common.notFound.message'));
});

test('recovers from an error that cached data causes', async ({ app, page, server, t }) => {
  const malformedQuery = { queryKey: ['car-parks', 'list'], state: { status: 'success', data: [null] } };
  await app.openPath('/', await server.createRider());
  await page.waitForFunction(() => localStorage.getItem('garbi.queries'));
  await page.addInitScript((query) => {
    const cache = JSON.parse(localStorage.getItem('garbi.queries')!);
    localStorage.setItem('garbi.queries', JSON.stringify({ ...cache, clientState: { queries: [query] } }));
  }, malformedQuery);
  await page.reload();
  await app.checkState('app-error', t('common.crash.message'));

  await app.pressButton(t('common.retry'));

  await test.expect(page.getByRole('button', { name: 'Estació del Nord' })).toBeVisible();
});
