import type { PaymentState } from '@garbi/shared';
import { batchPaymentPageSchema, type BatchPayment } from '@garbi/shared/admin/collections';
import { SearchX } from 'lucide-react';
import type { ReactNode } from 'react';
import { usePagedQuery } from '../../api/use-paged-query';
import { formatEuros } from '../../formatting';
import { CaptionedText } from '../../ui/CaptionedText';
import { Card } from '../../ui/Card';
import { FilterTabs } from '../../ui/FilterTabs';
import { PagedTable } from '../../ui/PagedTable';
import { RowLink } from '../../ui/RowLink';
import type { Column } from '../../ui/Table';
import { useSearchParam } from '../../ui/use-search-param';
import { PAYMENT_BADGES } from '../trips/trip-labels';
import { ResultBadge } from './ResultBadge';

const BATCHED_STATES: PaymentState[] = ['submitted', 'confirmed', 'failed'];
const STATE_OPTIONS = [
  { value: '', label: 'All' },
  ...BATCHED_STATES.map((state) => ({ value: state, label: PAYMENT_BADGES[state].label })),
];

const COLUMNS: Column<BatchPayment>[] = [
  {
    header: 'Rider',
    renderCell: ({ tripId, riderName, maskedIban }) => (
      <CaptionedText caption={maskedIban}>
        <RowLink href={`/trips/${tripId}`}>{riderName ?? 'Deleted account'}</RowLink>
      </CaptionedText>
    ),
  },
  { header: 'End-to-end identifier', isOptional: true, renderCell: ({ endToEndId }) => endToEndId },
  {
    header: 'Status',
    renderCell: ({ state, reasonCode }) => <ResultBadge {...PAYMENT_BADGES[state]} reasonCode={reasonCode} />,
  },
  {
    header: 'Amount',
    align: 'end',
    renderCell: ({ amountCents }) => <strong>{formatEuros(amountCents)}</strong>,
  },
];

const EMPTY_STATE = {
  icon: SearchX,
  title: 'No payments',
  message: 'No payment in this batch has that status.',
};

export function BatchPaymentsCard({ batchId }: { batchId: string }): ReactNode {
  const [state, setState] = useSearchParam('state');
  const query = usePagedQuery(batchPaymentPageSchema, `/admin/collections/batches/${batchId}/payments`, {
    params: { state: state || undefined },
  });

  return (
    <Card
      title="Payments"
      isFlush
      actions={<FilterTabs label="Status" options={STATE_OPTIONS} value={state} onChange={setState} />}
    >
      <PagedTable label="Payments" query={query} columns={COLUMNS} emptyState={EMPTY_STATE} />
    </Card>
  );
}
