import { tripSummaryPageSchema } from '@garbi/shared/admin/trips';
import { Route } from 'lucide-react';
import type { ReactNode } from 'react';
import { POLL_INTERVAL_MS } from '../../api/use-api-query';
import { usePagedQuery } from '../../api/use-paged-query';
import { NO_MATCHES_STATE } from '../../ui/no-matches-state';
import { PagedTable } from '../../ui/PagedTable';
import { TRIP_COLUMNS } from './trip-columns';

const EMPTY_STATE = {
  icon: Route,
  title: 'No trips yet',
  message: 'A trip appears here as soon as a rider starts it.',
};

interface TripTableProps {
  params: { q?: string; filter?: string; riderId?: string; vehicleId?: string };
}

export function TripTable({ params }: TripTableProps): ReactNode {
  const query = usePagedQuery(tripSummaryPageSchema, '/admin/trips', {
    params,
    refetchInterval: POLL_INTERVAL_MS,
  });
  const { route, rider, vehicle, state, duration, total } = TRIP_COLUMNS;
  const columns = [
    route,
    ...(params.riderId ? [] : [rider]),
    ...(params.vehicleId ? [] : [vehicle]),
    state,
    duration,
    total,
  ];
  const isCompact = Boolean(params.riderId ?? params.vehicleId);

  return (
    <PagedTable
      label="Trips"
      query={query}
      columns={columns}
      emptyState={params.q || params.filter ? NO_MATCHES_STATE : { ...EMPTY_STATE, isCompact }}
    />
  );
}
