import type { Reservation } from '@garbi/shared';
import { addMinutes } from 'date-fns/addMinutes';
import { useServerTime } from '../../runtime/use-server-time';
import { useEndedReservation } from '../reservation/use-ended-reservation';

const RECENT_EXPIRY_MINUTES = 15;

/** Returns a reservation that expired while the caller was mounted, for `RECENT_EXPIRY_MINUTES`. */
export function useRecentlyExpiredReservation(): Reservation | undefined {
  const reservation = useEndedReservation();
  const isRecent = useServerTime(
    (now) => reservation !== undefined && now < addMinutes(reservation.expiresAt, RECENT_EXPIRY_MINUTES),
  );
  return isRecent && reservation?.state !== 'cancelled' ? reservation : undefined;
}
