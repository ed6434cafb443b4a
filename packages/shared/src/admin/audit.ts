import { z } from 'zod';
import { idSchema, instantSchema } from '../contracts/fields';
import { AUDIT_ACTIONS } from './audit-actions';
import { createPageSchema } from './pagination';

export const auditQuerySchema = z.object({
  cursor: z.coerce.number().int().optional(),
  action: z.enum(AUDIT_ACTIONS).optional(),
});
export type AuditQuery = z.infer<typeof auditQuerySchema>;

const auditLogEntrySchema = z.object({
  id: z.int(),
  action: z.enum(AUDIT_ACTIONS),
  staffName: z.string(),
  staffEmail: z.string(),
  targetId: idSchema.nullable(),
  /** The current name or plate of the target, when it has one. */
  targetName: z.string().nullable(),
  createdAt: instantSchema,
});
export type AuditLogEntry = z.infer<typeof auditLogEntrySchema>;

export const auditPageSchema = createPageSchema(auditLogEntrySchema);
