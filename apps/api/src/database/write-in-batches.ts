/** Keeps a statement below PostgreSQL's limit of 65,535 parameters. */
const WRITE_BATCH_SIZE = 1000;

export async function writeInBatches<T>(
  records: readonly T[],
  writeBatch: (batch: T[]) => Promise<unknown>,
): Promise<void> {
  for (let startIndex = 0; startIndex < records.length; startIndex += WRITE_BATCH_SIZE) {
    await writeBatch(records.slice(startIndex, startIndex + WRITE_BATCH_SIZE));
  }
}
