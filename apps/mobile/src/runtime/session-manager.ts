import { createStore } from 'zustand';
import type { SessionStore } from '../services/session-store';
import type { PreferencesStore } from './persisted-stores';

/** Why the last session ended, which Welcome explains. */
export type SignOutReason = 'requested' | 'session_expired' | 'account_deleted';

export interface SessionState {
  token: string | null;
  signOutReason: SignOutReason | null;
}

export class SessionManager {
  readonly state = createStore<SessionState>(() => ({ token: null, signOutReason: null }));

  constructor(
    private readonly sessionStore: SessionStore,
    private readonly preferences: PreferencesStore,
    private readonly eraseRiderData: () => Promise<void>,
  ) {}

  getToken(): string | null {
    return this.state.getState().token;
  }

  async restoreSession(): Promise<void> {
    if (!this.preferences.getState().hasSession) return;
    // Secure storage is unreadable after a restore from backup; the rider then signs in again.
    const token = await this.sessionStore.readToken().catch(() => null);
    this.state.setState({ token });
  }

  async signIn(token: string): Promise<void> {
    await this.eraseRiderData();
    await this.sessionStore.writeToken(token);
    this.preferences.setState({ hasSession: true });
    this.state.setState({ token, signOutReason: null });
  }

  async signOut(signOutReason: SignOutReason): Promise<void> {
    this.state.setState({ token: null, signOutReason });
    this.preferences.setState({ hasSession: false });
    await Promise.all([this.eraseRiderData(), this.sessionStore.deleteToken()]);
  }

  expireSession(): Promise<void> {
    return this.signOut('session_expired');
  }
}
