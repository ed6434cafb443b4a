import { Clock } from '@garbi/api/adapters/clock';
import { addSeconds } from 'date-fns/addSeconds';
import { z } from 'zod';
import type { DevStateStore } from '../dev-state-store';

const OFFSET_KEY = 'clockOffsetSeconds';

/** The system time, or `frozenAt` when given, plus an offset that only grows. */
export class AdjustableClock extends Clock {
  private constructor(
    private readonly store: DevStateStore,
    private offsetSeconds: number,
    private readonly frozenAt?: Date,
  ) {
    super();
  }

  static async load(store: DevStateStore, frozenAt?: Date): Promise<AdjustableClock> {
    return new AdjustableClock(store, (await store.readValue(OFFSET_KEY, z.number())) ?? 0, frozenAt);
  }

  getNow(): Date {
    return addSeconds(this.frozenAt ?? new Date(), this.offsetSeconds);
  }

  /** Moves the clock only: no vehicle reports and no job runs. */
  async addOffset(seconds: number): Promise<void> {
    this.offsetSeconds += seconds;
    await this.store.writeValue(OFFSET_KEY, this.offsetSeconds);
  }
}
