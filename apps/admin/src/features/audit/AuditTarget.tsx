import type { AuditLogEntry } from '@garbi/shared/admin/audit';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { AUDIT_ACTION_DESCRIPTIONS } from './audit-actions';

export function AuditTarget({ entry }: { entry: AuditLogEntry }): ReactNode {
  const { target } = AUDIT_ACTION_DESCRIPTIONS[entry.action];
  if (!target || !entry.targetId) return entry.targetName ?? '—';

  return (
    <Link href={`${target.path}/${entry.targetId}`} prefetch={false}>
      {entry.targetName ?? target.linkLabel}
    </Link>
  );
}
