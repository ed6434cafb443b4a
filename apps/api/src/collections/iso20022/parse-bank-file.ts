import { MAX_BANK_FILE_BYTES, type BankFileFormat } from '@garbi/shared/admin/collections';
import { Piscina } from 'piscina';
import { z } from 'zod';
import { ApiError } from '../../http/api-error';
import { resolveResourcePath } from '../../resource-path';
import type { BankEntry } from './bank-entry';
import { notificationSchema, readCamt054 } from './read-camt-054';
import { readPain002, statusReportSchema } from './read-pain-002';

const REPEATED_ELEMENTS = [
  'OrgnlPmtInfAndSts',
  'TxInfAndSts',
  'StsRsnInf',
  'Ntfctn',
  'Ntry',
  'NtryDtls',
  'TxDtls',
];

const WORKER_IDLE_TIMEOUT_MS = 60_000;

/** Parsing a large file takes seconds, during which the main thread must keep answering riders. */
const xmlWorkerPool = new Piscina<{ content: string; repeatedElements: string[] }, unknown>({
  filename: resolveResourcePath('workers/parse-xml.js'),
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: WORKER_IDLE_TIMEOUT_MS,
});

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

/** The back office shows `message` to staff. */
function createInvalidFileError(message: string): ApiError {
  return new ApiError('invalid_file', message, { fields: [{ field: 'content', message }] });
}

async function parseXml(content: string): Promise<unknown> {
  if (/<!DOCTYPE/i.test(content))
    throw createInvalidFileError('The file has a DOCTYPE, which a bank file must not have.');
  const document = await xmlWorkerPool.run({ content, repeatedElements: REPEATED_ELEMENTS });
  if (document === null)
    throw createInvalidFileError('The file is not well-formed XML. Download it from the bank again.');
  return document;
}

/** Reads a pain.002 or camt.054 file. Throws `invalid_file` or `payload_too_large`. */
export async function parseBankFile(content: string): Promise<ParsedBankFile> {
  const byteCount = Buffer.byteLength(content);
  if (byteCount > MAX_BANK_FILE_BYTES) {
    throw new ApiError(
      'payload_too_large',
      `content has ${byteCount} bytes; expected at most ${MAX_BANK_FILE_BYTES}`,
    );
  }

  const result = fileSchema.safeParse(await parseXml(content.trimStart()));
  if (!result.success) {
    const elementPath = z.core.toDotPath(result.error.issues[0]?.path ?? []);
    throw createInvalidFileError(`The element ${elementPath} is missing or invalid.`);
  }

  const { CstmrPmtStsRpt: statusReport, BkToCstmrDbtCdtNtfctn: notification } = result.data.Document;
  if (statusReport) return { format: 'pain.002', entries: readPain002(statusReport) };
  if (notification) return { format: 'camt.054', entries: readCamt054(notification) };
  throw createInvalidFileError('The file is neither a pain.002 status report nor a camt.054 notification.');
}
