import { MAX_IMPORT_BYTES } from '@garbi/shared/admin/csv-imports';
import { expect } from '@playwright/test';
import type { AdminPage } from '../support/admin-page';
import { test } from '../support/admin-test';
import { downloadFile } from './download-file';

const CAR_PARKS_CSV = [
  'Aparcamientos, enero de 2027;;;;;;',
  'Nombre;Dirección;Latitud;Longitud;Horario;Cargadores;Contrato',
  'Estació del Nord;Carrer d’Alí Bei, 54;41,394;2,1823;24h;12;A-17',
  'Plaça de Tetuan;Plaça de Tetuan, 1;41,3948;2,1755;6:00 – 1:00;8;A-18',
].join('\r\n');

function chooseFile(admin: AdminPage, name: string, content: string | Buffer) {
  const file = { name, mimeType: 'text/csv', buffer: Buffer.from(content) };
  return admin.page.getByLabel('Choose a CSV file').setInputFiles(file);
}

test('imports a Spanish spreadsheet of car parks after a preview', async ({ admin }) => {
  await admin.openPath('/data');
  await admin.checkState('data-empty', 'Choose a CSV file');

  await chooseFile(admin, 'aparcamientos.csv', CAR_PARKS_CSV);
  await admin.checkState('data-preview', '1 new row, 1 changed row');
  await admin.pressButton('Import 2 car parks');
  await admin.checkState('data-imported', '2 car parks imported.');

  await admin.followLink('Car parks');
  await admin.page.waitForURL('**/car-parks');
  await expect(admin.getRow('Plaça de Tetuan')).toBeVisible();
});

test('lists errors by row and offers no import', async ({ admin }) => {
  await admin.openPath('/data');

  await admin.pressButton('Motorbikes');
  await chooseFile(
    admin,
    'motos.csv',
    'plate,car_park\n1234 MBC,Joanic\n12 ABC,Joanic\n5678 MBD,Girona\n9012 MBF,',
  );

  await admin.checkState('data-row-errors', 'The file has 3 errors');
  await expect(admin.getRow('Girona')).toContainText('No car park has this name');
  await expect(admin.page.getByRole('button', { name: /^Import/ })).toHaveCount(0);
});

test('says when a file changes nothing', async ({ admin }) => {
  await admin.openPath('/data');
  await admin.pressButton('Motorbikes');

  await chooseFile(admin, 'motos.csv', 'plate,car_park\n4821 MKL,Estació del Nord');

  await admin.checkState('data-unchanged', 'This file changes nothing.');
});

test('says how to save a file that is not UTF-8', async ({ admin }) => {
  await admin.openPath('/data');

  await chooseFile(admin, 'aparcamientos.csv', Buffer.from(CAR_PARKS_CSV, 'latin1'));

  await admin.checkState('data-file-error', 'choose Save As');
});

test('refuses a file above 10 MB', async ({ admin }) => {
  await admin.openPath('/data');

  await chooseFile(admin, 'large.csv', Buffer.alloc(MAX_IMPORT_BYTES + 1));

  await admin.expectText('The file is larger than 10 MB');
});

test('shows a placeholder while a file is checked', async ({ admin }) => {
  await admin.openPath('/data');
  await admin.page.route('**/preview', () => {});

  await chooseFile(admin, 'aparcamientos.csv', CAR_PARKS_CSV);

  await admin.checkState('data-checking', 'Checking the file…');
});

test('retries an import that got no answer', async ({ admin }) => {
  await admin.openPath('/data');
  await chooseFile(admin, 'aparcamientos.csv', CAR_PARKS_CSV);
  await admin.page.route('**/imports/car-parks', (route) => route.abort(), { times: 1 });
  await admin.pressButton('Import 2 car parks');
  await admin.checkState('data-import-failed', 'The server did not answer');

  await admin.pressButton('Import 2 car parks');

  await admin.expectText('2 car parks imported.');
});

test('removes the imported places after a confirmation', async ({ admin }) => {
  await admin.openPath('/data');
  await admin.pressButton('Places');
  await chooseFile(admin, 'llocs.csv', 'name,lat,lon\nCasa Vicens,41.4035,2.1506\nCan Batlló,41.3686,2.1361');
  await admin.pressButton('Import 2 places');
  await admin.checkState('data-places', 'The search has 2 imported places.');

  await admin.pressButton('Remove imported places');
  await admin.checkState('data-remove-places', 'This removes the places of every import');
  await admin.pressButton('Remove 2 places');

  await admin.expectText('Imported places removed');
  await expect(admin.page.getByText('The search has')).toHaveCount(0);
});

test('downloads a template in the chosen format', async ({ admin }) => {
  await admin.openPath('/data');
  await admin.pressButton('Places');
  await admin.page.getByLabel('Format of downloads').selectOption('standard');

  const file = await downloadFile(admin, 'Download template');

  expect(file.text).toContain('name,lat,lon,category,municipality');
});

test('exports the payments of the current month by default', async ({ admin }) => {
  await admin.openPath('/data');
  await admin.page.getByRole('radio', { name: 'Payments' }).check();

  const file = await downloadFile(admin, 'Download CSV');

  expect(file.name).toBe('garbi-payments-2027-01-01-to-2027-01-08.csv');
  expect(file.text).toContain('payment_id;trip_id;');
});

test('refuses an export whose last day is before its first', async ({ admin }) => {
  await admin.openPath('/data');

  await admin.fillFields({ 'Last day': '31/12/2026' });
  await admin.pressButton('Download CSV');

  await admin.checkState('data-export-error', 'Enter a date on or after the first day');
});
