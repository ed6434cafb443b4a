import type { ImportRow, RowError } from '@garbi/shared/admin/csv-imports';
import { randomUUID } from 'node:crypto';
import { splitWords } from '../places/search-words';
import type { ValidRow } from './validate-rows';

type RowValues = ImportRow['values'];

export interface PlannedRow<Values extends RowValues> extends ImportRow {
  /** The identifier of the stored record, or a new one. */
  id: string;
  values: Values;
}

/** What importing a file would do. A preview reports the plan, and an import also applies it. */
export interface ImportPlan {
  rows: ImportRow[];
  errors: RowError[];
  applyChanges: () => Promise<void>;
}

/** Returns a value that is equal for names that differ only in case, accents and punctuation. */
export function getNameKey(name: string): string {
  return splitWords(name).join(' ');
}

/** Compares `row` with its `storedRecord`. A column that the file lacks keeps its stored value. */
export function planRow<Values extends RowValues>(
  row: ValidRow<Values>,
  storedRecord: (NoInfer<Values> & { id: string }) | undefined,
): PlannedRow<Values> {
  const { rowNumber } = row;
  const values = { ...row.values };
  const changedFields: string[] = [];
  if (!storedRecord) return { id: randomUUID(), rowNumber, action: 'create', values, changedFields };

  for (const field in values) {
    if (!(field in row.cells)) values[field] = storedRecord[field];
    if (values[field] !== storedRecord[field]) changedFields.push(field);
  }
  const action = changedFields.length > 0 ? 'update' : 'keep';
  return { id: storedRecord.id, rowNumber, action, values, changedFields };
}

export function isChange({ action }: ImportRow): boolean {
  return action === 'create' || action === 'update';
}

/** Returns the records that `rows` create or update. */
export function listChangedRecords<Values extends RowValues>(
  rows: readonly PlannedRow<Values>[],
): (Values & { id: string })[] {
  return rows.filter(isChange).map(({ id, values }) => ({ id, ...values }));
}
