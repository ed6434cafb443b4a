import type { VerifyLinkRequest } from '@garbi/shared';
import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { StaffSessionsService } from '../../access/staff-sessions.service';
import { SignInLinksService } from '../../auth/sign-in-links.service';
import { Database } from '../../database/database';
import { staffMembers } from '../../database/schema';
import { ApiError } from '../../http/api-error';
import { BackgroundTasks } from '../../jobs/background-tasks';

@Injectable()
export class StaffSignInService {
  constructor(
    private readonly database: Database,
    private readonly backgroundTasks: BackgroundTasks,
    private readonly links: SignInLinksService,
    private readonly sessions: StaffSessionsService,
  ) {}

  /** Sends in the background, so that neither a refusal nor the response time reveals who is staff. */
  requestLink(email: string): void {
    this.backgroundTasks.trackTask('sendStaffLink', this.sendLinkIfStaff(email));
  }

  /** Returns the new session's token. */
  async verifyLink(request: VerifyLinkRequest): Promise<string> {
    const { email } = await this.links.consumeLink('staff', request);
    const staffId = await this.findActiveStaffId(email);
    if (!staffId) throw new ApiError('link_invalid', "The link's recipient is not an active staff member");
    return this.sessions.createSession(this.database, staffId);
  }

  private async sendLinkIfStaff(email: string): Promise<void> {
    if (await this.findActiveStaffId(email))
      await this.links.sendLink({ audience: 'staff', email, language: 'en' });
  }

  private async findActiveStaffId(email: string): Promise<string | undefined> {
    const [staffMember] = await this.database
      .select({ id: staffMembers.id })
      .from(staffMembers)
      .where(and(eq(staffMembers.email, email), eq(staffMembers.isActive, true)));
    return staffMember?.id;
  }
}
