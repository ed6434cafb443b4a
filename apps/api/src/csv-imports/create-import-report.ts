import { ROW_ACTIONS, type ImportReport } from '@garbi/shared/admin/csv-imports';
import type { ImportPlan } from './import-plan';
import type { CsvTable } from './read-csv-table';

const MAX_LISTED_ITEM_COUNT = 100;
const MAX_QUOTED_TEXT_LENGTH = 80;

function truncateText(text: string): string {
  return text.length > MAX_QUOTED_TEXT_LENGTH ? `${text.slice(0, MAX_QUOTED_TEXT_LENGTH)}…` : text;
}

export function createImportReport(table: CsvTable, plan: ImportPlan): ImportReport {
  const errors = [...table.errors, ...plan.errors].sort(
    (first, second) => first.rowNumber - second.rowNumber,
  );
  const rowCounts = { create: 0, update: 0, keep: 0, skip: 0 };
  for (const { action } of plan.rows) rowCounts[action] += 1;

  return {
    rowCounts,
    rows: ROW_ACTIONS.flatMap((action) => plan.rows.filter((row) => row.action === action))
      .slice(0, MAX_LISTED_ITEM_COUNT)
      .map(({ rowNumber, action, values, changedFields }) => ({ rowNumber, action, values, changedFields })),
    errorCount: errors.length,
    errors: errors
      .slice(0, MAX_LISTED_ITEM_COUNT)
      .map((error) => ({ ...error, value: truncateText(error.value) })),
    fields: table.fields,
    ignoredHeaders: table.ignoredHeaders.slice(0, MAX_LISTED_ITEM_COUNT).map(truncateText),
  };
}
