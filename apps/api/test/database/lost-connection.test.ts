import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import type { Database } from '../../src/database/database';
import { it } from '../support/fixtures';

const TERMINATE_OWN_CONNECTION = 'select pg_terminate_backend(pg_backend_pid())';

function countClientsInUse({ $client: pool }: Database) {
  return pool.totalCount - pool.idleCount;
}

it('releases the pool client of a transaction whose rollback fails', async ({ temporaryDatabase }) => {
  const { database } = temporaryDatabase;

  const result = database.transaction((transaction) => transaction.execute(TERMINATE_OWN_CONNECTION));

  await expect(result).rejects.toThrow('rollback');
  expect(countClientsInUse(database)).toBe(0);
});

it('releases the pool client of a transaction whose begin fails', async ({ temporaryDatabase }) => {
  const { database } = temporaryDatabase;
  database.$client.once('acquire', (client) => client.query(TERMINATE_OWN_CONNECTION, () => undefined));

  const result = database.transaction((transaction) => transaction.execute(sql`select 1`));

  await expect(result).rejects.toThrow('begin');
  expect(countClientsInUse(database)).toBe(0);
});

it('limits the time for which an abandoned transaction holds its locks', async ({ temporaryDatabase }) => {
  const { rows } = await temporaryDatabase.database.execute(sql`show idle_in_transaction_session_timeout`);

  expect(rows).toEqual([{ idle_in_transaction_session_timeout: '1min' }]);
});
