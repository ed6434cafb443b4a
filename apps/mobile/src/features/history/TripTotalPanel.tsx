import { View } from '@tamagui/core';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { useIsCurrentYear } from '../../runtime/use-is-current-year';
import { HeaderPanel } from '../../ui/HeaderPanel';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useIsCompact } from '../../ui/theme/use-is-compact';
import type { BilledTrip } from './billed-trip';

export function TripTotalPanel({ trip }: { trip: BilledTrip }): ReactNode {
  const { t, formatCents, formatDate } = useI18n();
  const isCompact = useIsCompact();
  const yearlessStyle = isCompact ? 'dayMonth' : 'weekdayDayMonth';
  const dateStyle = useIsCurrentYear(trip.startAt) ? yearlessStyle : 'long';
  return (
    <HeaderPanel circleSize={144}>
      <View padding={20} gap={2}>
        {!isCompact && (
          <View
            alignSelf="flex-start"
            marginBottom={10}
            padding={10}
            borderRadius="$full"
            backgroundColor="$primary"
          >
            <Icon icon={Check} color="onPrimary" size={24} strokeWidth={3} />
          </View>
        )}
        <Text role="heading" aria-level={1} variant={isCompact ? 'button' : 'heading'}>
          {t('history.summary.title')}
        </Text>
        <Text variant={isCompact ? 'title' : 'timer'}>{formatCents(trip.totalCents)}</Text>
        <Text color="$textSecondary">
          {t('common.minutes', { minutes: trip.minutes })} · {formatDate(trip.startAt, dateStyle)}
        </Text>
      </View>
    </HeaderPanel>
  );
}
