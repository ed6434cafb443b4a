import { formatInternationalNumber } from '@garbi/shared/admin/phone-number';
import { updateSettingsRequestSchema, type OperatorSettings } from '@garbi/shared/admin/settings';
import { z } from 'zod';

/** Converts euros to cents. Thousands separators are refused, because "1.500" has two readings. */
const eurosSchema = z
  .string()
  .overwrite((text) => text.replace('€', '').replace(',', '.').trim())
  .regex(/^(\d+|\d*\.\d{1,2})$/, 'Enter an amount in euros, such as 0.45 or 1500')
  .transform((text) => Math.round(Number(text) * 100));

const { perMinuteCents, fullInsuranceCentsPerMinute, fullInsuranceExcessCents } =
  updateSettingsRequestSchema.shape;

export const settingsFormSchema = updateSettingsRequestSchema.extend({
  perMinuteCents: eurosSchema.pipe(perMinuteCents),
  fullInsuranceCentsPerMinute: eurosSchema.pipe(fullInsuranceCentsPerMinute),
  fullInsuranceExcessCents: eurosSchema.pipe(fullInsuranceExcessCents),
});

function formatAmount(cents: number): string {
  return (cents / 100).toFixed(2);
}

export function toFormValues(settings: OperatorSettings): z.input<typeof settingsFormSchema> {
  return {
    ...settings,
    supportPhone: formatInternationalNumber(settings.supportPhone),
    perMinuteCents: formatAmount(settings.perMinuteCents),
    fullInsuranceCentsPerMinute: formatAmount(settings.fullInsuranceCentsPerMinute),
    fullInsuranceExcessCents: formatAmount(settings.fullInsuranceExcessCents),
  };
}
