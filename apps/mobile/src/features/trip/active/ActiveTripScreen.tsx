import type { ReactNode } from 'react';
import { StageFallback } from '../../reservation/StageFallback';
import { useStartedTrip } from '../use-started-trip';
import { ActiveTrip } from './ActiveTrip';

export function ActiveTripScreen(): ReactNode {
  const trip = useStartedTrip();
  return trip ? <ActiveTrip trip={trip} /> : <StageFallback />;
}
