import type { InboxMessage } from '@garbi/shared/admin/support';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/Badge';

export function MessageStatusBadge({ message }: { message: InboxMessage }): ReactNode {
  return message.repliedAt ? (
    <Badge label="Answered" tone="success" />
  ) : (
    <Badge label="Open" tone="warning" />
  );
}
