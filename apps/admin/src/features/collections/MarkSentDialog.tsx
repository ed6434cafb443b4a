import { batchSchema, type Batch } from '@garbi/shared/admin/collections';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { FormDialog, type DialogProps } from '../../ui/FormDialog';

export function MarkSentDialog({ batch, onClose }: DialogProps & { batch: Batch }): ReactNode {
  const markSent = useApiMutation({
    responseSchema: batchSchema,
    buildRequest: () => ({ method: 'POST', url: `/admin/collections/batches/${batch.id}/sent` }),
    successMessage: 'Batch marked as sent',
    onSuccess: onClose,
  });

  return (
    <FormDialog
      title="Has your bank accepted the file?"
      description="Marking the batch as sent tells your colleagues not to upload it again."
      submitLabel="Mark as sent"
      mutation={markSent}
      onSubmit={() => markSent.mutate()}
      onClose={onClose}
    />
  );
}
