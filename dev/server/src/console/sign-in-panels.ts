import type { Email } from '@garbi/api/adapters/mailer';
import { networkInterfaces } from 'node:os';
import QRCode from 'qrcode';
import { DEV_PORTS } from '../dev-ports';
import { findSignInLink, isRiderLink, toBrowserUrl } from '../inbox/sign-in-link';
import { TEST_RIDERS, TEST_STAFF } from '../seed/test-logins';
import type { ConsolePanel, ConsoleRow } from './console-panel';

const SHOWN_EMAIL_COUNT = 4;

function findNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? 'localhost';
}

function createQrCode(url: string): Promise<string> {
  return QRCode.toDataURL(url.replace('localhost', findNetworkAddress()), { margin: 1, scale: 3 });
}

function buildLoginRow(label: string, email: string, target: 'preview' | '_blank'): ConsoleRow {
  return {
    label,
    description: email,
    actions: [{ label: 'Sign in', method: 'POST', path: '/dev/sign-in-links', body: { email }, target }],
  };
}

export const LOGINS_PANEL: ConsolePanel = {
  title: 'Test logins',
  rows: [
    ...Object.values(TEST_RIDERS).map(({ description, email }) =>
      buildLoginRow(description, email, 'preview'),
    ),
    ...TEST_STAFF.map(({ role, email }) => buildLoginRow(`Back office: ${role}`, email, '_blank')),
  ],
};

function findRiderLink(email: Email): URL | undefined {
  const signInLink = findSignInLink(email);
  return signInLink && isRiderLink(signInLink) ? signInLink : undefined;
}

export async function buildInboxPanel(emails: Email[]): Promise<ConsolePanel> {
  // A phone's camera cannot choose between adjacent codes.
  const emailWithQrCode = emails.find(findRiderLink);

  async function buildEmailRow(email: Email, emailIndex: number): Promise<ConsoleRow> {
    const row = { label: email.subject, description: email.to };
    const riderLink = findRiderLink(email);
    if (!riderLink) return { ...row, link: { url: `/dev/emails/${emailIndex}`, target: '_blank' } };
    return {
      ...row,
      link: { url: toBrowserUrl(riderLink), target: 'preview' },
      qrCodeUrl: email === emailWithQrCode ? await createQrCode(riderLink.href) : undefined,
    };
  }

  return {
    title: 'Inbox',
    emptyText: 'No email yet. Sign-in links and receipts appear here.',
    rows: await Promise.all(emails.slice(0, SHOWN_EMAIL_COUNT).map(buildEmailRow)),
  };
}

export async function buildDevicePanel(): Promise<ConsolePanel> {
  const metroUrl = encodeURIComponent(`http://localhost:${DEV_PORTS.metro}`);
  const row = {
    label: 'Open the development build',
    description: 'Scan this on the same network. Then scan a sign-in link in the inbox.',
    qrCodeUrl: await createQrCode(`exp+garbi://expo-development-client/?url=${metroUrl}`),
  };
  return { title: 'On a real phone', rows: [row] };
}
