import { expect } from 'vitest';
import { Cipher } from '../../src/crypto/cipher';
import { mandates } from '../../src/database/schema';
import { decryptMandateDetails, encryptMandateDetails } from '../../src/mandates/mandate-details';
import { createRider, createStaffClient } from '../support/clients';
import { createBatch, createPendingDebit, downloadBatch } from '../support/collections';
import { it } from '../support/fixtures';
import {
  BRITISH_ACCOUNT,
  enableSepaProvider,
  signMandate,
  startMandate,
  submitMandateForm,
} from '../support/payments';

it.beforeEach(({ server }) => enableSepaProvider(server));

it('asks for the BIC and the address', async ({ server }) => {
  const pagePath = await startMandate(await createRider(server));

  const { text } = await submitMandateForm(server, pagePath, { iban: BRITISH_ACCOUNT.iban });

  expect(text).toContain('banks also need its BIC and the holder’s address');
});

it('marks no field as invalid before the rider has seen it', async ({ server }) => {
  const pagePath = await startMandate(await createRider(server));

  const { text } = await submitMandateForm(server, pagePath, { iban: BRITISH_ACCOUNT.iban }).expect(400);

  expect(text).not.toContain('aria-invalid="true"');
});

it("suggests the IBAN's country, in the rider's language", async ({ server }) => {
  const pagePath = await startMandate(await createRider(server, { language: 'ca' }));

  const { text } = await submitMandateForm(server, pagePath, { iban: BRITISH_ACCOUNT.iban });

  expect(text).toContain('<option value="GB" selected>Regne Unit</option>');
});

it('keeps the typed address as text beside the error of a BIC', async ({ server }) => {
  const pagePath = await startMandate(await createRider(server));

  const { text } = await submitMandateForm(server, pagePath, {
    ...BRITISH_ACCOUNT,
    bic: 'NWBK',
    town: '"><b>London',
  });

  expect(text).toContain('Enter the BIC, which has 8 or 11 characters.');
  expect(text).toContain('value="&quot;&gt;&lt;b&gt;London"');
});

it('writes the BIC and the address into the batch file', async ({ server }) => {
  const admin = await createStaffClient(server);
  const { rider } = await createPendingDebit(server);
  await signMandate(server, rider, BRITISH_ACCOUNT);

  const xml = await downloadBatch(admin, (await createBatch(admin)).id);

  expect(xml).toContain('<BICFI>NWBKGB2L</BICFI>');
  expect(xml.replace(/>\s+</g, '><')).toContain(
    '<PstlAdr><PstCd>NW1 6XE</PstCd><TwnNm>London</TwnNm><Ctry>GB</Ctry><AdrLine>12 Baker Street</AdrLine></PstlAdr>',
  );
});

it('collects a stored mandate that has no address', async ({ server }) => {
  const admin = await createStaffClient(server);
  await createPendingDebit(server);
  const cipher = server.app.get(Cipher);
  const [mandate] = await server.database.select().from(mandates);
  const details = { ...decryptMandateDetails(cipher, mandate!.encryptedDetails), iban: BRITISH_ACCOUNT.iban };
  await server.database.update(mandates).set(encryptMandateDetails(cipher, details));

  const xml = await downloadBatch(admin, (await createBatch(admin)).id);

  expect(xml).toContain(BRITISH_ACCOUNT.iban);
  expect(xml).not.toContain('PstlAdr');
});
