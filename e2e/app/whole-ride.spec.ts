import { findSignInLink } from '@garbi/dev-server/inbox/sign-in-link';
import { test } from '../support/app-test';

test('takes a rider from Welcome and the emailed link to a paid trip', async ({ app, page, server }) => {
  const rider = await server.createRider();

  await test.step('sign in', async () => {
    await app.openPath('/');
    await page.getByLabel('Email').fill(rider.user.email);
    await app.pressButton('Send me a sign-in link');
    await app.expectText('your inbox');
    const [email] = await server.listEmails(rider.user.email);
    await page.goto(findSignInLink(email!)!.href);
    await page.getByRole('link', { name: 'Open the browser preview' }).click();
  });

  await test.step('reserve and unlock', async () => {
    await app.pressButton('Estació del Nord, 3 motorbikes');
    await app.pressButton('Reserve 4821 MKL');
    await app.pressButton('Start trip');
    await page.getByRole('radio', { name: 'Full cover' }).click();
    await app.pressButton('Unlock and pay €0.55/min');
    await app.pressButton('Skip, I know this motorbike');
  });

  await test.step('ride and return', async () => {
    await server.advanceClock({ minutes: 11, seconds: 24 });
    await app.expectText('€6.60');
    await app.pressButton('End trip');
    await app.pressButton(/^Finish$/);
    await app.expectText('Plug in the motorbike to finish.');
    // The simulated rider plugs in 3 s after that refusal.
    await server.advanceClock({ seconds: 3 });
    await app.expectText('The meter has stopped.');
    await app.pressButton(/^Finish$/);
  });

  await test.step('pay', async () => {
    await app.expectText('Trip complete');
    await server.advanceClock({ minutes: 1 });
    await server.advanceClock({ minutes: 1 });
    await app.expectText(/^Paid$/);
    await app.expectText('€6.60');
  });
});
