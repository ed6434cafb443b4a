import { messagePageSchema, type InboxMessage, type MessageQuery } from '@garbi/shared/admin/support';
import { MessagesSquare } from 'lucide-react';
import type { ReactNode } from 'react';
import { usePagedQuery } from '../../api/use-paged-query';
import { Card } from '../../ui/Card';
import { PagedTable } from '../../ui/PagedTable';
import type { StatusMessageProps } from '../../ui/StatusMessage';
import type { Column } from '../../ui/Table';
import { MessageLink } from './MessageLink';
import { MessageStatusBadge } from './MessageStatusBadge';

const COLUMNS: Column<InboxMessage>[] = [
  { header: 'Message', renderCell: (message) => <MessageLink message={message} /> },
  { header: 'Status', align: 'end', renderCell: (message) => <MessageStatusBadge message={message} /> },
];

const EMPTY_STATE: StatusMessageProps = {
  icon: MessagesSquare,
  tone: 'neutral',
  title: 'No messages',
  message: 'Riders write to support from the app.',
  isCompact: true,
};

/** The messages of one rider or one trip, newest first. */
export function MessagesCard({ params }: { params: Pick<MessageQuery, 'riderId' | 'tripId'> }): ReactNode {
  const query = usePagedQuery(messagePageSchema, '/admin/support-messages', { params });

  return (
    <Card title="Messages" isFlush>
      <PagedTable label="Messages" query={query} columns={COLUMNS} emptyState={EMPTY_STATE} />
    </Card>
  );
}
