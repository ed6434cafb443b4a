import type { ReactNode } from 'react';
import { formatDateTime } from '../../formatting';
import styles from './support.module.css';

interface MessageBubbleProps {
  author: string;
  text: string;
  sentAt: string;
  isReply?: boolean;
}

export function MessageBubble({ author, text, sentAt, isReply }: MessageBubbleProps): ReactNode {
  return (
    <figure className={styles.bubble} data-reply={isReply}>
      <p>{text}</p>
      <figcaption>
        {author} · {formatDateTime(sentAt)}
      </figcaption>
    </figure>
  );
}
