import type { RowError } from '@garbi/shared/admin/csv-imports';
import type { z } from 'zod';
import { iterateWithoutBlocking } from '../event-loop/iterate-without-blocking';
import type { CsvRow } from './read-csv-table';

type RowCells = Pick<CsvRow, 'rowNumber' | 'cells'>;

export interface ValidRow<Values> extends RowCells {
  values: Values;
}

export function createRowError(row: RowCells, field: string, message: string): RowError {
  return { rowNumber: row.rowNumber, field, value: row.cells[field] ?? '', message };
}

/** Replaces zod's default messages. A message that the schema sets takes precedence. */
function describeIssue(issue: z.core.$ZodRawIssue): string {
  return issue.code === 'too_big' ? `Enter at most ${issue.maximum} characters` : 'Enter a value';
}

interface RowRules<Values> {
  schema: z.ZodType<Values>;
  /** Returns the identity of the record that a row describes. A file may describe each record once. */
  getKey: (values: Values) => string;
  /** The field at which a repeated record is reported. */
  keyField: keyof Values & string;
}

export async function validateRows<Values>(
  rows: readonly CsvRow[],
  { schema, getKey, keyField }: RowRules<Values>,
): Promise<{ validRows: ValidRow<Values>[]; errors: RowError[] }> {
  const validRowsByKey = new Map<string, ValidRow<Values>>();
  const errors: RowError[] = [];

  for await (const row of iterateWithoutBlocking(rows)) {
    const result = schema.safeParse(row.input, { error: describeIssue });
    if (!result.success) {
      errors.push(
        ...result.error.issues.map(({ path, message }) => createRowError(row, String(path[0]), message)),
      );
      continue;
    }

    const key = getKey(result.data);
    const earlierRow = validRowsByKey.get(key);
    if (earlierRow) {
      const message = `Row ${earlierRow.rowNumber} has the same record. Remove one of the two`;
      errors.push(createRowError(row, keyField, message));
      continue;
    }
    validRowsByKey.set(key, { rowNumber: row.rowNumber, cells: row.cells, values: result.data });
  }
  return { validRows: [...validRowsByKey.values()], errors };
}
