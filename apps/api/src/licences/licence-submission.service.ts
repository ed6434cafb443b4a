import { getServiceDate, isLicenceExpired, type SubmitLicenceRequest, type User } from '@garbi/shared';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { lockUser } from '../access/lock-user';
import { Clock } from '../adapters/clock';
import { Database } from '../database/database';
import { getSingleRow } from '../database/query-results';
import { licences, users } from '../database/schema';
import { ApiError, createValidationError } from '../http/api-error';
import { TERMS_VERSION } from '../terms/terms-version';
import { toUser } from '../users/to-user';
import { LicencePhotosService } from './licence-photos.service';
import { normalizePhoto } from './normalize-photo';

function assertValidDates({ birthDate, expiry }: SubmitLicenceRequest, now: Date): void {
  const today = getServiceDate(now);
  const fields = [];
  if (birthDate > today)
    fields.push({ field: 'birthDate', message: `Expected a date on or before ${today}` });
  if (isLicenceExpired(expiry, now))
    fields.push({ field: 'expiry', message: `Expected a date on or after ${today}` });
  if (fields.length > 0) throw createValidationError(fields);
}

function assertCurrentTerms(termsVersion: string): void {
  if (termsVersion === TERMS_VERSION) return;
  throw new ApiError('terms_outdated', `termsVersion is "${termsVersion}"; expected "${TERMS_VERSION}"`);
}

@Injectable()
export class LicenceSubmissionService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly photos: LicencePhotosService,
  ) {}

  /** Replaces the rider's details, licence and photos, and returns the rider to `pending_review`. */
  async submitLicence(userId: string, request: SubmitLicenceRequest): Promise<User> {
    const { fullName, birthDate, phone, category, expiry, termsVersion } = request;
    const now = this.clock.getNow();
    assertValidDates(request, now);
    assertCurrentTerms(termsVersion);
    const front = await normalizePhoto(request.frontPhotoBase64, 'frontPhotoBase64');
    const back = await normalizePhoto(request.backPhotoBase64, 'backPhotoBase64');

    return this.database.transaction(async (transaction) => {
      await lockUser(transaction, userId);
      await transaction.delete(licences).where(eq(licences.userId, userId));
      const licence = getSingleRow(
        await transaction.insert(licences).values({ userId, category, expiry, submittedAt: now }).returning(),
      );
      await this.photos.insertPhotos(transaction, licence.id, { front, back });

      const details = { fullName, birthDate, phone, termsVersion, termsAcceptedAt: now };
      const updatedUsers = await transaction
        .update(users)
        .set({ ...details, verification: 'pending_review', rejectionReason: null })
        .where(eq(users.id, userId))
        .returning();
      return toUser(getSingleRow(updatedUsers));
    });
  }
}
