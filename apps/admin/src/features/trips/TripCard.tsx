import type { ReactNode } from 'react';
import { formatDateTime, formatEuros, formatMinutes } from '../../formatting';
import { Badge } from '../../ui/Badge';
import { ButtonLink } from '../../ui/ButtonLink';
import { Card } from '../../ui/Card';
import { DetailList } from '../../ui/DetailList';
import { LicencePlate } from '../../ui/LicencePlate';
import { QueryFallback } from '../../ui/QueryFallback';
import { formatRoute, TRIP_STATE_BADGES } from './trip-labels';
import { useTrip } from './use-trip';

/** A trip's summary beside a message. */
export function TripCard({ tripId }: { tripId: string }): ReactNode {
  const query = useTrip(tripId);
  const trip = query.data;

  return (
    <Card
      title="Trip"
      actions={
        <ButtonLink href={`/trips/${tripId}`} size="small">
          Open trip
        </ButtonLink>
      }
    >
      {trip ? (
        <DetailList
          details={{
            Status: <Badge {...TRIP_STATE_BADGES[trip.state]} />,
            Motorbike: <LicencePlate plate={trip.vehicle.plate} />,
            Route: formatRoute(trip.startCarPark.name, trip.endCarPark?.name),
            Started: trip.startAt && formatDateTime(trip.startAt),
            Cost: `${formatEuros(trip.totalCents)} for ${formatMinutes(trip.minutes)}`,
          }}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Card>
  );
}
