import { sql, type Column, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { users } from '../../database/schema';
import { matchAnyId, matchRiders } from '../search-conditions';

/** With more matches than this, testing rows in page order fills a page sooner than listing every match. */
export const MAX_LISTED_MATCH_COUNT = 500;

/**
 * Matches the rows whose `riderIdColumn` refers to a rider that `searchText` finds. It chooses the query plan itself,
 * because PostgreSQL cannot estimate how many riders match a prefix.
 */
export async function buildRiderSearchCondition(
  database: Database,
  riderIdColumn: Column,
  searchText: string,
): Promise<SQL> {
  const matchingIds = sql`select id from ${users} where ${matchRiders(searchText)}`;
  // Materialized, so that the limit cannot make PostgreSQL skip the search index.
  const { rows } = await database.execute<{ id: string }>(
    sql`with matches as materialized (${matchingIds}) select id from matches limit ${MAX_LISTED_MATCH_COUNT + 1}`,
  );
  if (rows.length <= MAX_LISTED_MATCH_COUNT) return matchAnyId(riderIdColumn, rows);

  // `is true` prevents a join, which would sort the rows of every match.
  return sql`(${riderIdColumn} in (${matchingIds})) is true`;
}
