import { bankAccountSchema, type DueRefund } from '@garbi/shared/admin/refunds';
import type { ReactNode } from 'react';
import { emptyResponseSchema, useApiMutation } from '../../api/use-api-mutation';
import { useApiQuery } from '../../api/use-api-query';
import { formatEuros, formatIban } from '../../formatting';
import { Card } from '../../ui/Card';
import { DetailList } from '../../ui/DetailList';
import { FormDialog, type DialogProps } from '../../ui/FormDialog';
import { QueryFallback } from '../../ui/QueryFallback';

const ERROR_MESSAGES = { not_found: 'This refund is no longer due. Do not transfer it.' };

export function PayRefundDialog({ refund, onClose }: DialogProps & { refund: DueRefund }): ReactNode {
  // Each request is audited, so the account loads exactly once each time the dialog opens.
  const query = useApiQuery(bankAccountSchema, `/admin/refunds/${refund.id}/bank-account`, {
    staleTime: 'static',
    gcTime: 0,
  });
  const account = query.data;
  const markPaid = useApiMutation({
    responseSchema: emptyResponseSchema,
    buildRequest: () => ({ method: 'POST', url: `/admin/refunds/${refund.id}/mark-paid` }),
    successMessage: 'Refund marked as paid',
    onSuccess: onClose,
  });

  return (
    <FormDialog
      title={`Refund ${formatEuros(refund.amountCents)}`}
      description="Make this transfer at your bank, then mark it as paid. Garbí does not move the money."
      submitLabel="Mark as paid"
      isSubmitDisabled={!account}
      mutation={markPaid}
      errorMessages={ERROR_MESSAGES}
      onSubmit={() => markPaid.mutate()}
      onClose={onClose}
    >
      <Card>
        {account ? (
          <DetailList
            details={{
              Beneficiary: account.accountHolder,
              IBAN: formatIban(account.iban),
              Amount: formatEuros(refund.amountCents),
            }}
          />
        ) : (
          <QueryFallback query={query} errorMessages={ERROR_MESSAGES} />
        )}
      </Card>
    </FormDialog>
  );
}
