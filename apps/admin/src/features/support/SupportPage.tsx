'use client';

import { messagePageSchema, type InboxMessage } from '@garbi/shared/admin/support';
import { MailCheck, MessagesSquare } from 'lucide-react';
import type { ReactNode } from 'react';
import { POLL_INTERVAL_MS } from '../../api/use-api-query';
import { usePagedQuery } from '../../api/use-paged-query';
import { Card } from '../../ui/Card';
import { ElapsedTime } from '../../ui/ElapsedTime';
import { FilterTabs } from '../../ui/FilterTabs';
import { Page } from '../../ui/Page';
import { PagedTable } from '../../ui/PagedTable';
import type { Column } from '../../ui/Table';
import { useSearchParam } from '../../ui/use-search-param';
import { LANGUAGE_NAMES } from '../riders/rider-labels';
import { RiderName } from '../riders/RiderName';
import { MessageLink } from './MessageLink';

const STATUS_OPTIONS = [
  { value: 'open', label: 'Open' },
  { value: 'answered', label: 'Answered' },
];

const COLUMNS: Column<InboxMessage>[] = [
  { header: 'Rider', renderCell: ({ rider }) => <RiderName rider={rider} /> },
  { header: 'Message', renderCell: (message) => <MessageLink message={message} /> },
  { header: 'Language', isOptional: true, renderCell: ({ rider }) => LANGUAGE_NAMES[rider.language] },
];
const WAITING_COLUMN: Column<InboxMessage> = {
  header: 'Waiting',
  align: 'end',
  renderCell: ({ createdAt }) => <ElapsedTime since={createdAt} />,
};

const TABLES = {
  open: {
    columns: [...COLUMNS, WAITING_COLUMN],
    emptyState: {
      icon: MailCheck,
      title: 'Every message is answered',
      message: 'New messages appear here as riders send them.',
    },
  },
  answered: {
    columns: COLUMNS,
    emptyState: {
      icon: MessagesSquare,
      title: 'No replies yet',
      message: 'A message moves here once it has a reply.',
    },
  },
};

export function SupportPage(): ReactNode {
  const [statusParam, setStatus] = useSearchParam('status');
  const status = statusParam === 'answered' ? 'answered' : 'open';
  const query = usePagedQuery(messagePageSchema, '/admin/support-messages', {
    params: { status },
    refetchInterval: POLL_INTERVAL_MS,
  });

  return (
    <Page title="Support" description="Messages from riders. Open ones are listed oldest first.">
      <FilterTabs label="Status" options={STATUS_OPTIONS} value={status} onChange={setStatus} />
      <Card isFlush>
        <PagedTable label="Messages" query={query} {...TABLES[status]} />
      </Card>
    </Page>
  );
}
