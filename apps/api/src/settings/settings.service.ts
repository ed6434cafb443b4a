import { Injectable } from '@nestjs/common';
import { CachedValue } from '../caching/cached-value';
import { Database } from '../database/database';
import { getSingleRow } from '../database/query-results';
import { settings, type SettingsRow } from '../database/schema';

@Injectable()
export class SettingsService {
  private readonly cachedSettings = new CachedValue(async () =>
    getSingleRow(await this.database.select().from(settings)),
  );

  constructor(private readonly database: Database) {}

  /** Call outside a transaction: a cache miss takes its own connection from the pool. */
  getSettings(): Promise<SettingsRow> {
    return this.cachedSettings.get();
  }

  clearCache(): void {
    this.cachedSettings.clear();
  }
}
