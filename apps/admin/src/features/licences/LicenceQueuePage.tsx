'use client';

import { licencePageSchema, type LicenceSummary } from '@garbi/shared/admin/licences';
import { BadgeCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { POLL_INTERVAL_MS } from '../../api/use-api-query';
import { usePagedQuery } from '../../api/use-paged-query';
import { formatDateTime, formatDay } from '../../formatting';
import { Badge } from '../../ui/Badge';
import { ButtonLink } from '../../ui/ButtonLink';
import { Card } from '../../ui/Card';
import { ElapsedTime } from '../../ui/ElapsedTime';
import { Page } from '../../ui/Page';
import { PagedTable } from '../../ui/PagedTable';
import { RowLink } from '../../ui/RowLink';
import type { Column } from '../../ui/Table';
import { RiderName } from '../riders/RiderName';

const COLUMNS: Column<LicenceSummary>[] = [
  {
    header: 'Rider',
    renderCell: ({ id, rider }) => (
      <RowLink href={`/licences/${id}`}>
        <RiderName rider={rider} />
      </RowLink>
    ),
  },
  { header: 'Category', renderCell: ({ category }) => <Badge label={category} tone="neutral" /> },
  { header: 'Expires', renderCell: ({ expiry }) => formatDay(expiry) },
  { header: 'Submitted', isOptional: true, renderCell: ({ submittedAt }) => formatDateTime(submittedAt) },
  { header: 'Waiting', align: 'end', renderCell: ({ submittedAt }) => <ElapsedTime since={submittedAt} /> },
];

const EMPTY_STATE = {
  icon: BadgeCheck,
  title: 'Every licence is reviewed',
  message: 'New submissions appear here as riders send them.',
};

export function LicenceQueuePage(): ReactNode {
  const query = usePagedQuery(licencePageSchema, '/admin/licences', { refetchInterval: POLL_INTERVAL_MS });
  const oldestLicence = query.data?.[0];

  return (
    <Page
      title="Licences"
      description="Submissions that wait for review, oldest first"
      actions={
        oldestLicence && (
          <ButtonLink href={`/licences/${oldestLicence.id}`} variant="primary">
            Start reviewing
          </ButtonLink>
        )
      }
    >
      <Card isFlush>
        <PagedTable label="Licences" query={query} columns={COLUMNS} emptyState={EMPTY_STATE} />
      </Card>
    </Page>
  );
}
