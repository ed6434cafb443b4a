import { DEFAULT_PHONE_POSITION } from '@garbi/dev-server/phone/phone-state';
import type { Position } from '@garbi/shared';
import type { LocationPermission, LocationProvider } from '../../src/services/location-provider';

export class FakeLocationProvider implements LocationProvider {
  permission: LocationPermission = 'granted';
  /** The rider's answer to the system prompt. */
  promptResult: LocationPermission = 'granted';
  /** With `null`, a position request never resolves. */
  position: Position | null = DEFAULT_PHONE_POSITION;
  lastFix: { position: Position; ageMs: number } | null = null;

  getPermission = async () => this.permission;
  requestPermission = async () => (this.permission = this.promptResult);

  getCurrentPosition() {
    return this.position ? Promise.resolve(this.position) : new Promise<Position>(() => {});
  }

  async getLastPosition(maxAgeMs: number) {
    return this.lastFix && this.lastFix.ageMs <= maxAgeMs ? this.lastFix.position : null;
  }

  watchPosition(listener: (position: Position) => void) {
    if (this.position) listener(this.position);
    return () => {};
  }
}
