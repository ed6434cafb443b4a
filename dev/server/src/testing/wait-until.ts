import { setTimeout } from 'node:timers/promises';

/** Polls `getValue` until it returns a truthy value, and returns that value. `description` names it in the timeout error. */
export async function waitUntil<T>(
  description: string,
  getValue: () => T | Promise<T>,
  timeoutMs = 30_000,
  pollIntervalMs = 50,
): Promise<NonNullable<T>> {
  const deadlineMs = performance.now() + timeoutMs;
  while (performance.now() < deadlineMs) {
    const value = await getValue();
    if (value) return value;
    await setTimeout(pollIntervalMs);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}`);
}
