import type { ImportColumn } from '@garbi/shared/admin/csv-columns';
import { ApiError } from '../http/api-error';
import { isConnectingWord, splitWords } from '../places/search-words';
import type { CsvRecord } from './parse-records';

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_LENGTH = 8192;
const MAX_TITLE_ROW_COUNT = 20;

export interface CsvHeader extends CsvRecord {
  /** The column of each cell, or `undefined` for a cell that the import ignores. */
  columns: (ImportColumn | undefined)[];
}

function normalizeHeader(text: string): string {
  return splitWords(text)
    .filter((word) => !isConnectingWord(word))
    .join('');
}

function matchColumns(cells: readonly string[], columns: readonly ImportColumn[]): CsvHeader['columns'] {
  const columnsByHeader = new Map(
    columns.flatMap((column) =>
      [column.header, column.label, ...column.aliases].map(
        (header) => [normalizeHeader(header), column] as const,
      ),
    ),
  );
  return cells.map((cell) => columnsByHeader.get(normalizeHeader(cell)));
}

function findBestMatch<T extends Pick<CsvHeader, 'columns'>>(candidates: readonly T[]): T | undefined {
  const countMatches = (candidate: T): number => candidate.columns.filter(Boolean).length;
  return candidates
    .filter((candidate) => countMatches(candidate) > 0)
    .sort((first, second) => countMatches(second) - countMatches(first))[0];
}

/** Returns the delimiter that splits a line near the start of `text` into the most headers of `columns`. */
export function findDelimiter(text: string, columns: readonly ImportColumn[]): string {
  const lines = text.slice(0, DELIMITER_SAMPLE_LENGTH).split(/[\r\n]+/, MAX_TITLE_ROW_COUNT + 1);
  const candidates = DELIMITERS.flatMap((delimiter) =>
    lines.map((line) => ({ delimiter, columns: matchColumns(line.split(delimiter), columns) })),
  );
  return findBestMatch(candidates)?.delimiter ?? ',';
}

function listHeaders(columns: readonly ImportColumn[]): string {
  return columns.map(({ header }) => `"${header}"`).join(', ');
}

/** Returns the record that names the most of `columns`. It must name each required column, and none twice. */
export function findHeader(records: readonly CsvRecord[], columns: readonly ImportColumn[]): CsvHeader {
  const requiredColumns = columns.filter((column) => !column.isOptional);
  const header = findBestMatch(
    records
      .slice(0, MAX_TITLE_ROW_COUNT + 1)
      .map((record) => ({ ...record, columns: matchColumns(record.cells, columns) })),
  );
  if (!header) {
    const message = `The file has no header row. Add one with the columns ${listHeaders(requiredColumns)}.`;
    throw new ApiError('invalid_file', message);
  }

  const missingColumns = requiredColumns.filter((column) => !header.columns.includes(column));
  if (missingColumns.length > 0) {
    const message = `The header in row ${header.rowNumber} has no column for ${listHeaders(missingColumns)}.`;
    throw new ApiError('invalid_file', message);
  }

  const repeatedColumns = columns.filter(
    (column) => header.columns.indexOf(column) !== header.columns.lastIndexOf(column),
  );
  if (repeatedColumns.length > 0) {
    const message = `The header in row ${header.rowNumber} has several columns for ${listHeaders(repeatedColumns)}.`;
    throw new ApiError('invalid_file', message);
  }
  return header;
}
