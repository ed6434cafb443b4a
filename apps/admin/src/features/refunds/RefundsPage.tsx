'use client';

import { dueRefundPageSchema, type DueRefund } from '@garbi/shared/admin/refunds';
import { HandCoins } from 'lucide-react';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { useIsAdmin } from '../../api/session';
import { POLL_INTERVAL_MS } from '../../api/use-api-query';
import { usePagedQuery } from '../../api/use-paged-query';
import { formatEuros } from '../../formatting';
import { Card } from '../../ui/Card';
import { DialogButton } from '../../ui/DialogButton';
import { ElapsedTime } from '../../ui/ElapsedTime';
import { Page } from '../../ui/Page';
import { PagedTable } from '../../ui/PagedTable';
import type { Column } from '../../ui/Table';
import { RiderName } from '../riders/RiderName';
import { PayRefundDialog } from './PayRefundDialog';

const COLUMNS: Column<DueRefund>[] = [
  { header: 'Rider', renderCell: ({ rider }) => <RiderName rider={rider} /> },
  { header: 'Trip', renderCell: ({ tripId }) => <Link href={`/trips/${tripId}`}>Open trip</Link> },
  { header: 'Waiting', align: 'end', renderCell: ({ createdAt }) => <ElapsedTime since={createdAt} /> },
  {
    header: 'Amount',
    align: 'end',
    renderCell: ({ amountCents }) => <strong>{formatEuros(amountCents)}</strong>,
  },
];

const ACTION_COLUMN: Column<DueRefund> = {
  header: 'Action',
  align: 'end',
  renderCell: (refund) => (
    <DialogButton
      size="small"
      renderDialog={(onClose) => <PayRefundDialog refund={refund} onClose={onClose} />}
    >
      Pay refund
    </DialogButton>
  ),
};

const EMPTY_STATE = {
  icon: HandCoins,
  title: 'No refunds due',
  message: 'A refund appears here when a collected charge is corrected.',
};

export function RefundsPage(): ReactNode {
  const isAdmin = useIsAdmin();
  const query = usePagedQuery(dueRefundPageSchema, '/admin/refunds', { refetchInterval: POLL_INTERVAL_MS });

  return (
    <Page
      title="Refunds"
      description="Money owed to riders, oldest first. An admin pays it by bank transfer."
    >
      <Card isFlush>
        <PagedTable
          label="Refunds"
          query={query}
          columns={isAdmin ? [...COLUMNS, ACTION_COLUMN] : COLUMNS}
          emptyState={EMPTY_STATE}
        />
      </Card>
    </Page>
  );
}
