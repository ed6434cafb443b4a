import { MAX_FAILED_UNLOCK_COUNT } from '@garbi/shared';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useRiderStatus } from '../../../api/me';
import { EndedReservation } from '../../reservation/EndedReservation';
import { StageFallback } from '../../reservation/StageFallback';
import { StageRedirect } from '../../reservation/StageRedirect';
import { useEndedReservation } from '../../reservation/use-ended-reservation';
import { useLastDefined } from '../../reservation/use-last-defined';
import { getStartPosition } from '../../reservation/use-start-check';
import { CoverSelection } from './CoverSelection';
import { UnlockAlternatives } from './UnlockAlternatives';
import { UnlockAttempt } from './UnlockAttempt';
import { usePreRideNavigation } from './use-pre-ride-navigation';
import { useUnlock } from './use-unlock';

/** Short, because the meter starts on a late unlock. */
const POLL_INTERVAL_MS = 2000;

export function PreRideScreen(): ReactNode {
  const queryClient = useQueryClient();
  const { data: riderStatus } = useRiderStatus(POLL_INTERVAL_MS);
  const hasRental = Boolean(riderStatus?.reservation ?? riderStatus?.trip);
  const { reservation, trip } = useLastDefined(hasRental ? riderStatus : undefined) ?? {};
  const endedReservation = useEndedReservation();
  const unlock = useUnlock();
  const isUnlocked = Boolean(trip?.startAt);
  usePreRideNavigation({ isReservationOver: Boolean(trip ?? endedReservation), isUnlocked });

  if (endedReservation) return <EndedReservation reservation={endedReservation} />;
  if (reservation) {
    const position = getStartPosition(queryClient, reservation);
    if (!position) return <StageRedirect route="/reservation" />;
    return <CoverSelection reservation={reservation} position={position} unlock={unlock} />;
  }
  if (!trip) return <StageFallback />;
  if (isUnlocked) return null;

  const failureCount = Math.max(trip.failedUnlockCount, unlock.failedRequestCount);
  if (failureCount < MAX_FAILED_UNLOCK_COUNT || unlock.isPending)
    return <UnlockAttempt trip={trip} unlock={unlock} />;
  return <UnlockAlternatives trip={trip} unlock={unlock} />;
}
