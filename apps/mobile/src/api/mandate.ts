import {
  mandateSchema,
  startMandateResponseSchema,
  type Mandate,
  type StartMandateResponse,
} from '@garbi/shared';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { Runtime } from '../runtime/create-runtime';
import { useRuntime } from '../runtime/runtime-context';
import { updateRiderStatus } from './me';
import { usePollInterval } from './use-poll-interval';

const MANDATE_KEY = ['mandate'];
const ACTIVATION_POLL_INTERVAL_MS = 2000;

export function isAwaitingActivation({ status, replacementMaskedIban }: Mandate): boolean {
  return status === 'pending' || replacementMaskedIban !== null;
}

/** Copies a change of status to the rider's status, which decides whether Reserve leads to Payment setup. */
async function fetchMandate({ api, queryClient }: Runtime, signal: AbortSignal): Promise<Mandate> {
  const mandate = await api.sendRequest(mandateSchema, { url: '/mandate', signal });
  const previousMandate = queryClient.getQueryData<Mandate>(MANDATE_KEY);
  if (previousMandate && previousMandate.status !== mandate.status) {
    await updateRiderStatus(queryClient, { mandateStatus: mandate.status });
  }
  return mandate;
}

export function useMandate(): UseQueryResult<Mandate> {
  const runtime = useRuntime();
  const pollInterval = usePollInterval(ACTIVATION_POLL_INTERVAL_MS);
  return useQuery({
    queryKey: MANDATE_KEY,
    queryFn: ({ signal }) => fetchMandate(runtime, signal),
    refetchInterval: ({ state }) => (state.data && isAwaitingActivation(state.data) ? pollInterval : false),
  });
}

export function useStartMandate(): UseMutationResult<StartMandateResponse, Error, void> {
  const { api } = useRuntime();
  return useMutation({
    mutationFn: () => api.sendRequest(startMandateResponseSchema, { method: 'POST', url: '/mandate' }),
  });
}
