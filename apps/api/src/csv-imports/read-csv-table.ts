import type { ImportColumn } from '@garbi/shared/admin/csv-columns';
import type { RowError } from '@garbi/shared/admin/csv-imports';
import assert from 'node:assert';
import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '../http/api-error';
import { findTableStart, readHeader, type CsvHeader } from './csv-header';
import { iterateWithoutBlocking } from './iterate-without-blocking';
import { decodeFile, parseRecords, type CsvRecord } from './parse-records';

/** No imported number reaches the thousands, so a comma and a point are both decimal separators. */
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

/** Reads the rows below the header of `file`. Throws `invalid_file` when the file as a whole is unusable. */
export async function readCsvTable(file: Buffer, columns: readonly ImportColumn[]): Promise<CsvTable> {
  const text = decodeFile(file);
  const start = findTableStart(text, columns);
  const [headerRecord, ...records] = await parseRecords(text, start);
  assert(headerRecord, 'parseRecords returned no record for the header line');
  const header = readHeader(headerRecord, columns);

  // Files that were pasted together repeat the header.
  const dataRecords = records.filter(({ cells }) => !isDeepStrictEqual(cells, header.cells));
  if (dataRecords.length === 0) throw new ApiError('invalid_file', 'The file has no rows below its header.');

  const fields = header.columns.flatMap((column) => column?.field ?? []);
  const ignoredHeaders = header.cells.filter((cell, index) => cell && !header.columns[index]);
  const table: CsvTable = { rows: [], errors: [], fields, ignoredHeaders };
  for await (const record of iterateWithoutBlocking(dataRecords)) {
    const surplusCell = record.cells.slice(header.cells.length).find(Boolean);
    if (surplusCell) {
      const message = `The row has more cells than the header. Put quotation marks around a value that contains "${start.delimiter}"`;
      table.errors.push({ rowNumber: record.rowNumber, field: null, value: surplusCell, message });
    } else {
      table.rows.push(toCsvRow(record, header));
    }
  }
  return table;
}
