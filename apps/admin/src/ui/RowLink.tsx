import Link from 'next/link';
import type { ReactNode } from 'react';
import styles from './Table.module.css';

/** A link in a table cell whose target area is the whole row. */
export function RowLink({ href, children }: { href: string; children: ReactNode }): ReactNode {
  return (
    <Link href={href} prefetch={false} className={styles.rowLink}>
      {children}
    </Link>
  );
}
