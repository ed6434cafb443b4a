import { vehicleInputSchema, type FleetVehicle, type VehicleInput } from '@garbi/shared/admin/fleet';
import type { ReactNode } from 'react';
import { emptyResponseSchema, useApiMutation } from '../../api/use-api-mutation';
import { FormDialog, type DialogProps } from '../../ui/FormDialog';
import { TextField } from '../../ui/TextField';
import { useSchemaForm } from '../../ui/use-schema-form';
import { CarParkField } from '../car-parks/CarParkField';

const ERROR_MESSAGES = {
  already_exists: 'Another motorbike has this plate.',
  rental_in_progress: 'A rider has this motorbike. Edit it once their reservation or trip ends.',
};

/** Edits `vehicle`, or adds a vehicle without it. */
export function VehicleDialog({ vehicle, onClose }: DialogProps & { vehicle?: FleetVehicle }): ReactNode {
  const form = useSchemaForm(vehicleInputSchema, {
    plate: vehicle?.plate ?? '',
    carParkId: vehicle?.carParkId ?? '',
  });
  const saveVehicle = useApiMutation({
    responseSchema: emptyResponseSchema,
    buildRequest: (data: VehicleInput) =>
      vehicle
        ? { method: 'PUT', url: `/admin/vehicles/${vehicle.id}`, data }
        : { method: 'POST', url: '/admin/vehicles', data },
    successMessage: 'Motorbike saved',
    onSuccess: onClose,
  });

  return (
    <FormDialog
      title={vehicle ? `Edit ${vehicle.plate}` : 'Add a motorbike'}
      description={
        vehicle
          ? 'A corrected plate also applies to past trips.'
          : 'Riders can reserve it once it reports that it is locked and charged.'
      }
      submitLabel="Save motorbike"
      mutation={saveVehicle}
      errorMessages={ERROR_MESSAGES}
      onSubmit={form.handleSubmit((input) => saveVehicle.mutate(input))}
      onClose={onClose}
    >
      <TextField label="Plate" hint="Such as 4821 MKL" {...form.registerField('plate')} />
      <CarParkField value={form.watch('carParkId')} {...form.registerField('carParkId')} />
    </FormDialog>
  );
}
