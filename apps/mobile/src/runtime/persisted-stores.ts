import { languageSchema } from '@garbi/shared';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { KeyValueStorage } from '../services/key-value-storage';

const preferencesSchema = z.object({
  /** `null` follows the phone's language. */
  language: languageSchema.nullable().default(null),
  /** Server time minus device time. */
  serverClockOffsetMs: z.number().default(0),
  /** The iOS keychain survives a reinstall and this flag does not, which identifies a leftover token. */
  hasSession: z.boolean().default(false),
});

/** Settings of this installation. They survive sign-out. */
export type PreferencesStore = StoreApi<z.infer<typeof preferencesSchema>>;

/** Values of the signed-in rider, read through `useRiderValue`. Sign-out erases them. */
export type RiderValuesStore = StoreApi<Record<string, unknown>>;

/** A stored state that does not match `schema` is replaced by the schema's defaults. */
async function loadPersistedStore<T>(
  storage: KeyValueStorage,
  name: string,
  schema: z.ZodType<T>,
): Promise<StoreApi<T>> {
  const store = createStore<T>()(
    persist(() => schema.parse({}), {
      name,
      storage: createJSONStorage(() => storage),
      merge: (storedState, defaultState) => schema.safeParse(storedState).data ?? defaultState,
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}

export function loadPreferencesStore(storage: KeyValueStorage): Promise<PreferencesStore> {
  return loadPersistedStore(storage, 'garbi.preferences', preferencesSchema);
}

export function loadRiderValuesStore(storage: KeyValueStorage): Promise<RiderValuesStore> {
  return loadPersistedStore(storage, 'garbi.rider', z.record(z.string(), z.unknown()));
}
