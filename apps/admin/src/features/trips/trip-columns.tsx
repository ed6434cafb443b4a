import type { TripSummary } from '@garbi/shared/admin/trips';
import { formatDateTime, formatEuros, formatMinutes } from '../../formatting';
import { Badge } from '../../ui/Badge';
import { CaptionedText } from '../../ui/CaptionedText';
import { ElapsedTime } from '../../ui/ElapsedTime';
import { LicencePlate } from '../../ui/LicencePlate';
import { RowLink } from '../../ui/RowLink';
import type { Column } from '../../ui/Table';
import { getRiderName } from '../riders/rider-labels';
import { formatRoute, PAYMENT_BADGES, TRIP_STATE_BADGES } from './trip-labels';

export const TRIP_COLUMNS = {
  route: {
    header: 'Trip',
    renderCell: (trip) => (
      <CaptionedText caption={formatDateTime(trip.startAt ?? trip.createdAt)}>
        <RowLink href={`/trips/${trip.id}`}>
          {formatRoute(trip.startCarParkName, trip.endCarParkName)}
        </RowLink>
      </CaptionedText>
    ),
  },
  rider: { header: 'Rider', renderCell: ({ rider }) => getRiderName(rider) },
  vehicle: { header: 'Motorbike', renderCell: ({ plate }) => <LicencePlate plate={plate} /> },
  state: {
    header: 'Status',
    renderCell: ({ state, paymentState }) =>
      state === 'completed' && paymentState === 'failed' ? (
        <Badge label="Unpaid" tone="error" />
      ) : (
        <Badge {...TRIP_STATE_BADGES[state]} />
      ),
  },
  duration: {
    header: 'Duration',
    align: 'end',
    isOptional: true,
    renderCell: ({ startAt, endAt, minutes }) => {
      if (!startAt) return '—';
      return endAt ? formatMinutes(minutes) : <ElapsedTime since={startAt} />;
    },
  },
  total: {
    header: 'Total',
    align: 'end',
    renderCell: ({ endAt, totalCents, paymentState }) =>
      endAt ? (
        <CaptionedText caption={PAYMENT_BADGES[paymentState].label}>
          <strong>{formatEuros(totalCents)}</strong>
        </CaptionedText>
      ) : (
        '—'
      ),
  },
} satisfies Record<string, Column<TripSummary>>;
