import { expect } from '@playwright/test';
import { test } from '../support/admin-test';

test('names the missing fields of a car park', async ({ admin }) => {
  await admin.openPath('/car-parks');
  await admin.pressButton('Add car park');

  await admin.pressButton('Save car park');

  await admin.checkState('car-park-invalid', 'Enter a name');
});

test('adds a car park that riders then see', async ({ admin, server }) => {
  await admin.openPath('/car-parks');
  await admin.pressButton('Add car park');

  await admin.fillFields({
    Name: 'Mercat del Ninot',
    Address: 'Carrer de Mallorca, 133',
    Latitude: '41,3879',
    Longitude: '2.1543',
    'Opening hours': '6:00 – 1:00',
    Chargers: '6',
  });
  await admin.pressButton('Save car park');

  await admin.expectText('Car park saved');
  const rider = await server.createRider();
  expect(await rider.getCarPark('Mercat del Ninot')).toMatchObject({
    lat: 41.3879,
    openingHours: '06:00-01:00',
  });
});

test('edits a car park', async ({ admin }) => {
  await admin.openPath('/car-parks');

  await admin.pressButton('Edit Estació del Nord');
  await admin.fillFields({ Chargers: '14' });
  await admin.pressButton('Save car park');

  await expect(admin.getRow('Estació del Nord')).toContainText('of 14');
});

test('marks the latitude of a position outside the riding zone', async ({ admin, page }) => {
  await admin.openPath('/car-parks');
  await admin.pressButton('Edit Estació del Nord');

  await admin.fillFields({ Latitude: '14.394' });
  await admin.pressButton('Save car park');

  await expect(page.getByLabel('Latitude')).toHaveAccessibleDescription(/outside the riding zone/);
});

test('adds a motorbike', async ({ admin, page }) => {
  await admin.openPath('/vehicles');

  await admin.pressButton('Add motorbike');
  await admin.fillFields({ Plate: '0001bbb' });
  await page.getByRole('combobox', { name: 'Car park' }).selectOption('Sagrada Família');
  await admin.checkState('vehicle-add', 'Add a motorbike');
  await admin.pressButton('Save motorbike');

  await expect(admin.getRow('0001 BBB')).toContainText('Sagrada Família');
});

test("corrects a motorbike's plate and keeps its car park", async ({ admin, page }) => {
  await admin.openPath('/vehicles?q=4821');
  await admin.followLink('4821 MKL');

  await admin.pressButton('Edit');
  await admin.fillFields({ Plate: '4821 MKM' });
  await admin.pressButton('Save motorbike');

  await admin.expectText('Motorbike saved');
  await expect(page.getByRole('main')).toContainText(/4821 MKM.*Estació del Nord/);
});

test('unlocks a motorbike during maintenance, and returns it to service', async ({ admin }) => {
  await admin.openPath('/vehicles?q=4821', 'support');
  await admin.followLink('4821 MKL');
  await admin.pressButton('Start maintenance');
  await admin.checkState('vehicle-start-maintenance', 'Take 4821 MKL out of service?');
  await admin.pressButton('Start maintenance');

  await admin.pressButton('Unlock');
  await admin.checkState('vehicle-maintenance', /^Unlocked$/);
  await admin.pressButton('Lock');
  await admin.expectText(/^Locked$/);
  await admin.pressButton('Return to service');

  await admin.expectText(/^Available$/);
});
