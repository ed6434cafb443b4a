import Link from 'next/link';
import { usePathname } from 'next/navigation';
import type { ReactNode } from 'react';
import { isCurrentItem, type NavigationItem } from './navigation';
import styles from './Sidebar.module.css';

export function SidebarLink({
  item,
  queueSize = 0,
}: {
  item: NavigationItem;
  queueSize?: number;
}): ReactNode {
  const isCurrent = isCurrentItem(item, usePathname());

  return (
    <Link href={item.href} className={styles.link} aria-current={isCurrent ? 'page' : undefined}>
      <item.icon size={17} />
      {item.label}
      {queueSize > 0 && (
        <span className={styles.count}>
          {queueSize}
          <span className="visually-hidden"> waiting</span>
        </span>
      )}
    </Link>
  );
}
