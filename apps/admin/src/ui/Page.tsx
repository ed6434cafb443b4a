import { ChevronLeft } from 'lucide-react';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { DocumentTitle } from './DocumentTitle';
import styles from './Page.module.css';
import { Row } from './Row';

export interface PageProps {
  title: string;
  description?: ReactNode;
  /** The list that a detail page belongs to. */
  parent?: { href: string; label: string };
  badge?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, description, parent, badge, actions, children }: PageProps): ReactNode {
  return (
    <div className={styles.page}>
      <DocumentTitle title={title} />
      <header className={styles.header}>
        <div className={styles.heading}>
          {parent && (
            <Link href={parent.href} className={styles.parentLink}>
              <ChevronLeft size={16} />
              {parent.label}
            </Link>
          )}
          <Row>
            <h1>{title}</h1>
            {badge}
          </Row>
          {description && <p className={styles.description}>{description}</p>}
        </div>
        {actions && <Row>{actions}</Row>}
      </header>
      {children}
    </div>
  );
}
