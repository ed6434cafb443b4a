import type { AuditAction } from '@garbi/shared/admin/audit-actions';
import type { QueryExecutor } from '../database/database';
import { auditEntries } from '../database/schema';

interface AuditEntry {
  staffId: string;
  action: AuditAction;
  targetId?: string;
  createdAt: Date;
}

/** Pass the transaction of the audited change as `executor`, so that both commit or neither does. */
export async function recordAuditEntry(executor: QueryExecutor, entry: AuditEntry): Promise<void> {
  await executor.insert(auditEntries).values(entry);
}
