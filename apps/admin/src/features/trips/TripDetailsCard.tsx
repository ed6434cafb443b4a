import type { Insurance, Trip } from '@garbi/shared';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { formatDateTime, formatEuros, formatMinutes } from '../../formatting';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { DetailList } from '../../ui/DetailList';
import { LicencePlate } from '../../ui/LicencePlate';
import { PAYMENT_BADGES } from './trip-labels';

const COVER_NAMES: Record<Insurance, string> = { third_party: 'Third-party', full: 'Full cover' };

export function TripDetailsCard({ trip }: { trip: Trip }): ReactNode {
  const totalLabel = trip.state === 'active' ? 'Cost so far' : 'Total with VAT';

  return (
    <Card title="Details">
      <DetailList
        details={{
          Motorbike: (
            <Link href={`/vehicles/${trip.vehicleId}`}>
              <LicencePlate plate={trip.vehicle.plate} />
            </Link>
          ),
          Started: trip.startAt && formatDateTime(trip.startAt),
          Ended: trip.endAt && formatDateTime(trip.endAt),
          Duration: formatMinutes(trip.minutes),
          Insurance: COVER_NAMES[trip.insurance],
          Rate: `${formatEuros(trip.perMinuteCents + trip.insuranceCentsPerMinute)} a minute`,
          [totalLabel]: <strong>{formatEuros(trip.totalCents)}</strong>,
          ...(trip.endAt && {
            Payment: <Badge {...PAYMENT_BADGES[trip.paymentState]} />,
            Account: trip.maskedIban,
          }),
        }}
      />
    </Card>
  );
}
