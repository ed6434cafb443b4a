import type { ResolveDisputeRequest, TripDetail } from '@garbi/shared/admin/trips';
import type { ReactNode } from 'react';
import { emptyResponseSchema, useApiMutation } from '../../api/use-api-mutation';
import { formatDateTime, formatEuros, formatMinutes } from '../../formatting';
import { Alert } from '../../ui/Alert';
import { Choice } from '../../ui/Choice';
import { ChoiceGroup } from '../../ui/ChoiceGroup';
import { FormDialog, type DialogProps } from '../../ui/FormDialog';
import { useSchemaForm } from '../../ui/use-schema-form';
import { Conversation } from '../support/Conversation';
import { ReplyField } from '../support/ReplyField';
import { createDecisionFormSchema } from './decision-form-schema';
import { EndTimeField } from './EndTimeField';

const ERROR_MESSAGES = { invalid_trip_state: 'This dispute has already been resolved.' };

export function ResolveDisputeDialog({ trip, onClose }: DialogProps & { trip: TripDetail }): ReactNode {
  const { disputeMessage } = trip;
  const range = {
    startAt: new Date(trip.startAt ?? trip.createdAt),
    latestEndAt: new Date(trip.endAt ?? trip.createdAt),
  };
  const form = useSchemaForm(createDecisionFormSchema(range), {
    correctedEndAt: formatDateTime(range.latestEndAt.toISOString()),
  });
  const resolveDispute = useApiMutation({
    responseSchema: emptyResponseSchema,
    buildRequest: (data: ResolveDisputeRequest) => ({
      method: 'POST',
      url: `/admin/trips/${trip.id}/resolve-dispute`,
      data,
    }),
    successMessage: 'Decision saved',
    onSuccess: onClose,
  });

  return (
    <FormDialog
      title="Resolve this dispute"
      description="The decision is final."
      submitLabel="Save decision"
      mutation={resolveDispute}
      errorMessages={ERROR_MESSAGES}
      onSubmit={form.handleSubmit((request) => resolveDispute.mutate(request))}
      onClose={onClose}
    >
      {disputeMessage && <Conversation message={disputeMessage} />}
      <ChoiceGroup label="Decision" error={form.formState.errors.decision?.message}>
        <Choice
          type="radio"
          value="uphold"
          label="Uphold the charge"
          description={`It stays at ${formatEuros(trip.totalCents)} for ${formatMinutes(trip.minutes)}.`}
          {...form.register('decision')}
        />
        <Choice
          type="radio"
          value="correct"
          label="Correct the end time"
          description="Anything collected above the new total becomes a refund."
          {...form.register('decision')}
        />
      </ChoiceGroup>
      {form.watch('decision') === 'correct' && (
        <EndTimeField
          label="Corrected end time"
          currentText={form.watch('correctedEndAt')}
          range={range}
          rates={trip}
          {...form.registerField('correctedEndAt')}
        />
      )}
      {disputeMessage ? (
        <ReplyField message={disputeMessage} rows={3} {...form.registerField('reply')} />
      ) : (
        <Alert tone="neutral">The rider has deleted their account, so there is nobody to reply to.</Alert>
      )}
    </FormDialog>
  );
}
