import { getServiceDate, userSchema, type UpdateUserRequest, type User } from '@garbi/shared';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { z } from 'zod';
import { useRuntime } from '../runtime/runtime-context';
import { refreshMe } from './me';

export function useUpdateUser(): UseMutationResult<User, Error, UpdateUserRequest> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (data) => api.sendRequest(userSchema, { method: 'PATCH', url: '/me', data }),
    onSuccess: () => refreshMe(queryClient),
  });
}

/** Downloads the rider's data and offers it in the phone's share sheet. */
export function useExportData(): UseMutationResult<void, Error, void> {
  const { api, serverClock, services } = useRuntime();
  return useMutation({
    mutationFn: async () => {
      const riderData = await api.sendRequest(z.unknown(), { url: '/me/export' });
      const fileName = `garbi-${getServiceDate(serverClock.getNow())}.json`;
      await services.device.shareJsonFile(fileName, JSON.stringify(riderData, null, 2));
    },
  });
}

export function useDeleteAccount(): UseMutationResult<unknown, Error, void> {
  const { api, queryClient, session } = useRuntime();
  return useMutation({
    mutationFn: () => api.sendRequest(z.unknown(), { method: 'DELETE', url: '/me' }),
    onSuccess: () => session.signOut('account_deleted'),
    onError: () => void refreshMe(queryClient),
  });
}
