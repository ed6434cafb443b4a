'use client';

import { staffSessionSchema } from '@garbi/shared/admin/session';
import { usePathname } from 'next/navigation';
import type { ReactNode } from 'react';
import { hasErrorCode } from '../api/errors';
import { SessionContext } from '../api/session';
import { POLL_INTERVAL_MS, useApiQuery } from '../api/use-api-query';
import { QueryFallback } from '../ui/QueryFallback';
import styles from './ConsoleLayout.module.css';
import { ForbiddenPage } from './ForbiddenPage';
import { isAdminOnlyPath } from './navigation';
import { Sidebar } from './Sidebar';
import { StandalonePage } from './StandalonePage';

export function ConsoleLayout({ children }: { children: ReactNode }): ReactNode {
  const pathname = usePathname();
  const query = useApiQuery(staffSessionSchema, '/admin/session', { refetchInterval: POLL_INTERVAL_MS });
  const session = query.data;

  // `ApiProvider` is redirecting to the sign-in page.
  if (hasErrorCode(query.error, 'unauthenticated')) return null;
  if (!session) {
    return (
      <StandalonePage title="Loading">
        <QueryFallback query={query} />
      </StandalonePage>
    );
  }

  const isForbidden = session.staffMember.role !== 'admin' && isAdminOnlyPath(pathname);
  return (
    <SessionContext value={session}>
      <div className={styles.layout}>
        <a href="#content" className={styles.skipLink}>
          Skip to content
        </a>
        <Sidebar />
        <main id="content" className={styles.content}>
          {query.isError && (
            <p role="alert" data-tone="warning" className={styles.connectionWarning}>
              The server is not answering, so this page may be out of date. Reconnecting…
            </p>
          )}
          {isForbidden ? <ForbiddenPage /> : children}
        </main>
      </div>
    </SessionContext>
  );
}
