import { z } from 'zod';
import { centsSchema, emailSchema, phoneSchema } from '../contracts/fields';
import { LICENCE_CATEGORIES, licenceCategorySchema } from '../contracts/licences';
import { createLineSchema } from './fleet-fields';

/** Catches a rate that was typed in cents into a field in euros. */
const MAX_RATE_CENTS = 500;
const MAX_EXCESS_CENTS = 1_000_000;

const rateSchema = centsSchema.max(MAX_RATE_CENTS, 'Enter at most €5.00 a minute');

/** Also accepts blank text. Other text that is not valid gets the message of `schema`. */
function allowEmpty(schema: z.ZodType<string, string>): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .pipe(z.union([schema, z.literal('')], { error: (issue) => issue.errors[0]?.[0]?.message }));
}

export const operatorSettingsSchema = z.object({
  perMinuteCents: centsSchema,
  fullInsuranceCentsPerMinute: centsSchema,
  fullInsuranceExcessCents: centsSchema,
  insurerName: z.string(),
  insurancePolicyNumber: z.string(),
  acceptedLicenceCategories: z.array(licenceCategorySchema),
  supportPhone: z.string(),
  operatorLegalName: z.string(),
  operatorTaxId: z.string(),
  operatorAddress: z.string(),
  operatorEmail: z.string(),
});
export type OperatorSettings = z.infer<typeof operatorSettingsSchema>;

export const updateSettingsRequestSchema = z.object({
  perMinuteCents: rateSchema.min(1, 'Enter at least €0.01 a minute'),
  fullInsuranceCentsPerMinute: rateSchema,
  fullInsuranceExcessCents: centsSchema.max(MAX_EXCESS_CENTS, 'Enter at most €10,000.00'),
  insurerName: createLineSchema(120),
  insurancePolicyNumber: createLineSchema(60),
  acceptedLicenceCategories: z
    .array(licenceCategorySchema)
    .min(1, 'Choose at least one category')
    .overwrite((categories) => LICENCE_CATEGORIES.filter((category) => categories.includes(category))),
  supportPhone: allowEmpty(phoneSchema),
  operatorLegalName: createLineSchema(120),
  operatorTaxId: createLineSchema(20).toUpperCase(),
  operatorAddress: createLineSchema(200),
  operatorEmail: allowEmpty(emailSchema),
});

/** The settings that start empty, and that the terms, receipts and help screens need. */
export const REQUIRED_SETTINGS = [
  'operatorLegalName',
  'operatorTaxId',
  'operatorAddress',
  'operatorEmail',
  'insurerName',
  'insurancePolicyNumber',
  'supportPhone',
] as const satisfies (keyof OperatorSettings)[];
export type RequiredSetting = (typeof REQUIRED_SETTINGS)[number];
