import { buildCamt054, buildPain002 } from '@garbi/dev-server/bank/sample-bank-files';
import fc from 'fast-check';
import { sampleValues, SPECIAL_TEXTS } from './malformed-values';
import type { SampleRecords } from './sample-records';

const RANDOM_FILE_COUNT = 20;
const OVERFLOWING_NUMBER = '9'.repeat(30);

const XML_VALUE_PATTERN = /(?<=>)[^<>\s]+(?=<)/g;
const XML_TOKEN_PATTERN = /<(\w+)[^<>]*>[^<>]+<\/\1>|<[^<>]+>/g;
const XML_VALUES = ['&#xD800;', '&entity;', '<![CDATA[\0]]>', '-5.40', '1e999'];
const XML_TOKENS = ['<a><b/></a>', '<!DOCTYPE a>'];

/** Matches the cells below the header. */
const CSV_VALUE_PATTERN = /(?<=\n.*)("[^"]*"|[^,\r\n]+)/g;
const CSV_TOKEN_PATTERN = /"[^"]*"|[^,\r\n]+|\r?\n/g;
const CSV_VALUES = ['', 'a\0b', '=1+1', '1e999', '1e-320', '-0', '2147483648', OVERFLOWING_NUMBER];
const CSV_TOKENS = ['"', '"\n"', ',', ';', '\r', 'sep=\n'];
const CSV_ENCODINGS = ['utf8', 'utf8', 'utf16le', 'latin1'] as const;

function replaceMatches(text: string, pattern: RegExp, replacementsByIndex: Map<number, string>) {
  let matchIndex = 0;
  return text.replace(pattern, (match) => replacementsByIndex.get(matchIndex++) ?? match);
}

/** Returns a copy of `text` for each pair of a match of `pattern` and one of `replacements`. */
function listSingleEdits(text: string, pattern: RegExp, replacements: string[]) {
  const matchIndexes = [...text.match(pattern)!.keys()];
  return matchIndexes.flatMap((index) =>
    replacements.map((replacement) => replaceMatches(text, pattern, new Map([[index, replacement]]))),
  );
}

/** Returns random copies of `text` in which up to three matches of `pattern` are replaced. */
function sampleEdits(text: string, pattern: RegExp, replacements: string[]) {
  const matches = text.match(pattern)!;
  const replacementArbitrary = fc.oneof(
    fc.constantFrom('', '9'.repeat(400), '__proto__', ...SPECIAL_TEXTS),
    fc.constantFrom(...replacements),
    fc.constantFrom(...matches),
    fc.string({ unit: 'binary' }),
  );
  const editArbitrary = fc.tuple(fc.nat(matches.length - 1), replacementArbitrary);
  const editLists = sampleValues(fc.array(editArbitrary, { minLength: 1, maxLength: 3 }), RANDOM_FILE_COUNT);
  return editLists.map((edits) => replaceMatches(text, pattern, new Map(edits)));
}

export function listValidBankFiles({ batch, endToEndId }: SampleRecords) {
  const batchMessageId = batch.messageId;
  return [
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
}

export function listCorruptedBankFiles(validFile: string) {
  return [
    ...listSingleEdits(validFile, XML_VALUE_PATTERN, ['&#0;', OVERFLOWING_NUMBER]),
    ...sampleEdits(validFile, XML_VALUE_PATTERN, XML_VALUES),
    ...sampleEdits(validFile, XML_TOKEN_PATTERN, XML_TOKENS),
  ];
}

export function listCorruptedCsvFiles(validFile: string) {
  return [
    ...listSingleEdits(validFile, CSV_VALUE_PATTERN, CSV_VALUES),
    ...sampleEdits(validFile, CSV_TOKEN_PATTERN, CSV_TOKENS).map((text, index) =>
      Buffer.from(text, CSV_ENCODINGS[index % CSV_ENCODINGS.length]),
    ),
  ];
}
