import { riderDetailSchema, type RiderDetail } from '@garbi/shared/admin/riders';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../api/use-api-query';

export function useRider(riderId: string): UseQueryResult<RiderDetail> {
  return useApiQuery(riderDetailSchema, `/admin/riders/${riderId}`);
}
