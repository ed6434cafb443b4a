import { test } from '../support/admin-test';

test('finds a rider by a name without its accents', async ({ admin, page, server }) => {
  const rider = await server.createRider({ fullName: 'Òscar Puig' });
  await rider.finishTrip(await rider.startTrip());
  await server.createRider();
  await admin.openPath('/riders', 'support');

  await page.getByRole('searchbox').fill('oscar');
  await admin.expectText('1 in total');
  await admin.followLink('Òscar Puig');

  await admin.checkState('rider', 'Estació del Nord to Sagrada Família');
});
