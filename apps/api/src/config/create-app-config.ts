import type { AppConfig } from './app-config';
import type { Environment } from './environment';

export const APP_SIGN_IN_TARGET = { url: 'garbi://auth/verify' };

export function createAppConfig(environment: Environment): AppConfig {
  return {
    publicUrl: environment.PUBLIC_URL,
    backOfficeUrl: environment.BACK_OFFICE_URL,
    corsOrigins: [environment.BACK_OFFICE_URL],
    frameAncestors: [],
    trustedProxies: environment.TRUSTED_PROXIES,
    senderAddress: environment.MAIL_FROM,
    signInTargets: [APP_SIGN_IN_TARGET],
    encryptionKey: environment.ENCRYPTION_KEY,
    creditor: {
      name: environment.SEPA_CREDITOR_NAME,
      identifier: environment.SEPA_CREDITOR_ID,
      iban: environment.SEPA_CREDITOR_IBAN,
    },
    appleTeamId: environment.APPLE_TEAM_ID,
    androidCertificateFingerprints: environment.ANDROID_CERTIFICATE_FINGERPRINTS,
  };
}
