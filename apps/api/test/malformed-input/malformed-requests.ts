import { buildCamt054, buildPain002 } from '@garbi/dev-server/bank/sample-bank-files';
import { STAFF_SESSION_COOKIE } from '@garbi/shared/admin/session';
import fc from 'fast-check';
import type { InjectOptions } from 'fastify';
import { createCorruptedTextArbitrary } from './malformed-values';
import type { SampleRecords } from './sample-records';

function createBody(contentType: string, payload: string | Buffer): InjectOptions {
  return { headers: { 'content-type': contentType }, payload };
}

export const MALFORMED_BODIES = [
  ...[
    '',
    '{',
    'null',
    '[]',
    '"text"',
    '1e999',
    '{"__proto__":{}}',
    '['.repeat(20_000) + ']'.repeat(20_000),
  ].map((json) => createBody('application/json', json)),
  createBody('application/json', JSON.stringify({ padding: 'x'.repeat(100_000) })),
  createBody('application/json; charset=utf-16', Buffer.from([0xff, 0xfe, 0x7b, 0x00])),
  createBody('application/x-www-form-urlencoded', 'iban[a]=%&body=%00&email=a&email=b'),
  createBody('multipart/form-data', '--'),
  createBody('text/csv', 'name\n\0'),
  createBody('text/plain', 'text'),
  createBody(';/', '{}'),
];

const HEADER_NAMES = [
  'accept',
  'accept-encoding',
  'accept-language',
  'content-encoding',
  'host',
  'if-none-match',
  'range',
  'user-agent',
  'x-forwarded-for',
];
/** A malformed value of one of these ends the request before its handler runs. */
const DECISIVE_HEADER_NAMES = ['authorization', 'content-length', 'content-type', 'cookie', 'origin'];

const headerValueArbitrary = fc.oneof(
  fc.constantFrom(
    '',
    '*;q=',
    '-1',
    '__proto__',
    'Bearer %',
    `${STAFF_SESSION_COOKIE}=%00%`,
    'ÿ'.repeat(5000),
  ),
  fc.string(),
);

export const malformedHeadersArbitrary = fc.oneof(
  fc.dictionary(fc.constantFrom(...HEADER_NAMES), headerValueArbitrary, { minKeys: 4 }),
  fc.dictionary(fc.constantFrom(...DECISIVE_HEADER_NAMES), headerValueArbitrary, { minKeys: 1, maxKeys: 1 }),
);

const XML_TEXT_PATTERN = /(?<=>)[^<>\s]+(?=<)/g;
const XML_TOKEN_PATTERN = /<(\w+)[^<>]*>[^<>]+<\/\1>|<[^<>]+>/g;
const XML_REPLACEMENTS = [
  '&#0;',
  '&#xD800;',
  '&entity;',
  '<![CDATA[\0]]>',
  '<a><b/></a>',
  '<!DOCTYPE a>',
  '-5.40',
  '1e999',
];

export function createBankFileArbitrary({ batch, endToEndId }: SampleRecords) {
  const batchMessageId = batch.messageId;
  const validFiles = [
    buildPain002({
      batchMessageId,
      status: 'PART',
      transactions: [{ endToEndId, status: 'RJCT', reasonCode: 'AM04' }],
    }),
    buildCamt054([
      { direction: 'CRDT', amount: '10.80', batchMessageId },
      { direction: 'DBIT', amount: '5.40', endToEndId, reasonCode: 'MD06' },
    ]),
  ];
  return fc.oneof(
    ...validFiles.flatMap((file) =>
      [XML_TEXT_PATTERN, XML_TOKEN_PATTERN].map((pattern) =>
        createCorruptedTextArbitrary(file, pattern, XML_REPLACEMENTS),
      ),
    ),
  );
}

const CSV_TOKEN_PATTERN = /"[^"]*"|[^,\r\n]+|\r?\n/g;
const CSV_REPLACEMENTS = [
  '"',
  '"\n"',
  ',',
  ';',
  '\r',
  'sep=\n',
  '=1+1',
  '1e999',
  '1e-320',
  '-0',
  '2147483648',
];

export function createCsvFileArbitrary(validFile: string) {
  const [header, row] = validFile.split('\n');
  const textArbitrary = fc.oneof(
    createCorruptedTextArbitrary(validFile, CSV_TOKEN_PATTERN, CSV_REPLACEMENTS),
    createCorruptedTextArbitrary(row!, CSV_TOKEN_PATTERN, CSV_REPLACEMENTS).map(
      (text) => `${header}\n${text}`,
    ),
  );
  const encodingArbitrary = fc.constantFrom('utf8', 'utf8', 'utf8', 'utf16le', 'latin1');
  return fc.tuple(textArbitrary, encodingArbitrary).map(([text, encoding]) => Buffer.from(text, encoding));
}
