import { z } from 'zod';
import { emailSchema, idSchema, personNameSchema } from '../contracts/fields';
import { createPageSchema } from './pagination';

export const STAFF_ROLES = ['support', 'admin'] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

export const staffMemberSchema = z.object({
  id: idSchema,
  email: z.string(),
  fullName: z.string(),
  role: z.enum(STAFF_ROLES),
  isActive: z.boolean(),
});
export type StaffMember = z.infer<typeof staffMemberSchema>;

export const staffMemberPageSchema = createPageSchema(staffMemberSchema);

export const createStaffMemberRequestSchema = z.object({
  email: emailSchema,
  fullName: personNameSchema,
  role: z.enum(STAFF_ROLES),
});
export type CreateStaffMemberRequest = z.infer<typeof createStaffMemberRequestSchema>;

export const updateStaffMemberRequestSchema = createStaffMemberRequestSchema
  .omit({ email: true })
  .extend({ isActive: z.boolean() });
export type UpdateStaffMemberRequest = z.infer<typeof updateStaffMemberRequestSchema>;
