import { useCallback, useMemo } from 'react';
import type { ZodType } from 'zod';
import { useStore } from 'zustand';
import { useRuntime } from './runtime-context';

export interface RiderValueDefinition<T> {
  key: string;
  schema: ZodType<T>;
  defaultValue: T;
}

function parseStoredValue<T>(definition: RiderValueDefinition<T>, storedValue: unknown): T {
  return definition.schema.safeParse(storedValue).data ?? definition.defaultValue;
}

/** State that survives a restart and is erased on sign-out. `definition` must be a module constant. */
export function useRiderValue<T>(
  definition: RiderValueDefinition<T>,
): [value: T, updateValue: (getNextValue: (current: T) => T) => void] {
  const { riderValues } = useRuntime();
  const storedValue = useStore(riderValues, (values) => values[definition.key]);
  const value = useMemo(() => parseStoredValue(definition, storedValue), [definition, storedValue]);

  const updateValue = useCallback(
    (getNextValue: (current: T) => T): void => {
      const currentValue = parseStoredValue(definition, riderValues.getState()[definition.key]);
      riderValues.setState({ [definition.key]: getNextValue(currentValue) });
    },
    [definition, riderValues],
  );
  return [value, updateValue];
}
