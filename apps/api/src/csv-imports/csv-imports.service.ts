import type { AuditAction } from '@garbi/shared/admin/audit-actions';
import { IMPORT_COLUMNS } from '@garbi/shared/admin/csv-columns';
import type { CsvFormat } from '@garbi/shared/admin/csv-exports';
import { getTemplateFileName, type ImportKind, type ImportReport } from '@garbi/shared/admin/csv-imports';
import { Injectable, type StreamableFile } from '@nestjs/common';
import { Clock } from '../adapters/clock';
import { recordAuditEntry } from '../audit/record-audit-entry';
import { CarParksService } from '../car-parks/car-parks.service';
import { createCsvFile } from '../csv-exports/create-csv-file';
import { Database, type QueryExecutor, type Transaction } from '../database/database';
import { isUniqueViolation } from '../database/query-results';
import { ApiError } from '../http/api-error';
import { PlacesService } from '../places/places.service';
import { createImportReport } from './create-import-report';
import type { ImportPlan } from './import-plan';
import { lockImports } from './lock-imports';
import { planCarParkImport } from './plan-car-park-import';
import { planPlaceImport } from './plan-place-import';
import { planVehicleImport } from './plan-vehicle-import';
import { readCsvTable, type CsvRow, type CsvTable } from './read-csv-table';

interface Importer {
  planImport: (executor: QueryExecutor, rows: CsvRow[]) => Promise<ImportPlan>;
  auditAction: AuditAction;
}

const IMPORTERS: Record<ImportKind, Importer> = {
  'car-parks': { planImport: planCarParkImport, auditAction: 'car_parks_imported' },
  vehicles: { planImport: planVehicleImport, auditAction: 'vehicles_imported' },
  places: { planImport: planPlaceImport, auditAction: 'places_imported' },
};

function createInvalidRowsError({ errorCount, errors }: ImportReport): ApiError {
  const fields = errors.map(({ rowNumber, field, message }) => ({
    field: field ? `rows[${rowNumber}].${field}` : `rows[${rowNumber}]`,
    message,
  }));
  return new ApiError('invalid_file', `Nothing was imported. Errors in the file: ${errorCount}.`, { fields });
}

@Injectable()
export class CsvImportsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly carParksService: CarParksService,
    private readonly placesService: PlacesService,
  ) {}

  createTemplate(kind: ImportKind, format: CsvFormat): StreamableFile {
    const exampleRow = Object.fromEntries(
      IMPORT_COLUMNS[kind].map(({ header, example }) => [header, example]),
    );
    const columns = Object.keys(exampleRow);
    return createCsvFile({
      fileName: getTemplateFileName(kind),
      format,
      columns,
      rowBatches: [[exampleRow]],
    });
  }

  async previewImport(kind: ImportKind, file: Buffer): Promise<ImportReport> {
    const table = await readCsvTable(file, kind);
    return createImportReport(table, await IMPORTERS[kind].planImport(this.database, table.rows));
  }

  /** Imports every row of `file`, or none if any row has an error. */
  async importFile(staffId: string, kind: ImportKind, file: Buffer): Promise<ImportReport> {
    const table = await readCsvTable(file, kind);
    try {
      const report = await this.database.transaction((transaction) =>
        this.importTable(transaction, staffId, IMPORTERS[kind], table),
      );
      this.carParksService.clearCache();
      this.placesService.clearCache();
      return report;
    } catch (error) {
      if (!isUniqueViolation(error)) throw error;
      throw new ApiError('already_exists', `A record of the ${kind} file was created during the import`);
    }
  }

  private async importTable(
    transaction: Transaction,
    staffId: string,
    { planImport, auditAction }: Importer,
    table: CsvTable,
  ): Promise<ImportReport> {
    await lockImports(transaction);
    const plan = await planImport(transaction, table.rows);
    const report = createImportReport(table, plan);
    if (report.errorCount > 0) throw createInvalidRowsError(report);

    await plan.applyChanges();
    await recordAuditEntry(transaction, { staffId, action: auditAction, createdAt: this.clock.getNow() });
    return report;
  }
}
