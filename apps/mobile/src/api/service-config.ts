import { serviceConfigSchema, type ServiceConfig } from '@garbi/shared';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useRuntime } from '../runtime/runtime-context';
import { PERSISTED_QUERIES } from './query-keys';

export function useServiceConfig(): UseQueryResult<ServiceConfig> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: [PERSISTED_QUERIES.serviceConfig],
    queryFn: () => api.sendRequest(serviceConfigSchema, { url: '/config' }),
    staleTime: millisecondsInMinute,
  });
}
