import { useIsFocused } from 'expo-router';

/**
 * Returns a `refetchInterval` that polls only while the calling screen is on top. React Query itself suspends
 * polling while the app is in the background or offline.
 */
export function usePollInterval(intervalMs: number | undefined): number | false {
  const isFocused = useIsFocused();
  return isFocused && intervalMs !== undefined ? intervalMs : false;
}
