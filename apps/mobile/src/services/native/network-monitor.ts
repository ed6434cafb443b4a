import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { NetworkMonitor } from '../network-monitor';

const OFFLINE_PROBE_INTERVAL_MS = 3000;
const PROBE_TIMEOUT_MS = 10_000;

/** Online means that the API answers. Underground, a phone often has a connection that carries no data. */
export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    // Any answer shows that the network works. A screen reports a server failure itself.
    reachabilityTest: async () => true,
    reachabilityShortTimeout: OFFLINE_PROBE_INTERVAL_MS,
    reachabilityRequestTimeout: PROBE_TIMEOUT_MS,
  });

  return {
    addListener: (listener) => {
      const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isInternetReachable }) => {
        // `null` means that a probe is in progress.
        if (isInternetReachable !== null) listener(isInternetReachable);
      });
      // iOS reports no change while the app is in the background, such as during a ride out of a car park.
      const appStateSubscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') void NetInfo.refresh();
      });
      return () => {
        unsubscribeFromNetInfo();
        appStateSubscription.remove();
      };
    },
  };
}
