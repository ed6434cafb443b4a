import type { PlateMatch } from '@garbi/shared/admin/fines';
import { SquareParking } from 'lucide-react';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { formatDateTime } from '../../formatting';
import { Alert } from '../../ui/Alert';
import { ButtonLink } from '../../ui/ButtonLink';
import { Card } from '../../ui/Card';
import { DetailList } from '../../ui/DetailList';
import { Grid } from '../../ui/Grid';
import { LicencePlate } from '../../ui/LicencePlate';
import { StatusMessage } from '../../ui/StatusMessage';

export function PlateMatches({ matches }: { matches: PlateMatch[] }): ReactNode {
  if (matches.length === 0) {
    return (
      <Card isFlush>
        <StatusMessage
          icon={SquareParking}
          tone="neutral"
          title="Nobody was riding it"
          message="This motorbike was not on a trip in that minute. Check the plate and time on the fine."
        />
      </Card>
    );
  }

  return (
    <>
      {matches.length > 1 && (
        <Alert tone="warning">
          Several trips match: the motorbike changed rider in that minute, or the clocks went back that night.
          Compare the routes with the place on the fine.
        </Alert>
      )}
      {matches.map(({ trip, driver }) => (
        <Grid key={trip.id} minColumnWidth={320}>
          <Card
            title="Driver"
            description={
              driver
                ? 'As approved in the licence review'
                : 'The identity was erased when its retention period ended.'
            }
          >
            <DetailList
              details={{
                Name: driver?.fullName,
                'Licence number': driver?.licenceNumber,
                Account: (
                  <Link href={`/riders/${trip.rider.id}`}>{trip.rider.email ?? 'Deleted account'}</Link>
                ),
              }}
            />
          </Card>
          <Card
            title="Trip"
            description={`From ${trip.startCarParkName}`}
            actions={
              <ButtonLink href={`/trips/${trip.id}`} size="small">
                Open trip
              </ButtonLink>
            }
          >
            <DetailList
              details={{
                Motorbike: <LicencePlate plate={trip.plate} />,
                Started: trip.startAt && formatDateTime(trip.startAt),
                'Billed until': trip.endAt && formatDateTime(trip.endAt),
              }}
            />
          </Card>
        </Grid>
      ))}
    </>
  );
}
