import type { ReactNode } from 'react';
import { StageFallback } from '../../reservation/StageFallback';
import { useStartedTrip } from '../use-started-trip';
import { ActiveTrip } from './ActiveTrip';

const POLL_INTERVAL_MS = 4000;

export function ActiveTripScreen(): ReactNode {
  const trip = useStartedTrip(POLL_INTERVAL_MS);
  return trip ? <ActiveTrip trip={trip} /> : <StageFallback />;
}
