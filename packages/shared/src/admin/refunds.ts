import { z } from 'zod';
import { centsSchema, idSchema, instantSchema } from '../contracts/fields';
import { createPageSchema } from './pagination';
import { riderReferenceSchema } from './references';

const dueRefundSchema = z.object({
  id: idSchema,
  tripId: idSchema,
  rider: riderReferenceSchema,
  amountCents: centsSchema,
  createdAt: instantSchema,
});
export type DueRefund = z.infer<typeof dueRefundSchema>;

export const dueRefundPageSchema = createPageSchema(dueRefundSchema);

export const bankAccountSchema = z.object({ accountHolder: z.string(), iban: z.string() });
export type BankAccount = z.infer<typeof bankAccountSchema>;
