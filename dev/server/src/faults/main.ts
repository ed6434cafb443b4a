import { waitForShutdownSignal } from '@garbi/api/wait-for-shutdown-signal';
import { z } from 'zod';
import { ProductionStack } from '../testing/production-stack';
import { FaultTest } from './fault-test';

const DEFAULT_TRIP_COUNT = 5000;
const PROGRESS_INTERVAL_MS = 10_000;
const MAX_PRINTED_ERRORS = 10;

/** Returns whether every check passed. */
async function runFaultTest(stack: ProductionStack, tripCount: number): Promise<boolean> {
  const test = await FaultTest.create(stack, tripCount);
  const printProgress = (): void => console.log(`${Math.round(process.uptime())} s: ${test.readProgress()}`);
  setInterval(printProgress, PROGRESS_INTERVAL_MS);

  await test.runWorkload();
  printProgress();
  console.table({ ...Object.fromEntries(test.injectionCounts), ...test.network.statistics });

  const results = await test.checkOutcome();
  for (const { name, errors } of results) {
    const heading = errors.length === 0 ? `PASS ${name}` : `FAIL ${name} (${errors.length} violations)`;
    console.log([heading, ...errors.slice(0, MAX_PRINTED_ERRORS)].join('\n     '));
  }
  return results.every(({ errors }) => errors.length === 0);
}

const { data: tripCount } = z.coerce
  .number()
  .int()
  .positive()
  .default(DEFAULT_TRIP_COUNT)
  .safeParse(process.argv[2]);
if (tripCount === undefined) {
  console.error('Usage: npm run test:faults -- [trip count]');
  process.exit(2);
}

const stack = await ProductionStack.create();
const hasPassed = await Promise.race([
  runFaultTest(stack, tripCount),
  waitForShutdownSignal().then(() => false),
]).finally(() => stack.close());
// Ends the simulated riders and units, which would otherwise keep retrying.
process.exit(hasPassed ? 0 : 1);
