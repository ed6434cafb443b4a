import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ZodType } from 'zod';
import { useApiClient } from './api-client';

/** The `refetchInterval` of data that changes without staff action. */
export const POLL_INTERVAL_MS = 15_000;

export interface ApiQueryOptions {
  params?: object;
  refetchInterval?: number;
  staleTime?: number | 'static';
  gcTime?: number;
}

export function useApiQuery<T>(
  responseSchema: ZodType<T>,
  url: string,
  { params, ...queryOptions }: ApiQueryOptions = {},
): UseQueryResult<T> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: [url, params],
    queryFn: ({ signal }) => apiClient.sendRequest(responseSchema, { url, params, signal }),
    ...queryOptions,
  });
}
