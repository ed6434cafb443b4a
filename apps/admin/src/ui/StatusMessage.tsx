import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { IconCircle } from './IconCircle';
import styles from './StatusMessage.module.css';
import type { Tone } from './tone';

export interface StatusMessageProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  /** One row, for a card that shares its page with other content. */
  isCompact?: boolean;
  /** The next action. */
  children?: ReactNode;
}

/** An empty or error state. */
export function StatusMessage({
  icon: Icon,
  tone = 'success',
  title,
  message,
  isCompact,
  children,
}: StatusMessageProps): ReactNode {
  return (
    <div
      role={tone === 'error' ? 'alert' : 'status'}
      className={styles.status}
      data-tone={tone}
      data-compact={isCompact}
    >
      {isCompact ? (
        <IconCircle icon={Icon} tone={tone} />
      ) : (
        <div className={styles.panel}>
          <Icon size={52} />
        </div>
      )}
      <div>
        <p className={styles.title}>{title}</p>
        <p className={styles.message}>{message}</p>
      </div>
      {children}
    </div>
  );
}
