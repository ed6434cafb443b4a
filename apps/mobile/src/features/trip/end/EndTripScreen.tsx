import type { ReactNode } from 'react';
import { StageFallback } from '../../reservation/StageFallback';
import { useStartedTrip } from '../use-started-trip';
import { ReturnChecklist } from './ReturnChecklist';

/** Short, so that the screen confirms a plug-in while the rider still holds the cable. */
const POLL_INTERVAL_MS = 2000;

export function EndTripScreen(): ReactNode {
  const trip = useStartedTrip(POLL_INTERVAL_MS);
  return trip ? <ReturnChecklist trip={trip} /> : <StageFallback />;
}
