import type { CreateTripRequest, Trip } from '@garbi/shared';
import { useState } from 'react';
import { useCreateTrip, useUnlockTrip } from '../../../api/trips';

export interface Unlock {
  startTrip: (request: CreateTripRequest) => void;
  unlockTrip: (trip: Trip) => void;
  isPending: boolean;
  error: Error | null;
  /** Unlike `Trip.failedUnlockCount`, it includes requests that never reached the API. */
  failedRequestCount: number;
}

export function useUnlock(): Unlock {
  const creation = useCreateTrip();
  const unlocking = useUnlockTrip();
  const [failedRequestCount, setFailedRequestCount] = useState(0);

  function unlockTrip(trip: Trip): void {
    unlocking.mutate(trip.id, {
      onError: () => setFailedRequestCount((count) => Math.max(count, trip.failedUnlockCount) + 1),
    });
  }

  function startTrip(request: CreateTripRequest): void {
    creation.mutate(request, {
      onSuccess: (trip) => {
        // After a lost response the API returns the earlier trip. The rider must see its cover before unlocking.
        if (trip.insurance === request.insurance) unlockTrip(trip);
      },
    });
  }

  return {
    startTrip,
    unlockTrip,
    isPending: creation.isPending || unlocking.isPending,
    error: unlocking.isIdle ? creation.error : unlocking.error,
    failedRequestCount,
  };
}
