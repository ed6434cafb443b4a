import { PAGE_SIZE, type Page, type TimeCursor } from '@garbi/shared/admin/pagination';
import { asc, desc, sql, type Column, type SQL } from 'drizzle-orm';

/** The `limit` of a page's query. The extra row shows that another page follows. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

interface Keyset {
  /** Selects the rows after the cursor; `undefined` on the first page. */
  condition: SQL | undefined;
  order: SQL[];
}

export function buildNewestFirstKeyset(time: Column, id: Column, cursor: TimeCursor | undefined): Keyset {
  return {
    condition: cursor && sql`(${time}, ${id}) < (${cursor[0]}, ${cursor[1]})`,
    order: [desc(time), desc(id)],
  };
}

export function buildOldestFirstKeyset(time: Column, id: Column, cursor: TimeCursor | undefined): Keyset {
  return {
    condition: cursor && sql`(${time}, ${id}) > (${cursor[0]}, ${cursor[1]})`,
    order: [asc(time), asc(id)],
  };
}

/** `rows` is the result of a query that is limited to `pageSize + 1`. */
export function buildPage<Item>(
  rows: Item[],
  getCursor: (item: Item) => string,
  pageSize: number = PAGE_SIZE,
): Page<Item> {
  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  return { items, nextCursor: lastItem && rows.length > pageSize ? getCursor(lastItem) : null };
}
