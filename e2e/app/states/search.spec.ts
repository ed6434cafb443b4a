import { test } from '../../support/app-test';

test('shows each state of a search', async ({ app, server, t }) => {
  const searchField = app.page.getByRole('searchbox');
  await app.openPath('/', await server.createRider());
  await app.pressButton(t('search.placeholder'));
  await app.checkState('search-empty', t('search.intro.title'));

  await searchField.fill('xqzw');
  await app.checkState('search-no-results', t('search.noResults.title'));

  await searchField.fill('sant');
  await app.checkState('search-results', 'Sant Antoni');

  await searchField.fill('camp nou');
  await app.page.getByRole('button', { name: 'Camp Nou' }).first().click();
  await app.checkState('search-destination', t('search.destination.estimatedCost'));

  await app.pressButton(t('search.destination.chooseMotorbike'));
  await app.expectText('4821 MKL');
  await app.pressButton(t('common.close'));
  await app.checkState('search-destination-chosen', t('common.tabs.history'));

  await app.pressButton('Camp Nou');
  await app.checkState('search-recent', t('search.recent.title'));

  await app.updatePhone({ isOnline: false });
  await app.checkState('search-offline', t('search.offline'));
});
