import {
  updateStaffMemberRequestSchema,
  type StaffMember,
  type UpdateStaffMemberRequest,
} from '@garbi/shared/admin/staff';
import type { ReactNode } from 'react';
import { emptyResponseSchema, useApiMutation } from '../../api/use-api-mutation';
import { Choice } from '../../ui/Choice';
import { ChoiceGroup } from '../../ui/ChoiceGroup';
import { FormDialog, type DialogProps } from '../../ui/FormDialog';
import { TextField } from '../../ui/TextField';
import { useSchemaForm } from '../../ui/use-schema-form';
import { RoleField } from './RoleField';

const ERROR_MESSAGES = { last_admin: 'This is the only active admin. Make someone else an admin first.' };

export function EditStaffMemberDialog({
  staffMember,
  onClose,
}: DialogProps & { staffMember: StaffMember }): ReactNode {
  const form = useSchemaForm(updateStaffMemberRequestSchema, staffMember);
  const updateStaffMember = useApiMutation({
    responseSchema: emptyResponseSchema,
    buildRequest: (data: UpdateStaffMemberRequest) => ({
      method: 'PUT',
      url: `/admin/staff/${staffMember.id}`,
      data,
    }),
    successMessage: 'Staff member saved',
    onSuccess: onClose,
  });

  return (
    <FormDialog
      title={`Edit ${staffMember.fullName}`}
      description={staffMember.email}
      submitLabel="Save staff member"
      mutation={updateStaffMember}
      errorMessages={ERROR_MESSAGES}
      onSubmit={form.handleSubmit((request) => updateStaffMember.mutate(request))}
      onClose={onClose}
    >
      <TextField label="Full name" {...form.registerField('fullName')} />
      <RoleField {...form.register('role')} />
      <ChoiceGroup label="Access">
        <Choice
          type="checkbox"
          label="Can sign in"
          description="Clearing this signs them out at once."
          {...form.register('isActive')}
        />
      </ChoiceGroup>
    </FormDialog>
  );
}
