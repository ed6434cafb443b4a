import { buildCamt054 } from '@garbi/dev-server/bank/sample-bank-files';
import type { RemoteTestServer } from '@garbi/dev-server/testing/remote-test-server';
import { PAGE_SIZE } from '@garbi/shared/admin/pagination';
import { expect } from '@playwright/test';
import type { AdminPage } from '../support/admin-page';
import { test } from '../support/admin-test';
import { downloadFile } from './download-file';

const BANK_FILES_PATH = '/collections?view=bank-files';
const INVOICE_CREDIT = { direction: 'CRDT', amount: '120.50', endToEndId: 'INVOICE-2027-014' } as const;

/** Finishes two trips of 5.40 EUR at the same instant, so the fake bank has collected neither. */
async function createPendingPayments(server: RemoteTestServer) {
  const firstRider = await server.createRider();
  const secondRider = await server.createRider({ fullName: 'Marc Puig' });
  const firstTrip = await firstRider.startTrip();
  const secondTrip = await secondRider.startTrip();
  await firstRider.finishTrip(firstTrip, 12);
  await secondRider.finishTrip(secondTrip, 0);
}

async function openNewBatch(admin: AdminPage, server: RemoteTestServer) {
  await createPendingPayments(server);
  await admin.openPath('/collections');
  await admin.pressButton('Create batch');
  await admin.pressButton('Create batch');
}

function importBankFile(admin: AdminPage, content: string) {
  const file = { name: 'camt054-2027-01-11.xml', mimeType: 'text/xml', buffer: Buffer.from(content) };
  return admin.page.getByLabel('Choose an XML file').setInputFiles(file);
}

test('creates a batch from the pending payments', async ({ admin, server }) => {
  await createPendingPayments(server);
  await admin.openPath('/collections');
  await admin.checkState('collections-no-batches', 'No batches yet');

  await admin.pressButton('Create batch');
  await admin.checkState('collections-create-batch', 'Collect €10.80?');
  await admin.pressButton('Create batch');

  await expect(admin.getRow('Marc Puig')).toContainText('Submitted');
  await admin.checkState('collections-batch-not-sent', 'upload it to your bank before 11/01/2027');
});

test('lists a batch as sent once it is marked', async ({ admin, server }) => {
  await openNewBatch(admin, server);

  await admin.pressButton('Mark as sent');
  await admin.pressButton('Mark as sent');
  await admin.followLink('Collections');

  await expect(admin.getRow('GARBI-20270108')).toContainText('Sent');
  await admin.checkState('collections-batches', '2 payments awaiting the bank');
});

test('shows the result of the bank’s answer to a downloaded batch', async ({ admin, server }) => {
  await openNewBatch(admin, server);
  const { text: xml } = await downloadFile(admin, 'Download file');
  const [batchMessageId] = xml.match(/(?<=<MsgId>)[\w-]+/)!;
  const [endToEndId] = xml.match(/(?<=<EndToEndId>)\w+/)!;
  const batchUrl = admin.page.url();
  await admin.openPath(BANK_FILES_PATH);

  await importBankFile(
    admin,
    buildCamt054([
      { direction: 'CRDT', amount: '10.80', batchMessageId },
      { direction: 'DBIT', amount: '5.40', endToEndId, reasonCode: 'AM04' },
      INVOICE_CREDIT,
    ]),
  );

  await expect(admin.getRow(INVOICE_CREDIT.endToEndId)).toContainText('Unmatched');
  await admin.checkState('collections-bank-file-report', 'AM04 · Insufficient funds');
  await admin.page.goto(batchUrl);
  await expect(admin.getRow('Paid')).toHaveCount(1);
  await admin.checkState('collections-batch-processed', 'AM04 · Insufficient funds');
});

test('says that a file was already imported', async ({ admin }) => {
  await admin.openPath(BANK_FILES_PATH);
  await importBankFile(admin, buildCamt054([INVOICE_CREDIT]));
  await admin.followLink('Bank files');

  await importBankFile(admin, buildCamt054([INVOICE_CREDIT]));

  await admin.checkState('collections-bank-file-repeated', 'This file was already imported');
});

test('shows the error of a refused file', async ({ admin }) => {
  await admin.openPath(BANK_FILES_PATH);

  await importBankFile(admin, 'date;amount');

  await admin.checkState('collections-bank-file-refused', 'The file is not well-formed XML');
});

test('shows a long report a page at a time', async ({ admin }) => {
  await admin.openPath(BANK_FILES_PATH);
  await importBankFile(admin, buildCamt054(Array.from({ length: PAGE_SIZE + 1 }, () => INVOICE_CREDIT)));

  await admin.pressButton('Show more');

  await expect(admin.getRow(INVOICE_CREDIT.endToEndId)).toHaveCount(PAGE_SIZE + 1);
});

test('loads the page on a retry after a failed request', async ({ admin, page }) => {
  await page.route('**/admin/collections', (route) => route.abort());
  await admin.openPath('/collections');
  await admin.checkState('collections-error', 'This could not be loaded');
  await page.unrouteAll();

  await admin.pressButton('Try again');

  await admin.expectText('Nothing to collect');
});
