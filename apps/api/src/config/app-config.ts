export interface SignInTarget {
  /** The button's label. Without it, the page shows "Open Garbí" in the link's language. */
  label?: string;
  /** The address to which the page adds the `token` parameter. */
  url: string;
}

export interface Creditor {
  name: string;
  /** The SEPA creditor identifier that the operator's bank assigns. */
  identifier: string;
  iban: string;
}

/** What an entry point decides about the API. Also its injection token. */
export abstract class AppConfig {
  /** The origin at which riders' phones reach the API. */
  abstract readonly publicUrl: string;
  /** The origin of the back office. */
  abstract readonly backOfficeUrl: string;
  /** Browser origins that may call the API with credentials. */
  abstract readonly corsOrigins: readonly (string | RegExp)[];
  /** CSP sources that may show the mandate page in a frame. */
  abstract readonly frameAncestors: readonly string[];
  /** Addresses or CIDR ranges of the proxies whose `X-Forwarded-For` header is trusted. */
  abstract readonly trustedProxies: readonly string[];
  /** The address from which emails are sent. */
  abstract readonly senderAddress: string;
  /** The buttons of the page behind a rider's sign-in link. */
  abstract readonly signInTargets: readonly SignInTarget[];
  /** 32 bytes, for AES-256-GCM. */
  abstract readonly encryptionKey: Buffer;
  abstract readonly creditor: Creditor;
  /** Identify the store builds of the app, for universal links and app links. */
  abstract readonly appleTeamId: string | undefined;
  abstract readonly androidCertificateFingerprints: readonly string[];
}
