'use client';

import { tripSummaryPageSchema, type TripSummary } from '@garbi/shared/admin/trips';
import { Scale } from 'lucide-react';
import type { ReactNode } from 'react';
import { POLL_INTERVAL_MS } from '../../api/use-api-query';
import { usePagedQuery } from '../../api/use-paged-query';
import { Card } from '../../ui/Card';
import { ElapsedTime } from '../../ui/ElapsedTime';
import { Page } from '../../ui/Page';
import { PagedTable } from '../../ui/PagedTable';
import type { Column } from '../../ui/Table';
import { RiderName } from '../riders/RiderName';
import { TRIP_COLUMNS } from './trip-columns';

const COLUMNS: Column<TripSummary>[] = [
  { header: 'Rider', renderCell: ({ rider }) => <RiderName rider={rider} /> },
  TRIP_COLUMNS.route,
  TRIP_COLUMNS.duration,
  TRIP_COLUMNS.total,
  {
    header: 'Waiting',
    align: 'end',
    renderCell: ({ disputedAt }) => disputedAt && <ElapsedTime since={disputedAt} />,
  },
];

const EMPTY_STATE = {
  icon: Scale,
  title: 'No open disputes',
  message: 'A trip appears here when its rider contests the charge.',
};

export function DisputesPage(): ReactNode {
  const query = usePagedQuery(tripSummaryPageSchema, '/admin/disputes', {
    refetchInterval: POLL_INTERVAL_MS,
  });

  return (
    <Page title="Disputes" description="Charges that riders contest, oldest first">
      <Card isFlush>
        <PagedTable label="Disputes" query={query} columns={COLUMNS} emptyState={EMPTY_STATE} />
      </Card>
    </Page>
  );
}
