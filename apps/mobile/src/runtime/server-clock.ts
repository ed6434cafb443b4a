import type { Device } from '../services/device';
import type { PreferencesStore } from './persisted-stores';

/** Correcting a smaller error would make timers stutter. */
const OFFSET_TOLERANCE_MS = 750;

/** The server's time, as the phone's clock plus a stored offset. It keeps running offline and across restarts. */
export class ServerClock {
  constructor(
    private readonly device: Device,
    private readonly preferences: PreferencesStore,
  ) {}

  getNow(): Date {
    return new Date(this.device.getTimeMs() + this.preferences.getState().serverClockOffsetMs);
  }

  /**
   * `requestedAt` is this clock's time when the request was sent. A `serverTime` between then and now shows no error,
   * however long a weak signal or a suspended app delayed the response.
   */
  setServerTime(serverTime: string, requestedAt: Date): void {
    const serverTimeMs = Date.parse(serverTime);
    const isAhead = requestedAt.getTime() > serverTimeMs + OFFSET_TOLERANCE_MS;
    const isBehind = this.getNow().getTime() < serverTimeMs - OFFSET_TOLERANCE_MS;
    if (!isAhead && !isBehind) return;
    this.preferences.setState({ serverClockOffsetMs: serverTimeMs - this.device.getTimeMs() });
  }
}
