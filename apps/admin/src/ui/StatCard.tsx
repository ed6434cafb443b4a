import type { LucideIcon } from 'lucide-react';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { IconCircle } from './IconCircle';
import styles from './StatCard.module.css';
import type { Tone } from './tone';

interface StatCardProps {
  icon: LucideIcon;
  tone?: Tone;
  label: string;
  value: ReactNode;
  href?: string;
}

export function StatCard({ icon, tone = 'success', label, value, href }: StatCardProps): ReactNode {
  return (
    <div className={styles.card}>
      <p className={styles.value}>{value}</p>
      <IconCircle icon={icon} tone={tone} />
      <p className={styles.label}>{href ? <Link href={href}>{label}</Link> : label}</p>
    </div>
  );
}
