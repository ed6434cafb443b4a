import type { Device } from '../services/device';
import type { PreferencesStore } from './persisted-stores';

/** A smaller change of the offset is network latency, and applying it would make timers stutter. */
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

  setServerTime(serverTime: string): void {
    const serverClockOffsetMs = Date.parse(serverTime) - this.device.getTimeMs();
    const changeMs = Math.abs(serverClockOffsetMs - this.preferences.getState().serverClockOffsetMs);
    if (changeMs > OFFSET_TOLERANCE_MS) this.preferences.setState({ serverClockOffsetMs });
  }
}
