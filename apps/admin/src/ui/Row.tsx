import type { ReactNode } from 'react';
import styles from './layout.module.css';

interface RowProps {
  justify?: 'start' | 'end' | 'space-between';
  children: ReactNode;
}

export function Row({ justify = 'start', children }: RowProps): ReactNode {
  return (
    <div className={styles.row} style={{ justifyContent: justify }}>
      {children}
    </div>
  );
}
