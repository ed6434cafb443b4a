import { SignInLinksService } from '@garbi/api/auth/sign-in-links.service';
import { Database } from '@garbi/api/database/database';
import { signInLinks, staffMembers } from '@garbi/api/database/schema/index';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { findSignInLink, toBrowserUrl } from '../inbox/sign-in-link';
import { SmtpInbox } from '../inbox/smtp-inbox';

@Injectable()
export class TestLoginsService {
  constructor(
    private readonly database: Database,
    private readonly inbox: SmtpInbox,
    private readonly signInLinksService: SignInLinksService,
  ) {}

  /** Emails a sign-in link to a rider or staff member, and returns the address that opens it in a browser. */
  async sendSignInLink(email: string): Promise<string> {
    // Earlier links would count towards the rate limit.
    await this.database.delete(signInLinks).where(eq(signInLinks.email, email));
    const isStaff = (await this.database.$count(staffMembers, eq(staffMembers.email, email))) > 0;
    await this.signInLinksService.sendLink({ email, audience: isStaff ? 'staff' : 'rider', language: 'en' });

    const signInLink = this.inbox.listEmails(email).map(findSignInLink).find(Boolean);
    if (!signInLink) throw new Error(`The inbox has no sign-in link for ${email}`);
    return toBrowserUrl(signInLink);
  }
}
