import { batchSchema, MAX_BATCH_PAYMENT_COUNT, type PaymentTotals } from '@garbi/shared/admin/collections';
import { useRouter } from 'next/navigation';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { formatCount, formatEuros } from '../../formatting';
import { Alert } from '../../ui/Alert';
import { FormDialog, type DialogProps } from '../../ui/FormDialog';

const ERROR_MESSAGES = {
  invalid_state: 'No payment is left to collect. Someone may have just created a batch.',
};

export function CreateBatchDialog({ totals, onClose }: DialogProps & { totals: PaymentTotals }): ReactNode {
  const router = useRouter();
  const createBatch = useApiMutation({
    responseSchema: batchSchema,
    buildRequest: () => ({ method: 'POST', url: '/admin/collections/batches' }),
    successMessage: 'Batch created',
    onSuccess: ({ id }) => {
      onClose();
      router.push(`/collections/batches/${id}`);
    },
  });

  return (
    <FormDialog
      title={`Collect ${formatEuros(totals.totalCents)}?`}
      description={`This creates a direct debit file for ${formatCount(totals.paymentCount, 'payment')}. A batch cannot be changed or deleted, so upload it to your bank today.`}
      submitLabel="Create batch"
      mutation={createBatch}
      errorMessages={ERROR_MESSAGES}
      onSubmit={() => createBatch.mutate()}
      onClose={onClose}
    >
      {totals.paymentCount > MAX_BATCH_PAYMENT_COUNT && (
        <Alert tone="info">
          One batch takes the oldest {formatCount(MAX_BATCH_PAYMENT_COUNT, 'payment')}. Create another for the
          rest.
        </Alert>
      )}
    </FormDialog>
  );
}
