import type { OperatorSettings } from '@garbi/shared/admin/settings';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../adapters/clock';
import { recordAuditEntry } from '../../audit/record-audit-entry';
import { Database } from '../../database/database';
import { settings } from '../../database/schema';
import { SettingsService } from '../../settings/settings.service';

@Injectable()
export class OperatorSettingsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly settings: SettingsService,
  ) {}

  async getSettings(): Promise<OperatorSettings> {
    const { id: _id, ...values } = await this.settings.getSettings();
    return values;
  }

  async updateSettings(staffId: string, values: OperatorSettings): Promise<OperatorSettings> {
    await this.database.transaction(async (transaction) => {
      await transaction.update(settings).set(values);
      await recordAuditEntry(transaction, {
        staffId,
        action: 'settings_updated',
        createdAt: this.clock.getNow(),
      });
    });
    this.settings.clearCache();
    return values;
  }
}
