import type { SessionStore } from '../../src/services/session-store';

export class FakeSessionStore implements SessionStore {
  token: string | null = null;

  async readToken() {
    return this.token;
  }

  async writeToken(sessionToken: string) {
    this.token = sessionToken;
  }

  async deleteToken() {
    this.token = null;
  }
}
