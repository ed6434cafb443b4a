import type { ImportColumn } from '@garbi/shared/admin/csv-columns';
import { ApiError } from '../http/api-error';
import { isConnectingWord, splitWords } from '../places/search-words';
import type { CsvRecord, TableStart } from './parse-records';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_BYTES = 8192;
const HEADER_SEARCH_LINE_COUNT = 20;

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

function createHeaderError(messageStart: string, columns: readonly ImportColumn[]): ApiError {
  return new ApiError(
    'invalid_file',
    `${messageStart} ${columns.map(({ header }) => `"${header}"`).join(', ')}.`,
  );
}

/** Finds the line and the delimiter that give the most headers of `columns`. Any line above is a title. */
export function findTableStart(file: Buffer, columns: readonly ImportColumn[]): TableStart {
  const text = file.toString('utf8', 0, HEADER_SEARCH_BYTES);
  const lines = [...text.matchAll(/[^\r\n]*(\r\n?|\n|$)/g)];
  const candidates = lines.slice(0, HEADER_SEARCH_LINE_COUNT).flatMap((line, lineIndex) =>
    DELIMITERS.map((delimiter) => ({
      start: {
        delimiter,
        byteOffset: Buffer.byteLength(text.slice(0, line.index)),
        precedingRowCount: lineIndex,
      },
      matchCount: matchColumns(line[0].split(delimiter), columns).filter(Boolean).length,
    })),
  );

  const [bestCandidate] = candidates.sort((first, second) => second.matchCount - first.matchCount);
  if (bestCandidate && bestCandidate.matchCount > 0) return bestCandidate.start;
  const requiredColumns = columns.filter((column) => !column.isOptional);
  throw createHeaderError('The file has no header row. Add one with the columns', requiredColumns);
}

/** `record` must name each required one of `columns`, and none twice. */
export function readHeader(record: CsvRecord, columns: readonly ImportColumn[]): CsvHeader {
  const matchedColumns = matchColumns(record.cells, columns);

  const missingColumns = columns.filter((column) => !column.isOptional && !matchedColumns.includes(column));
  if (missingColumns.length > 0) {
    throw createHeaderError(`The header in row ${record.rowNumber} has no column for`, missingColumns);
  }

  const repeatedColumns = columns.filter(
    (column) => matchedColumns.indexOf(column) !== matchedColumns.lastIndexOf(column),
  );
  if (repeatedColumns.length > 0) {
    throw createHeaderError(`The header in row ${record.rowNumber} has several columns for`, repeatedColumns);
  }
  return { ...record, columns: matchedColumns };
}
