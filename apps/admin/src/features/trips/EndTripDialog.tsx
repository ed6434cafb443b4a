import { endTripRequestSchema, type EndTripRequest, type TripDetail } from '@garbi/shared/admin/trips';
import type { ReactNode } from 'react';
import { emptyResponseSchema, useApiMutation } from '../../api/use-api-mutation';
import { formatDateTime } from '../../formatting';
import { FormDialog, type DialogProps } from '../../ui/FormDialog';
import { useSchemaForm } from '../../ui/use-schema-form';
import { CarParkField } from '../car-parks/CarParkField';
import { createEndTimeSchema } from './end-time-schema';
import { EndTimeField } from './EndTimeField';

const ERROR_MESSAGES = { invalid_trip_state: 'This trip has already ended.' };

export function EndTripDialog({ trip, onClose }: DialogProps & { trip: TripDetail }): ReactNode {
  const range = { startAt: new Date(trip.startAt ?? trip.createdAt), latestEndAt: new Date(trip.serverTime) };
  const form = useSchemaForm(endTripRequestSchema.extend({ endAt: createEndTimeSchema(range) }), {
    endAt: formatDateTime(trip.serverTime),
    carParkId: '',
  });
  const endTrip = useApiMutation({
    responseSchema: emptyResponseSchema,
    buildRequest: (data: EndTripRequest) => ({ method: 'POST', url: `/admin/trips/${trip.id}/end`, data }),
    successMessage: 'Trip ended',
    onSuccess: onClose,
  });

  return (
    <FormDialog
      title="End this trip"
      description="For a rider who has parked and cannot finish, such as at a broken charger. This cannot be undone."
      submitLabel="End trip"
      mutation={endTrip}
      errorMessages={ERROR_MESSAGES}
      onSubmit={form.handleSubmit((request) => endTrip.mutate(request))}
      onClose={onClose}
    >
      <CarParkField
        hint="Where the motorbike is parked"
        value={form.watch('carParkId')}
        {...form.registerField('carParkId')}
      />
      <EndTimeField
        label="End time"
        currentText={form.watch('endAt')}
        range={range}
        rates={trip}
        {...form.registerField('endAt')}
      />
    </FormDialog>
  );
}
