import type { ReactNode } from 'react';
import styles from './CaptionedText.module.css';

/** A value above a line of secondary text, as in a table cell. */
export function CaptionedText({ caption, children }: { caption: ReactNode; children: ReactNode }): ReactNode {
  return (
    <div>
      <div>{children}</div>
      <div className={styles.caption}>{caption}</div>
    </div>
  );
}
