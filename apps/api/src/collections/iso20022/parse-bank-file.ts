import { MAX_BANK_FILE_BYTES, type BankFileFormat } from '@garbi/shared/admin/collections';
import { XMLParser } from 'fast-xml-parser';
import { SyntaxValidator } from 'fast-xml-validator';
import { z } from 'zod';
import { ApiError } from '../../http/api-error';
import type { BankEntry } from './bank-entry';
import { notificationSchema, readCamt054 } from './read-camt-054';
import { readPain002, statusReportSchema } from './read-pain-002';

const REPEATED_ELEMENTS = new Set([
  'OrgnlPmtInfAndSts',
  'TxInfAndSts',
  'StsRsnInf',
  'Ntfctn',
  'Ntry',
  'NtryDtls',
  'TxDtls',
]);

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  removeNSPrefix: true,
  parseTagValue: false,
  isArray: (elementName) => REPEATED_ELEMENTS.has(elementName),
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

function parseXml(content: string): unknown {
  if (/<!DOCTYPE/i.test(content))
    throw createInvalidFileError('The file has a DOCTYPE, which a bank file must not have.');
  try {
    SyntaxValidator.validate(content);
    return xmlParser.parse(content);
  } catch {
    // The parser's message can quote the file, which contains IBANs.
    throw createInvalidFileError('The file is not well-formed XML. Download it from the bank again.');
  }
}

/** Reads a pain.002 or camt.054 file. Throws `invalid_file` or `payload_too_large`. */
export function parseBankFile(content: string): ParsedBankFile {
  const byteCount = Buffer.byteLength(content);
  if (byteCount > MAX_BANK_FILE_BYTES) {
    throw new ApiError(
      'payload_too_large',
      `content has ${byteCount} bytes; expected at most ${MAX_BANK_FILE_BYTES}`,
    );
  }

  const result = fileSchema.safeParse(parseXml(content.trimStart()));
  if (!result.success) {
    const elementPath = z.core.toDotPath(result.error.issues[0]?.path ?? []);
    throw createInvalidFileError(`The element ${elementPath} is missing or invalid.`);
  }

  const { CstmrPmtStsRpt: statusReport, BkToCstmrDbtCdtNtfctn: notification } = result.data.Document;
  if (statusReport) return { format: 'pain.002', entries: readPain002(statusReport) };
  if (notification) return { format: 'camt.054', entries: readCamt054(notification) };
  throw createInvalidFileError('The file is neither a pain.002 status report nor a camt.054 notification.');
}
