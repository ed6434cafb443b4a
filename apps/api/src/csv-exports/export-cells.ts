import { calculateVatCents, VAT_PERCENT } from '@garbi/shared';
import { toLocalTime } from '@garbi/shared/admin/time';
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

/** Returns Barcelona time as `YYYY-MM-DD HH:mm`, which spreadsheets read as a date in every locale. */
export function formatTimeCell(instant: Date | null): string | null {
  return instant && toLocalTime(instant).replace('T', ' ');
}
