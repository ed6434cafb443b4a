import type { ReactNode } from 'react';
import styles from './layout.module.css';

export function Stack({ children }: { children: ReactNode }): ReactNode {
  return <div className={styles.stack}>{children}</div>;
}
