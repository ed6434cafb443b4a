import { createStaffMemberRequestSchema, type CreateStaffMemberRequest } from '@garbi/shared/admin/staff';
import type { ReactNode } from 'react';
import { emptyResponseSchema, useApiMutation } from '../../api/use-api-mutation';
import { FormDialog, type DialogProps } from '../../ui/FormDialog';
import { TextField } from '../../ui/TextField';
import { useSchemaForm } from '../../ui/use-schema-form';
import { RoleField } from './RoleField';

const ERROR_MESSAGES = {
  already_exists: 'A staff member has this address. Edit them to restore their access.',
};

export function AddStaffMemberDialog({ onClose }: DialogProps): ReactNode {
  const form = useSchemaForm(createStaffMemberRequestSchema, { fullName: '', email: '', role: 'support' });
  const addStaffMember = useApiMutation({
    responseSchema: emptyResponseSchema,
    buildRequest: (data: CreateStaffMemberRequest) => ({ method: 'POST', url: '/admin/staff', data }),
    successMessage: 'Staff member added',
    onSuccess: onClose,
  });

  return (
    <FormDialog
      title="Add a staff member"
      description={`Tell them to sign in at ${window.location.host} with this email address.`}
      submitLabel="Add staff member"
      mutation={addStaffMember}
      errorMessages={ERROR_MESSAGES}
      onSubmit={form.handleSubmit((request) => addStaffMember.mutate(request))}
      onClose={onClose}
    >
      <TextField label="Full name" {...form.registerField('fullName')} />
      <TextField label="Work email" type="email" {...form.registerField('email')} />
      <RoleField {...form.register('role')} />
    </FormDialog>
  );
}
