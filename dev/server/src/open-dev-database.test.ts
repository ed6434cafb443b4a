import { migrateDatabase } from '@garbi/api/database/migrate-database';
import { createLogger } from '@garbi/api/logging/logger';
import { expect, it, onTestFinished } from 'vitest';
import { openDevDatabase } from './open-dev-database';
import { findFreePort } from './testing/find-free-port';
import { TemporaryDatabase } from './testing/temporary-database';

const logger = createLogger('silent');

it('refuses a database that the production entry has migrated', async () => {
  const temporaryDatabase = await TemporaryDatabase.create();
  onTestFinished(() => temporaryDatabase.drop());
  await migrateDatabase(temporaryDatabase.database);

  await expect(openDevDatabase(temporaryDatabase.url, logger)).rejects.toThrow('did not create');
});

it('names an unreachable server and the variable to set, without the password', async () => {
  const port = await findFreePort();

  const opening = openDevDatabase(`postgres://garbi:secret@127.0.0.1:${port}/garbi`, logger);

  await expect(opening).rejects.toThrow(
    new RegExp(`at postgres://garbi@127.0.0.1:${port}/.* set DATABASE_URL`),
  );
});
