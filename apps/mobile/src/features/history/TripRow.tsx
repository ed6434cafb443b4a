import { getServiceDate } from '@garbi/shared';
import { View } from '@tamagui/core';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import { memo, type ReactNode } from 'react';
import { storeTrip } from '../../api/trips';
import { useI18n } from '../../i18n/use-i18n';
import { ListItem } from '../../ui/ListItem';
import { useIsCompact } from '../../ui/theme/use-is-compact';
import { getChargeBadge, type BilledTrip } from './billed-trip';

const FIRST_ROW_STYLE = {
  borderTopWidth: 1,
  borderTopLeftRadius: '$card',
  borderTopRightRadius: '$card',
} as const;
const LAST_ROW_STYLE = { borderBottomLeftRadius: '$card', borderBottomRightRadius: '$card' } as const;

interface TripRowProps {
  trip: BilledTrip;
  /** `YYYY-MM-DD` */
  currentDate: string;
  /** The rows of a month together draw one card. */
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
  const isCompact = useIsCompact();

  const isToday = getServiceDate(new Date(trip.startAt)) === currentDate;
  const day = isToday ? t('history.today') : formatDate(trip.startAt, 'weekdayDay');
  const origin = t('history.origin', { carParkName: trip.startCarPark.name });
  const duration = t('history.minutes', { minutes: trip.minutes });

  function openSummary(): void {
    storeTrip(queryClient, trip);
    router.navigate(`/trips/${trip.id}`);
  }

  return (
    <View
      borderLeftWidth={1}
      borderRightWidth={1}
      borderBottomWidth={1}
      borderColor="$border"
      {...(isFirst && FIRST_ROW_STYLE)}
      {...(isLast && LAST_ROW_STYLE)}
    >
      <ListItem
        icon={isCompact ? undefined : Route}
        iconTone="primary"
        title={trip.endCarPark.name}
        subtitle={`${origin}\n${day}, ${formatDate(trip.startAt, 'time')} · ${duration}`}
        value={formatCents(trip.totalCents)}
        badge={getChargeBadge(trip, t)}
        onPress={openSummary}
      />
    </View>
  );
});
