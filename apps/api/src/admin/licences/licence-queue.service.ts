import type { LicenceDetail, LicenceSummary } from '@garbi/shared/admin/licences';
import { formatTimeCursor, type Page, type PageQuery } from '@garbi/shared/admin/pagination';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, isNull } from 'drizzle-orm';
import { Database } from '../../database/database';
import { buildOldestFirstKeyset, buildPage, PAGE_QUERY_LIMIT } from '../../database/pagination';
import { licenceApprovals, licences, users } from '../../database/schema';
import { createNotFoundError } from '../../http/api-error';
import { SettingsService } from '../../settings/settings.service';
import { riderReferenceColumns } from '../riders/rider-reference-columns';
import { selectInstant } from '../select-instant';

const summaryColumns = {
  id: licences.id,
  rider: riderReferenceColumns,
  category: licences.category,
  expiry: licences.expiry,
  submittedAt: selectInstant(licences.submittedAt),
};

@Injectable()
export class LicenceQueueService {
  constructor(
    private readonly database: Database,
    private readonly settings: SettingsService,
  ) {}

  async listPendingLicences({ cursor }: PageQuery): Promise<Page<LicenceSummary>> {
    const keyset = buildOldestFirstKeyset(licences.submittedAt, licences.id, cursor);
    const rows = await this.database
      .select(summaryColumns)
      .from(licences)
      .innerJoin(users, eq(users.id, licences.userId))
      .where(and(isNull(licences.reviewedAt), keyset.condition))
      .orderBy(...keyset.order)
      .limit(PAGE_QUERY_LIMIT);
    return buildPage(rows, ({ submittedAt, id }) => formatTimeCursor(submittedAt, id));
  }

  async getLicence(licenceId: string): Promise<LicenceDetail> {
    const { fullName, licenceNumber, issueDate } = licenceApprovals;
    const [licence] = await this.database
      .select({
        ...summaryColumns,
        birthDate: users.birthDate,
        verification: users.verification,
        rejectionReason: users.rejectionReason,
        approval: { fullName, licenceNumber, issueDate },
      })
      .from(licences)
      .innerJoin(users, eq(users.id, licences.userId))
      .leftJoin(licenceApprovals, eq(licenceApprovals.userId, licences.userId))
      .where(eq(licences.id, licenceId))
      .orderBy(desc(licenceApprovals.id))
      .limit(1);
    if (!licence) throw createNotFoundError('Licence', licenceId);

    const { acceptedLicenceCategories } = await this.settings.getSettings();
    const queue = await this.listPendingLicences({});
    return {
      ...licence,
      isCategoryAccepted: acceptedLicenceCategories.includes(licence.category),
      nextLicenceId: queue.items.find(({ id }) => id !== licence.id)?.id ?? null,
    };
  }
}
