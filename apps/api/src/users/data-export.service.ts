import type { Licence, SupportMessage, Trip, User } from '@garbi/shared';
import { Injectable } from '@nestjs/common';
import { eq, inArray } from 'drizzle-orm';
import { listLicenceApprovals } from '../licences/list-licence-approvals';
import { Clock } from '../adapters/clock';
import { Database } from '../database/database';
import { getSingleRow } from '../database/query-results';
import {
  licenceApprovals,
  licences,
  payments,
  refunds,
  reservations,
  trips,
  users,
  type PaymentRow,
  type ReservationRow,
} from '../database/schema';
import { LicencePhotosService } from '../licences/licence-photos.service';
import { MandateRecordsService, type MandateRecord } from '../mandates/mandate-records.service';
import { SupportService } from '../support/support.service';
import { TripQueriesService } from '../trips/trip-queries.service';
import { UsersService } from './users.service';

interface ExportedLicence extends Pick<Licence, 'category' | 'expiry' | 'submittedAt'> {
  frontPhotoBase64: string;
  backPhotoBase64: string;
}

export interface DataExport {
  exportedAt: Date;
  user: User;
  termsAcceptance: { version: string | null; acceptedAt: Date | null };
  licence: ExportedLicence | null;
  licenceApprovals: (typeof licenceApprovals.$inferSelect)[];
  mandates: MandateRecord[];
  reservations: ReservationRow[];
  trips: Trip[];
  payments: PaymentRow[];
  refunds: (typeof refunds.$inferSelect)[];
  supportMessages: SupportMessage[];
}

@Injectable()
export class DataExportService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly usersService: UsersService,
    private readonly photos: LicencePhotosService,
    private readonly mandateRecords: MandateRecordsService,
    private readonly tripQueries: TripQueriesService,
    private readonly support: SupportService,
  ) {}

  /** Returns the data that is stored about the rider, decrypted. */
  async exportData(userId: string): Promise<DataExport> {
    const { database } = this;
    const { user } = await this.usersService.getMe(userId);
    const termsAcceptance = getSingleRow(
      await database
        .select({ version: users.termsVersion, acceptedAt: users.termsAcceptedAt })
        .from(users)
        .where(eq(users.id, userId)),
    );
    const tripIds = database.select({ id: trips.id }).from(trips).where(eq(trips.userId, userId));

    return {
      exportedAt: this.clock.getNow(),
      user,
      termsAcceptance,
      licence: await this.exportLicence(userId),
      licenceApprovals: await listLicenceApprovals(database, userId),
      mandates: await this.mandateRecords.listMandateRecords(database, userId),
      reservations: await database.select().from(reservations).where(eq(reservations.userId, userId)),
      trips: await this.tripQueries.listAllTrips(userId),
      payments: await database.select().from(payments).where(inArray(payments.tripId, tripIds)),
      refunds: await database.select().from(refunds).where(inArray(refunds.tripId, tripIds)),
      supportMessages: await this.support.listMessages(userId),
    };
  }

  private async exportLicence(userId: string): Promise<ExportedLicence | null> {
    const [licence] = await this.database.select().from(licences).where(eq(licences.userId, userId));
    if (!licence) return null;

    const frontPhoto = await this.photos.getOwnPhoto(userId, licence.id, 'front');
    const backPhoto = await this.photos.getOwnPhoto(userId, licence.id, 'back');
    return {
      category: licence.category,
      expiry: licence.expiry,
      submittedAt: licence.submittedAt.toISOString(),
      frontPhotoBase64: frontPhoto.toString('base64'),
      backPhotoBase64: backPhoto.toString('base64'),
    };
  }
}
