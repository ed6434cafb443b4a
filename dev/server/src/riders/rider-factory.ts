import { RiderSessionsService } from '@garbi/api/access/rider-sessions.service';
import { Clock } from '@garbi/api/adapters/clock';
import { Cipher } from '@garbi/api/crypto/cipher';
import { Database, type Transaction } from '@garbi/api/database/database';
import { getSingleRow } from '@garbi/api/database/query-results';
import { licenceApprovals, licencePhotos, licences, mandates, users } from '@garbi/api/database/schema/index';
import { createValidationError } from '@garbi/api/http/api-error';
import { TERMS_VERSION } from '@garbi/api/terms/terms-version';
import { toUser } from '@garbi/api/users/to-user';
import {
  calendarDateSchema,
  emailSchema,
  languageSchema,
  LICENCE_SIDES,
  licenceCategorySchema,
  MANDATE_STATUSES,
  personNameSchema,
  VERIFICATION_STATUSES,
  type Session,
} from '@garbi/shared';
import { Injectable } from '@nestjs/common';
import { randomBytes } from 'node:crypto';
import { z } from 'zod';
import { buildSampleMandate } from '../bank/sample-mandate';
import { getSampleApproval } from './sample-approval';
import { getSampleLicencePhoto, SAMPLE_LICENCE } from './sample-licence-photo';

export const riderOptionsSchema = z
  .object({
    email: emailSchema.default(() => `rider-${randomBytes(4).toString('hex')}@example.com`),
    fullName: personNameSchema.default(SAMPLE_LICENCE.fullName),
    language: languageSchema.default('en'),
    birthDate: calendarDateSchema.default(SAMPLE_LICENCE.birthDate),
    verification: z.enum(VERIFICATION_STATUSES).default('approved'),
    mandateStatus: z.enum(MANDATE_STATUSES).default('active'),
    licenceCategory: licenceCategorySchema.default(SAMPLE_LICENCE.category),
    licenceExpiry: calendarDateSchema.default(SAMPLE_LICENCE.expiry),
  })
  .prefault({});
export type RiderOptions = z.infer<typeof riderOptionsSchema>;

/** Inserts a rider in any state, without the steps that lead there. */
@Injectable()
export class RiderFactory {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly cipher: Cipher,
    private readonly sessions: RiderSessionsService,
  ) {}

  createRider(options: RiderOptions): Promise<Session> {
    const { email, language, verification, mandateStatus, fullName, birthDate } = options;
    const createdAt = this.clock.getNow();
    const hasOnboarded = verification !== 'none';
    const values: typeof users.$inferInsert = {
      email,
      language,
      verification,
      mandateStatus,
      createdAt,
      rejectionReason: verification === 'rejected' ? 'photo_unreadable' : null,
      ...(hasOnboarded && {
        fullName,
        birthDate,
        phone: '+34612345678',
        termsVersion: TERMS_VERSION,
        termsAcceptedAt: createdAt,
      }),
    };

    return this.database.transaction(async (transaction) => {
      const [user] = await transaction.insert(users).values(values).onConflictDoNothing().returning();
      if (!user) throw createValidationError([{ field: 'email', message: 'Another rider has this address' }]);
      if (hasOnboarded) await this.insertLicence(transaction, user.id, options);
      await this.insertMandate(transaction, user.id, options);
      return { user: toUser(user), sessionToken: await this.sessions.createSession(transaction, user.id) };
    });
  }

  private async insertLicence(
    transaction: Transaction,
    userId: string,
    options: RiderOptions,
  ): Promise<void> {
    const { fullName, birthDate, verification, licenceCategory: category, licenceExpiry: expiry } = options;
    const now = this.clock.getNow();
    const reviewedAt = verification === 'pending_review' ? null : now;
    const licence = getSingleRow(
      await transaction
        .insert(licences)
        .values({ userId, category, expiry, submittedAt: now, reviewedAt })
        .returning(),
    );

    for (const side of LICENCE_SIDES) {
      const jpeg = await getSampleLicencePhoto(side, { fullName, birthDate, category, expiry });
      const encryptedJpeg = this.cipher.encryptBytes(jpeg);
      await transaction.insert(licencePhotos).values({ licenceId: licence.id, side, encryptedJpeg });
    }
    if (verification !== 'approved') return;
    await transaction
      .insert(licenceApprovals)
      .values({ userId, fullName, ...getSampleApproval(birthDate), approvedAt: now });
  }

  private async insertMandate(
    transaction: Transaction,
    userId: string,
    options: RiderOptions,
  ): Promise<void> {
    const { fullName: accountHolder, mandateStatus: state } = options;
    if (state === 'none') return;
    const signedAt = this.clock.getNow();
    await transaction
      .insert(mandates)
      .values(buildSampleMandate(this.cipher, { userId, accountHolder, state, signedAt }));
  }
}
