import { useSyncExternalStore } from 'react';
import { useRuntime } from './runtime-context';

const TICK_INTERVAL_MS = 250;

function subscribeToTicks(listener: () => void): () => void {
  const timer = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/**
 * Returns a primitive derived from the server's time. The component renders only when that value changes, so
 * `selectValue` must not change more often than once a second.
 */
export function useServerTime<T extends string | number | boolean>(selectValue: (now: Date) => T): T {
  const { serverClock } = useRuntime();
  return useSyncExternalStore(subscribeToTicks, () => selectValue(serverClock.getNow()));
}
