import type { StaffSession } from '@garbi/shared/admin/session';
import { createContext, use } from 'react';

export const SessionContext = createContext<StaffSession | null>(null);

/** `serverTime` is refreshed at `POLL_INTERVAL_MS`. */
export function useSession(): StaffSession {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession was called outside ConsoleLayout');
  return session;
}

export function useIsAdmin(): boolean {
  return useSession().staffMember.role === 'admin';
}

/** Loads the page anew, which discards every cached response of the ended session. */
export function redirectToSignIn(): void {
  window.location.replace('/sign-in');
}
