import NetInfo from '@react-native-community/netinfo';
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
    addListener: (listener) =>
      NetInfo.addEventListener(({ isInternetReachable }) => {
        // `null` means that a probe is in progress.
        if (isInternetReachable !== null) listener(isInternetReachable);
      }),
  };
}
