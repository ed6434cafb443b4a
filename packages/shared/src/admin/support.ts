import { z } from 'zod';
import { idSchema } from '../contracts/fields';
import { messageBodySchema, supportMessageSchema } from '../contracts/support';
import { languageSchema } from '../language';
import { createPageSchema, pageQuerySchema } from './pagination';
import { riderReferenceSchema } from './references';

export const messageQuerySchema = pageQuerySchema.extend({
  status: z.enum(['open', 'answered']).optional(),
  riderId: idSchema.optional(),
  tripId: idSchema.optional(),
});
export type MessageQuery = z.infer<typeof messageQuerySchema>;

export const inboxMessageSchema = supportMessageSchema
  .omit({ userId: true, isReplyUnread: true })
  .extend({ rider: riderReferenceSchema.extend({ language: languageSchema }) });
export type InboxMessage = z.infer<typeof inboxMessageSchema>;

export const messagePageSchema = createPageSchema(inboxMessageSchema);

export const replyRequestSchema = z.object({ reply: messageBodySchema });
export type ReplyRequest = z.infer<typeof replyRequestSchema>;
