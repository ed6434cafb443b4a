import { CsvError, parse, type Info } from 'csv-parse';
import { Readable } from 'node:stream';
import { iterateWithoutBlocking } from '../event-loop/iterate-without-blocking';
import { ApiError } from '../http/api-error';

const CHUNK_SIZE_BYTES = 4096;

export interface CsvRecord {
  /** As a spreadsheet numbers it: empty rows count, and line breaks inside a cell do not. */
  rowNumber: number;
  cells: string[];
}

/** Where the header of a file is, and how its cells are separated. */
export interface TableStart {
  delimiter: string;
  byteOffset: number;
  precedingRowCount: number;
}

function* splitIntoChunks(bytes: Buffer): Generator<Buffer> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
    yield bytes.subarray(offset, offset + CHUNK_SIZE_BYTES);
  }
}

/** A spreadsheet with a formatted column saves up to a million empty rows, which would take seconds to parse. */
function removeTrailingEmptyRows(bytes: Buffer, delimiter: string): Buffer {
  const emptyRowBytes = new Set(Buffer.from(`${delimiter} \r\n`));
  const lastValueIndex = bytes.findLastIndex((byte) => !emptyRowBytes.has(byte));
  const lineEndIndex = bytes.indexOf('\n', lastValueIndex);
  return lineEndIndex === -1 ? bytes : bytes.subarray(0, lineEndIndex);
}

function streamRecords(bytes: Buffer, delimiter: string): AsyncIterable<{ record: string[]; info: Info }> {
  const parser = parse({
    bom: true,
    delimiter,
    info: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    skip_empty_lines: true,
    trim: true,
  });
  return Readable.from(iterateWithoutBlocking(splitIntoChunks(bytes))).pipe(parser);
}

/** Yields the records of `file` from `start` that have at least one value. */
export async function* parseRecords(file: Buffer, start: TableStart): AsyncGenerator<CsvRecord, void> {
  const { delimiter, byteOffset, precedingRowCount } = start;
  const table = removeTrailingEmptyRows(file.subarray(byteOffset), delimiter);
  try {
    for await (const { record: cells, info } of streamRecords(table, delimiter)) {
      if (cells.some(Boolean))
        yield { rowNumber: precedingRowCount + info.records + info.empty_lines, cells };
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const rowNumber = precedingRowCount + Number(error.records) + Number(error.empty_lines) + 1;
    throw new ApiError(
      'invalid_file',
      `Row ${rowNumber} has a misplaced quotation mark. Remove it, or save the file from a spreadsheet.`,
    );
  }
}
