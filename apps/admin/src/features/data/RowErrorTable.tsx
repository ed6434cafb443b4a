import { IMPORT_COLUMNS } from '@garbi/shared/admin/csv-columns';
import type { ImportKind, RowError } from '@garbi/shared/admin/csv-imports';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/Badge';
import { Table } from '../../ui/Table';
import styles from './import-tables.module.css';

function renderValue({ value }: RowError): ReactNode {
  if (!value) return <Badge label="Empty" tone="neutral" />;
  return (
    <mark className={styles.highlight} data-tone="error">
      {value}
    </mark>
  );
}

export function RowErrorTable({ kind, errors }: { kind: ImportKind; errors: RowError[] }): ReactNode {
  function getHeader({ field }: RowError): string {
    return IMPORT_COLUMNS[kind].find((column) => column.field === field)?.header ?? 'Whole row';
  }

  return (
    <Table
      label="Errors in the file"
      items={errors.map((error, index) => ({ ...error, id: index }))}
      columns={[
        { header: 'Row', renderCell: ({ rowNumber }) => rowNumber },
        { header: 'Column', renderCell: getHeader },
        { header: 'Value', renderCell: renderValue },
        { header: 'What to change', renderCell: ({ message }) => message },
      ]}
    />
  );
}
