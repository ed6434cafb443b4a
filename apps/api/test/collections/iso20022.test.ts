import { buildCamt054, buildPain002 } from '@garbi/dev-server/bank/sample-bank-files';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseBankFile } from '../../src/collections/iso20022/parse-bank-file';
import { toSepaText } from '../../src/collections/iso20022/sepa-formats';

const CREDIT = { direction: 'CRDT', amount: '5.40', endToEndId: '00123' } as const;
const CREDIT_XML = buildCamt054([CREDIT]);

describe('toSepaText', () => {
  it.each([
    ['Marcel·lí Puigdomènech', 'Marcel.li Puigdomenech'],
    ['Seán O’Brien', "Sean O'Brien"],
    ['Олена Шевченко', 'Olena Shevchenko'],
    ['王芳', 'WangFang'],
  ])('transliterates %s', (name, expectedText) => {
    expect(toSepaText(name, 70)).toBe(expectedText);
  });

  it('keeps any text within the character set and the length', () => {
    const property = fc.property(fc.string({ unit: 'grapheme', size: 'medium' }), (text) => {
      expect(toSepaText(text, 70)).toMatch(/^[A-Za-z0-9/\-?:().,'+ ]{0,70}$/);
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('parseBankFile', () => {
  it('reads a credit, and keeps a numeric identifier as text', async () => {
    expect(await parseBankFile(CREDIT_XML)).toEqual({
      format: 'camt.054',
      entries: [{ endToEndId: '00123', state: 'confirmed', amount: { value: '5.40', currency: 'EUR' } }],
    });
  });

  it.each([
    ['a byte order mark', `\uFEFF${CREDIT_XML}`],
    ['namespace prefixes', CREDIT_XML.replace(/<(\/?)(?=[A-Z])/g, '<$1ns2:').replace('xmlns', 'xmlns:ns2')],
    ['the status element of earlier versions', CREDIT_XML.replace('<Cd>BOOK</Cd>', 'BOOK')],
  ])('accepts %s', async (_title, xml) => {
    expect(await parseBankFile(xml)).toEqual(await parseBankFile(CREDIT_XML));
  });

  it('accepts empty optional elements', async () => {
    const xml = CREDIT_XML.replace(
      /<NtryDtls>.*<\/NtryDtls>/,
      '<NtryDtls><Btch/><TxDtls><Refs/></TxDtls></NtryDtls>',
    );

    expect((await parseBankFile(xml)).entries).toHaveLength(1);
  });

  it.each([
    ['an entry that is not booked', buildCamt054([{ ...CREDIT, status: 'PDNG' }])],
    [
      'a refund transfer that quotes a debit',
      buildCamt054([{ ...CREDIT, direction: 'DBIT', family: 'ICDT' }]),
    ],
    [
      'the rejection of a file that was uploaded twice',
      buildPain002({ batchMessageId: 'GARBI-1', status: 'RJCT', reasonCode: 'DU01' }),
    ],
  ])('decides nothing from %s', async (_title, xml) => {
    expect((await parseBankFile(xml)).entries).toMatchObject([{ state: null }]);
  });

  it.each([
    ['an empty file', '', /not well-formed XML/],
    ['a CSV file', 'date;amount\n2027-01-11;5,40', /not well-formed XML/],
    ['a truncated file', CREDIT_XML.slice(0, -40), /not well-formed XML/],
    ['a DOCTYPE', CREDIT_XML.replace('<Document', '<!DOCTYPE Document []><Document'), /DOCTYPE/],
    ['another message type', '<Document><BkToCstmrStmt/></Document>', /neither a pain.002/],
    ['an invalid amount', buildCamt054([{ ...CREDIT, amount: '5,40' }]), /Ntry\[0\]\.Amt/],
  ])('refuses %s', async (_title, content, expectedMessage) => {
    await expect(parseBankFile(content)).rejects.toThrow(expectedMessage);
  });
});
