import { tz } from '@date-fns/tz';
import { SERVICE_TIME_ZONE } from '@garbi/shared';
import { getExportFileName, type ExportKind, type ExportQuery } from '@garbi/shared/admin/csv-exports';
import { Injectable, type StreamableFile } from '@nestjs/common';
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { Clock } from '../adapters/clock';
import { recordAuditEntry } from '../audit/record-audit-entry';
import { Database } from '../database/database';
import { createCsvFile } from './create-csv-file';
import { generatePaymentRows, PAYMENT_COLUMNS } from './payment-rows';
import type { Period } from './read-in-batches';
import { generateTripRows, TRIP_COLUMNS } from './trip-rows';

const EXPORTERS = {
  trips: { columns: TRIP_COLUMNS, generateRows: generateTripRows, auditAction: 'trips_exported' },
  payments: { columns: PAYMENT_COLUMNS, generateRows: generatePaymentRows, auditAction: 'payments_exported' },
} as const;

function toPeriod({ from, to }: ExportQuery): Period {
  const options = { in: tz(SERVICE_TIME_ZONE) };
  return { startAt: new Date(parseISO(from, options)), endAt: new Date(addDays(parseISO(to, options), 1)) };
}

@Injectable()
export class CsvExportsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async exportFile(staffId: string, kind: ExportKind, query: ExportQuery): Promise<StreamableFile> {
    const { columns, generateRows, auditAction } = EXPORTERS[kind];
    await recordAuditEntry(this.database, { staffId, action: auditAction, createdAt: this.clock.getNow() });
    return createCsvFile({
      fileName: getExportFileName(kind, query),
      format: query.format,
      columns,
      rowBatches: generateRows(this.database, toPeriod(query)),
    });
  }
}
