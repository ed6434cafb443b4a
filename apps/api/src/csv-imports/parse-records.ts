import { CsvError, parse } from 'csv-parse/sync';
import { ApiError } from '../http/api-error';

export interface CsvRecord {
  /** As a spreadsheet numbers it: empty rows count, and line breaks inside a cell do not. */
  rowNumber: number;
  cells: string[];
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

/** Returns the records of `text` that have at least one value. */
export function parseRecords(text: string, delimiter: string): CsvRecord[] {
  const records: CsvRecord[] = [];
  try {
    parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      skip_empty_lines: true,
      trim: true,
      on_record: (cells, counts) => {
        if (cells.some(Boolean)) records.push({ rowNumber: counts.records + counts.empty_lines, cells });
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const rowNumber = Number(error.records) + Number(error.empty_lines) + 1;
    throw new ApiError(
      'invalid_file',
      `Row ${rowNumber} has a misplaced quotation mark. Remove it, or save the file from a spreadsheet.`,
    );
  }
  return records;
}
