/** A query that Drizzle builds once and PostgreSQL plans once per connection. */
export interface PreparedStatement<PlaceholderValues, Row> {
  execute: (values: PlaceholderValues) => Promise<Row[]>;
}
