'use client';

import { Flag, Scale } from 'lucide-react';
import type { ReactNode } from 'react';
import { useIdParam } from '../../shell/use-id-param';
import { Alert } from '../../ui/Alert';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { DetailLayout } from '../../ui/DetailLayout';
import { DialogButton } from '../../ui/DialogButton';
import { Page } from '../../ui/Page';
import { PageFallback } from '../../ui/PageFallback';
import { RiderCard } from '../riders/RiderCard';
import { Conversation } from '../support/Conversation';
import { MessagesCard } from '../support/MessagesCard';
import { EndTripDialog } from './EndTripDialog';
import { ResolveDisputeDialog } from './ResolveDisputeDialog';
import { formatRoute, TRIP_STATE_BADGES } from './trip-labels';
import { TripDetailsCard } from './TripDetailsCard';
import { TripTimeline } from './TripTimeline';
import { useTrip } from './use-trip';

const PARENT = { href: '/trips', label: 'Trips' };

export function TripPage(): ReactNode {
  const query = useTrip(useIdParam());
  const trip = query.data;
  if (!trip) return <PageFallback title="Trip" parent={PARENT} query={query} />;

  const actions = (
    <>
      {trip.state === 'active' && (
        <DialogButton
          variant="primary"
          icon={Flag}
          renderDialog={(onClose) => <EndTripDialog trip={trip} onClose={onClose} />}
        >
          End trip
        </DialogButton>
      )}
      {trip.state === 'disputed' && (
        <DialogButton
          variant="primary"
          icon={Scale}
          renderDialog={(onClose) => <ResolveDisputeDialog trip={trip} onClose={onClose} />}
        >
          Resolve dispute
        </DialogButton>
      )}
    </>
  );
  return (
    <Page
      title={formatRoute(trip.startCarPark.name, trip.endCarPark?.name)}
      parent={PARENT}
      description={`Reference ${trip.id}`}
      badge={<Badge {...TRIP_STATE_BADGES[trip.state]} />}
      actions={actions}
    >
      {trip.isOutsideZone && <Alert tone="warning">The motorbike is outside the riding zone.</Alert>}
      <DetailLayout
        aside={
          <>
            <TripDetailsCard trip={trip} />
            <RiderCard riderId={trip.userId} />
          </>
        }
      >
        {trip.disputeMessage && (
          <Card title="Dispute">
            <Conversation message={trip.disputeMessage} />
          </Card>
        )}
        <TripTimeline events={trip.events} />
        <MessagesCard params={{ tripId: trip.id }} />
      </DetailLayout>
    </Page>
  );
}
