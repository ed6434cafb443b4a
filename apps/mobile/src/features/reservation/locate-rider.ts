import type { Position } from '@garbi/shared';
import { MAX_POSITION_AGE_MS, type LocationProvider } from '../../services/location-provider';

const POSITION_TIMEOUT_MS = 10_000;

function requestPosition(locationProvider: LocationProvider): Promise<Position> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position arrived in ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    void locationProvider
      .getCurrentPosition()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Returns the current position or, because car parks are underground, a recent one. Returns `null` without either. */
export function locateRider(locationProvider: LocationProvider): Promise<Position | null> {
  return requestPosition(locationProvider).catch(() => locationProvider.getLastPosition(MAX_POSITION_AGE_MS));
}
