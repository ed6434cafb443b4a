import { z } from 'zod';
import { calendarDateSchema } from '../contracts/fields';

export const EXPORT_KINDS = ['trips', 'payments'] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

/** `standard` has commas and decimal points. `spanish` has semicolons and decimal commas. */
export const csvFormatSchema = z.enum(['standard', 'spanish']);
export type CsvFormat = z.infer<typeof csvFormatSchema>;

export const exportParamsSchema = z.object({ kind: z.enum(EXPORT_KINDS) });
export type ExportParams = z.infer<typeof exportParamsSchema>;

export const csvFormatQuerySchema = z.object({ format: csvFormatSchema.default('standard') });
export type CsvFormatQuery = z.infer<typeof csvFormatQuerySchema>;

/** `from` and `to` are dates in Barcelona, and both are included. */
export const exportQuerySchema = csvFormatQuerySchema
  .extend({ from: calendarDateSchema, to: calendarDateSchema })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: 'Enter a date on or after the first day',
    when: ({ issues }) => issues.length === 0,
  });
export type ExportQuery = z.infer<typeof exportQuerySchema>;

export function getExportFileName(kind: ExportKind, { from, to }: ExportQuery): string {
  return `garbi-${kind}-${from}-to-${to}.csv`;
}
