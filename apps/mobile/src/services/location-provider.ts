import type { Position } from '@garbi/shared';
import { millisecondsInMinute } from 'date-fns/constants';
import type { PermissionStatus } from './permission-status';

export const MAX_POSITION_AGE_MS = 5 * millisecondsInMinute;

/** `granted` is precise location. With `services_off`, location is switched off for the whole phone. */
export type LocationPermission = PermissionStatus | 'approximate' | 'services_off';

export interface LocationProvider {
  getPermission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  /** May reject, and may never settle underground. */
  getCurrentPosition: () => Promise<Position>;
  /** Never rejects. */
  getLastPosition: (maxAgeMs: number) => Promise<Position | null>;
  /** Returns a function that stops the updates. */
  watchPosition: (listener: (position: Position) => void) => () => void;
}
