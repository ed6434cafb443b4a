import type { ReactNode } from 'react';
import styles from './layout.module.css';
import { Stack } from './Stack';

export function DetailLayout({ aside, children }: { aside: ReactNode; children: ReactNode }): ReactNode {
  return (
    <div className={styles.detail}>
      <Stack>{children}</Stack>
      <Stack>{aside}</Stack>
    </div>
  );
}
