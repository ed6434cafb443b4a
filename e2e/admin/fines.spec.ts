import { test } from '../support/admin-test';

test('finds who rode a plate at a given time', async ({ admin, server }) => {
  const rider = await server.createRider();
  await rider.finishTrip(await rider.startTrip());
  await admin.openPath('/fines');

  await admin.fillFields({ Plate: '4821mkl', 'Date and time': '08/01/2027 10:06' });
  await admin.pressButton('Find the rider');

  await admin.checkState('fines', '99999999R');
});

test('says that nobody rode a plate that was parked', async ({ admin }) => {
  await admin.openPath('/fines');

  await admin.fillFields({ Plate: '4821 MKL', 'Date and time': '07/01/2027 18:00' });
  await admin.pressButton('Find the rider');

  await admin.checkState('fines-empty', 'Nobody was riding it');
});
