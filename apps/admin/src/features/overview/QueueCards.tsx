import { IdCard, MessagesSquare, Scale, Undo2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { useQueueSizes } from '../../api/use-queue-sizes';
import { Grid } from '../../ui/Grid';
import { StatCard } from '../../ui/StatCard';

const QUEUES = [
  { name: 'licences', label: 'Licences to review', href: '/licences', icon: IdCard },
  { name: 'messages', label: 'Messages to answer', href: '/support', icon: MessagesSquare },
  { name: 'disputes', label: 'Disputes to decide', href: '/disputes', icon: Scale },
  { name: 'refunds', label: 'Refunds to pay', href: '/refunds', icon: Undo2 },
] as const;

export function QueueCards(): ReactNode {
  const { data: queueSizes } = useQueueSizes();

  return (
    <Grid>
      {QUEUES.map(({ name, ...card }) => (
        <StatCard
          key={name}
          value={queueSizes?.[name] ?? '—'}
          tone={queueSizes?.[name] ? 'warning' : 'neutral'}
          {...card}
        />
      ))}
    </Grid>
  );
}
