import type { Key, ReactNode } from 'react';
import type { PagedQuery } from '../api/use-paged-query';
import { Button } from './Button';
import { QueryFallback } from './QueryFallback';
import { RequestErrorAlert } from './RequestErrorAlert';
import { StatusMessage, type StatusMessageProps } from './StatusMessage';
import { Table, type Column } from './Table';
import styles from './Table.module.css';

interface PagedTableProps<Item> {
  label: string;
  query: PagedQuery<Item>;
  columns: Column<Item>[];
  emptyState: StatusMessageProps;
}

/** A paginated list with its loading, error and empty states. */
export function PagedTable<Item extends { id: Key }>(props: PagedTableProps<Item>): ReactNode {
  const { label, query, columns, emptyState } = props;
  const items = query.data;

  // An empty result of the previous filter says nothing about the one that is loading.
  if (!items || (items.length === 0 && query.isPlaceholderData)) return <QueryFallback query={query} />;
  if (items.length === 0) return <StatusMessage {...emptyState} />;

  return (
    <div className={styles.pages} aria-busy={query.isPlaceholderData}>
      <Table label={label} columns={columns} items={items} />
      <footer className={styles.footer}>
        <p role="status">
          {query.hasNextPage ? `Showing the first ${items.length}` : `${items.length} in total`}
        </p>
        <RequestErrorAlert error={query.error} />
        {query.hasNextPage && (
          <Button
            size="small"
            isLoading={query.isFetchingNextPage}
            onClick={() => void query.fetchNextPage()}
          >
            Show more
          </Button>
        )}
      </footer>
    </div>
  );
}
