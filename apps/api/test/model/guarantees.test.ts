import { startTestServer } from '@garbi/dev-server/testing/start-test-server';
import type { TemporaryDatabase } from '@garbi/dev-server/testing/temporary-database';
import { TEST_START_TIME } from '@garbi/dev-server/testing/test-start-time';
import fc from 'fast-check';
import { expect } from 'vitest';
import { tripEvents } from '../../src/database/schema';
import { it } from '../support/fixtures';
import { TEST_SEED } from '../support/test-seed';
import type { Step } from './define-step';
import { createScenario } from './scenario';
import { settleScenario } from './settle-scenario';
import { stepArbitrary } from './steps';

const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCE_COUNT ?? 3);
/** Most steps find no target and are skipped. */
const SEQUENCE_LENGTH = 500;
const TIMEOUT_MS = SEQUENCE_COUNT * 60_000;

/** The sequences are a weak test unless they reach each of these trip events and steps. */
const REQUIRED_EVENTS = [
  'unlock_failed',
  'cancelled',
  'finish_refused',
  'finish_accepted:rider',
  'finish_accepted:automatic',
  'finish_accepted:support',
  'lock_refused',
  'completed:lock_unconfirmed',
  'disputed',
  'dispute_resolved:corrected',
  'payment_changed:confirmed',
  'payment_changed:failed',
  'payment_changed:refund_paid',
  'raceRequestsAtExpiry',
  'confirmDebit:listReturnedDebits',
  'returnDebit:listRefundedDebits',
];

/** Returns the steps that ran, and the trip events that they produced, each with and without its detail. */
async function runSequence(temporaryDatabase: TemporaryDatabase, steps: Step[]) {
  const server = await startTestServer(temporaryDatabase.database, { frozenAt: TEST_START_TIME });
  const scenario = await createScenario(server);
  try {
    await fc.asyncModelRun(() => ({ model: scenario.model, real: scenario }), steps);
    const events = await server.database.select().from(tripEvents);
    await settleScenario(scenario);
    return [...scenario.reachedSteps, ...events.flatMap(({ type, detail }) => [type, `${type}:${detail}`])];
  } catch (error) {
    console.error(scenario.stepLog.join('\n'));
    throw error;
  } finally {
    await server.close();
    await temporaryDatabase.deleteAllRows();
  }
}

it(
  'keeps the rental guarantees after each step of random sequences',
  { timeout: TIMEOUT_MS },
  async ({ temporaryDatabase }) => {
    const sequenceArbitrary = fc.array(stepArbitrary, {
      minLength: SEQUENCE_LENGTH,
      maxLength: SEQUENCE_LENGTH,
    });
    const reachedEvents: string[] = [];

    await fc.assert(
      fc.asyncProperty(sequenceArbitrary, async (steps) => {
        reachedEvents.push(...(await runSequence(temporaryDatabase, steps)));
      }),
      // Shrinking would replay hundreds of sequences.
      { seed: TEST_SEED, numRuns: SEQUENCE_COUNT, unbiased: true, endOnFailure: true },
    );

    const unreachedEvents = REQUIRED_EVENTS.filter((event) => !reachedEvents.includes(event));
    expect(unreachedEvents, 'Unreached events; increase MODEL_SEQUENCE_COUNT').toEqual([]);
  },
);
