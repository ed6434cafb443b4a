import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { z } from 'zod';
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

it('logs a validation error as its cause and field', async ({ server }) => {
  const { error } = z.object({ isLocked: z.boolean() }).safeParse({ isLocked: 1 });

  server.app.get(Logger).warn({ error }, 'Ignored a malformed vehicle message');

  expect(JSON.parse(server.logLines.at(-1)!).error.message).toMatch(/expected boolean.*\n.*at isLocked$/);
});
