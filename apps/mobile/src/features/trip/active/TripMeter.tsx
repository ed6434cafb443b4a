import { formatTimer, type Trip } from '@garbi/shared';
import { View } from '@tamagui/core';
import { secondsInHour } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useI18n } from '../../../i18n/use-i18n';
import { Row } from '../../../ui/Row';
import { Text } from '../../../ui/Text';
import { useIsCompact } from '../../../ui/theme/use-is-compact';
import { useTripMeter } from '../use-trip-meter';

function selectTextVariant(isCompact: boolean, elapsedSeconds: number): 'title' | 'timerCompact' | 'timer' {
  if (isCompact) return 'title';
  return elapsedSeconds >= secondsInHour ? 'timerCompact' : 'timer';
}

export function TripMeter({ trip }: { trip: Trip }): ReactNode {
  const { t, formatCents } = useI18n();
  const { elapsedSeconds, totalCents } = useTripMeter(trip);
  const isCostFinal = elapsedSeconds > 0 && Boolean(trip.endAt ?? trip.meterStoppedAt);
  const variant = selectTextVariant(useIsCompact(), elapsedSeconds);

  return (
    <Row justifyContent="space-between" flexWrap="wrap" gap="$sm">
      <View gap={2}>
        <Text variant="overline" color="$textSecondary">
          {t('trip.active.time')}
        </Text>
        <Text role="timer" variant={variant} isTabular>
          {formatTimer(elapsedSeconds)}
        </Text>
      </View>
      <View alignItems="flex-end" gap={2}>
        <Text variant="overline" color="$textSecondary">
          {t(isCostFinal ? 'trip.active.finalCost' : 'trip.active.costSoFar')}
        </Text>
        <Text variant={variant} color="$primaryText" isTabular>
          {formatCents(totalCents)}
        </Text>
      </View>
    </Row>
  );
}
