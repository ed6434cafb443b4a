import { Injectable } from '@nestjs/common';
import { addDays } from 'date-fns/addDays';
import { eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { Clock } from '../adapters/clock';
import { CACHE_TTL_MS } from '../caching/cached-value';
import { generateToken, hashToken } from '../crypto/tokens';
import { Database, type QueryExecutor } from '../database/database';
import { sessions } from '../database/schema';
import { createSessionLoader, type SessionLoader } from './create-session-loader';

const SESSION_LIFETIME_DAYS = 180;
/** A session in use is renewed once less than this time remains, so it cannot expire during a trip. */
const RENEWAL_THRESHOLD_DAYS = 150;
const MAX_CACHED_SESSIONS = 20_000;

@Injectable()
export class RiderSessionsService {
  private readonly sessionLoader: SessionLoader;

  private readonly userIdsByTokenHash = new LRUCache<string, Promise<string | undefined>>({
    max: MAX_CACHED_SESSIONS,
    ttl: CACHE_TTL_MS,
    memoMethod: (tokenHash) => this.loadUserId(tokenHash),
  });

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {
    this.sessionLoader = createSessionLoader(database);
  }

  /** Returns the new session's token. */
  async createSession(executor: QueryExecutor, userId: string): Promise<string> {
    const sessionToken = generateToken();
    const expiresAt = addDays(this.clock.getNow(), SESSION_LIFETIME_DAYS);
    await executor.insert(sessions).values({ tokenHash: hashToken(sessionToken), userId, expiresAt });
    return sessionToken;
  }

  async findUserId(sessionToken: string): Promise<string | undefined> {
    const tokenHash = hashToken(sessionToken);
    try {
      return await this.userIdsByTokenHash.memo(tokenHash);
    } catch (error) {
      // A cached failure would also fail the rider's retry.
      this.userIdsByTokenHash.delete(tokenHash);
      throw error;
    }
  }

  async revokeSession(sessionToken: string): Promise<void> {
    const tokenHash = hashToken(sessionToken);
    await this.database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
    this.userIdsByTokenHash.delete(tokenHash);
  }

  /** Call after a transaction that deleted rows of `sessions` has committed. */
  clearCache(): void {
    this.userIdsByTokenHash.clear();
  }

  private async loadUserId(tokenHash: string): Promise<string | undefined> {
    const now = this.clock.getNow();
    const session = await this.sessionLoader.load(tokenHash);
    if (!session || session.expiresAt <= now) return undefined;

    if (session.expiresAt < addDays(now, RENEWAL_THRESHOLD_DAYS)) {
      await this.database
        .update(sessions)
        .set({ expiresAt: addDays(now, SESSION_LIFETIME_DAYS) })
        .where(eq(sessions.tokenHash, tokenHash));
    }
    return session.userId;
  }
}
