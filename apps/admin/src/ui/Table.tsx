import type { Key, ReactNode } from 'react';
import styles from './Table.module.css';

export interface Column<Item> {
  header: string;
  renderCell: (item: Item) => ReactNode;
  align?: 'end';
  /** Hides the column where the table is narrow. */
  isOptional?: boolean;
}

interface TableProps<Item> {
  label: string;
  columns: Column<Item>[];
  items: Item[];
}

export function Table<Item extends { id: Key }>({ label, columns, items }: TableProps<Item>): ReactNode {
  return (
    <div className={styles.scrollArea} role="region" aria-label={label} tabIndex={0}>
      <table className={styles.table}>
        <thead>
          <tr>
            {columns.map(({ header, align, isOptional }) => (
              <th key={header} scope="col" data-align={align} data-optional={isOptional}>
                {header}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {items.map((item) => (
            <tr key={item.id}>
              {columns.map(({ header, align, isOptional, renderCell }) => (
                <td key={header} data-align={align} data-optional={isOptional}>
                  {renderCell(item)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
