'use client';

import { fleetCarParkPageSchema, type FleetCarPark } from '@garbi/shared/admin/fleet';
import { Pencil, Plus, SquareParking } from 'lucide-react';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { useIsAdmin } from '../../api/session';
import { POLL_INTERVAL_MS } from '../../api/use-api-query';
import { usePagedQuery } from '../../api/use-paged-query';
import { CaptionedText } from '../../ui/CaptionedText';
import { Card } from '../../ui/Card';
import { DialogButton } from '../../ui/DialogButton';
import { NO_MATCHES_STATE } from '../../ui/no-matches-state';
import { Page } from '../../ui/Page';
import { PagedTable } from '../../ui/PagedTable';
import { Row } from '../../ui/Row';
import { SearchField } from '../../ui/SearchField';
import type { Column } from '../../ui/Table';
import { useSearchParam } from '../../ui/use-search-param';
import { CarParkDialog } from './CarParkDialog';

const COLUMNS: Column<FleetCarPark>[] = [
  {
    header: 'Car park',
    renderCell: ({ name, address }) => (
      <CaptionedText caption={address}>
        <strong>{name}</strong>
      </CaptionedText>
    ),
  },
  { header: 'Open', align: 'end', renderCell: ({ openingHours }) => openingHours.replace('-', '–') },
  {
    header: 'Return radius',
    align: 'end',
    isOptional: true,
    renderCell: ({ geofenceRadiusMeters }) => `${geofenceRadiusMeters} m`,
  },
  {
    header: 'Free chargers',
    align: 'end',
    renderCell: ({ freeChargerCount, chargerCount }) => `${freeChargerCount} of ${chargerCount}`,
  },
  {
    header: 'Motorbikes',
    align: 'end',
    renderCell: ({ name, availableCount }) => (
      <Link href={{ pathname: '/vehicles', query: { q: name } }} prefetch={false}>
        {availableCount} available
      </Link>
    ),
  },
];

const ACTION_COLUMN: Column<FleetCarPark> = {
  header: 'Action',
  align: 'end',
  renderCell: (carPark) => (
    <DialogButton
      size="small"
      icon={Pencil}
      aria-label={`Edit ${carPark.name}`}
      renderDialog={(onClose) => <CarParkDialog carPark={carPark} onClose={onClose} />}
    >
      Edit
    </DialogButton>
  ),
};

const EMPTY_STATE = {
  icon: SquareParking,
  title: 'No car parks yet',
  message: 'An admin can add them here, or import a CSV file under Import and export.',
};

export function CarParksPage(): ReactNode {
  const isAdmin = useIsAdmin();
  const [searchText, setSearchText] = useSearchParam('q');
  const query = usePagedQuery(fleetCarParkPageSchema, '/admin/car-parks', {
    params: { q: searchText },
    refetchInterval: POLL_INTERVAL_MS,
  });

  return (
    <Page
      title="Car parks"
      description="Where riders pick up and return motorbikes"
      actions={
        isAdmin && (
          <DialogButton
            variant="primary"
            icon={Plus}
            renderDialog={(onClose) => <CarParkDialog onClose={onClose} />}
          >
            Add car park
          </DialogButton>
        )
      }
    >
      <Row>
        <SearchField label="Search by name or address" value={searchText} onSearch={setSearchText} />
      </Row>
      <Card isFlush>
        <PagedTable
          label="Car parks"
          query={query}
          columns={isAdmin ? [...COLUMNS, ACTION_COLUMN] : COLUMNS}
          emptyState={searchText ? NO_MATCHES_STATE : EMPTY_STATE}
        />
      </Card>
    </Page>
  );
}
