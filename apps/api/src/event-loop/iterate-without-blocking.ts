import { setImmediate } from 'node:timers/promises';

const MAX_BLOCKING_TIME_MS = 5;
const CHUNK_SIZE_BYTES = 16 * 1024;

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

function* splitIntoChunks(bytes: Buffer): Generator<Buffer> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
    yield bytes.subarray(offset, offset + CHUNK_SIZE_BYTES);
  }
}

/** Yields `bytes` in chunks for a streaming parser, without copying them. */
export function iterateChunksWithoutBlocking(bytes: Buffer): AsyncGenerator<Buffer> {
  return iterateWithoutBlocking(splitIntoChunks(bytes));
}
