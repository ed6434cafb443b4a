import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import styles from './IconCircle.module.css';
import type { Tone } from './tone';

export function IconCircle({ icon: Icon, tone }: { icon: LucideIcon; tone: Tone }): ReactNode {
  return (
    <span className={styles.circle} data-tone={tone}>
      <Icon size={17} />
    </span>
  );
}
