import { expect } from '@playwright/test';
import { test } from '../support/admin-test';

const PAGES = [
  { name: 'trips', link: 'Trips', filledText: 'Showing the first 25', emptyText: 'No trips yet' },
  { name: 'riders', link: 'Riders', filledText: 'Pending review', emptyText: 'No riders yet' },
  { name: 'vehicles', link: 'Motorbikes', filledText: 'Last report', emptyText: 'No motorbikes yet' },
  { name: 'car-parks', link: 'Car parks', filledText: 'Free chargers', emptyText: 'No car parks yet' },
  {
    name: 'licences',
    link: 'Licences',
    filledText: 'Start reviewing',
    emptyText: 'Every licence is reviewed',
  },
  {
    name: 'support',
    link: 'Support',
    filledText: 'I have changed banks',
    emptyText: 'Every message is answered',
  },
  { name: 'disputes', link: 'Disputes', filledText: '1 in total', emptyText: 'No open disputes' },
  { name: 'refunds', link: 'Refunds', filledText: 'Pay refund', emptyText: 'No refunds due' },
  { name: 'audit', link: 'Audit log', filledText: '2718 MLD', emptyText: 'Nothing recorded yet' },
  { name: 'staff', link: 'Staff', filledText: 'support@garbi.example', emptyText: '1 in total' },
  { name: 'settings', link: 'Settings', filledText: 'Save settings', emptyText: 'Save settings' },
  {
    name: 'overview',
    link: 'Overview',
    filledText: 'Trips per day',
    emptyText: 'No trips in the last 30 days',
  },
];

/** Every API request except the one that the sidebar needs. */
const PAGE_REQUEST_PATTERN = /:\d+\/admin\/(?!session)/;

test.describe('with sample data', () => {
  test.use({ seed: 'all' });

  test('shows the content of every page', async ({ admin }) => {
    await admin.openPath('/fines');

    for (const { name, link, filledText } of PAGES) {
      await admin.followLink(link);
      await admin.checkState(`${name}-filled`, filledText);
    }
  });
});

test('shows the next page of a list', async ({ admin }) => {
  await admin.openPath('/vehicles');

  await admin.pressButton('Show more');

  await admin.expectText('Showing the first 50');
});

test("keeps a list's search after a visit to a detail page", async ({ admin, page }) => {
  await admin.openPath('/vehicles');
  await page.getByRole('searchbox').fill('4821');
  await admin.expectText('1 in total');

  await admin.followLink('4821 MKL');
  await admin.expectText('Start maintenance');
  await page.goBack();

  await expect(page.getByRole('searchbox')).toHaveValue('4821');
});

test.describe('without data', () => {
  test.use({ seed: 'none' });

  test('shows the empty state of every page', async ({ admin }) => {
    await admin.openPath('/fines');

    for (const { name, link, emptyText } of PAGES) {
      await admin.followLink(link);
      await admin.checkState(`${name}-empty`, emptyText);
    }
  });

  test('shows the loading state of every page', async ({ admin, page }) => {
    await page.route(PAGE_REQUEST_PATTERN, () => {});
    await admin.openPath('/fines');

    for (const { link } of PAGES) {
      await admin.followLink(link);
      await expect(page.getByRole('main')).toContainText(new RegExp(`^${link}.*Loading…`));
    }
    await admin.checkState('overview-loading', 'Loading…');
  });

  test('shows the error state of every page', async ({ admin, page }) => {
    await page.route(PAGE_REQUEST_PATTERN, (route) =>
      route.fulfill({ status: 500, json: { code: 'internal_error', message: 'Unexpected error' } }),
    );
    await admin.openPath('/fines');

    for (const { link } of PAGES) {
      await admin.followLink(link);
      await expect(page.getByRole('main')).toContainText(new RegExp(`^${link}.*This could not be loaded`));
    }
    await admin.checkState('overview-error', 'Try again');
  });

  test('loads a page on a retry after a network failure', async ({ admin, page }) => {
    await page.route(PAGE_REQUEST_PATTERN, (route) => route.abort());
    await admin.openPath('/trips');
    await admin.checkState('trips-error', 'The server did not answer');
    await page.unroute(PAGE_REQUEST_PATTERN);

    await admin.pressButton('Try again');

    await admin.expectText('No trips yet');
  });

  test('links the alert about empty settings to the settings', async ({ admin, page }) => {
    await admin.openPath('/');

    await admin.followLink('Complete the settings');

    await expect(page).toHaveURL('/settings');
  });

  test('says that a record does not exist', async ({ admin }) => {
    await admin.openPath(`/trips/${crypto.randomUUID()}`);

    await admin.checkState('trip-not-found', 'This record does not exist');
  });

  test('says that a page does not exist', async ({ admin }) => {
    await admin.openPath('/unknown');

    await admin.checkState('not-found', 'Page not found');
  });
});
