'use client';

import type { ReactNode } from 'react';
import { formatDay } from '../../formatting';
import { useIdParam } from '../../shell/use-id-param';
import { Alert } from '../../ui/Alert';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Page } from '../../ui/Page';
import { PageFallback } from '../../ui/PageFallback';
import { MessagesCard } from '../support/MessagesCard';
import { TripTable } from '../trips/TripTable';
import { getRiderName } from './rider-labels';
import { RiderProfile } from './RiderProfile';
import { useRider } from './use-rider';

const PARENT = { href: '/riders', label: 'Riders' };

export function RiderPage(): ReactNode {
  const query = useRider(useIdParam());
  const rider = query.data;
  if (!rider) return <PageFallback title="Rider" parent={PARENT} query={query} />;

  return (
    <Page
      title={getRiderName(rider)}
      parent={PARENT}
      description={`Joined on ${formatDay(rider.createdAt)}`}
      badge={!rider.refusal && <Badge label="Can reserve" tone="success" />}
    >
      {rider.deletedAt ? (
        <Alert tone="info">
          This rider deleted their account on {formatDay(rider.deletedAt)}. Only their trips and payments
          remain.
        </Alert>
      ) : (
        <RiderProfile rider={rider} />
      )}
      <MessagesCard params={{ riderId: rider.id }} />
      <Card title="Trips" isFlush>
        <TripTable params={{ riderId: rider.id }} />
      </Card>
    </Page>
  );
}
