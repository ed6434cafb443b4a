import { getServiceDate } from '@garbi/shared';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import { memo, type ReactNode } from 'react';
import { storeTrip } from '../../api/trips';
import { useI18n } from '../../i18n/use-i18n';
import { CardRow } from '../../ui/CardRow';
import { ListItem } from '../../ui/ListItem';
import { getChargeBadge, type BilledTrip } from './billed-trip';

interface TripRowProps {
  trip: BilledTrip;
  /** `YYYY-MM-DD` */
  currentDate: string;
  isFirst: boolean;
  isLast: boolean;
}

export const TripRow = memo(function TripRow({
  trip,
  currentDate,
  isFirst,
  isLast,
}: TripRowProps): ReactNode {
  const { t, formatCents, formatDate } = useI18n();
  const queryClient = useQueryClient();

  const isToday = getServiceDate(new Date(trip.startAt)) === currentDate;
  const day = isToday ? t('history.today') : formatDate(trip.startAt, 'weekdayDay');
  const origin = t('history.origin', { carParkName: trip.startCarPark.name });
  const duration = t('common.minutes', { minutes: trip.minutes });

  function openSummary(): void {
    storeTrip(queryClient, trip);
    router.navigate(`/trips/${trip.id}`);
  }

  return (
    <CardRow isFirst={isFirst} isLast={isLast}>
      <ListItem
        icon={Route}
        iconTone="primary"
        title={trip.endCarPark.name}
        subtitle={`${origin}\n${day}, ${formatDate(trip.startAt, 'time')} · ${duration}`}
        value={formatCents(trip.totalCents)}
        badge={getChargeBadge(trip, t)}
        onPress={openSummary}
      />
    </CardRow>
  );
});
