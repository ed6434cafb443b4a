import { formatTimer, RESERVATION_MINUTES, type Reservation } from '@garbi/shared';
import { View } from '@tamagui/core';
import { minutesToSeconds } from 'date-fns/minutesToSeconds';
import type { ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Row';
import { StatusBadge } from '../../ui/StatusBadge';
import { Text } from '../../ui/Text';
import { useIsCompact } from '../../ui/theme/use-is-compact';
import { useAnnouncement } from '../../ui/use-announcement';
import { useRemainingSeconds } from './use-remaining-seconds';

interface CountdownProps {
  reservation: Reservation;
  isExpiringSoon: boolean;
}

export function Countdown({ reservation, isExpiringSoon }: CountdownProps): ReactNode {
  const { t, formatDate } = useI18n();
  const isCompact = useIsCompact();
  const remainingSeconds = useRemainingSeconds(reservation);
  const remainingPct = (100 * remainingSeconds) / minutesToSeconds(RESERVATION_MINUTES);
  useAnnouncement(isExpiringSoon ? t('reservation.expiringSoon') : undefined);

  return (
    <View gap="$xs">
      <Text role="heading" aria-level={1} variant="overline" color="$textSecondary">
        {t('reservation.heldUntil', { time: formatDate(reservation.expiresAt, 'time') })}
      </Text>
      <Row justifyContent="space-between" gap="$md">
        <Text
          role="timer"
          variant={isCompact ? 'title' : 'timer'}
          color={isExpiringSoon ? '$warningText' : '$text'}
          isTabular
        >
          {formatTimer(remainingSeconds)}
        </Text>
        {isExpiringSoon && <StatusBadge tone="warning" label={t('reservation.expiringSoon')} hasDot />}
      </Row>
      <ProgressBar filledPct={remainingPct} color={isExpiringSoon ? 'tertiary' : 'secondary'} />
    </View>
  );
}
