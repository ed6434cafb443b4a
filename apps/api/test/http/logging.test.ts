import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { Logger } from '../../src/logging/logger';
import { it } from '../support/fixtures';

it("logs a failed query's SQLSTATE without its parameters", async ({ server }) => {
  const error = await server.database
    .execute(sql`select ${'laia@example.com'}::uuid`)
    .catch((cause) => cause);

  server.app.get(Logger).error({ error }, 'Query failed');

  expect(server.logLines.at(-1)).toContain('22P02');
  expect(server.logLines.at(-1)).not.toContain('laia@example.com');
});
