import { DatabaseError } from 'pg';

const UNIQUE_VIOLATION = '23505';

/** Returns the row of a query that must yield one, such as an insert with `returning`. */
export function getSingleRow<T>(rows: readonly T[]): T {
  const [row] = rows;
  if (row === undefined || rows.length > 1) throw new Error(`Query returned ${rows.length} rows; expected 1`);
  return row;
}

export function isUniqueViolation(error: unknown): boolean {
  return (
    error instanceof Error && error.cause instanceof DatabaseError && error.cause.code === UNIQUE_VIOLATION
  );
}
