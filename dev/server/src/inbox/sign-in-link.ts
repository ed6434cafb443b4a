import type { Email } from '@garbi/api/adapters/mailer';
import { DEV_URLS } from '../dev-config';

export function findSignInLink(email: Email): URL | undefined {
  const link = email.text.match(/https?:\/\/\S+\?token=[\w-]+/)?.[0];
  return link ? new URL(link) : undefined;
}

export function isRiderLink(signInLink: URL): boolean {
  return signInLink.pathname === '/auth/open';
}

/** Returns the address that signs in with `signInLink` in a browser: the preview for a rider, the link itself for staff. */
export function toBrowserUrl(signInLink: URL): string {
  return isRiderLink(signInLink) ? `${DEV_URLS.previewUrl}/auth/verify${signInLink.search}` : signInLink.href;
}
