import type { InboxMessage } from '@garbi/shared/admin/support';
import type { ReactNode } from 'react';
import { formatDateTime } from '../../formatting';
import { CaptionedText } from '../../ui/CaptionedText';
import { RowLink } from '../../ui/RowLink';
import styles from './support.module.css';

export function MessageLink({ message }: { message: InboxMessage }): ReactNode {
  const sentAt = formatDateTime(message.createdAt);
  return (
    <CaptionedText caption={message.tripId ? `${sentAt} · About a trip` : sentAt}>
      <RowLink href={`/support/${message.id}`}>
        <span className={styles.excerpt}>{message.body}</span>
      </RowLink>
    </CaptionedText>
  );
}
