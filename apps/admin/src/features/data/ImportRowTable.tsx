import { IMPORT_COLUMNS, type ImportColumn } from '@garbi/shared/admin/csv-columns';
import type { ImportKind, ImportReport, ImportRow, RowAction } from '@garbi/shared/admin/csv-imports';
import type { ReactNode } from 'react';
import { Badge, type BadgeProps } from '../../ui/Badge';
import { Table, type Column } from '../../ui/Table';
import styles from './import-tables.module.css';

const ACTION_BADGES: Record<RowAction, BadgeProps> = {
  create: { label: 'New', tone: 'success' },
  update: { label: 'Changed', tone: 'info' },
  keep: { label: 'Unchanged', tone: 'neutral' },
  skip: { label: 'Skipped', tone: 'warning' },
};

function renderValue({ action, values, changedFields }: ImportRow, field: string): ReactNode {
  if (!changedFields.includes(field)) return values[field];
  return (
    <mark className={styles.highlight} data-tone={ACTION_BADGES[action].tone}>
      {values[field] === '' ? 'Empty' : values[field]}
    </mark>
  );
}

function toTableColumn({ field, label }: ImportColumn): Column<ImportRow> {
  return { header: label, renderCell: (row) => renderValue(row, field) };
}

export function ImportRowTable({ kind, report }: { kind: ImportKind; report: ImportReport }): ReactNode {
  const fileColumns = IMPORT_COLUMNS[kind].filter(({ field }) => report.fields.includes(field));

  return (
    <Table
      label="Rows of the file"
      items={report.rows.map((row) => ({ ...row, id: row.rowNumber }))}
      columns={[
        { header: 'Row', renderCell: ({ rowNumber }) => rowNumber },
        { header: 'Result', renderCell: ({ action }) => <Badge {...ACTION_BADGES[action]} /> },
        ...fileColumns.map(toTableColumn),
      ]}
    />
  );
}
