import { sql, type AnyColumn, type SQL } from 'drizzle-orm';

function convertToInstant(timestamp: string): string {
  return new Date(timestamp).toISOString();
}

/** Selects a timestamp as the ISO 8601 string that the contracts use. */
export function selectInstant(column: AnyColumn<{ data: Date; notNull: true }>): SQL<string> {
  return sql`${column}`.mapWith(convertToInstant);
}

export function selectNullableInstant(column: AnyColumn<{ data: Date }>): SQL<string | null> {
  return sql`${column}`.mapWith(convertToInstant);
}
