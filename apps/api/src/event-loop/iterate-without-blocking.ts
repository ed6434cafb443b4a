import { setImmediate } from 'node:timers/promises';

const MAX_BLOCKING_TIME_MS = 5;

/** Yields `items` and regularly lets the event loop run, so that a long loop does not stall riders' requests. */
export async function* iterateWithoutBlocking<T>(items: Iterable<T>): AsyncGenerator<T> {
  let resumedAtMs = performance.now();
  for (const item of items) {
    yield item;
    if (performance.now() - resumedAtMs < MAX_BLOCKING_TIME_MS) continue;
    await setImmediate();
    resumedAtMs = performance.now();
  }
}
