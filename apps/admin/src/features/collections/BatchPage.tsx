'use client';

import { batchSchema } from '@garbi/shared/admin/collections';
import { CircleCheck, CircleX, Download, Hourglass, Send, Wallet } from 'lucide-react';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/use-api-query';
import { useDownload } from '../../api/use-download';
import { formatCount, formatDateTime, formatDay, formatEuros } from '../../formatting';
import { useIdParam } from '../../shell/use-id-param';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { DialogButton } from '../../ui/DialogButton';
import { Grid } from '../../ui/Grid';
import { Page } from '../../ui/Page';
import { PageFallback } from '../../ui/PageFallback';
import { RequestErrorAlert } from '../../ui/RequestErrorAlert';
import { StatCard } from '../../ui/StatCard';
import { BatchAlert } from './BatchAlert';
import { BatchPaymentsCard } from './BatchPaymentsCard';
import { countSubmittedPayments, getBatchBadge } from './collection-labels';
import { MarkSentDialog } from './MarkSentDialog';

const PARENT = { href: '/collections', label: 'Collections' };

export function BatchPage(): ReactNode {
  const batchId = useIdParam();
  const batchUrl = `/admin/collections/batches/${batchId}`;
  const download = useDownload();
  const query = useApiQuery(batchSchema, batchUrl);
  const batch = query.data;
  if (!batch) return <PageFallback title="Batch" parent={PARENT} query={query} />;

  const actions = (
    <>
      <Button
        icon={Download}
        isLoading={download.isPending}
        onClick={() => download.mutate({ url: `${batchUrl}/file`, fileName: `${batch.messageId}.xml` })}
      >
        Download file
      </Button>
      {!batch.sentAt && countSubmittedPayments(batch) > 0 && (
        <DialogButton
          variant="primary"
          icon={Send}
          renderDialog={(onClose) => <MarkSentDialog batch={batch} onClose={onClose} />}
        >
          Mark as sent
        </DialogButton>
      )}
    </>
  );

  return (
    <Page
      title={batch.messageId}
      parent={PARENT}
      description={`Created on ${formatDateTime(batch.createdAt)} for collection on ${formatDay(batch.collectionDate)}`}
      badge={<Badge {...getBatchBadge(batch)} />}
      actions={batch.hasFile && actions}
    >
      <RequestErrorAlert error={download.error} />
      <BatchAlert batch={batch} />
      <Grid>
        <StatCard
          icon={Wallet}
          tone="neutral"
          label={formatCount(batch.paymentCount, 'payment')}
          value={formatEuros(batch.totalCents)}
        />
        <StatCard
          icon={Hourglass}
          tone="info"
          label="Awaiting the bank"
          value={countSubmittedPayments(batch)}
        />
        <StatCard icon={CircleCheck} label="Paid" value={batch.confirmedCount} />
        <StatCard icon={CircleX} tone="error" label="Failed" value={batch.failedCount} />
      </Grid>
      <BatchPaymentsCard batchId={batchId} />
    </Page>
  );
}
