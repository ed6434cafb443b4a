import { meSchema, type Me, type User } from '@garbi/shared';
import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { Runtime } from '../runtime/create-runtime';
import { useRuntime } from '../runtime/runtime-context';
import { useIsOnline } from '../runtime/use-is-online';
import { PERSISTED_QUERIES } from './query-keys';
import { usePollInterval } from './use-poll-interval';

/** The part of `GET /me` that selects the first screen and resumes a rental. It is persisted. */
export type RiderStatus = Pick<User, 'verification' | 'mandateStatus' | 'language'> &
  Pick<Me, 'reservation' | 'trip'>;

/** The personal part of `GET /me`. It stays in memory. */
export type Account = Pick<Me, 'user' | 'licence' | 'unreadReplyCount'>;

const RIDER_STATUS_KEY = [PERSISTED_QUERIES.riderStatus];
const ACCOUNT_KEY = ['account'];

/** One response updates both queries, so they always agree. */
async function fetchMe(
  runtime: Runtime,
  signal: AbortSignal,
): Promise<{ riderStatus: RiderStatus; account: Account }> {
  const requestedAt = runtime.serverClock.getNow();
  const { reservation, trip, serverTime, ...account } = await runtime.api.sendRequest(meSchema, {
    url: '/me',
    signal,
  });
  const { verification, mandateStatus, language } = account.user;
  const riderStatus = { verification, mandateStatus, language, reservation, trip };

  runtime.serverClock.setServerTime(serverTime, requestedAt);
  runtime.queryClient.setQueryData<RiderStatus>(RIDER_STATUS_KEY, riderStatus);
  runtime.queryClient.setQueryData<Account>(ACCOUNT_KEY, account);
  return { riderStatus, account };
}

/** Every trip starts plugged in. If the signal is lost before the unplugging is seen, the meter must still run. */
function clearInitialMeterStop(riderStatus: RiderStatus): RiderStatus {
  const { trip } = riderStatus;
  if (!trip || trip.meterStoppedAt !== trip.startAt) return riderStatus;
  return { ...riderStatus, trip: { ...trip, meterStoppedAt: null } };
}

export function useRiderStatus(pollIntervalMs?: number): UseQueryResult<RiderStatus> {
  const runtime = useRuntime();
  return useQuery({
    queryKey: RIDER_STATUS_KEY,
    queryFn: async ({ signal }) => (await fetchMe(runtime, signal)).riderStatus,
    select: useIsOnline() ? undefined : clearInitialMeterStop,
    refetchInterval: usePollInterval(pollIntervalMs),
  });
}

export function useAccount(pollIntervalMs?: number): UseQueryResult<Account> {
  const runtime = useRuntime();
  return useQuery({
    queryKey: ACCOUNT_KEY,
    queryFn: async ({ signal }) => (await fetchMe(runtime, signal)).account,
    refetchInterval: usePollInterval(pollIntervalMs),
  });
}

/** Applies a mutation's response at once. Requests in flight are cancelled, because their answers predate it. */
export async function updateRiderStatus(
  queryClient: QueryClient,
  changes: Partial<RiderStatus>,
): Promise<void> {
  await queryClient.cancelQueries({ queryKey: ACCOUNT_KEY });
  await queryClient.cancelQueries({ queryKey: RIDER_STATUS_KEY });
  queryClient.setQueryData<RiderStatus>(
    RIDER_STATUS_KEY,
    (riderStatus) => riderStatus && { ...riderStatus, ...changes },
  );
  void refreshMe(queryClient);
}

/** Reloads the rider's status and account. */
export function refreshMe(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: RIDER_STATUS_KEY });
}
