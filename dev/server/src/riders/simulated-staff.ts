import { Clock } from '@garbi/api/adapters/clock';
import { Database } from '@garbi/api/database/database';
import { getSingleRow } from '@garbi/api/database/query-results';
import { licences, staffMembers, supportMessages, users } from '@garbi/api/database/schema/index';
import { ApiError } from '@garbi/api/http/api-error';
import { LicenceReviewService } from '@garbi/api/licences/licence-review.service';
import { SupportService } from '@garbi/api/support/support.service';
import type { RejectionReason } from '@garbi/shared';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, isNull } from 'drizzle-orm';
import { getSampleApproval } from './sample-approval';

const STAFF_MEMBER = {
  email: 'simulator@garbi.example',
  fullName: 'Staff simulator',
  role: 'support',
} as const;

/** Calls the staff services without the back office. */
@Injectable()
export class SimulatedStaff {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly licenceReview: LicenceReviewService,
    private readonly support: SupportService,
  ) {}

  /** Approves the rider's licence, or rejects it when `rejectionReason` is given. */
  async reviewLicence(userId: string, rejectionReason?: RejectionReason): Promise<void> {
    const [licence] = await this.database
      .select({ id: licences.id, birthDate: users.birthDate })
      .from(licences)
      .innerJoin(users, eq(users.id, licences.userId))
      .where(eq(users.id, userId));
    if (!licence?.birthDate) throw new ApiError('not_found', `User ${userId} has no licence`);

    const staffId = await this.upsertStaffMember();
    if (rejectionReason) return this.licenceReview.rejectLicence(staffId, licence.id, rejectionReason);
    return this.licenceReview.approveLicence(staffId, licence.id, getSampleApproval(licence.birthDate));
  }

  async replyToLatestMessage(userId: string, reply: string): Promise<void> {
    const [message] = await this.database
      .select({ id: supportMessages.id })
      .from(supportMessages)
      .where(and(eq(supportMessages.userId, userId), isNull(supportMessages.repliedAt)))
      .orderBy(desc(supportMessages.createdAt));
    if (!message) throw new ApiError('not_found', `User ${userId} has no unanswered message`);
    await this.support.replyToMessage(await this.upsertStaffMember(), message.id, reply);
  }

  /** Returns the id of `STAFF_MEMBER`. */
  private async upsertStaffMember(): Promise<string> {
    const rows = await this.database
      .insert(staffMembers)
      .values({ ...STAFF_MEMBER, createdAt: this.clock.getNow() })
      .onConflictDoUpdate({ target: staffMembers.email, set: STAFF_MEMBER })
      .returning();
    return getSingleRow(rows).id;
  }
}
