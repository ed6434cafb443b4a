import type { SignInLinkRow } from '../database/schema';

/** Returns why `link` cannot sign anyone in at `now`, or `null` when it can. The attempt that used it can repeat. */
export function findLinkRefusal(
  link: SignInLinkRow,
  now: Date,
  attemptId?: string | null,
): 'link_used' | 'link_expired' | null {
  const isRepeatedAttempt = link.attemptId !== null && link.attemptId === attemptId;
  if (link.usedAt && !isRepeatedAttempt) return 'link_used';
  if (link.expiresAt <= now) return 'link_expired';
  return null;
}
