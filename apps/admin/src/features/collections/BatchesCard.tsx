import { batchPageSchema, type Batch } from '@garbi/shared/admin/collections';
import { Landmark } from 'lucide-react';
import type { ReactNode } from 'react';
import { usePagedQuery } from '../../api/use-paged-query';
import { formatCount, formatDateTime, formatDay, formatEuros } from '../../formatting';
import { Badge } from '../../ui/Badge';
import { CaptionedText } from '../../ui/CaptionedText';
import { Card } from '../../ui/Card';
import { PagedTable } from '../../ui/PagedTable';
import { RowLink } from '../../ui/RowLink';
import type { Column } from '../../ui/Table';
import { getBatchBadge } from './collection-labels';

const COLUMNS: Column<Batch>[] = [
  {
    header: 'Batch',
    renderCell: ({ id, messageId, createdAt }) => (
      <CaptionedText caption={formatDateTime(createdAt)}>
        <RowLink href={`/collections/batches/${id}`}>{messageId}</RowLink>
      </CaptionedText>
    ),
  },
  { header: 'Collection date', renderCell: ({ collectionDate }) => formatDay(collectionDate) },
  {
    header: 'Payments',
    isOptional: true,
    renderCell: ({ paymentCount, confirmedCount, failedCount }) => (
      <CaptionedText caption={`${confirmedCount} paid, ${failedCount} failed`}>
        {formatCount(paymentCount, 'payment')}
      </CaptionedText>
    ),
  },
  { header: 'Status', renderCell: (batch) => <Badge {...getBatchBadge(batch)} /> },
  {
    header: 'Total',
    align: 'end',
    renderCell: ({ totalCents }) => <strong>{formatEuros(totalCents)}</strong>,
  },
];

const EMPTY_STATE = {
  icon: Landmark,
  title: 'No batches yet',
  message: 'A batch is the file that tells your bank which trips to collect.',
};

export function BatchesCard(): ReactNode {
  const query = usePagedQuery(batchPageSchema, '/admin/collections/batches');

  return (
    <Card isFlush>
      <PagedTable label="Batches" query={query} columns={COLUMNS} emptyState={EMPTY_STATE} />
    </Card>
  );
}
