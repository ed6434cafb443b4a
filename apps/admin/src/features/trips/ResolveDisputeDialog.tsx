import type { Trip } from '@garbi/shared';
import { toLocalTime } from '@garbi/shared/admin/time';
import type { ResolveDisputeRequest } from '@garbi/shared/admin/trips';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { emptyResponseSchema, useApiMutation } from '../../api/use-api-mutation';
import { formatEuros, formatMinutes } from '../../formatting';
import { Choice } from '../../ui/Choice';
import { ChoiceGroup } from '../../ui/ChoiceGroup';
import { FormDialog, type DialogProps } from '../../ui/FormDialog';
import { useSchemaForm } from '../../ui/use-schema-form';
import { createEndTimeSchema } from './end-time-schema';
import { EndTimeField } from './EndTimeField';

const ERROR_MESSAGES = { invalid_trip_state: 'A colleague has already resolved this dispute.' };

export function ResolveDisputeDialog({ trip, onClose }: DialogProps & { trip: Trip }): ReactNode {
  const range = {
    startAt: new Date(trip.startAt ?? trip.createdAt),
    latestEndAt: new Date(trip.endAt ?? trip.createdAt),
  };
  const formSchema = z.discriminatedUnion(
    'decision',
    [
      z.object({ decision: z.literal('uphold'), correctedEndAt: z.string().transform(() => null) }),
      z.object({ decision: z.literal('correct'), correctedEndAt: createEndTimeSchema(range) }),
    ],
    'Choose a decision',
  );
  const form = useSchemaForm(formSchema, { correctedEndAt: toLocalTime(range.latestEndAt) });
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
      description="The decision is final. Explain it in your reply to the rider’s message."
      submitLabel="Save decision"
      mutation={resolveDispute}
      errorMessages={ERROR_MESSAGES}
      onSubmit={form.handleSubmit(({ correctedEndAt }) => resolveDispute.mutate({ correctedEndAt }))}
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
    </FormDialog>
  );
}
