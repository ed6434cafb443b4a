import { queueSizesSchema, type QueueSizes } from '@garbi/shared/admin/queues';
import type { UseQueryResult } from '@tanstack/react-query';
import { POLL_INTERVAL_MS, useApiQuery } from './use-api-query';

export function useQueueSizes(): UseQueryResult<QueueSizes> {
  return useApiQuery(queueSizesSchema, '/admin/queues', { refetchInterval: POLL_INTERVAL_MS });
}
