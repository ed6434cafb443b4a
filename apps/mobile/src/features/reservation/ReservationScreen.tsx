import type { ReactNode } from 'react';
import { useRiderStatus } from '../../api/me';
import { ActiveReservation } from './ActiveReservation';
import { EndedReservation } from './EndedReservation';
import { StageFallback } from './StageFallback';
import { useEndedReservation } from './use-ended-reservation';
import { useLastDefined } from './use-last-defined';

const POLL_INTERVAL_MS = 5000;

export function ReservationScreen(): ReactNode {
  const { data: riderStatus } = useRiderStatus(POLL_INTERVAL_MS);
  const reservation = useLastDefined(riderStatus?.reservation);
  const endedReservation = useEndedReservation();

  if (endedReservation) return <EndedReservation reservation={endedReservation} />;
  if (!reservation || riderStatus?.trip) return <StageFallback />;
  return <ActiveReservation key={reservation.id} reservation={reservation} />;
}
