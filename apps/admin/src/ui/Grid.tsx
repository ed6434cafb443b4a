import type { ReactNode } from 'react';
import styles from './layout.module.css';

/** Equal columns, which wrap when one would be narrower than `minColumnWidth` pixels. */
export function Grid({
  minColumnWidth = 160,
  children,
}: {
  minColumnWidth?: number;
  children: ReactNode;
}): ReactNode {
  const gridTemplateColumns = `repeat(auto-fit, minmax(min(${minColumnWidth}px, 100%), 1fr))`;
  return (
    <div className={styles.grid} style={{ gridTemplateColumns }}>
      {children}
    </div>
  );
}
