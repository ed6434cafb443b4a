import { calculateVatCents, SERVICE_TIME_ZONE, VAT_PERCENT } from '@garbi/shared';
import { sql, type Column, type SQL } from 'drizzle-orm';
import type { ExportRow } from './create-csv-file';

export const AMOUNT_COLUMNS = ['net_eur', 'vat_percent', 'vat_eur', 'total_eur'] as const;

export function createAmountCells(totalCents: number): ExportRow<typeof AMOUNT_COLUMNS> {
  const vatCents = calculateVatCents(totalCents);
  return {
    net_eur: (totalCents - vatCents) / 100,
    vat_percent: VAT_PERCENT,
    vat_eur: vatCents / 100,
    total_eur: totalCents / 100,
  };
}

/**
 * Selects Barcelona time as `YYYY-MM-DD HH:mm`, which spreadsheets read as a date in every locale. PostgreSQL formats it
 * many times faster than `Intl`.
 */
export function selectTimeCell(time: Column): SQL<string | null> {
  return sql`to_char(${time} at time zone ${SERVICE_TIME_ZONE}, 'YYYY-MM-DD HH24:MI')`;
}
