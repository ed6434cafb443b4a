import type { Session, VerifyLinkRequest } from '@garbi/shared';
import { Injectable } from '@nestjs/common';
import { RiderSessionsService } from '../access/rider-sessions.service';
import { Clock } from '../adapters/clock';
import { Database } from '../database/database';
import { getSingleRow } from '../database/query-results';
import { users } from '../database/schema';
import { toUser } from '../users/to-user';
import { SignInLinksService } from './sign-in-links.service';

@Injectable()
export class RiderSignInService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly links: SignInLinksService,
    private readonly sessions: RiderSessionsService,
  ) {}

  /** Exchanges a link for a session. The first link of an address creates its account. */
  async verifyLink(request: VerifyLinkRequest): Promise<Session> {
    const { email, language } = await this.links.consumeLink('rider', request);

    return this.database.transaction(async (transaction) => {
      // The update changes nothing: it returns an existing account and locks it against a concurrent deletion.
      const user = getSingleRow(
        await transaction
          .insert(users)
          .values({ email, language, createdAt: this.clock.getNow() })
          .onConflictDoUpdate({ target: users.email, set: { email } })
          .returning(),
      );
      return { sessionToken: await this.sessions.createSession(transaction, user.id), user: toUser(user) };
    });
  }
}
