import type { BankFileFormat } from '@garbi/shared/admin/collections';
import { z } from 'zod';
import type { BankEntry } from './bank-entry';
import { createInvalidElementError, createInvalidFileError } from './bank-file-errors';
import { parseXml } from './parse-xml';
import { CAMT_054_REPEATED_ELEMENTS, notificationSchema, readCamt054 } from './read-camt-054';
import { PAIN_002_REPEATED_ELEMENTS, readPain002, statusReportSchema } from './read-pain-002';

const REPEATED_ELEMENT_SCHEMAS = new Map<string, z.ZodType>(
  Object.entries({ ...PAIN_002_REPEATED_ELEMENTS, ...CAMT_054_REPEATED_ELEMENTS }),
);

const fileSchema = z.object({
  Document: z
    .object({
      CstmrPmtStsRpt: statusReportSchema.optional(),
      BkToCstmrDbtCdtNtfctn: notificationSchema.optional(),
    })
    .default({}),
});

interface ParsedBankFile {
  format: BankFileFormat;
  entries: BankEntry[];
}

/** Reads a pain.002 or camt.054 file. Throws `invalid_file`. */
export async function parseBankFile(chunks: AsyncIterable<Buffer>): Promise<ParsedBankFile> {
  const result = fileSchema.safeParse(await parseXml(chunks, REPEATED_ELEMENT_SCHEMAS));
  if (!result.success) throw createInvalidElementError(result.error);

  const { CstmrPmtStsRpt: statusReport, BkToCstmrDbtCdtNtfctn: notification } = result.data.Document;
  if (statusReport) return { format: 'pain.002', entries: readPain002(statusReport) };
  if (notification) return { format: 'camt.054', entries: readCamt054(notification) };
  throw createInvalidFileError('The file is neither a pain.002 status report nor a camt.054 notification.');
}
