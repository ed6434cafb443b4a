import { dateInputSchema } from '@garbi/shared/admin/date-input';
import {
  approveLicenceRequestSchema,
  type ApproveLicenceRequest,
  type LicenceDetail,
} from '@garbi/shared/admin/licences';
import { Check, X } from 'lucide-react';
import type { ReactNode } from 'react';
import { emptyResponseSchema, useApiMutation } from '../../api/use-api-mutation';
import { Alert } from '../../ui/Alert';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DialogButton } from '../../ui/DialogButton';
import { Form } from '../../ui/Form';
import { RequestErrorAlert } from '../../ui/RequestErrorAlert';
import { TextField } from '../../ui/TextField';
import { FIELD_ERROR_SUMMARY, useSchemaForm } from '../../ui/use-schema-form';
import { DECISION_ERROR_MESSAGES } from './licence-labels';
import { RejectLicenceDialog } from './RejectLicenceDialog';

const ERROR_MESSAGES = { ...DECISION_ERROR_MESSAGES, validation_failed: FIELD_ERROR_SUMMARY };

const formSchema = approveLicenceRequestSchema.extend({ issueDate: dateInputSchema });

export function DecisionForm({ licence }: { licence: LicenceDetail }): ReactNode {
  const { id, category, approval } = licence;
  const form = useSchemaForm(formSchema, { licenceNumber: '', issueDate: '' });
  const approveLicence = useApiMutation({
    responseSchema: emptyResponseSchema,
    buildRequest: (data: ApproveLicenceRequest) => ({
      method: 'POST',
      url: `/admin/licences/${id}/approve`,
      data,
    }),
    successMessage: 'Licence approved',
  });

  return (
    <Card title="Decision">
      {approval && (
        <Alert tone="neutral">
          Approved before as {approval.fullName}, licence {approval.licenceNumber}.
        </Alert>
      )}
      <Form
        onSubmit={form.handleSubmit((request) =>
          approveLicence.mutate(request, { onError: form.showFieldErrors }),
        )}
      >
        <TextField
          label="Licence number"
          hint="Field 5 on the front"
          {...form.registerField('licenceNumber')}
        />
        <TextField
          label="Issue date"
          hint={`Column 10 of row ${category}, such as 31.01.15`}
          {...form.registerField('issueDate')}
        />
        <RequestErrorAlert error={approveLicence.error} errorMessages={ERROR_MESSAGES} />
        <Button type="submit" variant="primary" icon={Check} isLoading={approveLicence.isPending}>
          Approve
        </Button>
      </Form>
      <DialogButton
        variant="danger"
        icon={X}
        renderDialog={(onClose) => <RejectLicenceDialog licenceId={id} onClose={onClose} />}
      >
        Reject
      </DialogButton>
    </Card>
  );
}
