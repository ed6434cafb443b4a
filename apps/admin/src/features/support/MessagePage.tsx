'use client';

import { inboxMessageSchema } from '@garbi/shared/admin/support';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/use-api-query';
import { useIdParam } from '../../shell/use-id-param';
import { Card } from '../../ui/Card';
import { DetailLayout } from '../../ui/DetailLayout';
import { Page } from '../../ui/Page';
import { PageFallback } from '../../ui/PageFallback';
import { getRiderName } from '../riders/rider-labels';
import { RiderCard } from '../riders/RiderCard';
import { TripCard } from '../trips/TripCard';
import { Conversation } from './Conversation';
import { MessageStatusBadge } from './MessageStatusBadge';
import { ReplyForm } from './ReplyForm';

const PARENT = { href: '/support', label: 'Support' };

export function MessagePage(): ReactNode {
  const messageId = useIdParam();
  const query = useApiQuery(inboxMessageSchema, `/admin/support-messages/${messageId}`);
  const message = query.data;
  if (!message) return <PageFallback title="Message" parent={PARENT} query={query} />;

  const { rider, tripId, repliedAt } = message;
  return (
    <Page
      title={`Message from ${getRiderName(rider)}`}
      parent={PARENT}
      badge={<MessageStatusBadge message={message} />}
    >
      <DetailLayout
        aside={
          <>
            <RiderCard riderId={rider.id} />
            {tripId && <TripCard tripId={tripId} />}
          </>
        }
      >
        <Card title="Conversation">
          <Conversation message={message} />
          {!repliedAt && <ReplyForm message={message} />}
        </Card>
      </DetailLayout>
    </Page>
  );
}
