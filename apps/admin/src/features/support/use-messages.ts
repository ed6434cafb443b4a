import { messagePageSchema, type InboxMessage, type MessageQuery } from '@garbi/shared/admin/support';
import { usePagedQuery, type PagedQuery } from '../../api/use-paged-query';

export type MessageFilter = Pick<MessageQuery, 'riderId' | 'tripId'>;

/** Loads the messages of one rider or one trip, newest first. */
export function useMessages(params: MessageFilter): PagedQuery<InboxMessage> {
  return usePagedQuery(messagePageSchema, '/admin/support-messages', { params });
}
