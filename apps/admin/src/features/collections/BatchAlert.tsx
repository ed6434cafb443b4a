import { getServiceDate } from '@garbi/shared';
import type { Batch } from '@garbi/shared/admin/collections';
import type { ReactNode } from 'react';
import { useSession } from '../../api/session';
import { formatDateTime, formatDay } from '../../formatting';
import { Alert } from '../../ui/Alert';
import { countSubmittedPayments } from './collection-labels';

/** Names the batch's next step. */
export function BatchAlert({ batch }: { batch: Batch }): ReactNode {
  const { serverTime } = useSession();

  if (!batch.hasFile)
    return <Alert tone="neutral">The file was deleted at the end of its retention period.</Alert>;
  if (countSubmittedPayments(batch) === 0) return null;
  if (batch.sentAt) {
    return (
      <Alert tone="info">
        Sent on {formatDateTime(batch.sentAt)}. Import your bank’s answer under Bank files when it arrives.
      </Alert>
    );
  }
  if (batch.collectionDate <= getServiceDate(new Date(serverTime))) {
    return (
      <Alert tone="error">
        This batch was not marked as sent before its collection date. Check whether your bank already has it.
        If not, ask whether it still accepts the file before you upload it.
      </Alert>
    );
  }
  return (
    <Alert tone="warning">
      Download the file, upload it to your bank before {formatDay(batch.collectionDate)}, then mark it as
      sent.
    </Alert>
  );
}
