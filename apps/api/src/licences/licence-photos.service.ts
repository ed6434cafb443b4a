import type { LicenceSide } from '@garbi/shared';
import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { Clock } from '../adapters/clock';
import { recordAuditEntry } from '../audit/record-audit-entry';
import { Cipher } from '../crypto/cipher';
import { Database, type Transaction } from '../database/database';
import { licencePhotos, licences } from '../database/schema';
import { createNotFoundError } from '../http/api-error';

interface StoredPhoto {
  userId: string;
  encryptedJpeg: Buffer;
}

@Injectable()
export class LicencePhotosService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly cipher: Cipher,
  ) {}

  async insertPhotos(
    transaction: Transaction,
    licenceId: string,
    jpegs: Record<LicenceSide, Buffer>,
  ): Promise<void> {
    await transaction.insert(licencePhotos).values([
      { licenceId, side: 'front', encryptedJpeg: this.cipher.encryptBytes(jpegs.front) },
      { licenceId, side: 'back', encryptedJpeg: this.cipher.encryptBytes(jpegs.back) },
    ]);
  }

  /** Returns the JPEG. Another rider's licence is `not_found`. */
  async getOwnPhoto(userId: string, licenceId: string, side: LicenceSide): Promise<Buffer> {
    const photo = await this.getStoredPhoto(licenceId, side);
    if (photo.userId !== userId) throw createNotFoundError('Licence', licenceId);
    return this.cipher.decryptBytes(photo.encryptedJpeg);
  }

  /** Returns the JPEG, and records the view in the audit log with the rider as its target. */
  async viewPhoto(staffId: string, licenceId: string, side: LicenceSide): Promise<Buffer> {
    const photo = await this.getStoredPhoto(licenceId, side);
    await recordAuditEntry(this.database, {
      staffId,
      action: 'licence_photo_viewed',
      targetId: photo.userId,
      createdAt: this.clock.getNow(),
    });
    return this.cipher.decryptBytes(photo.encryptedJpeg);
  }

  private async getStoredPhoto(licenceId: string, side: LicenceSide): Promise<StoredPhoto> {
    const [photo] = await this.database
      .select({ userId: licences.userId, encryptedJpeg: licencePhotos.encryptedJpeg })
      .from(licencePhotos)
      .innerJoin(licences, eq(licences.id, licencePhotos.licenceId))
      .where(and(eq(licencePhotos.licenceId, licenceId), eq(licencePhotos.side, side)));
    if (!photo) throw createNotFoundError('Licence', licenceId);
    return photo;
  }
}
