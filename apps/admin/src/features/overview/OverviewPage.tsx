'use client';

import { formatDate } from '@garbi/shared';
import { overviewSchema } from '@garbi/shared/admin/overview';
import type { ReactNode } from 'react';
import { useSession } from '../../api/session';
import { POLL_INTERVAL_MS, useApiQuery } from '../../api/use-api-query';
import { Page } from '../../ui/Page';
import { PageFallback } from '../../ui/PageFallback';
import { AlertsCard } from './AlertsCard';
import { AvailabilityCard } from './AvailabilityCard';
import { DailyCharts } from './DailyCharts';
import { EmptySettingsAlert } from './EmptySettingsAlert';
import { FleetSummary } from './FleetSummary';
import { QueueCards } from './QueueCards';

export function OverviewPage(): ReactNode {
  const { serverTime } = useSession();
  const query = useApiQuery(overviewSchema, '/admin/overview', { refetchInterval: POLL_INTERVAL_MS });
  const overview = query.data;
  if (!overview) return <PageFallback title="Overview" query={query} />;

  const date = formatDate(serverTime, 'weekdayDayMonth', 'en');
  return (
    <Page title="Overview" description={`${date}, ${formatDate(serverTime, 'time', 'en')} in Barcelona`}>
      <EmptySettingsAlert emptySettings={overview.emptySettings} />
      <FleetSummary overview={overview} />
      <QueueCards />
      <AlertsCard />
      <DailyCharts />
      <AvailabilityCard carParks={overview.emptiestCarParks} />
    </Page>
  );
}
