import type { ReactNode } from 'react';
import styles from './LicencePlate.module.css';

export function LicencePlate({ plate }: { plate: string }): ReactNode {
  return <span className={styles.plate}>{plate}</span>;
}
