import type { FleetVehicle } from '@garbi/shared/admin/fleet';
import { Wrench } from 'lucide-react';
import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { DialogButton } from '../../ui/DialogButton';
import { Row } from '../../ui/Row';
import { MaintenanceControls } from './MaintenanceControls';
import { StartMaintenanceDialog } from './StartMaintenanceDialog';

export function MaintenanceCard({ vehicle }: { vehicle: FleetVehicle }): ReactNode {
  return (
    <Card title="Maintenance">
      <p>
        During maintenance, riders cannot see or reserve this motorbike, and staff can lock and unlock it.
      </p>
      {vehicle.state === 'maintenance' ? (
        <MaintenanceControls vehicleId={vehicle.id} />
      ) : (
        <Row>
          <DialogButton
            icon={Wrench}
            renderDialog={(onClose) => <StartMaintenanceDialog vehicle={vehicle} onClose={onClose} />}
          >
            Start maintenance
          </DialogButton>
        </Row>
      )}
    </Card>
  );
}
