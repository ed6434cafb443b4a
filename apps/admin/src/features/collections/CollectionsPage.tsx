'use client';

import { collectionsSummarySchema, type PaymentTotals } from '@garbi/shared/admin/collections';
import { Hourglass, Scale, Wallet } from 'lucide-react';
import type { ReactNode } from 'react';
import { POLL_INTERVAL_MS, useApiQuery } from '../../api/use-api-query';
import { formatCount, formatEuros } from '../../formatting';
import { DialogButton } from '../../ui/DialogButton';
import { FilterTabs } from '../../ui/FilterTabs';
import { Grid } from '../../ui/Grid';
import { Page } from '../../ui/Page';
import { PageFallback } from '../../ui/PageFallback';
import { Row } from '../../ui/Row';
import { StatCard } from '../../ui/StatCard';
import { useSearchParam } from '../../ui/use-search-param';
import { BankFilesCard } from './BankFilesCard';
import { BatchesCard } from './BatchesCard';
import { CreateBatchDialog } from './CreateBatchDialog';
import { ImportBankFileCard } from './ImportBankFileCard';

const VIEW_OPTIONS = [
  { value: '', label: 'Batches' },
  { value: 'bank-files', label: 'Bank files' },
];

function describeTotals(
  { paymentCount, totalCents }: PaymentTotals,
  status: string,
): { value: string; label: string } {
  return { value: formatEuros(totalCents), label: `${formatCount(paymentCount, 'payment')} ${status}` };
}

export function CollectionsPage(): ReactNode {
  const [view, setView] = useSearchParam('view');
  const query = useApiQuery(collectionsSummarySchema, '/admin/collections', {
    refetchInterval: POLL_INTERVAL_MS,
  });
  if (!query.data) return <PageFallback title="Collections" query={query} />;
  const { ready, submitted, disputed } = query.data;

  return (
    <Page
      title="Collections"
      description="Send direct debits to your bank, then import its answer"
      actions={
        <DialogButton
          variant="primary"
          disabled={ready.paymentCount === 0}
          renderDialog={(onClose) => <CreateBatchDialog totals={ready} onClose={onClose} />}
        >
          {ready.paymentCount === 0 ? 'Nothing to collect' : 'Create batch'}
        </DialogButton>
      }
    >
      <Grid>
        <StatCard icon={Wallet} {...describeTotals(ready, 'ready to collect')} />
        <StatCard icon={Hourglass} tone="info" {...describeTotals(submitted, 'awaiting the bank')} />
        <StatCard
          icon={Scale}
          tone="warning"
          href="/disputes"
          {...describeTotals(disputed, 'held by a dispute')}
        />
      </Grid>
      <Row>
        <FilterTabs label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
      </Row>
      {view === 'bank-files' ? (
        <>
          <ImportBankFileCard />
          <BankFilesCard />
        </>
      ) : (
        <BatchesCard />
      )}
    </Page>
  );
}
