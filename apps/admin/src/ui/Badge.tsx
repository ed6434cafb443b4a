import type { ReactNode } from 'react';
import styles from './Badge.module.css';
import type { Tone } from './tone';

export interface BadgeProps {
  label: string;
  tone: Tone;
}

export function Badge({ label, tone }: BadgeProps): ReactNode {
  return (
    <span className={styles.badge} data-tone={tone}>
      {label}
    </span>
  );
}
