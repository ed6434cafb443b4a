import { getTableColumns, sql, type InferSelectModel, type SQL, type Table } from 'drizzle-orm';

/**
 * Returns `records` as a query for `insert(table).select(...)`. It has one parameter, whereas `values(records)` has one
 * for each cell and takes Drizzle many times longer to build.
 */
export function selectRecords<T extends Table>(table: T, records: readonly InferSelectModel<T>[]): SQL {
  const columnDefinitions = Object.entries(getTableColumns(table)).map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`select * from json_to_recordset(${JSON.stringify(records)}) as (${sql.join(columnDefinitions, sql`, `)})`;
}
