import { z } from 'zod';
import { centsSchema, idSchema, instantSchema } from './fields';

export const MANDATE_STATUSES = ['none', 'pending', 'active', 'failed'] as const;
export type MandateStatus = (typeof MANDATE_STATUSES)[number];

/** The mandate page redirects to this path once the rider has signed. */
export const MANDATE_SIGNED_PATH = '/mandate/signed';

export const mandateSchema = z.object({
  status: z.enum(MANDATE_STATUSES),
  maskedIban: z.string().nullable(),
  /** A signed account that replaces `maskedIban` once its mandate is active. */
  replacementMaskedIban: z.string().nullable(),
  /** The total of `outstandingTrips`: failed payments that the next active mandate collects. */
  outstandingCents: centsSchema,
  outstandingTrips: z.array(z.object({ tripId: idSchema, endAt: instantSchema, amountCents: centsSchema })),
});
export type Mandate = z.infer<typeof mandateSchema>;

export const startMandateResponseSchema = z.object({ url: z.string() });
export type StartMandateResponse = z.infer<typeof startMandateResponseSchema>;
