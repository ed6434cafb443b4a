import { placeListSchema, type Place } from '@garbi/shared';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../runtime/runtime-context';

/** The previous results stay in `data` while those of a new `searchText` load. */
export function usePlaces(searchText: string): UseQueryResult<Place[]> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['places', searchText],
    queryFn: ({ signal }) =>
      api.sendRequest(placeListSchema, { url: '/places', params: { q: searchText }, signal }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
