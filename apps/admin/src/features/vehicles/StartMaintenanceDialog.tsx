import type { FleetVehicle } from '@garbi/shared/admin/fleet';
import type { ReactNode } from 'react';
import { emptyResponseSchema, useApiMutation } from '../../api/use-api-mutation';
import { Alert } from '../../ui/Alert';
import { FormDialog, type DialogProps } from '../../ui/FormDialog';

const ERROR_MESSAGES = { invalid_state: 'This motorbike is on a trip, or already in maintenance.' };

export function StartMaintenanceDialog({
  vehicle,
  onClose,
}: DialogProps & { vehicle: FleetVehicle }): ReactNode {
  const startMaintenance = useApiMutation({
    responseSchema: emptyResponseSchema,
    buildRequest: () => ({ method: 'POST', url: `/admin/vehicles/${vehicle.id}/maintenance` }),
    successMessage: 'Maintenance started',
    onSuccess: onClose,
  });

  return (
    <FormDialog
      title={`Take ${vehicle.plate} out of service?`}
      description="It leaves the riders’ map until you return it to service."
      submitLabel="Start maintenance"
      mutation={startMaintenance}
      errorMessages={ERROR_MESSAGES}
      onSubmit={() => startMaintenance.mutate()}
      onClose={onClose}
    >
      {vehicle.state === 'reserved' && (
        <Alert tone="warning">A rider has reserved it. Their reservation will be cancelled.</Alert>
      )}
    </FormDialog>
  );
}
