import { buildCamt054, buildPain002 } from '@garbi/dev-server/bank/sample-bank-files';
import { MAX_BANK_FILE_ENTRY_COUNT } from '@garbi/shared/admin/collections';
import { expect, it } from 'vitest';
import { BankFileContent } from '../../src/collections/bank-file-content';
import { parseBankFile } from '../../src/collections/iso20022/parse-bank-file';

const CREDIT = { direction: 'CRDT', amount: '5.40', endToEndId: '00123' } as const;
const CREDIT_XML = buildCamt054([CREDIT]);

async function parseText(xml: string) {
  const content = await BankFileContent.compressChunks([Buffer.from(xml)]);
  return parseBankFile(content.readChunks());
}

it('reads a credit as a confirmed payment', async () => {
  expect(await parseText(CREDIT_XML)).toEqual({
    format: 'camt.054',
    entries: [{ endToEndId: '00123', state: 'confirmed', amount: { value: '5.40', currency: 'EUR' } }],
  });
});

it.each([
  ['a byte order mark', `\uFEFF${CREDIT_XML}`],
  ['namespace prefixes', CREDIT_XML.replace(/<(\/?)(?=[A-Z])/g, '<$1ns2:').replace('xmlns', 'xmlns:ns2')],
  ['a CDATA section', CREDIT_XML.replace('00123', '<![CDATA[00123]]>')],
  ['a character reference', CREDIT_XML.replace('00123', '00&#49;23')],
  ['white space around a value', CREDIT_XML.replace('5.40', '\n  5.40\n')],
  [
    'a repeated element that it does not read',
    CREDIT_XML.replace('</Refs>', '</Refs><RmtInf><Ustrd>A</Ustrd><Ustrd>B</Ustrd></RmtInf>'),
  ],
  ['the status element of earlier versions', CREDIT_XML.replace('<Cd>BOOK</Cd>', 'BOOK')],
])('accepts %s', async (_title, xml) => {
  expect(await parseText(xml)).toEqual(await parseText(CREDIT_XML));
});

it('reads every entry of a file that spans several chunks', async () => {
  const credits = Array.from({ length: 200 }, (_, index) => ({
    ...CREDIT,
    endToEndId: `${'€'.repeat(100)}${index}`,
  }));

  const { entries } = await parseText(buildCamt054(credits));

  expect(entries).toMatchObject(credits.map(({ endToEndId }) => ({ endToEndId })));
});

it('accepts empty optional elements', async () => {
  const xml = CREDIT_XML.replace(
    /<NtryDtls>.*<\/NtryDtls>/,
    '<NtryDtls><Btch/><TxDtls><Refs/></TxDtls></NtryDtls>',
  );

  expect((await parseText(xml)).entries).toHaveLength(1);
});

it.each([
  ['an entry that is not booked', buildCamt054([{ ...CREDIT, status: 'PDNG' }])],
  ['a refund transfer that quotes a debit', buildCamt054([{ ...CREDIT, direction: 'DBIT', family: 'ICDT' }])],
  [
    'the rejection of a file that was uploaded twice',
    buildPain002({ batchMessageId: 'GARBI-1', status: 'RJCT', reasonCode: 'DU01' }),
  ],
])('decides nothing from %s', async (_title, xml) => {
  expect((await parseText(xml)).entries).toMatchObject([{ state: null }]);
});

it.each([
  ['an empty file', '', /not well-formed XML/],
  ['a CSV file', 'date;amount\n2027-01-11;5,40', /not well-formed XML/],
  ['a truncated file', CREDIT_XML.slice(0, -40), /not well-formed XML/],
  ['a DOCTYPE', CREDIT_XML.replace('<Document', '<!DOCTYPE Document []><Document'), /DOCTYPE/],
  ['another message type', '<Document><BkToCstmrStmt/></Document>', /neither a pain.002/],
  ['an invalid amount', buildCamt054([CREDIT, { ...CREDIT, amount: '5,40' }]), /Ntfctn\[0\]\.Ntry\[1\]\.Amt/],
  ['two amounts in one entry', CREDIT_XML.replace(/<Amt.*<\/Amt>/, '$&$&'), /Ntry\[0\]\.Amt/],
  ['two documents in one file', CREDIT_XML.replace(/<Document.*/s, '$&$&'), /not well-formed XML/],
  ['elements nested too deeply', '<Document>'.repeat(101), /more than 100 levels/],
  [
    'too many different elements',
    `<Document>${Array.from({ length: 5001 }, (_, index) => `<A${index}/>`).join('')}</Document>`,
    /more than 5,000 different elements/,
  ],
  ['text that is too long', `<Document>${'a'.repeat(100_001)}</Document>`, /more than 100,000 characters/],
])('refuses %s', async (_title, content, expectedMessage) => {
  await expect(parseText(content)).rejects.toThrow(expectedMessage);
});

it('refuses a file with more entries than the limit', async () => {
  const xml = CREDIT_XML.replace('<TxDtls>', `${'<TxDtls/>'.repeat(MAX_BANK_FILE_ENTRY_COUNT)}<TxDtls>`);

  await expect(parseText(xml)).rejects.toThrow('more than 100,000 payments');
});
