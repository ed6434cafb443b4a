import type { ReactNode } from 'react';
import styles from './Meter.module.css';

interface MeterProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  isLow: boolean;
}

export function Meter({ fraction, label, isLow }: MeterProps): ReactNode {
  return (
    <span className={styles.meter} data-low={isLow}>
      <span className={styles.track}>
        <span style={{ width: `${fraction * 100}%` }} />
      </span>
      {label}
    </span>
  );
}
