import { STAFF_SESSION_COOKIE } from '@garbi/shared/admin/session';
import fc from 'fast-check';
import type { InjectOptions } from 'fastify';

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
