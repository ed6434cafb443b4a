import { idSchema, instantSchema } from '@garbi/shared';
import { z } from 'zod';
import { useRuntime } from '../../../runtime/runtime-context';
import { useRiderValue, type RiderValueDefinition } from '../../../runtime/use-rider-value';

const FIRST_FINISH_ATTEMPT: RiderValueDefinition<{ tripId: string; attemptedAt: string } | null> = {
  key: 'firstFinishAttempt',
  schema: z.object({ tripId: idSchema, attemptedAt: instantSchema }).nullable(),
  defaultValue: null,
};

interface FirstFinishAttempt {
  firstAttemptAt: string | undefined;
  recordAttempt: () => void;
}

/** Kept on the phone, because the API never learns of an attempt that was made without a signal. */
export function useFirstFinishAttempt(tripId: string): FirstFinishAttempt {
  const { serverClock } = useRuntime();
  const [attempt, updateAttempt] = useRiderValue(FIRST_FINISH_ATTEMPT);
  const firstAttemptAt = attempt?.tripId === tripId ? attempt.attemptedAt : undefined;

  function recordAttempt(): void {
    if (!firstAttemptAt) updateAttempt(() => ({ tripId, attemptedAt: serverClock.getNow().toISOString() }));
  }

  return { firstAttemptAt, recordAttempt };
}
