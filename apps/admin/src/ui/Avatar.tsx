import type { ReactNode } from 'react';
import styles from './Avatar.module.css';

const WORD_INITIAL_PATTERN = /(?<=^|\s)\p{L}/gu;

export function Avatar({ name }: { name: string }): ReactNode {
  return (
    <span className={styles.avatar} aria-hidden>
      {name.match(WORD_INITIAL_PATTERN)?.slice(0, 2).join('')}
    </span>
  );
}
