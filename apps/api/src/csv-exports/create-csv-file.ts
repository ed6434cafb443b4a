import type { CsvFormat } from '@garbi/shared/admin/csv-exports';
import { StreamableFile } from '@nestjs/common';
import { stringify } from 'csv-stringify';
import { pipeline, Readable } from 'node:stream';

const SEPARATORS: Record<CsvFormat, { delimiter: string; decimalSeparator: string }> = {
  standard: { delimiter: ',', decimalSeparator: '.' },
  spanish: { delimiter: ';', decimalSeparator: ',' },
};

export type ExportRow<Columns extends readonly string[]> = Record<Columns[number], string | number | null>;

interface CsvFileOptions {
  fileName: string;
  format: CsvFormat;
  columns: readonly string[];
  rows: Iterable<ExportRow<string[]>> | AsyncIterable<ExportRow<string[]>>;
}

/** Returns a download that reads `rows` as fast as the client receives them. No cell can run as a formula. */
export function createCsvFile(options: CsvFileOptions): StreamableFile {
  const { delimiter, decimalSeparator } = SEPARATORS[options.format];
  const stringifier = stringify({
    columns: options.columns,
    header: true,
    delimiter,
    // Without a byte order mark, Excel does not read the file as UTF-8.
    bom: true,
    escape_formulas: true,
    cast: { number: (value) => String(value).replace('.', decimalSeparator) },
  });

  // An error destroys `stringifier`, upon which Fastify logs it and aborts the response.
  pipeline(Readable.from(options.rows), stringifier, () => {});
  return new StreamableFile(stringifier, {
    type: 'text/csv; charset=utf-8',
    disposition: `attachment; filename="${options.fileName}"`,
  });
}
