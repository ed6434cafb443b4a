import type { ReactNode } from 'react';
import { Card } from '../ui/Card';
import { DocumentTitle } from '../ui/DocumentTitle';
import { Logo } from '../ui/Logo';
import styles from './StandalonePage.module.css';

/** A page without the sidebar, which needs a session. */
export function StandalonePage({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <main className={styles.page}>
      <DocumentTitle title={title} />
      <Logo />
      <Card isFlush>{children}</Card>
    </main>
  );
}
