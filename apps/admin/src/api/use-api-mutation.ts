import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import type { AxiosRequestConfig } from 'axios';
import { z, type ZodType } from 'zod';
import { useShowToast } from '../ui/toast-context';
import { useApiClient } from './api-client';

/** The `responseSchema` of a route that answers without a body. */
export const emptyResponseSchema = z.unknown();

interface ApiMutationOptions<Result, Input> {
  responseSchema: ZodType<Result>;
  buildRequest: (input: Input) => AxiosRequestConfig;
  successMessage?: string;
  onSuccess?: (result: Result) => void;
}

/** Sends a change. It stays pending until the visible queries have reloaded, so the page then shows the result. */
export function useApiMutation<Result, Input = void>(
  options: ApiMutationOptions<Result, Input>,
): UseMutationResult<Result, Error, Input> {
  const { responseSchema, buildRequest, successMessage, onSuccess } = options;
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const showToast = useShowToast();

  return useMutation({
    mutationFn: (input: Input) => apiClient.sendRequest(responseSchema, buildRequest(input)),
    onSuccess: async (result) => {
      queryClient.removeQueries({ type: 'inactive' });
      await queryClient.invalidateQueries();
      if (successMessage) showToast(successMessage);
      onSuccess?.(result);
    },
  });
}
