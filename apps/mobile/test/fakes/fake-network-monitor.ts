import { act } from '@testing-library/react-native';
import type { NetworkMonitor } from '../../src/services/network-monitor';

export class FakeNetworkMonitor implements NetworkMonitor {
  isOnline = true;
  private listeners = new Set<(isOnline: boolean) => void>();

  addListener(listener: (isOnline: boolean) => void) {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => void this.listeners.delete(listener);
  }

  async setIsOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    await act(async () => this.listeners.forEach((listener) => listener(isOnline)));
  }
}
