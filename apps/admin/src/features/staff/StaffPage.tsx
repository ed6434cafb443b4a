'use client';

import { staffMemberPageSchema, type StaffMember } from '@garbi/shared/admin/staff';
import { Pencil, Plus, UserCog } from 'lucide-react';
import type { ReactNode } from 'react';
import { usePagedQuery } from '../../api/use-paged-query';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { DialogButton } from '../../ui/DialogButton';
import { Page } from '../../ui/Page';
import { PagedTable } from '../../ui/PagedTable';
import { Person } from '../../ui/Person';
import type { Column } from '../../ui/Table';
import { AddStaffMemberDialog } from './AddStaffMemberDialog';
import { EditStaffMemberDialog } from './EditStaffMemberDialog';
import { ROLE_TEXTS } from './staff-roles';

const COLUMNS: Column<StaffMember>[] = [
  { header: 'Name', renderCell: ({ fullName, email }) => <Person name={fullName} caption={email} /> },
  { header: 'Role', renderCell: ({ role }) => ROLE_TEXTS[role].label },
  {
    header: 'Access',
    renderCell: ({ isActive }) =>
      isActive ? <Badge label="Active" tone="success" /> : <Badge label="Deactivated" tone="neutral" />,
  },
  {
    header: 'Action',
    align: 'end',
    renderCell: (staffMember) => (
      <DialogButton
        size="small"
        icon={Pencil}
        aria-label={`Edit ${staffMember.fullName}`}
        renderDialog={(onClose) => <EditStaffMemberDialog staffMember={staffMember} onClose={onClose} />}
      >
        Edit
      </DialogButton>
    ),
  },
];

const EMPTY_STATE = { icon: UserCog, title: 'No staff', message: 'Add the people who run the service.' };

export function StaffPage(): ReactNode {
  const query = usePagedQuery(staffMemberPageSchema, '/admin/staff');

  return (
    <Page
      title="Staff"
      description="Who can sign in to the back office"
      actions={
        <DialogButton
          variant="primary"
          icon={Plus}
          renderDialog={(onClose) => <AddStaffMemberDialog onClose={onClose} />}
        >
          Add staff member
        </DialogButton>
      }
    >
      <Card isFlush>
        <PagedTable label="Staff" query={query} columns={COLUMNS} emptyState={EMPTY_STATE} />
      </Card>
    </Page>
  );
}
