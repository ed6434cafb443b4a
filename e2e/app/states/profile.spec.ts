import { test } from '../../support/app-test';

const RIDER_STATES = [
  { verification: 'none', mandateStatus: 'none' },
  {
    verification: 'pending_review',
    mandateStatus: 'pending',
    fullName: 'Maria Montserrat Puigdomènech i Castellví',
  },
  { verification: 'rejected', mandateStatus: 'failed' },
];

for (const riderState of RIDER_STATES) {
  test(`Profile shows the verification state ${riderState.verification}`, async ({ app, server }) => {
    const rider = await server.createRider(riderState);
    await app.openPath('/profile', rider);

    await app.checkState(`profile-${riderState.verification.replace('_', '-')}`, rider.user.email);
  });
}

test('Profile leads to the personal details, sign-out and deletion', async ({ app, server, t }) => {
  await app.openPath('/profile', await server.createRider({ email: 'laia@example.com' }));
  await app.pressButton(t('profile.personalDetails'));
  await app.checkState('profile-personal-details', t('profile.details.reviewNote'));
  await app.pressButton(t('common.back'));

  await app.pressButton(t('profile.signOut.action'));
  await app.checkState('profile-sign-out', t('profile.signOut.message'));
  await app.pressButton(t('profile.signOut.cancel'));

  await app.pressButton(t('profile.deletion.action'));
  await app.checkState('delete-account', t('profile.deletion.message'));
  await app.pressButton(t('profile.deletion.action'));
  await app.checkState('delete-account-confirm', t('profile.deletion.confirmMessage'));
  await app.pressButton(t('profile.deletion.confirm'));
  await app.checkState('delete-account-done', t('auth.welcome.accountDeleted'));
});

test('Profile stays usable offline, and exports the data once connected', async ({
  app,
  page,
  server,
  t,
}) => {
  await app.updatePhone({ isOnline: false });
  await app.openPath('/profile', await server.createRider());
  await app.pressButton(t('profile.exportData'));
  await app.checkState('profile-offline', t('common.errors.network'));

  await app.updatePhone({ isOnline: true });
  await app.expectText('Laia Serra');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressButton(t('profile.exportData')),
  ]);
  test.expect(download.suggestedFilename()).toBe('garbi-2027-01-08.json');
});

test('deletion is blocked by a trip, and then by its payment', async ({ app, page, server, t }) => {
  const rider = await server.createRider();
  const trip = await rider.startTrip();
  await app.openPath('/profile/delete', rider);
  await app.checkState('delete-account-blocked-by-trip', t('profile.deletion.blockers.trip.message'));

  await rider.finishTrip(trip);
  await page.reload();
  await app.pressButton(t('profile.deletion.action'));
  await app.pressButton(t('profile.deletion.confirm'));
  await app.checkState(
    'delete-account-blocked-by-payment',
    t('profile.deletion.blockers.pendingPayment.message'),
  );
});

test('help answers a common question, sends a message and shows a reply', async ({
  app,
  page,
  server,
  t,
}) => {
  const rider = await server.createRider({ email: 'laia@example.com' });
  await app.openPath('/support/messages', rider);
  await app.checkState('help-no-messages', t('support.messages.emptyMessage'));
  await app.pressButton(t('support.write'));
  await page.getByRole('textbox').fill('I think I left my gloves in the top case of 4821 MKL.');
  await app.checkState('help-contact-form', t('support.form.question.message'));
  await app.pressButton(t('support.form.question.submit'));
  await app.checkState('help-message-sent', t('support.messages.statuses.waiting'));

  const reply = 'We found them! You can collect them at the Estació del Nord ticket office.';
  await server.sendRequest('POST', `/dev/riders/${rider.user.id}/reply`, { reply });
  await page.goto('/profile');
  await app.checkState('profile-approved', t('support.unreadReplies', { count: 1 }));
  await app.pressButton(t('profile.help'));
  await app.pressButton(t('support.questions.price.question'));
  await app.checkState('help-common-questions', t('support.questions.price.answer'));
  await app.pressButton(t('support.messages.action'));
  await app.checkState('help-reply', reply);
});
