'use client';

import { MIN_RESERVABLE_BATTERY_PCT, VEHICLE_STATES } from '@garbi/shared';
import { fleetVehiclePageSchema, type FleetVehicle } from '@garbi/shared/admin/fleet';
import { Motorbike, Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { useIsAdmin } from '../../api/session';
import { POLL_INTERVAL_MS } from '../../api/use-api-query';
import { usePagedQuery } from '../../api/use-paged-query';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { DialogButton } from '../../ui/DialogButton';
import { FilterTabs } from '../../ui/FilterTabs';
import { LicencePlate } from '../../ui/LicencePlate';
import { Meter } from '../../ui/Meter';
import { NO_MATCHES_STATE } from '../../ui/no-matches-state';
import { Page } from '../../ui/Page';
import { PagedTable } from '../../ui/PagedTable';
import { Row } from '../../ui/Row';
import { RowLink } from '../../ui/RowLink';
import { SearchField } from '../../ui/SearchField';
import type { Column } from '../../ui/Table';
import { useSearchParam } from '../../ui/use-search-param';
import { LastReport } from './LastReport';
import { getVehicleBadge, VEHICLE_STATE_BADGES } from './vehicle-labels';
import { VehicleDialog } from './VehicleDialog';

const STATE_OPTIONS = [
  { value: '', label: 'All' },
  ...VEHICLE_STATES.map((state) => ({ value: state, label: VEHICLE_STATE_BADGES[state].label })),
];

const COLUMNS: Column<FleetVehicle>[] = [
  {
    header: 'Plate',
    renderCell: ({ id, plate }) => (
      <RowLink href={`/vehicles/${id}`}>
        <LicencePlate plate={plate} />
      </RowLink>
    ),
  },
  { header: 'Status', renderCell: (vehicle) => <Badge {...getVehicleBadge(vehicle)} /> },
  { header: 'Car park', renderCell: ({ carParkName }) => carParkName ?? '—' },
  {
    header: 'Battery',
    renderCell: ({ reportedAt, batteryPct }) =>
      reportedAt ? (
        <Meter
          fraction={batteryPct / 100}
          label={`${batteryPct}%`}
          isLow={batteryPct < MIN_RESERVABLE_BATTERY_PCT}
        />
      ) : (
        '—'
      ),
  },
  {
    header: 'Last report',
    align: 'end',
    renderCell: ({ reportedAt }) => <LastReport reportedAt={reportedAt} />,
  },
];

const EMPTY_STATE = {
  icon: Motorbike,
  title: 'No motorbikes yet',
  message: 'An admin can add them here, or import a CSV file under Import and export.',
};

export function VehiclesPage(): ReactNode {
  const isAdmin = useIsAdmin();
  const [searchText, setSearchText] = useSearchParam('q');
  const [state, setState] = useSearchParam('state');
  const query = usePagedQuery(fleetVehiclePageSchema, '/admin/vehicles', {
    params: { q: searchText, state: state || undefined },
    refetchInterval: POLL_INTERVAL_MS,
  });

  return (
    <Page
      title="Motorbikes"
      description="The fleet, with each motorbike’s latest report"
      actions={
        isAdmin && (
          <DialogButton
            variant="primary"
            icon={Plus}
            renderDialog={(onClose) => <VehicleDialog onClose={onClose} />}
          >
            Add motorbike
          </DialogButton>
        )
      }
    >
      <Row justify="space-between">
        <SearchField label="Plate or car park" value={searchText} onSearch={setSearchText} />
        <FilterTabs label="Status" options={STATE_OPTIONS} value={state} onChange={setState} />
      </Row>
      <Card isFlush>
        <PagedTable
          label="Motorbikes"
          query={query}
          columns={COLUMNS}
          emptyState={searchText || state ? NO_MATCHES_STATE : EMPTY_STATE}
        />
      </Card>
    </Page>
  );
}
