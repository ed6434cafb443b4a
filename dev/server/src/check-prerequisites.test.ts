import { migrateDatabase } from '@garbi/api/database/migrate-database';
import { createServer } from 'node:net';
import { expect, it, onTestFinished } from 'vitest';
import { checkPrerequisites } from './check-prerequisites';
import { findFreePort } from './testing/find-free-port';
import { TemporaryDatabase } from './testing/temporary-database';
import { waitForPort } from './wait-for-port';

async function createTemporaryDatabase() {
  const temporaryDatabase = await TemporaryDatabase.create();
  onTestFinished(() => temporaryDatabase.drop());
  return temporaryDatabase;
}

function occupyPort() {
  const server = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  return waitForPort(server);
}

it('names a port that is in use', async () => {
  const { url } = await createTemporaryDatabase();
  const port = await occupyPort();

  await expect(checkPrerequisites(url, [port])).rejects.toThrow(`Port ${port} is in use`);
});

it('refuses a database that the production entry has migrated', async () => {
  const { url, database } = await createTemporaryDatabase();
  await migrateDatabase(database);

  await expect(checkPrerequisites(url, [])).rejects.toThrow('did not create');
});

it("refuses another project's database that has a schema named dev", async () => {
  const { url, database } = await createTemporaryDatabase();
  await database.execute('create schema dev; create table dev.invoices ()');

  await expect(checkPrerequisites(url, [])).rejects.toThrow('did not create');
});

it('refuses a URL without a database name', async () => {
  const url = `postgres://garbi@127.0.0.1:${await findFreePort()}`;

  await expect(checkPrerequisites(url, [])).rejects.toThrow('DATABASE_URL has no database name');
});

it('names the variable to set when the server is unreachable', async () => {
  const check = checkPrerequisites(`postgres://garbi@127.0.0.1:${await findFreePort()}/garbi`, []);

  await expect(check).rejects.toThrow('DATABASE_URL');
});

it("omits the password from an unreachable server's address", async () => {
  const port = await findFreePort();

  const check = checkPrerequisites(`postgres://garbi:secret@127.0.0.1:${port}/garbi`, []);

  await expect(check).rejects.toThrow(`at postgres://garbi@127.0.0.1:${port}/`);
});
