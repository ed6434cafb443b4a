import { IMPORT_COLUMNS, type ImportColumn } from '@garbi/shared/admin/csv-columns';
import { MAX_IMPORT_ROW_COUNTS, type ImportKind, type RowError } from '@garbi/shared/admin/csv-imports';
import assert from 'node:assert';
import { isUtf8 } from 'node:buffer';
import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '../http/api-error';
import { findTableStart, readHeader, type CsvHeader } from './csv-header';
import { parseRecords, type CsvRecord } from './parse-records';

/** No imported number is above 1000, so a comma and a point are both decimal separators. */
const NUMBER_PATTERN = /^[+-]?\d+([.,]\d+)?(e[+-]?\d+)?$/i;

export interface CsvRow {
  rowNumber: number;
  /** The text of each column that the file has, by `ImportColumn.field`. */
  cells: Record<string, string>;
  /** The cells that are not empty, with numbers parsed. */
  input: Record<string, string | number>;
}

export interface CsvTable {
  rows: CsvRow[];
  errors: RowError[];
  fields: string[];
  ignoredHeaders: string[];
}

function parseCell(cell: string, column: ImportColumn): string | number {
  const isNumber = typeof column.example === 'number' && NUMBER_PATTERN.test(cell);
  return isNumber ? Number(cell.replace(',', '.')) : cell;
}

function toCsvRow(record: CsvRecord, header: CsvHeader): CsvRow {
  const row: CsvRow = { rowNumber: record.rowNumber, cells: {}, input: {} };
  header.columns.forEach((column, index) => {
    if (!column) return;
    const cell = (record.cells[index] ?? '').replace(/\r\n?/g, '\n').normalize('NFC').trim();
    row.cells[column.field] = cell;
    if (cell) row.input[column.field] = parseCell(cell, column);
  });
  return row;
}

function findSurplusCellError(record: CsvRecord, header: CsvHeader, delimiter: string): RowError | undefined {
  const surplusCell = record.cells.slice(header.cells.length).find(Boolean);
  if (!surplusCell) return undefined;
  const message = `The row has more cells than the header. Put quotation marks around a value that contains "${delimiter}"`;
  return { rowNumber: record.rowNumber, field: null, value: surplusCell, message };
}

function assertUtf8(file: Buffer): void {
  if (isUtf8(file)) return;
  throw new ApiError(
    'invalid_file',
    'The file is not UTF-8 text. In your spreadsheet, choose Save As and the format "CSV UTF-8".',
  );
}

function assertRowLimit(rowCount: number, maxRowCount: number): void {
  if (rowCount <= maxRowCount) return;
  throw new ApiError(
    'invalid_file',
    `The file has more than ${maxRowCount.toLocaleString('en')} rows, which is the limit for one import.`,
  );
}

/** Reads the rows below the header of `file`. Throws `invalid_file` when the file as a whole is unusable. */
export async function readCsvTable(file: Buffer, kind: ImportKind): Promise<CsvTable> {
  assertUtf8(file);
  const start = findTableStart(file, IMPORT_COLUMNS[kind]);
  const records = parseRecords(file, start);
  const { value: headerRecord } = await records.next();
  assert(headerRecord, 'parseRecords yielded no record for the header line');
  const header = readHeader(headerRecord, IMPORT_COLUMNS[kind]);

  const rows: CsvRow[] = [];
  const errors: RowError[] = [];
  for await (const record of records) {
    // Files that were pasted together repeat the header.
    if (isDeepStrictEqual(record.cells, header.cells)) continue;
    const error = findSurplusCellError(record, header, start.delimiter);
    if (error) errors.push(error);
    else rows.push(toCsvRow(record, header));
    assertRowLimit(rows.length + errors.length, MAX_IMPORT_ROW_COUNTS[kind]);
  }
  if (rows.length + errors.length === 0) {
    throw new ApiError('invalid_file', 'The file has no rows below its header.');
  }

  const fields = header.columns.flatMap((column) => column?.field ?? []);
  const ignoredHeaders = header.cells.filter((cell, index) => cell && !header.columns[index]);
  return { rows, errors, fields, ignoredHeaders };
}
