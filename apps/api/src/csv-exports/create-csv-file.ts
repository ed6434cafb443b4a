import type { CsvFormat } from '@garbi/shared/admin/csv-exports';
import { StreamableFile } from '@nestjs/common';
import { stringify, type Options } from 'csv-stringify/sync';
import { Readable } from 'node:stream';

const SEPARATORS: Record<CsvFormat, { delimiter: string; decimalSeparator: string }> = {
  standard: { delimiter: ',', decimalSeparator: '.' },
  spanish: { delimiter: ';', decimalSeparator: ',' },
};

export type ExportRow<Columns extends readonly string[]> = Record<Columns[number], string | number | null>;

interface CsvFileOptions {
  fileName: string;
  format: CsvFormat;
  columns: readonly string[];
  /** Each batch is one chunk of the response. A chunk for each row would cost a call to the compressor for each row. */
  rowBatches: Iterable<ExportRow<string[]>[]> | AsyncIterable<ExportRow<string[]>[]>;
}

async function* generateChunks({ format, columns, rowBatches }: CsvFileOptions): AsyncGenerator<string> {
  const { delimiter, decimalSeparator } = SEPARATORS[format];
  const options: Options = {
    columns,
    delimiter,
    escape_formulas: true,
    cast: { number: (value) => String(value).replace('.', decimalSeparator) },
  };

  // Without a byte order mark, Excel does not read the file as UTF-8.
  yield stringify([], { ...options, header: true, bom: true });
  for await (const rows of rowBatches) yield stringify(rows, options);
}

/** Returns a download that reads `rowBatches` as fast as the client receives them. No cell can run as a formula. */
export function createCsvFile(options: CsvFileOptions): StreamableFile {
  return new StreamableFile(Readable.from(generateChunks(options), { objectMode: false }), {
    type: 'text/csv; charset=utf-8',
    disposition: `attachment; filename="${options.fileName}"`,
  });
}
