import { z } from 'zod';
import { MAX_MESSAGE_LENGTH } from '../rules/limits';
import { createTextSchema, idSchema, instantSchema } from './fields';

export const messageBodySchema = createTextSchema(MAX_MESSAGE_LENGTH).min(1);

export const createSupportMessageRequestSchema = z.object({
  body: messageBodySchema,
  tripId: idSchema.nullish(),
});
export type CreateSupportMessageRequest = z.infer<typeof createSupportMessageRequestSchema>;

export const supportMessageSchema = z.object({
  id: idSchema,
  userId: idSchema,
  tripId: idSchema.nullable(),
  body: z.string(),
  createdAt: instantSchema,
  reply: z.string().nullable(),
  repliedAt: instantSchema.nullable(),
  /** Cleared by `POST /support-messages/read`. */
  isReplyUnread: z.boolean(),
});
export type SupportMessage = z.infer<typeof supportMessageSchema>;

export const supportMessageListSchema = z.array(supportMessageSchema);
