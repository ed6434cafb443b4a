import { SIGN_IN_LINK_MINUTES, type VerifyLinkRequest } from '@garbi/shared';
import { Injectable } from '@nestjs/common';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { and, count, eq, gt, min, sql, type SQL } from 'drizzle-orm';
import { Clock } from '../adapters/clock';
import { AppConfig } from '../config/app-config';
import { generateToken, hashToken } from '../crypto/tokens';
import { Database, type Transaction } from '../database/database';
import { signInLinks, type SignInLinkRow } from '../database/schema';
import { EmailSender } from '../emails/email-sender';
import { ApiError } from '../http/api-error';
import { Logger } from '../logging/logger';
import { composeSignInEmail, type LinkRecipient } from './compose-sign-in-email';
import { findLinkRefusal } from './find-link-refusal';

type LinkAudience = SignInLinkRow['audience'];

/** The most links, used or not, that an address receives in `SIGN_IN_LINK_MINUTES`. */
const MAX_UNEXPIRED_LINK_COUNT = 5;

function matchLink(audience: LinkAudience, token: string): SQL | undefined {
  return and(eq(signInLinks.tokenHash, hashToken(token)), eq(signInLinks.audience, audience));
}

async function assertBelowLinkLimit(
  transaction: Transaction,
  { audience, email }: LinkRecipient,
  now: Date,
): Promise<void> {
  // A new address has no row to lock, so an advisory lock serialises its requests.
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('sign_in_links'), hashtext(${email}))`);
  const [links] = await transaction
    .select({ count: count(), firstExpiresAt: min(signInLinks.expiresAt) })
    .from(signInLinks)
    .where(
      and(eq(signInLinks.email, email), eq(signInLinks.audience, audience), gt(signInLinks.expiresAt, now)),
    );
  if (!links?.firstExpiresAt || links.count < MAX_UNEXPIRED_LINK_COUNT) return;

  throw new ApiError(
    'rate_limited',
    `The address received ${links.count} links in ${SIGN_IN_LINK_MINUTES} minutes`,
    {
      retryAfterSeconds: differenceInSeconds(links.firstExpiresAt, now, { roundingMethod: 'ceil' }),
    },
  );
}

/** One-time links for riders and staff. A link exists only for the audience that it was sent to. */
@Injectable()
export class SignInLinksService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly config: AppConfig,
    private readonly logger: Logger,
    private readonly emailSender: EmailSender,
  ) {}

  /** Throws `rate_limited` or `email_unavailable`. A link that could not be sent does not count towards the limit. */
  async sendLink(recipient: LinkRecipient): Promise<void> {
    const token = await this.createLink(recipient);
    const content = composeSignInEmail(recipient, token, this.config);
    try {
      await this.emailSender.sendEmail(recipient.email, recipient.language, content);
    } catch (error) {
      this.logger.warn({ error }, 'Sign-in link delivery failed');
      await this.database.delete(signInLinks).where(matchLink(recipient.audience, token));
      throw new ApiError('email_unavailable', 'The mail server did not accept the sign-in link');
    }
  }

  async findLink(audience: LinkAudience, token: string): Promise<SignInLinkRow | undefined> {
    const [link] = await this.database.select().from(signInLinks).where(matchLink(audience, token));
    return link;
  }

  /** Marks the link as used and returns its recipient. Throws `link_invalid`, `link_used` or `link_expired`. */
  consumeLink(audience: LinkAudience, { token, attemptId }: VerifyLinkRequest): Promise<LinkRecipient> {
    const isLink = matchLink(audience, token);
    return this.database.transaction(async (transaction) => {
      const [link] = await transaction.select().from(signInLinks).where(isLink).for('update');
      if (!link) throw new ApiError('link_invalid', `The token matches no ${audience} sign-in link`);

      const now = this.clock.getNow();
      const refusal = findLinkRefusal(link, now, attemptId);
      if (refusal)
        throw new ApiError(
          refusal,
          'The sign-in link is no longer valid; expected an unused, unexpired link',
        );

      await transaction.update(signInLinks).set({ usedAt: now, attemptId }).where(isLink);
      return link;
    });
  }

  /** Returns the new link's token. */
  private createLink(recipient: LinkRecipient): Promise<string> {
    const token = generateToken();
    const createdAt = this.clock.getNow();
    const expiresAt = addMinutes(createdAt, SIGN_IN_LINK_MINUTES);

    return this.database.transaction(async (transaction) => {
      await assertBelowLinkLimit(transaction, recipient, createdAt);
      await transaction
        .insert(signInLinks)
        .values({ ...recipient, tokenHash: hashToken(token), createdAt, expiresAt });
      return token;
    });
  }
}
