import { REJECTION_REASONS } from '@garbi/shared';
import { rejectLicenceRequestSchema, type RejectLicenceRequest } from '@garbi/shared/admin/licences';
import type { ReactNode } from 'react';
import { emptyResponseSchema, useApiMutation } from '../../api/use-api-mutation';
import { Choice } from '../../ui/Choice';
import { ChoiceGroup } from '../../ui/ChoiceGroup';
import { FormDialog, type DialogProps } from '../../ui/FormDialog';
import { useSchemaForm } from '../../ui/use-schema-form';
import { DECISION_ERROR_MESSAGES, REJECTION_LABELS } from './licence-labels';

export function RejectLicenceDialog({ licenceId, onClose }: DialogProps & { licenceId: string }): ReactNode {
  const form = useSchemaForm(rejectLicenceRequestSchema, {});
  const rejectLicence = useApiMutation({
    responseSchema: emptyResponseSchema,
    buildRequest: (data: RejectLicenceRequest) => ({
      method: 'POST',
      url: `/admin/licences/${licenceId}/reject`,
      data,
    }),
    successMessage: 'Licence rejected',
    onSuccess: onClose,
  });

  return (
    <FormDialog
      title="Reject this licence"
      description="The rider gets the reason in their own language, and can submit again."
      submitLabel="Reject licence"
      isDestructive
      mutation={rejectLicence}
      errorMessages={DECISION_ERROR_MESSAGES}
      onSubmit={form.handleSubmit((request) => rejectLicence.mutate(request))}
      onClose={onClose}
    >
      <ChoiceGroup label="Reason" error={form.formState.errors.reason?.message}>
        {REJECTION_REASONS.map((reason) => (
          <Choice
            key={reason}
            type="radio"
            value={reason}
            label={REJECTION_LABELS[reason]}
            {...form.register('reason')}
          />
        ))}
      </ChoiceGroup>
    </FormDialog>
  );
}
