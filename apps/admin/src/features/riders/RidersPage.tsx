'use client';

import { formatInternationalNumber } from '@garbi/shared/admin/phone-number';
import { riderPageSchema, type RiderSummary } from '@garbi/shared/admin/riders';
import { Users } from 'lucide-react';
import type { ReactNode } from 'react';
import { usePagedQuery } from '../../api/use-paged-query';
import { formatDay } from '../../formatting';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { NO_MATCHES_STATE } from '../../ui/no-matches-state';
import { Page } from '../../ui/Page';
import { PagedTable } from '../../ui/PagedTable';
import { Row } from '../../ui/Row';
import { RowLink } from '../../ui/RowLink';
import { SearchField } from '../../ui/SearchField';
import type { Column } from '../../ui/Table';
import { useSearchParam } from '../../ui/use-search-param';
import { MANDATE_BADGES, VERIFICATION_BADGES } from './rider-labels';
import { RiderName } from './RiderName';

const COLUMNS: Column<RiderSummary>[] = [
  {
    header: 'Rider',
    renderCell: (rider) => (
      <RowLink href={`/riders/${rider.id}`}>
        <RiderName rider={rider} />
      </RowLink>
    ),
  },
  { header: 'Phone', renderCell: ({ phone }) => (phone ? formatInternationalNumber(phone) : '—') },
  { header: 'Licence', renderCell: ({ verification }) => <Badge {...VERIFICATION_BADGES[verification]} /> },
  { header: 'Direct debit', renderCell: ({ mandateStatus }) => <Badge {...MANDATE_BADGES[mandateStatus]} /> },
  { header: 'Joined', align: 'end', isOptional: true, renderCell: ({ createdAt }) => formatDay(createdAt) },
];

const EMPTY_STATE = {
  icon: Users,
  title: 'No riders yet',
  message: 'Riders appear here when they first sign in to the app.',
};

export function RidersPage(): ReactNode {
  const [searchText, setSearchText] = useSearchParam('q');
  const query = usePagedQuery(riderPageSchema, '/admin/riders', { params: { q: searchText } });

  return (
    <Page title="Riders" description="Everyone with an account, newest first">
      <Row>
        <SearchField label="Search by name, email or phone" value={searchText} onSearch={setSearchText} />
      </Row>
      <Card isFlush>
        <PagedTable
          label="Riders"
          query={query}
          columns={COLUMNS}
          emptyState={searchText ? NO_MATCHES_STATE : EMPTY_STATE}
        />
      </Card>
    </Page>
  );
}
