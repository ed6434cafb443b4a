'use client';

import type { TripFilter } from '@garbi/shared/admin/trips';
import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { FilterTabs } from '../../ui/FilterTabs';
import { Page } from '../../ui/Page';
import { Row } from '../../ui/Row';
import { SearchField } from '../../ui/SearchField';
import { useSearchParam } from '../../ui/use-search-param';
import { TripTable } from './TripTable';

const FILTER_OPTIONS: { value: TripFilter | ''; label: string }[] = [
  { value: '', label: 'All' },
  { value: 'unfinished', label: 'In progress' },
  { value: 'completed', label: 'Completed' },
  { value: 'cancelled', label: 'Cancelled' },
  { value: 'payment_failed', label: 'Payment failed' },
];

export function TripsPage(): ReactNode {
  const [searchText, setSearchText] = useSearchParam('q');
  const [filter, setFilter] = useSearchParam('filter');

  return (
    <Page title="Trips" description="Every trip, newest first, in Barcelona time">
      <Row justify="space-between">
        <SearchField
          label="Search by rider, plate or reference"
          value={searchText}
          onSearch={setSearchText}
        />
        <FilterTabs label="Status" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
      </Row>
      <Card isFlush>
        <TripTable params={{ q: searchText, filter: filter || undefined }} />
      </Card>
    </Page>
  );
}
