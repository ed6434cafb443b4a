import { runEntryPoint, StartupError } from '@garbi/api/startup-error';
import { waitForShutdownSignal } from '@garbi/api/wait-for-shutdown-signal';
import { z } from 'zod';
import { reportResults } from '../testing/check-results';
import { ProductionStack } from '../testing/production-stack';
import { FaultTest } from './fault-test';

const DEFAULT_TRIP_COUNT = 5000;
const PROGRESS_INTERVAL_MS = 10_000;

const tripCountSchema = z.coerce.number().int().positive().default(DEFAULT_TRIP_COUNT);

/** Returns the exit code. */
async function runFaultTest(stack: ProductionStack, tripCount: number): Promise<number> {
  const test = await FaultTest.create(stack, tripCount);
  const printProgress = (): void => console.log(`${Math.round(process.uptime())} s: ${test.readProgress()}`);
  setInterval(printProgress, PROGRESS_INTERVAL_MS);

  await test.runWorkload();
  printProgress();
  console.table({ ...Object.fromEntries(test.injectionCounts), ...test.network.statistics });

  return reportResults(await test.checkOutcome());
}

async function main(): Promise<void> {
  const { data: tripCount } = tripCountSchema.safeParse(process.argv[2]);
  if (tripCount === undefined) throw new StartupError('Usage: npm run test:faults -- [trip count]');

  const stack = await ProductionStack.create();
  const exitCode = await Promise.race([
    runFaultTest(stack, tripCount),
    waitForShutdownSignal().then(() => 1),
  ]).finally(() => stack.close());
  // Ends the simulated riders and units, which would otherwise keep retrying.
  process.exit(exitCode);
}

runEntryPoint(main);
