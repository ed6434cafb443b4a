import { and, gte, lt, sql, type Column, type SQL } from 'drizzle-orm';

export const EXPORT_BATCH_SIZE = 500;

/** Includes `startAt` and excludes `endAt`. */
export interface Period {
  startAt: Date;
  endAt: Date;
}

/** Selects the `cursorTime` of a row. Text keeps the microseconds that a `Date` would lose. */
export function selectCursorTime(time: Column): SQL<string> {
  return sql`${time}::text`;
}

interface BatchQuery<Row> {
  time: Column;
  id: Column;
  /** Returns the first `EXPORT_BATCH_SIZE` rows that meet `condition`, ordered by `time` and `id`. */
  loadBatch: (condition: SQL | undefined) => Promise<Row[]>;
}

/** Yields the rows whose `time` is in `period`. It holds no connection while a slow client reads a batch. */
export async function* readInBatches<Row extends { id: string; cursorTime: string }>(
  period: Period,
  { time, id, loadBatch }: BatchQuery<Row>,
): AsyncGenerator<Row[]> {
  let lowerBound = gte(time, period.startAt);
  while (true) {
    const rows = await loadBatch(and(lowerBound, lt(time, period.endAt)));
    yield rows;

    const lastRow = rows[EXPORT_BATCH_SIZE - 1];
    if (!lastRow) return;
    lowerBound = sql`(${time}, ${id}) > (${lastRow.cursorTime}, ${lastRow.id})`;
  }
}
