import {
  addCalendarYears,
  CATEGORY_B_MINIMUM_YEARS,
  getServiceDate,
  isLicenceExpired,
  type RejectionReason,
} from '@garbi/shared';
import { Injectable } from '@nestjs/common';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { Clock } from '../adapters/clock';
import { recordAuditEntry } from '../audit/record-audit-entry';
import { Database, type Transaction } from '../database/database';
import { licenceApprovals, licences, users, type LicenceRow } from '../database/schema';
import { EmailOutbox } from '../emails/email-outbox';
import { ApiError, createValidationError } from '../http/api-error';

/** What staff read from the photos. */
interface LicenceApproval {
  licenceNumber: string;
  /** The date from which the rider has held the declared category. */
  issueDate: string;
}

interface Submission extends LicenceRow {
  fullName: string;
  birthDate: string;
}

/** Marks the licence as reviewed. Throws `submission_outdated` when it was replaced, deleted or already decided. */
async function claimSubmission(transaction: Transaction, licenceId: string, now: Date): Promise<Submission> {
  const isLicence = eq(licences.id, licenceId);
  const [rider] = await transaction
    .select()
    .from(users)
    .where(inArray(users.id, transaction.select({ id: licences.userId }).from(licences).where(isLicence)))
    .for('no key update');
  const [licence] = await transaction
    .update(licences)
    .set({ reviewedAt: now })
    .where(and(isLicence, isNull(licences.reviewedAt)))
    .returning();

  if (!licence || !rider?.fullName || !rider.birthDate) {
    throw new ApiError('submission_outdated', `Licence ${licenceId} was replaced or already decided`);
  }
  return { ...licence, fullName: rider.fullName, birthDate: rider.birthDate };
}

function assertApprovable(submission: Submission, issueDate: string, now: Date): void {
  const { id, category, expiry, birthDate } = submission;
  const today = getServiceDate(now);
  if (issueDate <= birthDate || issueDate > today) {
    const message = 'Enter a date after the rider’s birth and no later than today';
    throw createValidationError([{ field: 'issueDate', message }]);
  }
  if (isLicenceExpired(expiry, now))
    throw new ApiError('licence_expired', `Licence ${id} expired on ${expiry}`);

  const firstValidDate = addCalendarYears(issueDate, CATEGORY_B_MINIMUM_YEARS);
  if (category === 'B' && today < firstValidDate) {
    throw new ApiError(
      'licence_too_recent',
      `Licence ${id} has category B, which covers a 125cc from ${firstValidDate}`,
    );
  }
}

@Injectable()
export class LicenceReviewService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly emailOutbox: EmailOutbox,
  ) {}

  approveLicence(staffId: string, licenceId: string, approval: LicenceApproval): Promise<void> {
    const now = this.clock.getNow();
    return this.database.transaction(async (transaction) => {
      const submission = await claimSubmission(transaction, licenceId, now);
      assertApprovable(submission, approval.issueDate, now);

      const { userId, fullName } = submission;
      await transaction.insert(licenceApprovals).values({ ...approval, userId, fullName, approvedAt: now });
      await this.recordDecision(transaction, staffId, userId, null);
    });
  }

  rejectLicence(staffId: string, licenceId: string, reason: RejectionReason): Promise<void> {
    return this.database.transaction(async (transaction) => {
      const { userId } = await claimSubmission(transaction, licenceId, this.clock.getNow());
      await this.recordDecision(transaction, staffId, userId, reason);
    });
  }

  /** The audit entry's target is the rider, because a new submission replaces the licence's row. */
  private async recordDecision(
    transaction: Transaction,
    staffId: string,
    userId: string,
    rejectionReason: RejectionReason | null,
  ): Promise<void> {
    await transaction
      .update(users)
      .set({ verification: rejectionReason ? 'rejected' : 'approved', rejectionReason })
      .where(eq(users.id, userId));
    await this.emailOutbox.enqueueEmail(transaction, userId, { kind: 'review_result', rejectionReason });
    await recordAuditEntry(transaction, {
      staffId,
      action: rejectionReason ? 'licence_rejected' : 'licence_approved',
      targetId: userId,
      createdAt: this.clock.getNow(),
    });
  }
}
