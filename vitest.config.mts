import { defineConfig } from 'vitest/config';

/** Workers often wait for I/O, so four suit two cores too. More could exceed PostgreSQL's default of 100 connections. */
const WORKER_COUNT = 4;

export default defineConfig({
  test: {
    maxWorkers: WORKER_COUNT,
    projects: [
      { test: { name: 'shared', include: ['packages/shared/**/*.test.ts'] } },
      {
        test: {
          name: 'api',
          include: ['apps/api/**/*.test.ts', 'dev/server/**/*.test.ts'],
          // Importing Nest takes seconds, and each test builds its own application.
          isolate: false,
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
