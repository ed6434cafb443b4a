export interface NetworkMonitor {
  /** Calls `listener` once the state is known and on each change. Returns a function that unsubscribes. */
  addListener: (listener: (isOnline: boolean) => void) => () => void;
}
