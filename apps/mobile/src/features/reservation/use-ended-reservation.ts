import type { Reservation } from '@garbi/shared';
import { isBefore } from 'date-fns/isBefore';
import { useRiderStatus } from '../../api/me';
import { useReservation } from '../../api/reservations';
import { useServerTime } from '../../runtime/use-server-time';
import { useLastDefined } from './use-last-defined';

/** Returns the reservation that expired or was cancelled while the calling screen was open. */
export function useEndedReservation(): Reservation | undefined {
  const { reservation, trip } = useRiderStatus().data ?? {};
  const currentId = reservation?.id ?? trip?.reservationId;
  const lastId = useLastDefined(currentId);
  // `GET /me` only drops an ended reservation, so another request finds out how it ended.
  const { data: droppedReservation } = useReservation(currentId ? undefined : lastId);
  const hasTimeLeft = useServerTime((now) => !reservation || isBefore(now, reservation.expiresAt));

  if (reservation && !hasTimeLeft) return reservation;
  return droppedReservation?.state === 'converted' ? undefined : droppedReservation;
}
