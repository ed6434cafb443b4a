import type { ReactNode } from 'react';
import { useIsAdmin } from '../api/session';
import { useQueueSizes } from '../api/use-queue-sizes';
import { Logo } from '../ui/Logo';
import { NAVIGATION_SECTIONS } from './navigation';
import styles from './Sidebar.module.css';
import { SidebarAccount } from './SidebarAccount';
import { SidebarLink } from './SidebarLink';

export function Sidebar(): ReactNode {
  const isAdmin = useIsAdmin();
  const { data: queueSizes } = useQueueSizes();
  const sections = NAVIGATION_SECTIONS.filter(({ isAdminOnly }) => isAdmin || !isAdminOnly);

  return (
    <header className={styles.sidebar}>
      <div className={styles.logo}>
        <Logo />
      </div>
      <nav className={styles.navigation} aria-label="Main">
        {sections.map(({ title, items }) => (
          <div key={title}>
            <p className={styles.sectionTitle}>{title}</p>
            <ul aria-label={title}>
              {items.map((item) => (
                <li key={item.href}>
                  <SidebarLink item={item} queueSize={item.queue && queueSizes?.[item.queue]} />
                </li>
              ))}
            </ul>
          </div>
        ))}
      </nav>
      <SidebarAccount />
    </header>
  );
}
