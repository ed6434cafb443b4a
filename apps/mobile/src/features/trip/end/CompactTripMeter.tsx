import { formatTimer, type Trip } from '@garbi/shared';
import type { ReactNode } from 'react';
import { useI18n } from '../../../i18n/use-i18n';
import { Text } from '../../../ui/Text';
import { useTripMeter } from '../use-trip-meter';

export function CompactTripMeter({ trip }: { trip: Trip }): ReactNode {
  const { formatCents } = useI18n();
  const { elapsedSeconds, totalCents } = useTripMeter(trip);
  return (
    <Text role="timer" variant="button" textAlign="center" flex={1} isTabular>
      {formatTimer(elapsedSeconds)} · {formatCents(totalCents)}
    </Text>
  );
}
