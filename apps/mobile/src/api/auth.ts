import { sessionSchema, type Session, type SignInLinkRequest, type VerifyLinkRequest } from '@garbi/shared';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { z } from 'zod';
import { useRuntime } from '../runtime/runtime-context';
import type { ApiClient } from './api-client';

export function useRequestSignInLink(): UseMutationResult<unknown, Error, SignInLinkRequest> {
  const { api } = useRuntime();
  return useMutation({
    mutationFn: (data) => api.sendRequest(z.unknown(), { method: 'POST', url: '/auth/link', data }),
  });
}

export function verifySignInLink(api: ApiClient, data: VerifyLinkRequest): Promise<Session> {
  return api.sendRequest(sessionSchema, { method: 'POST', url: '/auth/verify', data });
}

/** Best effort: signing out must also work offline, and the phone discards `sessionToken` either way. */
export function revokeSession(api: ApiClient, sessionToken: string): void {
  const headers = { Authorization: `Bearer ${sessionToken}` };
  api.sendRequest(z.unknown(), { method: 'DELETE', url: '/auth/session', headers }).catch(() => undefined);
}
