import type { Trip } from '@garbi/shared';
import { useState } from 'react';
import type { ReturnStep } from './return-steps';

/** The rider selects any step. Plugging in or unplugging the motorbike selects the step that then follows. */
export function useReturnStep(trip: Trip): [step: ReturnStep, selectStep: (step: ReturnStep) => void] {
  const isPluggedIn = trip.meterStoppedAt !== null || trip.state === 'ending';
  const [wasPluggedIn, setWasPluggedIn] = useState(isPluggedIn);
  const [step, selectStep] = useState<ReturnStep>(isPluggedIn ? 'topCase' : 'ticketMachine');

  if (isPluggedIn !== wasPluggedIn) {
    setWasPluggedIn(isPluggedIn);
    selectStep(isPluggedIn ? 'topCase' : 'plugIn');
  }
  return [step, selectStep];
}
