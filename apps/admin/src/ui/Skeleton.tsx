import type { ReactNode } from 'react';
import styles from './Skeleton.module.css';

const ROW_COUNT = 5;

export function Skeleton(): ReactNode {
  return (
    <div role="status" className={styles.skeleton}>
      <span className="visually-hidden">Loading…</span>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <div key={index} className={styles.row}>
          <span />
          <span />
          <span />
        </div>
      ))}
    </div>
  );
}
