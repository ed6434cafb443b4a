import type { CsvFormat } from '@garbi/shared/admin/csv-exports';
import { buffer } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { createCsvFile } from '../../src/csv-exports/create-csv-file';

async function writeBatches(
  rowBatches: Iterable<{ name: string; total: number }[]>,
  format: CsvFormat = 'standard',
) {
  const file = createCsvFile({ fileName: 'test.csv', format, columns: ['name', 'total'], rowBatches });
  return String(await buffer(file.getStream()));
}

it('writes a byte order mark and the header when there are no rows', async () => {
  expect(await writeBatches([])).toBe('\uFEFFname,total\n');
});

it('writes semicolons and decimal commas in the Spanish format', async () => {
  expect(await writeBatches([[{ name: 'Pl. Nova', total: 6.6 }]], 'spanish')).toContain('\nPl. Nova;6,6\n');
});

it.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', '\t=1+1'])('writes %j as text', async (name) => {
  expect(await writeBatches([[{ name, total: 0 }]])).toContain(`\n'${name},`);
});

it('leaves a negative amount a number', async () => {
  expect(await writeBatches([[{ name: 'Refund', total: -1.5 }]], 'spanish')).toContain(';-1,5\n');
});

it('fails the stream when reading a batch fails', async () => {
  function* generateBatches() {
    yield [{ name: 'First', total: 1 }];
    throw new Error('Connection lost');
  }

  await expect(writeBatches(generateBatches())).rejects.toThrow('Connection lost');
});
