import { findEligibilityRefusal } from '@garbi/shared';
import { formatTimeCursor, type Page } from '@garbi/shared/admin/pagination';
import type { RiderDetail, RiderQuery, RiderSummary } from '@garbi/shared/admin/riders';
import { Injectable } from '@nestjs/common';
import { and, eq, isNull } from 'drizzle-orm';
import { Clock } from '../../adapters/clock';
import { Database } from '../../database/database';
import { buildNewestFirstKeyset, buildPage, PAGE_QUERY_LIMIT } from '../../database/pagination';
import { licences, users } from '../../database/schema';
import { createNotFoundError } from '../../http/api-error';
import { SettingsService } from '../../settings/settings.service';
import { selectInstant, selectNullableInstant } from '../select-instant';
import { buildRiderSearchCondition } from './build-rider-search-condition';
import { riderReferenceColumns } from './rider-reference-columns';

const summaryColumns = {
  ...riderReferenceColumns,
  birthDate: users.birthDate,
  phone: users.phone,
  language: users.language,
  verification: users.verification,
  rejectionReason: users.rejectionReason,
  mandateStatus: users.mandateStatus,
  createdAt: selectInstant(users.createdAt),
};

@Injectable()
export class RiderDirectoryService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly settings: SettingsService,
  ) {}

  async listRiders({ q, cursor }: RiderQuery): Promise<Page<RiderSummary>> {
    const keyset = buildNewestFirstKeyset(users.createdAt, users.id, cursor);
    const isMatch = q ? await buildRiderSearchCondition(this.database, users.id, q) : undefined;
    const rows = await this.database
      .select(summaryColumns)
      .from(users)
      .where(and(isNull(users.deletedAt), isMatch, keyset.condition))
      .orderBy(...keyset.order)
      .limit(PAGE_QUERY_LIMIT);
    return buildPage(rows, ({ createdAt, id }) => formatTimeCursor(createdAt, id));
  }

  async getRider(riderId: string): Promise<RiderDetail> {
    const [rider] = await this.database
      .select({
        ...summaryColumns,
        deletedAt: selectNullableInstant(users.deletedAt),
        licence: { id: licences.id, category: licences.category, expiry: licences.expiry },
      })
      .from(users)
      .leftJoin(licences, eq(licences.userId, users.id))
      .where(eq(users.id, riderId));
    if (!rider) throw createNotFoundError('Rider', riderId);

    const { acceptedLicenceCategories } = await this.settings.getSettings();
    const now = this.clock.getNow();
    const refusal = findEligibilityRefusal({
      user: rider,
      licence: rider.licence,
      acceptedLicenceCategories,
      now,
    });
    return { ...rider, refusal };
  }
}
