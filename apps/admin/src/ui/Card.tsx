import type { ReactNode } from 'react';
import styles from './Card.module.css';
import { Row } from './Row';

interface CardProps {
  title?: string;
  description?: ReactNode;
  actions?: ReactNode;
  /** Removes the padding, for a table or a status message. */
  isFlush?: boolean;
  children: ReactNode;
}

export function Card({ title, description, actions, isFlush, children }: CardProps): ReactNode {
  return (
    <section className={styles.card}>
      {title && (
        <header className={styles.header}>
          <div>
            <h2>{title}</h2>
            {description && <p>{description}</p>}
          </div>
          {actions && <Row justify="end">{actions}</Row>}
        </header>
      )}
      {isFlush ? children : <div className={styles.body}>{children}</div>}
    </section>
  );
}
