import type { Translate } from '@garbi/mobile/i18n/translate';
import type { AppPage } from '../../support/app-page';
import { test } from '../../support/app-test';
import { holdRequests } from '../../support/hold-requests';

const NEW_RIDER = { verification: 'none', mandateStatus: 'none' };

async function fillDetails({ page }: AppPage, t: Translate, birthDate = '23041991') {
  await page.getByLabel(t('onboarding.fields.fullName')).fill('Laia Serra i Puig');
  await page.getByLabel(t('onboarding.fields.birthDate')).fill(birthDate);
  await page.getByLabel(t('onboarding.fields.phone')).fill('612345678');
}

async function fillLicence({ page }: AppPage, t: Translate, category = 'A2', expiry = '15032031') {
  await page.getByRole('radio', { name: category, exact: true }).click();
  await page.getByLabel(t('onboarding.fields.expiry')).fill(expiry);
}

async function advanceToPhotos(app: AppPage, t: Translate) {
  await fillDetails(app, t);
  await app.pressButton(t('common.next'));
  await fillLicence(app, t);
  await app.pressButton(t('common.next'));
}

test('the details and licence steps check their fields and keep a draft', async ({
  app,
  page,
  server,
  t,
}) => {
  await app.openPath('/onboarding', await server.createRider(NEW_RIDER));
  await app.checkState('onboarding-details', t('onboarding.details.message'));
  await app.pressButton(t('common.next'));
  await app.checkState('onboarding-field-errors', t('onboarding.errors.date'));
  await fillDetails(app, t, '23042003');
  await app.checkState('onboarding-under-age', /2028/);

  await app.pressButton(t('common.next'));
  await fillLicence(app, t, 'B', '15032026');
  await app.pressButton(t('common.next'));
  await app.checkState('onboarding-licence-expired', t('onboarding.errors.expiredLicence'));
  await fillLicence(app, t);
  await app.checkState('onboarding-licence', t('onboarding.fields.expiryHint'));

  await page.reload();
  await app.checkState('onboarding-draft-restored', t('onboarding.draftRestored'));

  await app.pressButton(t('onboarding.startOver.action'));
  await app.checkState('onboarding-start-over', t('onboarding.startOver.message'));
});

test('the photos are taken, reviewed and uploaded after one failure', async ({ app, page, server, t }) => {
  await app.updatePhone({ cameraPermission: 'undetermined' });
  await app.openPath('/onboarding', await server.createRider(NEW_RIDER));
  await advanceToPhotos(app, t);
  await app.checkState('onboarding-photo-front', t('onboarding.photo.cameraExplanation'));
  await app.pressButton(t('onboarding.photo.openCamera'));
  await app.checkState('onboarding-photo-preview', t('onboarding.photo.preview.message'));
  await app.pressButton(t('onboarding.photo.use'));
  await app.checkState('onboarding-photo-back', t('onboarding.photo.back.message'));
  await app.pressButton(t('onboarding.photo.openCamera'));
  await app.pressButton(t('onboarding.photo.use'));
  await app.checkState('onboarding-review', t('onboarding.review.acceptTerms'));

  await page.route(`${server.url}/me/licence`, (route) => route.abort(), { times: 1 });
  const releaseRequests = await holdRequests(page, `${server.url}/me/licence`);
  await page.getByRole('checkbox').click();
  await app.pressButton(t('onboarding.review.submit'));
  await app.checkState('onboarding-upload-progress', t('onboarding.review.uploading', { percent: 0 }));
  releaseRequests();
  await app.checkState('onboarding-upload-failed', t('onboarding.review.uploadFailed'));

  await app.pressButton(t('onboarding.review.submit'));
  await app.checkState('verification-pending', t('onboarding.verification.paymentHint'));
});

test('a rider who blocked the camera picks from the gallery', async ({ app, page, server, t }) => {
  const { base64 } = await server.sendRequest<{ base64: string }>(
    'GET',
    '/dev/riders/sample-photo?side=front',
  );
  await app.updatePhone({ cameraPermission: 'blocked' });
  await app.openPath('/onboarding', await server.createRider(NEW_RIDER));
  await advanceToPhotos(app, t);
  await app.checkState('onboarding-camera-denied', t('onboarding.photo.cameraDenied'));

  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.pressButton(t('onboarding.photo.openGallery')),
  ]);
  await fileChooser.setFiles({
    name: 'front.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from(base64, 'base64'),
  });
  await app.expectText(t('onboarding.photo.preview.message'));
});

test('Verification status updates itself on approval', async ({ app, server, t }) => {
  const rider = await server.createRider({ verification: 'pending_review', licenceExpiry: '2027-01-09' });
  await app.openPath('/verification', rider);
  await app.expectText(t('onboarding.verification.pending_review.message'));

  await server.sendRequest('POST', `/dev/riders/${rider.user.id}/review`);
  await app.checkState('verification-approved', t('onboarding.verification.approved.message'));
  await server.advanceClock({ days: 2 });
  await app.checkState('verification-expired', t('onboarding.verification.expired.message'));
});

test('Verification status gives the reason for a rejection', async ({ app, server, t }) => {
  await app.openPath('/verification', await server.createRider({ ...NEW_RIDER, verification: 'rejected' }));

  await app.checkState(
    'verification-rejected',
    t('onboarding.verification.rejectionReasons.photo_unreadable'),
  );
});
