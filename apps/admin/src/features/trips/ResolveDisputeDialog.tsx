import type { Trip } from '@garbi/shared';
import type { InboxMessage } from '@garbi/shared/admin/support';
import { toLocalTime } from '@garbi/shared/admin/time';
import type { ResolveDisputeRequest } from '@garbi/shared/admin/trips';
import type { ReactNode } from 'react';
import { emptyResponseSchema, useApiMutation } from '../../api/use-api-mutation';
import { formatEuros, formatMinutes } from '../../formatting';
import { Alert } from '../../ui/Alert';
import { Choice } from '../../ui/Choice';
import { ChoiceGroup } from '../../ui/ChoiceGroup';
import { FormDialog, type DialogProps } from '../../ui/FormDialog';
import { useSchemaForm } from '../../ui/use-schema-form';
import { ReplyField } from '../support/ReplyField';
import { REPLY_ERROR_MESSAGES, useSendReply } from '../support/use-send-reply';
import { createDecisionFormSchema, type Decision } from './decision-form-schema';
import { EndTimeField } from './EndTimeField';

const ERROR_MESSAGES = {
  ...REPLY_ERROR_MESSAGES,
  invalid_trip_state: 'A colleague has already resolved this dispute.',
};

interface ResolveDisputeDialogProps extends DialogProps {
  trip: Trip;
  /** The rider's message that the decision answers. */
  openMessage: InboxMessage | undefined;
}

export function ResolveDisputeDialog({ trip, openMessage, onClose }: ResolveDisputeDialogProps): ReactNode {
  const range = {
    startAt: new Date(trip.startAt ?? trip.createdAt),
    latestEndAt: new Date(trip.endAt ?? trip.createdAt),
  };
  const formSchema = createDecisionFormSchema(range, { isReplyRequired: openMessage !== undefined });
  const form = useSchemaForm(formSchema, { correctedEndAt: toLocalTime(range.latestEndAt), reply: '' });
  const sendReply = useSendReply();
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

  /** Sends the reply first, so that the dispute stays in its queue if either request fails. */
  function saveDecision({ correctedEndAt, reply }: Decision): void {
    const sendDecision = (): void => resolveDispute.mutate({ correctedEndAt });
    if (openMessage) sendReply.mutate({ messageId: openMessage.id, reply }, { onSuccess: sendDecision });
    else sendDecision();
  }

  return (
    <FormDialog
      title="Resolve this dispute"
      description="The decision is final."
      submitLabel="Save decision"
      mutation={{
        isPending: sendReply.isPending || resolveDispute.isPending,
        error: resolveDispute.error ?? sendReply.error,
      }}
      errorMessages={ERROR_MESSAGES}
      onSubmit={form.handleSubmit(saveDecision)}
      onClose={onClose}
    >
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
          localTime={form.watch('correctedEndAt')}
          range={range}
          rates={trip}
          {...form.registerField('correctedEndAt')}
        />
      )}
      {openMessage ? (
        <ReplyField message={openMessage} rows={3} {...form.registerField('reply')} />
      ) : (
        <Alert tone="neutral">
          No message is waiting for a reply. The rider sees the final total in the app.
        </Alert>
      )}
    </FormDialog>
  );
}
