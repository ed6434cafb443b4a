import { z } from 'zod';

export const IMPORT_KINDS = ['car-parks', 'vehicles', 'places'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const MAX_IMPORT_MEGABYTES = 10;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;

/** Every API process holds all imported places in its search index. */
export const MAX_IMPORTED_PLACE_COUNT = 20_000;

/** The rows of one file. An import holds them in memory to compare them with each other and with the stored records. */
export const MAX_IMPORT_ROW_COUNTS: Record<ImportKind, number> = {
  'car-parks': 1000,
  vehicles: 20_000,
  places: MAX_IMPORTED_PLACE_COUNT,
};

export const importParamsSchema = z.object({ kind: z.enum(IMPORT_KINDS) });
export type ImportParams = z.infer<typeof importParamsSchema>;

/** What an import does with a valid row, in the order in which a report lists the rows. */
export const ROW_ACTIONS = ['skip', 'update', 'create', 'keep'] as const;
export type RowAction = (typeof ROW_ACTIONS)[number];

const importRowSchema = z.object({
  /** As a spreadsheet numbers it, counting title, header and empty rows. */
  rowNumber: z.int(),
  action: z.enum(ROW_ACTIONS),
  /** The normalised values, by `ImportColumn.field`. */
  values: z.record(z.string(), z.union([z.string(), z.number()])),
  /** The fields of `values` that differ from the stored record. */
  changedFields: z.array(z.string()),
});
export type ImportRow = z.infer<typeof importRowSchema>;

const rowErrorSchema = z.object({
  rowNumber: z.int(),
  /** An `ImportColumn.field`, or `null` when the error concerns the whole row. */
  field: z.string().nullable(),
  value: z.string(),
  message: z.string(),
});
export type RowError = z.infer<typeof rowErrorSchema>;

/** `rows` and `errors` hold only the first of a large file. The counts cover all of it. */
export const importReportSchema = z.object({
  rowCounts: z.record(z.enum(ROW_ACTIONS), z.int()),
  rows: z.array(importRowSchema),
  errorCount: z.int(),
  errors: z.array(rowErrorSchema),
  /** The `ImportColumn.field` of each column that the file has. */
  fields: z.array(z.string()),
  ignoredHeaders: z.array(z.string()),
});
export type ImportReport = z.infer<typeof importReportSchema>;

export const importedPlacesSummarySchema = z.object({ placeCount: z.int() });
export type ImportedPlacesSummary = z.infer<typeof importedPlacesSummarySchema>;

export function getTemplateFileName(kind: ImportKind): string {
  return `garbi-${kind}-template.csv`;
}
