/** Keeps a statement below PostgreSQL's limit of 65,535 parameters, and quick enough to build between two requests. */
const BATCH_SIZE = 500;

export function* splitIntoBatches<T>(items: readonly T[]): Generator<T[]> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    yield items.slice(startIndex, startIndex + BATCH_SIZE);
  }
}

export async function writeInBatches<T>(
  records: readonly T[],
  writeBatch: (batch: T[]) => Promise<unknown>,
): Promise<void> {
  for (const batch of splitIntoBatches(records)) await writeBatch(batch);
}
