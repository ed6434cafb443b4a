import { createSupportMessageRequestSchema, MAX_MESSAGE_LENGTH } from '@garbi/shared';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { hasErrorCode } from '../../api/errors';
import { createResolver } from '../../forms/create-resolver';
import { useI18n } from '../../i18n/use-i18n';
import { navigateBack } from '../../navigation/navigate';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { InlineAlert } from '../../ui/InlineAlert';
import { RequestErrorAlert } from '../../ui/RequestErrorAlert';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { showSnackbar } from '../../ui/Snackbar';
import { TripReferenceCard } from '../history/TripReferenceCard';
import { useMessageDraft } from './use-message-draft';

const messageFormSchema = createSupportMessageRequestSchema.pick({ body: true });
const COUNTER_THRESHOLD_LENGTH = MAX_MESSAGE_LENGTH * 0.9;

interface MessageFormScreenProps {
  kind: 'question' | 'dispute';
  tripId?: string;
  sendMessage: (body: string) => Promise<unknown>;
}

function SubmissionErrorAlert({ error }: { error: Error | null }): ReactNode {
  const { t } = useI18n();
  if (!hasErrorCode(error, 'invalid_trip_state')) return <RequestErrorAlert error={error} />;
  return (
    <InlineAlert
      tone="warning"
      message={t('support.form.alreadyDisputed')}
      action={{ label: t('support.messages.action'), onPress: () => router.replace('/support/messages') }}
    />
  );
}

export function MessageFormScreen({ kind, tripId, sendMessage }: MessageFormScreenProps): ReactNode {
  const { t } = useI18n();
  const [draft, saveDraft] = useMessageDraft(tripId ? `${kind}:${tripId}` : kind);
  const { control, handleSubmit } = useForm({
    resolver: createResolver(messageFormSchema),
    defaultValues: { body: draft },
  });

  const submission = useMutation({
    mutationFn: sendMessage,
    onSuccess: () => {
      saveDraft('');
      showSnackbar(t(`support.form.${kind}.sent`));
    },
  });
  const submitForm = handleSubmit(({ body }) => submission.mutate(body, { onSuccess: navigateBack }));
  const counter = t('support.form.characterCount', {
    characterCount: draft.length,
    maxLength: MAX_MESSAGE_LENGTH,
  });

  const footer = (
    <>
      <SubmissionErrorAlert error={submission.error} />
      <Button
        label={t(`support.form.${kind}.submit`)}
        // After success, the button stays on screen for the length of the closing animation.
        isLoading={submission.isPending || submission.isSuccess}
        onPress={() => void submitForm()}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader />} footer={footer}>
      <ScreenTitle
        title={t(`support.form.${kind}.title`)}
        accent={t(`support.form.${kind}.accent`)}
        description={t(`support.form.${kind}.message`)}
      />
      {tripId ? <TripReferenceCard tripId={tripId} /> : null}
      <FormTextField
        control={control}
        name="body"
        label={t('support.form.label')}
        placeholder={t(`support.form.${kind}.placeholder`)}
        errorMessage={t('support.form.emptyError')}
        hint={draft.length >= COUNTER_THRESHOLD_LENGTH ? counter : undefined}
        maxLength={MAX_MESSAGE_LENGTH}
        multiline
        onChangeText={saveDraft}
      />
    </Screen>
  );
}
