import { ALWAYS_OPEN, DEFAULT_GEOFENCE_RADIUS_METERS } from '@garbi/shared';
import type { FleetCarPark } from '@garbi/shared/admin/fleet';
import { carParkInputSchema, type CarParkInput } from '@garbi/shared/admin/fleet-fields';
import type { ReactNode } from 'react';
import { emptyResponseSchema, useApiMutation } from '../../api/use-api-mutation';
import { FormDialog, type DialogProps } from '../../ui/FormDialog';
import { Grid } from '../../ui/Grid';
import { TextAreaField } from '../../ui/TextAreaField';
import { TextField } from '../../ui/TextField';
import { FIELD_ERROR_SUMMARY, useSchemaForm } from '../../ui/use-schema-form';

const NEW_CAR_PARK = { openingHours: ALWAYS_OPEN, geofenceRadiusMeters: DEFAULT_GEOFENCE_RADIUS_METERS };
const ERROR_MESSAGES = {
  already_exists: 'Another car park has this name.',
  validation_failed: FIELD_ERROR_SUMMARY,
};

/** Accepts a decimal comma. Blank text is `NaN`, where `Number` alone would give 0. */
function parseNumber(value: string | number): number {
  const text = String(value).trim();
  return text ? Number(text.replace(',', '.')) : Number.NaN;
}

const AS_NUMBER = { setValueAs: parseNumber };

/** Edits `carPark`, or adds a car park without it. */
export function CarParkDialog({ carPark, onClose }: DialogProps & { carPark?: FleetCarPark }): ReactNode {
  const { registerField, handleSubmit, showFieldErrors } = useSchemaForm(
    carParkInputSchema,
    carPark ?? NEW_CAR_PARK,
  );
  const saveCarPark = useApiMutation({
    responseSchema: emptyResponseSchema,
    buildRequest: (data: CarParkInput) =>
      carPark
        ? { method: 'PUT', url: `/admin/car-parks/${carPark.id}`, data }
        : { method: 'POST', url: '/admin/car-parks', data },
    successMessage: 'Car park saved',
    onSuccess: onClose,
  });

  return (
    <FormDialog
      title={carPark ? `Edit ${carPark.name}` : 'Add a car park'}
      submitLabel="Save car park"
      mutation={saveCarPark}
      errorMessages={ERROR_MESSAGES}
      onSubmit={handleSubmit((input) => saveCarPark.mutate(input, { onError: showFieldErrors }))}
      onClose={onClose}
    >
      <TextField label="Name" {...registerField('name')} />
      <TextField label="Address" {...registerField('address')} />
      <Grid>
        <TextField
          label="Latitude"
          inputMode="decimal"
          hint="Of the entrance, such as 41.3874"
          {...registerField('lat', AS_NUMBER)}
        />
        <TextField
          label="Longitude"
          inputMode="decimal"
          hint="Such as 2.1686"
          {...registerField('lon', AS_NUMBER)}
        />
      </Grid>
      <Grid minColumnWidth={140}>
        <TextField label="Opening hours" hint="24/7 or 06:00-01:00" {...registerField('openingHours')} />
        <TextField label="Chargers" inputMode="numeric" {...registerField('chargerCount', AS_NUMBER)} />
        <TextField
          label="Return radius"
          inputMode="numeric"
          hint="In metres"
          {...registerField('geofenceRadiusMeters', AS_NUMBER)}
        />
      </Grid>
      <TextAreaField
        label="Access notes"
        rows={2}
        hint="Optional. Riders read this to find the bays."
        {...registerField('accessNotes')}
      />
    </FormDialog>
  );
}
