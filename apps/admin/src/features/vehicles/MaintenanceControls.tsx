import {
  vehicleCommandResponseSchema,
  type VehicleCommandRequest,
  type VehicleCommandResponse,
} from '@garbi/shared/admin/fleet';
import { Lock, LockOpen } from 'lucide-react';
import type { ReactNode } from 'react';
import { emptyResponseSchema, useApiMutation } from '../../api/use-api-mutation';
import { Alert } from '../../ui/Alert';
import { Button } from '../../ui/Button';
import { Grid } from '../../ui/Grid';
import { RequestErrorAlert } from '../../ui/RequestErrorAlert';

const COMMANDS = [
  { command: 'unlock', label: 'Unlock', icon: LockOpen },
  { command: 'lock', label: 'Lock', icon: Lock },
] as const;

const RESULT_MESSAGES: Record<VehicleCommandResponse['result'], string> = {
  success: 'The motorbike confirmed the command.',
  failure: 'The motorbike refused the command. Make sure that it is stationary, then try again.',
  timeout: 'The motorbike did not answer. Check it in person, or try again.',
};

export function MaintenanceControls({ vehicleId }: { vehicleId: string }): ReactNode {
  const sendCommand = useApiMutation({
    responseSchema: vehicleCommandResponseSchema,
    buildRequest: (data: VehicleCommandRequest) => ({
      method: 'POST',
      url: `/admin/vehicles/${vehicleId}/commands`,
      data,
    }),
  });
  const endMaintenance = useApiMutation({
    responseSchema: emptyResponseSchema,
    buildRequest: () => ({ method: 'DELETE', url: `/admin/vehicles/${vehicleId}/maintenance` }),
    successMessage: 'Returned to service',
  });
  const result = sendCommand.data?.result;

  return (
    <>
      <Grid minColumnWidth={120}>
        {COMMANDS.map(({ command, label, icon }) => (
          <Button
            key={command}
            icon={icon}
            isLoading={sendCommand.isPending}
            onClick={() => sendCommand.mutate({ command })}
          >
            {label}
          </Button>
        ))}
      </Grid>
      <Button variant="primary" isLoading={endMaintenance.isPending} onClick={() => endMaintenance.mutate()}>
        Return to service
      </Button>
      {result && <Alert tone={result === 'success' ? 'success' : 'error'}>{RESULT_MESSAGES[result]}</Alert>}
      <RequestErrorAlert error={endMaintenance.error ?? sendCommand.error} />
    </>
  );
}
