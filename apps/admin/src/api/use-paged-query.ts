import type { Page } from '@garbi/shared/admin/pagination';
import {
  keepPreviousData,
  useInfiniteQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { ZodType } from 'zod';
import { useApiClient } from './api-client';
import type { ApiQueryOptions } from './use-api-query';

/** `data` is the items of every page loaded so far. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

export function usePagedQuery<Item>(
  pageSchema: ZodType<Page<Item>>,
  url: string,
  { params, ...queryOptions }: ApiQueryOptions = {},
): PagedQuery<Item> {
  const apiClient = useApiClient();
  return useInfiniteQuery<Page<Item>, Error, Item[], QueryKey, string | null>({
    queryKey: [url, params, 'pages'],
    queryFn: ({ pageParam: cursor, signal }) =>
      apiClient.sendRequest(pageSchema, { url, params: { ...params, cursor }, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
    ...queryOptions,
  });
}
