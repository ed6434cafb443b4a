'use client';

import { fleetVehicleSchema } from '@garbi/shared/admin/fleet';
import { Pencil } from 'lucide-react';
import type { ReactNode } from 'react';
import { useIsAdmin } from '../../api/session';
import { POLL_INTERVAL_MS, useApiQuery } from '../../api/use-api-query';
import { useIdParam } from '../../shell/use-id-param';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { DetailList } from '../../ui/DetailList';
import { DialogButton } from '../../ui/DialogButton';
import { Grid } from '../../ui/Grid';
import { Page } from '../../ui/Page';
import { PageFallback } from '../../ui/PageFallback';
import { RiderCard } from '../riders/RiderCard';
import { TripTable } from '../trips/TripTable';
import { LastReport } from './LastReport';
import { MaintenanceCard } from './MaintenanceCard';
import { TelemetryCards } from './TelemetryCards';
import { getVehicleBadge } from './vehicle-labels';
import { VehicleDialog } from './VehicleDialog';

const PARENT = { href: '/vehicles', label: 'Motorbikes' };

export function VehiclePage(): ReactNode {
  const isAdmin = useIsAdmin();
  const vehicleId = useIdParam();
  const query = useApiQuery(fleetVehicleSchema, `/admin/vehicles/${vehicleId}`, {
    refetchInterval: POLL_INTERVAL_MS,
  });
  const vehicle = query.data;
  if (!vehicle) return <PageFallback title="Motorbike" parent={PARENT} query={query} />;

  return (
    <Page
      title={vehicle.plate}
      parent={PARENT}
      description={`Vehicle ID ${vehicle.id}`}
      badge={<Badge {...getVehicleBadge(vehicle)} />}
      actions={
        isAdmin && (
          <DialogButton
            icon={Pencil}
            renderDialog={(onClose) => <VehicleDialog vehicle={vehicle} onClose={onClose} />}
          >
            Edit
          </DialogButton>
        )
      }
    >
      <TelemetryCards vehicle={vehicle} />
      <Grid minColumnWidth={320}>
        <Card title="Location">
          <DetailList
            details={{
              'Car park': vehicle.carParkName,
              Position: `${vehicle.lat.toFixed(5)}, ${vehicle.lon.toFixed(5)}`,
              Motion: vehicle.isMoving ? 'Moving' : 'Stationary',
              'Last report': <LastReport reportedAt={vehicle.reportedAt} />,
            }}
          />
        </Card>
        {vehicle.state !== 'in_trip' && <MaintenanceCard vehicle={vehicle} />}
        {vehicle.currentUserId && <RiderCard riderId={vehicle.currentUserId} />}
      </Grid>
      <Card title="Trips" isFlush>
        <TripTable params={{ vehicleId }} />
      </Card>
    </Page>
  );
}
