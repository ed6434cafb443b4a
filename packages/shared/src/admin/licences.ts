import { z } from 'zod';
import { calendarDateSchema, idSchema, instantSchema } from '../contracts/fields';
import { licenceCategorySchema, REJECTION_REASONS } from '../contracts/licences';
import { VERIFICATION_STATUSES } from '../contracts/users';
import { createPageSchema } from './pagination';
import { riderReferenceSchema } from './references';

const licenceSummarySchema = z.object({
  id: idSchema,
  rider: riderReferenceSchema,
  category: licenceCategorySchema,
  expiry: calendarDateSchema,
  submittedAt: instantSchema,
});
export type LicenceSummary = z.infer<typeof licenceSummarySchema>;

export const licencePageSchema = createPageSchema(licenceSummarySchema);

export const licenceDetailSchema = licenceSummarySchema.extend({
  birthDate: calendarDateSchema.nullable(),
  verification: z.enum(VERIFICATION_STATUSES),
  rejectionReason: z.enum(REJECTION_REASONS).nullable(),
  isCategoryAccepted: z.boolean(),
  /** The rider's latest approval, of this submission or of an earlier one. */
  approval: z
    .object({ fullName: z.string(), licenceNumber: z.string(), issueDate: calendarDateSchema })
    .nullable(),
  /** The oldest other submission in the queue. */
  nextLicenceId: idSchema.nullable(),
});
export type LicenceDetail = z.infer<typeof licenceDetailSchema>;

export const approveLicenceRequestSchema = z.object({
  licenceNumber: z
    .string()
    .toUpperCase()
    .overwrite((text) => text.replace(/[\s./\p{Dash}]/gu, ''))
    .regex(/^[\p{L}\d]{4,30}$/u, 'Enter the 4 to 30 letters and digits of field 5'),
  issueDate: calendarDateSchema,
});
export type ApproveLicenceRequest = z.infer<typeof approveLicenceRequestSchema>;

export const rejectLicenceRequestSchema = z.object({ reason: z.enum(REJECTION_REASONS, 'Choose a reason') });
export type RejectLicenceRequest = z.infer<typeof rejectLicenceRequestSchema>;
