import type { Me } from '@garbi/shared';
import { expect } from '@playwright/test';
import { test } from '../support/admin-test';

test.use({ seed: 'none' });

test('rejects a category B licence that is too recent to approve', async ({ admin, page, server }) => {
  const rider = await server.createRider({ verification: 'pending_review', licenceCategory: 'B' });
  await admin.openPath('/licences', 'support');
  await admin.followLink('Start reviewing');
  await admin.fillFields({ 'Licence number': '46123456K', 'Issue date': '01.06.25' });
  await admin.pressButton('Approve');
  await admin.checkState('licence-too-recent', 'Category B covers a 125cc only after 3 years');

  await admin.pressButton('Reject');
  await page.getByLabel('Category B held for under 3 years').check();
  await admin.checkState('licence-reject', 'Reject this licence');
  await admin.pressButton('Reject licence');

  await admin.expectText('Licence rejected');
  const { user } = await rider.sendRequest<Me>('GET', '/me');
  expect(user.rejectionReason).toBe('category_b_too_recent');
});

test('continues with an empty form for the next licence', async ({ admin, page, server }) => {
  await server.createRider({ verification: 'pending_review' });
  await server.advanceClock({ hours: 2, minutes: 5 });
  await server.createRider({ verification: 'pending_review', fullName: 'Òscar Puig' });
  await admin.openPath('/licences');
  await admin.checkState('licences', '2 h 5 min');
  await admin.followLink('Start reviewing');
  await admin.fillFields({ 'Licence number': '46123456K', 'Issue date': '01.06.15' });
  await admin.pressButton('Approve');

  await admin.followLink('Review the next licence');

  await expect(page.getByRole('heading', { name: 'Òscar Puig' })).toBeVisible();
  await expect(page.getByLabel('Licence number')).toBeEmpty();
});

test('zooms in on a photo', async ({ admin, page, server }) => {
  await server.createRider({ verification: 'pending_review' });
  await admin.openPath('/licences');
  await admin.followLink('Start reviewing');
  const photo = page.getByRole('img', { name: 'Front of the licence' });
  const { width } = (await photo.boundingBox())!;

  await admin.pressButton('Zoom in on the front');

  await admin.checkState('licence-zoomed', '200%');
  expect((await photo.boundingBox())!.width).toBeCloseTo(2 * width, 0);
});

test('shows the views of both photos in the audit log', async ({ admin, page, server }) => {
  await server.createRider({ verification: 'pending_review' });
  await admin.openPath('/licences');
  const photoResponses = ['front', 'back'].map((side) => page.waitForResponse(`**/photos/${side}`));
  await admin.followLink('Start reviewing');
  await Promise.all(photoResponses);

  await admin.followLink('Audit log');

  await expect(admin.getRow(/Viewed a licence photo.*Laia Serra/)).toHaveCount(2);
});
