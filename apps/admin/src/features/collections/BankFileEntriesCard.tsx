import { LOCALES } from '@garbi/shared';
import { bankFileEntryPageSchema, type BankFileEntry } from '@garbi/shared/admin/collections';
import { FileCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { usePagedQuery } from '../../api/use-paged-query';
import { Card } from '../../ui/Card';
import { PagedTable } from '../../ui/PagedTable';
import { RowLink } from '../../ui/RowLink';
import type { Column } from '../../ui/Table';
import { OUTCOME_BADGES } from './collection-labels';
import { ResultBadge } from './ResultBadge';

function formatAmount({ amount, currency }: BankFileEntry): string {
  if (!amount || !currency) return '—';
  return Number(amount).toLocaleString(LOCALES.en, { style: 'currency', currency });
}

const COLUMNS: Column<BankFileEntry>[] = [
  {
    header: 'Reference',
    renderCell: ({ tripId, reference }) =>
      tripId ? <RowLink href={`/trips/${tripId}`}>{reference}</RowLink> : (reference ?? '—'),
  },
  {
    header: 'Result',
    renderCell: ({ outcome, reasonCode }) => (
      <ResultBadge {...OUTCOME_BADGES[outcome]} reasonCode={reasonCode} />
    ),
  },
  { header: 'Amount', align: 'end', renderCell: (entry) => <strong>{formatAmount(entry)}</strong> },
];

const EMPTY_STATE = {
  icon: FileCheck,
  title: 'No entries',
  message: 'The bank reported no movement in this file.',
};

export function BankFileEntriesCard({ bankFileId }: { bankFileId: string }): ReactNode {
  const query = usePagedQuery(bankFileEntryPageSchema, `/admin/collections/bank-files/${bankFileId}/entries`);

  return (
    <Card title="Entries" description="Those that need attention come first" isFlush>
      <PagedTable label="Entries" query={query} columns={COLUMNS} emptyState={EMPTY_STATE} />
    </Card>
  );
}
