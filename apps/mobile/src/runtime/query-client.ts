import { QueryClient } from '@tanstack/react-query';
import { ApiError } from '../api/errors';

const STALE_TIME_MS = 2000;
const MAX_RETRY_COUNT = 1;

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  const isRefusal = error instanceof ApiError && error.status < 500;
  return !isRefusal && failureCount < MAX_RETRY_COUNT;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Garbage collection would also remove a query from the offline cache.
      queries: { staleTime: STALE_TIME_MS, gcTime: Infinity, retry: shouldRetryQuery },
      // An offline mutation fails at once. Queued, it could unlock a motorbike after the rider has left.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
