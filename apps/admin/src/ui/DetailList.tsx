import type { ReactNode } from 'react';
import styles from './DetailList.module.css';

/** `details` maps each label to its value. A `null` or `undefined` value shows a dash. */
export function DetailList({ details }: { details: Record<string, ReactNode> }): ReactNode {
  return (
    <dl className={styles.list}>
      {Object.entries(details).map(([label, value]) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>{value ?? '—'}</dd>
        </div>
      ))}
    </dl>
  );
}
