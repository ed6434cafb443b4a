import { CsvError, parse } from 'csv-parse';
import { pipeline } from 'node:stream/promises';
import { ApiError } from '../http/api-error';
import { iterateWithoutBlocking } from './iterate-without-blocking';

const CHUNK_SIZE_BYTES = 16 * 1024;

export interface CsvRecord {
  /** As a spreadsheet numbers it: empty rows count, and line breaks inside a cell do not. */
  rowNumber: number;
  cells: string[];
}

/** Where the header of a file is, and how its cells are separated. */
export interface TableStart {
  delimiter: string;
  textOffset: number;
  precedingRowCount: number;
}

export function decodeFile(file: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(file);
  } catch {
    throw new ApiError(
      'invalid_file',
      'The file is not UTF-8 text. In your spreadsheet, choose Save As and the format "CSV UTF-8".',
    );
  }
}

function* splitIntoChunks(bytes: Buffer): Generator<Buffer> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
    yield bytes.subarray(offset, offset + CHUNK_SIZE_BYTES);
  }
}

/** Returns the records of `text` from `start` that have at least one value. */
export async function parseRecords(text: string, start: TableStart): Promise<CsvRecord[]> {
  const { delimiter, textOffset, precedingRowCount } = start;
  const records: CsvRecord[] = [];
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    skip_empty_lines: true,
    trim: true,
    on_record: (cells, counts) => {
      const rowNumber = precedingRowCount + counts.records + counts.empty_lines;
      if (cells.some(Boolean)) records.push({ rowNumber, cells });
      return null;
    },
  });

  try {
    await pipeline(iterateWithoutBlocking(splitIntoChunks(Buffer.from(text.slice(textOffset)))), parser);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const rowNumber = precedingRowCount + Number(error.records) + Number(error.empty_lines) + 1;
    throw new ApiError(
      'invalid_file',
      `Row ${rowNumber} has a misplaced quotation mark. Remove it, or save the file from a spreadsheet.`,
    );
  }
  return records;
}
