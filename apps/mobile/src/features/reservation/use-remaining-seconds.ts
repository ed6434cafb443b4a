import type { Reservation } from '@garbi/shared';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { max } from 'date-fns/max';
import { useServerTime } from '../../runtime/use-server-time';

/** Returns the seconds until `expiresAt`, from the reservation's full length down to 0. Renders every second. */
export function useRemainingSeconds({ createdAt, expiresAt }: Reservation): number {
  return useServerTime((now) =>
    Math.max(0, differenceInSeconds(expiresAt, max([now, createdAt]), { roundingMethod: 'ceil' })),
  );
}
