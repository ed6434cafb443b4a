import type { InboxMessage } from '@garbi/shared/admin/support';
import type { ReactNode } from 'react';
import { getRiderName } from '../riders/rider-labels';
import { MessageBubble } from './MessageBubble';

/** A rider's message, followed by its reply if it has one. */
export function Conversation({ message }: { message: InboxMessage }): ReactNode {
  const { rider, body, createdAt, reply, repliedAt } = message;

  return (
    <>
      <MessageBubble author={getRiderName(rider)} text={body} sentAt={createdAt} />
      {reply && repliedAt && <MessageBubble author="Garbí support" text={reply} sentAt={repliedAt} isReply />}
    </>
  );
}
