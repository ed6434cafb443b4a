import {
  supportMessageListSchema,
  supportMessageSchema,
  type CreateSupportMessageRequest,
  type SupportMessage,
} from '@garbi/shared';
import {
  useMutation,
  useQuery,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { z } from 'zod';
import { useRuntime } from '../runtime/runtime-context';
import { refreshMe } from './me';
import { usePollInterval } from './use-poll-interval';

const SUPPORT_MESSAGES_KEY = ['support-messages'];
const REPLY_POLL_INTERVAL_MS = 15_000;

export function useSupportMessages(): UseQueryResult<SupportMessage[]> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: SUPPORT_MESSAGES_KEY,
    queryFn: ({ signal }) => api.sendRequest(supportMessageListSchema, { url: '/support-messages', signal }),
    refetchInterval: usePollInterval(REPLY_POLL_INTERVAL_MS),
  });
}

export function refreshSupportMessages(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: SUPPORT_MESSAGES_KEY });
}

export function useSendSupportMessage(): UseMutationResult<
  SupportMessage,
  Error,
  CreateSupportMessageRequest
> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (data) =>
      api.sendRequest(supportMessageSchema, { method: 'POST', url: '/support-messages', data }),
    onSuccess: () => void refreshSupportMessages(queryClient),
  });
}

export function useMarkRepliesRead(): UseMutationResult<unknown, Error, void> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: () => api.sendRequest(z.unknown(), { method: 'POST', url: '/support-messages/read' }),
    onSuccess: () => refreshMe(queryClient),
  });
}
