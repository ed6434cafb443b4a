import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { isPersistedQuery } from '../api/query-keys';
import type { KeyValueStorage } from '../services/key-value-storage';

/** Increment when the shape of a persisted query changes. The stored cache is then discarded and fetched again. */
const CACHE_FORMAT_VERSION = '1';
const SAVE_THROTTLE_MS = 250;

/** Keeps the queries of `PERSISTED_QUERIES` in storage. */
export class QueryPersistence {
  private readonly options: PersistQueryClientOptions;

  constructor(
    private readonly queryClient: QueryClient,
    storage: KeyValueStorage,
  ) {
    this.options = {
      queryClient,
      persister: createAsyncStoragePersister({
        storage,
        key: 'garbi.queries',
        throttleTime: SAVE_THROTTLE_MS,
      }),
      buster: CACHE_FORMAT_VERSION,
      maxAge: Infinity,
      // The default predicate drops a query whose latest refetch failed, which is when the cache is needed.
      dehydrateOptions: {
        shouldDehydrateQuery: ({ queryKey, state }) => isPersistedQuery(queryKey) && state.data !== undefined,
      },
    };
  }

  /** Never rejects, because the splash screen waits for it. The library deletes a cache that it cannot read. */
  async restoreCache(): Promise<void> {
    await persistQueryClientRestore(this.options).catch(() => this.queryClient.clear());
    await this.queryClient.invalidateQueries();
  }

  /** Returns a function that stops saving. */
  startSaving(): () => void {
    return persistQueryClientSubscribe(this.options);
  }

  async eraseCache(): Promise<void> {
    this.queryClient.clear();
    await this.options.persister.removeClient();
  }
}
