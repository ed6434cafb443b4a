import { formatTimer, type Reservation } from '@garbi/shared';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/Row';
import { Text } from '../../../ui/Text';
import { useRemainingSeconds } from '../../reservation/use-remaining-seconds';

export function CountdownChip({ reservation }: { reservation: Reservation }): ReactNode {
  const remainingSeconds = useRemainingSeconds(reservation);
  return (
    <Row gap={6} minHeight={32} paddingHorizontal="$md" borderRadius="$full" backgroundColor="$surface">
      <Icon icon={Timer} color="primaryText" size={16} />
      <Text role="timer" variant="captionStrong" isTabular>
        {formatTimer(remainingSeconds)}
      </Text>
    </Row>
  );
}
