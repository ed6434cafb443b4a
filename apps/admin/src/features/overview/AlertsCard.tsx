import {
  LONG_TRIP_HOURS,
  vehicleAlertPageSchema,
  type AlertType,
  type VehicleAlert,
} from '@garbi/shared/admin/alerts';
import { ShieldCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { POLL_INTERVAL_MS } from '../../api/use-api-query';
import { usePagedQuery } from '../../api/use-paged-query';
import { Badge, type BadgeProps } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { LicencePlate } from '../../ui/LicencePlate';
import { PagedTable } from '../../ui/PagedTable';
import { Row } from '../../ui/Row';
import { RowLink } from '../../ui/RowLink';
import type { Column } from '../../ui/Table';
import { LastReport } from '../vehicles/LastReport';

const ALERT_BADGES: Record<AlertType, BadgeProps> = {
  unable_to_finish: { label: 'Rider unable to finish', tone: 'error' },
  unlocked_without_trip: { label: 'Unlocked without a trip', tone: 'error' },
  outside_zone: { label: 'Outside the zone', tone: 'error' },
  long_trip: { label: `Trip over ${LONG_TRIP_HOURS} hours`, tone: 'warning' },
  silent: { label: 'Not reporting', tone: 'warning' },
  parked_unplugged: { label: 'Parked unplugged', tone: 'warning' },
  in_maintenance: { label: 'In maintenance', tone: 'neutral' },
};

const COLUMNS: Column<VehicleAlert>[] = [
  {
    header: 'Motorbike',
    renderCell: ({ id, plate, tripId }) => (
      <RowLink href={tripId ? `/trips/${tripId}` : `/vehicles/${id}`}>
        <LicencePlate plate={plate} />
      </RowLink>
    ),
  },
  {
    header: 'Alerts',
    renderCell: ({ types }) => (
      <Row>
        {types.map((type) => (
          <Badge key={type} {...ALERT_BADGES[type]} />
        ))}
      </Row>
    ),
  },
  {
    header: 'Location',
    renderCell: ({ tripId, carParkName }) => (tripId ? 'On a trip' : (carParkName ?? 'Not in a car park')),
  },
  {
    header: 'Last report',
    align: 'end',
    renderCell: ({ reportedAt }) => <LastReport reportedAt={reportedAt} />,
  },
];

export function AlertsCard(): ReactNode {
  const query = usePagedQuery(vehicleAlertPageSchema, '/admin/alerts', { refetchInterval: POLL_INTERVAL_MS });

  return (
    <Card
      title="Needs attention"
      description="Most urgent first. An alert disappears once its cause is fixed."
      isFlush
    >
      <PagedTable
        label="Alerts"
        query={query}
        columns={COLUMNS}
        emptyState={{
          icon: ShieldCheck,
          title: 'No alerts',
          message: 'No motorbike or trip needs attention.',
        }}
      />
    </Card>
  );
}
