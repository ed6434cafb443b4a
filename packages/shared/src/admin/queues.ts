import { z } from 'zod';

export const queueSizesSchema = z.object({
  licences: z.int(),
  messages: z.int(),
  disputes: z.int(),
  refunds: z.int(),
});
export type QueueSizes = z.infer<typeof queueSizesSchema>;
