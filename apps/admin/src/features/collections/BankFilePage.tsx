'use client';

import { bankFileSchema } from '@garbi/shared/admin/collections';
import { CircleCheck, CircleMinus, CircleX, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/use-api-query';
import { formatDateTime } from '../../formatting';
import { useIdParam } from '../../shell/use-id-param';
import { Alert } from '../../ui/Alert';
import { Badge } from '../../ui/Badge';
import { Grid } from '../../ui/Grid';
import { Page } from '../../ui/Page';
import { PageFallback } from '../../ui/PageFallback';
import { StatCard } from '../../ui/StatCard';
import { BankFileEntriesCard } from './BankFileEntriesCard';

const PARENT = { href: '/collections?view=bank-files', label: 'Bank files' };

export function BankFilePage(): ReactNode {
  const bankFileId = useIdParam();
  const query = useApiQuery(bankFileSchema, `/admin/collections/bank-files/${bankFileId}`);
  const bankFile = query.data;
  if (!bankFile) return <PageFallback title="Bank file" parent={PARENT} query={query} />;

  return (
    <Page
      title={bankFile.fileName}
      parent={PARENT}
      description={`Imported on ${formatDateTime(bankFile.createdAt)}`}
      badge={<Badge label={bankFile.format} tone="neutral" />}
    >
      {bankFile.unmatchedCount > 0 && (
        <Alert tone="warning">
          Unmatched entries changed no payment: their reference is unknown or their amount is too low. Check
          them on your bank statement. If a batch was credited without its rejected payments, import the
          pain.002 file and then this one again.
        </Alert>
      )}
      <Grid>
        <StatCard icon={CircleCheck} label="Paid" value={bankFile.confirmedCount} />
        <StatCard icon={CircleX} tone="error" label="Failed" value={bankFile.failedCount} />
        <StatCard icon={TriangleAlert} tone="warning" label="Unmatched" value={bankFile.unmatchedCount} />
        <StatCard icon={CircleMinus} tone="neutral" label="No change" value={bankFile.unchangedCount} />
      </Grid>
      <BankFileEntriesCard bankFileId={bankFileId} />
    </Page>
  );
}
