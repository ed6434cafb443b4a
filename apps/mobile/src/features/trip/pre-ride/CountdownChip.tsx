import { formatTimer, type Reservation } from '@garbi/shared';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { Chip } from '../../../ui/Chip';
import { useRemainingSeconds } from '../../reservation/use-remaining-seconds';

export function CountdownChip({ reservation }: { reservation: Reservation }): ReactNode {
  const remainingSeconds = useRemainingSeconds(reservation);
  return <Chip icon={Timer} label={formatTimer(remainingSeconds)} isTabular />;
}
