import { RiderSessionsService } from '@garbi/api/access/rider-sessions.service';
import { Clock } from '@garbi/api/adapters/clock';
import { Cipher } from '@garbi/api/crypto/cipher';
import { Database, type Transaction } from '@garbi/api/database/database';
import { getSingleRow } from '@garbi/api/database/query-results';
import { licenceApprovals, licencePhotos, licences, mandates, users } from '@garbi/api/database/schema/index';
import { toUser } from '@garbi/api/users/to-user';
import {
  addCalendarYears,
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
import { getSampleLicencePhoto } from './sample-licence-photo';

export const riderOptionsSchema = z
  .object({
    email: emailSchema.default(() => `rider-${randomBytes(4).toString('hex')}@example.com`),
    fullName: personNameSchema.default('Laia Serra'),
    language: languageSchema.default('en'),
    birthDate: calendarDateSchema.default('1991-04-23'),
    verification: z.enum(VERIFICATION_STATUSES).default('approved'),
    mandateStatus: z.enum(MANDATE_STATUSES).default('active'),
    licenceCategory: licenceCategorySchema.default('A2'),
    licenceExpiry: calendarDateSchema.default('2036-03-15'),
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
      ...(hasOnboarded && { fullName, birthDate, phone: '+34612345678' }),
    };

    return this.database.transaction(async (transaction) => {
      const user = getSingleRow(await transaction.insert(users).values(values).returning());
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
      const encryptedJpeg = this.cipher.encryptBytes(await getSampleLicencePhoto(side));
      await transaction.insert(licencePhotos).values({ licenceId: licence.id, side, encryptedJpeg });
    }
    if (verification !== 'approved') return;
    const issueDate = addCalendarYears(birthDate, 18);
    await transaction
      .insert(licenceApprovals)
      .values({ userId, fullName, licenceNumber: '99999999R', issueDate, approvedAt: now });
  }

  private async insertMandate(
    transaction: Transaction,
    userId: string,
    options: RiderOptions,
  ): Promise<void> {
    if (options.mandateStatus === 'none') return;
    await transaction.insert(mandates).values({
      userId,
      reference: `GARBI-${randomBytes(6).toString('hex').toUpperCase()}`,
      state: options.mandateStatus,
      maskedIban: 'ES•• •••• 1332',
      encryptedDetails: this.cipher.encryptJson({
        accountHolder: options.fullName,
        iban: 'ES9121000418450200051332',
      }),
      signedAt: this.clock.getNow(),
    });
  }
}
