import type { AppConfig, Creditor } from '@garbi/api/config/app-config';
import { APP_SIGN_IN_TARGET } from '@garbi/api/config/create-app-config';
import { DEV_PORTS } from './dev-ports';

export const SAMPLE_CREDITOR: Creditor = {
  name: 'Garbí Mobilitat, S.L.',
  identifier: 'ES11000B12345674',
  iban: 'ES7921000813610123456789',
};

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

interface DevUrls {
  publicUrl: string;
  previewUrl: string;
  backOfficeUrl: string;
}

export const DEV_URLS: DevUrls = {
  publicUrl: `http://localhost:${DEV_PORTS.api}`,
  previewUrl: `http://localhost:${DEV_PORTS.preview}`,
  backOfficeUrl: `http://localhost:${DEV_PORTS.backOffice}`,
};

export function createDevConfig({ publicUrl, previewUrl, backOfficeUrl }: DevUrls): AppConfig {
  return {
    publicUrl,
    backOfficeUrl,
    corsOrigins: [LOOPBACK_ORIGIN_PATTERN],
    frameAncestors: ['http://localhost:*', 'http://127.0.0.1:*'],
    trustedProxies: [],
    senderAddress: 'hola@garbi.example',
    signInTargets: [
      APP_SIGN_IN_TARGET,
      { label: 'Open the browser preview', url: `${previewUrl}/auth/verify` },
    ],
    appleTeamId: undefined,
    androidCertificateFingerprints: [],
    encryptionKey: Buffer.alloc(32, 'development'),
    creditor: SAMPLE_CREDITOR,
  };
}
