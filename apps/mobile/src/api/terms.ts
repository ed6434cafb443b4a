import { termsSchema, type Language, type Terms } from '@garbi/shared';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../runtime/runtime-context';

export function useTerms(language: Language): UseQueryResult<Terms> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['terms', language],
    queryFn: ({ signal }) => api.sendRequest(termsSchema, { url: '/terms', params: { language }, signal }),
  });
}
