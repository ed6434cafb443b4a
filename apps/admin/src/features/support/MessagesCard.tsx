import type { InboxMessage } from '@garbi/shared/admin/support';
import { MessagesSquare } from 'lucide-react';
import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { PagedTable } from '../../ui/PagedTable';
import type { StatusMessageProps } from '../../ui/StatusMessage';
import type { Column } from '../../ui/Table';
import { MessageLink } from './MessageLink';
import { MessageStatusBadge } from './MessageStatusBadge';
import { useMessages, type MessageFilter } from './use-messages';

const COLUMNS: Column<InboxMessage>[] = [
  { header: 'Message', renderCell: (message) => <MessageLink message={message} /> },
  { header: 'Status', align: 'end', renderCell: (message) => <MessageStatusBadge message={message} /> },
];

const EMPTY_STATE: StatusMessageProps = {
  icon: MessagesSquare,
  tone: 'neutral',
  title: 'No messages',
  message: 'Riders write to support from the app.',
};

export function MessagesCard({ params }: { params: MessageFilter }): ReactNode {
  const query = useMessages(params);

  return (
    <Card title="Messages" isFlush>
      <PagedTable label="Messages" query={query} columns={COLUMNS} emptyState={EMPTY_STATE} />
    </Card>
  );
}
