import { z } from 'zod';
import { idSchema } from '../contracts/fields';

/** `fullName` is `null` before onboarding. Both it and `email` are `null` once the account is deleted. */
export const riderReferenceSchema = z.object({
  id: idSchema,
  fullName: z.string().nullable(),
  email: z.string().nullable(),
});
export type RiderReference = z.infer<typeof riderReferenceSchema>;

export const createdResourceSchema = z.object({ id: idSchema });
export type CreatedResource = z.infer<typeof createdResourceSchema>;
