import type { QueueSizes } from '@garbi/shared/admin/queues';
import {
  ArrowDownUp,
  IdCard,
  Landmark,
  LayoutDashboard,
  MessagesSquare,
  Motorbike,
  Route,
  Scale,
  ScanSearch,
  ScrollText,
  Settings,
  SquareParking,
  Undo2,
  UserCog,
  Users,
  type LucideIcon,
} from 'lucide-react';

export interface NavigationItem {
  href: string;
  label: string;
  icon: LucideIcon;
  queue?: keyof QueueSizes;
}

interface NavigationSection {
  title: string;
  isAdminOnly?: boolean;
  items: NavigationItem[];
}

export const NAVIGATION_SECTIONS: NavigationSection[] = [
  {
    title: 'Operations',
    items: [
      { href: '/', label: 'Overview', icon: LayoutDashboard },
      { href: '/trips', label: 'Trips', icon: Route },
      { href: '/riders', label: 'Riders', icon: Users },
      { href: '/vehicles', label: 'Motorbikes', icon: Motorbike },
      { href: '/car-parks', label: 'Car parks', icon: SquareParking },
    ],
  },
  {
    title: 'Queues',
    items: [
      { href: '/licences', label: 'Licences', icon: IdCard, queue: 'licences' },
      { href: '/support', label: 'Support', icon: MessagesSquare, queue: 'messages' },
      { href: '/disputes', label: 'Disputes', icon: Scale, queue: 'disputes' },
      { href: '/refunds', label: 'Refunds', icon: Undo2, queue: 'refunds' },
    ],
  },
  {
    title: 'Administration',
    isAdminOnly: true,
    items: [
      { href: '/collections', label: 'Collections', icon: Landmark },
      { href: '/fines', label: 'Traffic fines', icon: ScanSearch },
      { href: '/data', label: 'Import and export', icon: ArrowDownUp },
      { href: '/staff', label: 'Staff', icon: UserCog },
      { href: '/audit', label: 'Audit log', icon: ScrollText },
      { href: '/settings', label: 'Settings', icon: Settings },
    ],
  },
];

export function isCurrentItem({ href }: NavigationItem, pathname: string): boolean {
  return pathname === href || pathname.startsWith(`${href}/`);
}

export function isAdminOnlyPath(pathname: string): boolean {
  return NAVIGATION_SECTIONS.some(
    ({ isAdminOnly, items }) => isAdminOnly && items.some((item) => isCurrentItem(item, pathname)),
  );
}
