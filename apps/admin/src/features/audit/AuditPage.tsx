'use client';

import { auditPageSchema, type AuditLogEntry } from '@garbi/shared/admin/audit';
import { AUDIT_ACTIONS } from '@garbi/shared/admin/audit-actions';
import { ScrollText } from 'lucide-react';
import type { ReactNode } from 'react';
import { usePagedQuery } from '../../api/use-paged-query';
import { formatDateTime } from '../../formatting';
import { Card } from '../../ui/Card';
import { NO_MATCHES_STATE } from '../../ui/no-matches-state';
import { Page } from '../../ui/Page';
import { PagedTable } from '../../ui/PagedTable';
import { Person } from '../../ui/Person';
import { SelectField } from '../../ui/SelectField';
import type { Column } from '../../ui/Table';
import { useSearchParam } from '../../ui/use-search-param';
import { AUDIT_ACTION_DESCRIPTIONS } from './audit-actions';
import { AuditTarget } from './AuditTarget';

const COLUMNS: Column<AuditLogEntry>[] = [
  {
    header: 'Staff member',
    renderCell: ({ staffName, staffEmail }) => <Person name={staffName} caption={staffEmail} />,
  },
  { header: 'Action', renderCell: ({ action }) => AUDIT_ACTION_DESCRIPTIONS[action].label },
  { header: 'Record', renderCell: (entry) => <AuditTarget entry={entry} /> },
  { header: 'Time', align: 'end', renderCell: ({ createdAt }) => formatDateTime(createdAt) },
];

const EMPTY_STATE = {
  icon: ScrollText,
  title: 'Nothing recorded yet',
  message: 'Entries appear here as staff work.',
};

export function AuditPage(): ReactNode {
  const [action, setAction] = useSearchParam('action');
  const query = usePagedQuery(auditPageSchema, '/admin/audit-entries', {
    params: { action: action || undefined },
  });

  return (
    <Page
      title="Audit log"
      description="Every change by staff and every view of sensitive data, newest first"
      actions={
        <SelectField label="Show" value={action} onChange={(event) => setAction(event.target.value)}>
          <option value="">All actions</option>
          {AUDIT_ACTIONS.map((value) => (
            <option key={value} value={value}>
              {AUDIT_ACTION_DESCRIPTIONS[value].label}
            </option>
          ))}
        </SelectField>
      }
    >
      <Card isFlush>
        <PagedTable
          label="Audit log"
          query={query}
          columns={COLUMNS}
          emptyState={action ? NO_MATCHES_STATE : EMPTY_STATE}
        />
      </Card>
    </Page>
  );
}
