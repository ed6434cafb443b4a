import type { TestServer } from '@garbi/dev-server/testing/start-test-server';
import { sql } from 'drizzle-orm';
import { Cipher } from '../../src/crypto/cipher';

/** Every bytea column is encrypted. */
function decodeCell(server: TestServer, cell: unknown) {
  return Buffer.isBuffer(cell)
    ? server.app.get(Cipher).decryptBytes(cell)
    : Buffer.from(JSON.stringify(cell));
}

/** Returns the names of the tables in which any cell, decrypted, contains any of `values`. */
export async function searchTables(server: TestServer, values: (string | Buffer)[]) {
  const tables = await server.database.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public' order by name`,
  );
  const matchingNames: string[] = [];
  for (const { name } of tables.rows) {
    const { rows } = await server.database.execute(sql`select * from ${sql.identifier(name)}`);
    const cells = rows.flatMap(Object.values).map((cell) => decodeCell(server, cell));
    if (cells.some((cell) => values.some((value) => cell.includes(value)))) matchingNames.push(name);
  }
  return matchingNames;
}
