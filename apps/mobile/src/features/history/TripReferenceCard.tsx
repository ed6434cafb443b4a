import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTrip } from '../../api/trips';
import { useI18n } from '../../i18n/use-i18n';
import { Card } from '../../ui/Card';
import { ListItem } from '../../ui/ListItem';
import { isBilledTrip } from './billed-trip';

/** Identifies the trip that a message is about. */
export function TripReferenceCard({ tripId }: { tripId: string }): ReactNode {
  const { t, formatCents, formatDate } = useI18n();
  const { data: trip } = useTrip(tripId);
  if (!trip) return null;

  return (
    <Card>
      <ListItem
        icon={Route}
        iconTone="primary"
        title={t('payment.tripDate', { date: formatDate(trip.startAt ?? trip.createdAt, 'dayMonth') })}
        subtitle={t('history.origin', { carParkName: trip.startCarPark.name })}
        value={isBilledTrip(trip) ? formatCents(trip.totalCents) : undefined}
      />
    </Card>
  );
}
