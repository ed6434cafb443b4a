import type { AppConfig } from '@garbi/api/config/app-config';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/garbi_dev';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

export interface DevUrls {
  publicUrl: string;
  previewUrl: string;
  backOfficeUrl: string;
}

export function createDevConfig({ publicUrl, previewUrl, backOfficeUrl }: DevUrls): AppConfig {
  return {
    publicUrl,
    backOfficeUrl,
    corsOrigins: [LOOPBACK_ORIGIN_PATTERN],
    frameAncestors: ['http://localhost:*', 'http://127.0.0.1:*'],
    trustedProxies: [],
    signInTargets: [
      { url: 'garbi://auth/verify' },
      { label: 'Open the browser preview', url: `${previewUrl}/auth/verify` },
    ],
    encryptionKey: Buffer.alloc(32, 'development'),
    creditor: {
      name: 'Garbí Mobilitat, S.L.',
      identifier: 'ES11000B12345674',
      iban: 'ES7921000813610123456789',
    },
  };
}
