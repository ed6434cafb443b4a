import type { LocationProvider } from '@garbi/mobile/services/location-provider';
import { positionSchema, type Position } from '@garbi/shared';
import type { AxiosInstance } from 'axios';

const POLL_INTERVAL_MS = 1000;

/** Keeps the permissions of `nativeProvider` and reads the position from the development API, to ride from any city. */
export function simulatePosition(
  nativeProvider: LocationProvider,
  httpClient: AxiosInstance,
): LocationProvider {
  async function fetchPosition(): Promise<Position> {
    const response = await httpClient.get('/dev/position');
    return positionSchema.parse(response.data);
  }

  return {
    ...nativeProvider,
    getCurrentPosition: fetchPosition,
    getLastPosition: () => fetchPosition().catch(() => null),
    watchPosition(listener) {
      // While the API is unreachable, the listener keeps its last position.
      const timer = setInterval(() => void fetchPosition().then(listener, () => undefined), POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
