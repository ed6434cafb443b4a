import { waitUntil } from '../testing/wait-until';

const STEP_TIMEOUT_MS = 120_000;
const RETRY_INTERVAL_MS = 250;

/** `waitUntil` for a step that a fault can delay. The run fails if the API takes longer to recover. */
export function retryUntil<T>(description: string, getValue: () => T | Promise<T>): Promise<NonNullable<T>> {
  return waitUntil(description, getValue, STEP_TIMEOUT_MS, RETRY_INTERVAL_MS);
}
