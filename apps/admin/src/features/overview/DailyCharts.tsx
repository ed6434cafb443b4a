import { DAILY_TOTAL_DAY_COUNT, dailyTotalListSchema } from '@garbi/shared/admin/overview';
import { ChartColumn } from 'lucide-react';
import type { ReactNode } from 'react';
import { POLL_INTERVAL_MS, useApiQuery } from '../../api/use-api-query';
import { formatCount, formatEuros } from '../../formatting';
import { Card } from '../../ui/Card';
import { Grid } from '../../ui/Grid';
import { QueryFallback } from '../../ui/QueryFallback';
import { StatusMessage } from '../../ui/StatusMessage';
import { DailyChart } from './DailyChart';

export function DailyCharts(): ReactNode {
  const query = useApiQuery(dailyTotalListSchema, '/admin/overview/daily-totals', {
    refetchInterval: POLL_INTERVAL_MS,
  });
  const totals = query.data;

  if (!totals?.some(({ tripCount }) => tripCount > 0)) {
    return (
      <Card title="Trips and revenue per day" isFlush>
        {totals ? (
          <StatusMessage
            icon={ChartColumn}
            tone="neutral"
            title={`No trips in the last ${DAILY_TOTAL_DAY_COUNT} days`}
            message="The charts appear once a trip is completed."
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </Card>
    );
  }

  return (
    <Grid minColumnWidth={360}>
      <DailyChart
        title="Trips per day"
        totals={totals}
        metric="tripCount"
        formatValue={(count) => formatCount(count, 'trip')}
        formatTick={String}
      />
      <DailyChart
        title="Revenue per day"
        totals={totals}
        metric="revenueCents"
        formatValue={formatEuros}
        formatTick={(cents) => formatEuros(cents).replace(/\.00$/, '')}
      />
    </Grid>
  );
}
