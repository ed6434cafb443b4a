import type { TestServer } from '@garbi/dev-server/testing/start-test-server';
import type { Duration } from 'date-fns';
import { milliseconds } from 'date-fns/milliseconds';
import { BackgroundTasks } from '../../src/jobs/background-tasks';
import { createAnonymousClient } from './clients';

/** Advances the clock, has every connected vehicle report, runs the jobs and waits for the tasks that they start. */
export async function advanceClock(server: TestServer, duration: Duration) {
  const seconds = milliseconds(duration) / 1000;
  await createAnonymousClient(server).post('/dev/clock/advance').send({ seconds }).expect(200);
  await server.app.get(BackgroundTasks).waitUntilIdle();
}

export function runJobs(server: TestServer) {
  return advanceClock(server, { seconds: 0 });
}
