import type { CsvFormat } from '@garbi/shared/admin/csv-exports';
import { buffer } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { createCsvFile } from '../../src/csv-exports/create-csv-file';

async function writeRows(rows: Iterable<{ name: string; total: number }>, format: CsvFormat = 'standard') {
  const file = createCsvFile({ fileName: 'test.csv', format, columns: ['name', 'total'], rows });
  return String(await buffer(file.getStream()));
}

it('writes a byte order mark and the header when there are no rows', async () => {
  expect(await writeRows([])).toBe('\uFEFFname,total\n');
});

it('writes semicolons and decimal commas in the Spanish format', async () => {
  expect(await writeRows([{ name: 'Pl. Nova', total: 6.6 }], 'spanish')).toContain('\nPl. Nova;6,6\n');
});

it.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', '\t=1+1'])('writes %j as text', async (name) => {
  expect(await writeRows([{ name, total: 0 }])).toContain(`\n'${name},`);
});

it('leaves a negative amount a number', async () => {
  expect(await writeRows([{ name: 'Refund', total: -1.5 }], 'spanish')).toContain(';-1,5\n');
});

it('fails the stream when reading a row fails', async () => {
  function* generateRows() {
    yield { name: 'First', total: 1 };
    throw new Error('Connection lost');
  }

  await expect(writeRows(generateRows())).rejects.toThrow('Connection lost');
});
