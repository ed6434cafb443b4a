import type { RiderStatus } from '../api/me';

/** Returns the screen of the rider's reservation or trip, or `null` without one. */
export function getRentalRoute({ reservation, trip }: RiderStatus): string | null {
  if (trip?.state === 'unlocking') return '/pre-ride';
  if (trip?.state === 'ending') return '/trip/end';
  if (trip) return '/trip';
  return reservation ? '/reservation' : null;
}

/** Returns the screen to open above the map when the app starts, or `null` for the map itself. */
export function getResumeRoute(riderStatus: RiderStatus): string | null {
  const rentalRoute = getRentalRoute(riderStatus);
  if (rentalRoute) return rentalRoute;
  if (riderStatus.verification === 'none') return '/onboarding';
  return riderStatus.verification === 'approved' ? null : '/verification';
}
