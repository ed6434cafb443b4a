/** Encrypted storage for the session token. */
export interface SessionStore {
  /** Rejects when the platform cannot decrypt the stored value. */
  readToken: () => Promise<string | null>;
  writeToken: (sessionToken: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}
