import { z } from 'zod';
import { languageSchema } from '../language';
import { calendarDateSchema, idSchema, instantSchema, phoneSchema } from './fields';
import { REJECTION_REASONS } from './licences';
import { MANDATE_STATUSES } from './mandates';

export const VERIFICATION_STATUSES = ['none', 'pending_review', 'approved', 'rejected'] as const;
export type VerificationStatus = (typeof VERIFICATION_STATUSES)[number];

/** `fullName`, `birthDate` and `phone` are `null` until the rider completes onboarding. */
export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  fullName: z.string().nullable(),
  birthDate: calendarDateSchema.nullable(),
  phone: z.string().nullable(),
  language: languageSchema,
  verification: z.enum(VERIFICATION_STATUSES),
  rejectionReason: z.enum(REJECTION_REASONS).nullable(),
  mandateStatus: z.enum(MANDATE_STATUSES),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const updateUserRequestSchema = z.object({
  language: languageSchema.optional(),
  phone: phoneSchema.optional(),
});
export type UpdateUserRequest = z.infer<typeof updateUserRequestSchema>;
