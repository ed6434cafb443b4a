import type { AuditAction } from '@garbi/shared/admin/audit-actions';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../adapters/clock';
import { recordAuditEntry } from '../../audit/record-audit-entry';
import { CarParksService } from '../../car-parks/car-parks.service';
import { Database, type Transaction } from '../../database/database';
import { isUniqueViolation } from '../../database/query-results';
import { ApiError } from '../../http/api-error';

interface FleetChange {
  staffId: string;
  action: AuditAction;
  targetId: string;
}

@Injectable()
export class FleetChangesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly carParks: CarParksService,
  ) {}

  /** Commits `writeRows` together with its audit entry, then clears the riders' car park cache. */
  async applyChange(
    change: FleetChange,
    writeRows: (transaction: Transaction) => Promise<unknown>,
  ): Promise<void> {
    try {
      await this.database.transaction(async (transaction) => {
        await writeRows(transaction);
        await recordAuditEntry(transaction, { ...change, createdAt: this.clock.getNow() });
      });
    } catch (error) {
      if (isUniqueViolation(error))
        throw new ApiError('already_exists', 'The name or plate is already in use');
      throw error;
    }
    this.carParks.clearCache();
  }
}
