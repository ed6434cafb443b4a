import type { ImportedPlacesSummary } from '@garbi/shared/admin/csv-imports';
import { Injectable } from '@nestjs/common';
import { Clock } from '../adapters/clock';
import { recordAuditEntry } from '../audit/record-audit-entry';
import { Database } from '../database/database';
import { places } from '../database/schema';
import { PlacesService } from '../places/places.service';
import { lockImports } from './lock-imports';

@Injectable()
export class ImportedPlacesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly placesService: PlacesService,
  ) {}

  async getSummary(): Promise<ImportedPlacesSummary> {
    return { placeCount: await this.database.$count(places) };
  }

  async deletePlaces(staffId: string): Promise<void> {
    await this.database.transaction(async (transaction) => {
      await lockImports(transaction);
      await transaction.delete(places);
      await recordAuditEntry(transaction, {
        staffId,
        action: 'places_deleted',
        createdAt: this.clock.getNow(),
      });
    });
    this.placesService.clearCache();
  }
}
