import type { Clock } from '@garbi/api/adapters/clock';
import type { Database } from '@garbi/api/database/database';
import type { DevStateStore } from './dev-state-store';

/** What the simulated outside systems are built from. */
export interface SimulationContext {
  database: Database;
  store: DevStateStore;
  clock: Clock;
  /** With a frozen clock nothing waits in real time: a simulated timeout returns at once. */
  isClockFrozen: boolean;
}
