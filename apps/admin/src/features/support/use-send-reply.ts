import type { ReplyRequest } from '@garbi/shared/admin/support';
import type { UseMutationResult } from '@tanstack/react-query';
import { emptyResponseSchema, useApiMutation } from '../../api/use-api-mutation';

export const REPLY_ERROR_MESSAGES = {
  invalid_state:
    'This message has already been answered, so your reply was not sent. Reload the page to read the answer.',
};

interface MessageReply extends ReplyRequest {
  messageId: string;
}

export function useSendReply(onSuccess?: () => void): UseMutationResult<unknown, Error, MessageReply> {
  return useApiMutation({
    responseSchema: emptyResponseSchema,
    buildRequest: ({ messageId, ...data }: MessageReply) => ({
      method: 'POST',
      url: `/admin/support-messages/${messageId}/reply`,
      data,
    }),
    successMessage: 'Reply sent',
    onSuccess,
  });
}
