import { useState } from 'react';

/** Returns `value`, or its previous value while it is `null` or `undefined`. */
export function useLastDefined<T>(value: T | null | undefined): T | undefined {
  const [lastValue, setLastValue] = useState(value ?? undefined);
  const currentValue = value ?? lastValue;
  if (currentValue !== lastValue) setLastValue(currentValue);
  return currentValue;
}
