import { z } from 'zod';
import type { BankEntry } from './bank-entry';
import { createElementSchema, createListSchema, reasonCodeSchema, referenceSchema } from './element-schemas';

/** Every other acceptance (`ACTC`, `ACCP`, `ACSP`) precedes settlement. */
const SETTLED_STATUSES = new Set(['ACSC', 'ACCC']);

/** These reject the second upload of a file. The bank still collects the first, so a retry would collect twice. */
const DUPLICATE_REASON_PATTERN = /^(AM05|DUPL|DU0[1-5])$/;

const reasonCodesSchema = createListSchema<z.infer<typeof reasonCodeSchema>>().default([]);

const transactionSchema = createElementSchema({
  OrgnlEndToEndId: referenceSchema,
  StsId: referenceSchema,
  TxSts: z.string().optional(),
  StsRsnInf: reasonCodesSchema,
});

const paymentInformationSchema = z.object({
  OrgnlPmtInfId: referenceSchema,
  PmtInfSts: z.string().optional(),
  StsRsnInf: reasonCodesSchema,
  TxInfAndSts: createListSchema<z.infer<typeof transactionSchema>>().default([]),
});

const groupSchema = z.object({
  OrgnlMsgId: referenceSchema,
  GrpSts: z.string().optional(),
  StsRsnInf: reasonCodesSchema,
});

export const statusReportSchema = z.object({
  OrgnlGrpInfAndSts: groupSchema,
  OrgnlPmtInfAndSts: createListSchema<z.infer<typeof paymentInformationSchema>>().default([]),
});

export const PAIN_002_REPEATED_ELEMENTS = {
  OrgnlPmtInfAndSts: paymentInformationSchema,
  TxInfAndSts: transactionSchema,
  StsRsnInf: reasonCodeSchema,
};

function readStatus(
  status: string | undefined,
  reasonCodes: (string | undefined)[],
): Pick<BankEntry, 'state' | 'reasonCode'> {
  if (status && SETTLED_STATUSES.has(status)) return { state: 'confirmed' };
  const reasonCode = reasonCodes.find(Boolean);
  const isFailure = status === 'RJCT' && !DUPLICATE_REASON_PATTERN.test(reasonCode ?? '');
  return { state: isFailure ? 'failed' : null, reasonCode };
}

function readBatchEntry(
  batchMessageId: string | undefined,
  status: string | undefined,
  reasonCodes: (string | undefined)[],
): BankEntry {
  const { state, reasonCode } = readStatus(status, reasonCodes);
  return { batchMessageId, state, reasonCode, isBatchRejection: state === 'failed' };
}

/** A level without its own status or reason inherits that of the level above. */
function readPaymentInformation(
  information: z.infer<typeof paymentInformationSchema>,
  group: z.infer<typeof groupSchema>,
): BankEntry[] {
  const status = information.PmtInfSts ?? group.GrpSts;
  const reasonCodes = [...information.StsRsnInf, ...group.StsRsnInf];
  const batchEntry = readBatchEntry(information.OrgnlPmtInfId, status, reasonCodes);
  const paymentEntries = information.TxInfAndSts.map(({ OrgnlEndToEndId, StsId, TxSts, StsRsnInf }) => {
    const { state, reasonCode } = readStatus(TxSts ?? status, [...StsRsnInf, ...reasonCodes]);
    // A batch also has the status RJCT when each of its payments was rejected for a reason of its own.
    const repeatsBatchStatus = state === batchEntry.state && reasonCode === batchEntry.reasonCode;
    const isBatchRejection = batchEntry.isBatchRejection && repeatsBatchStatus;
    return { endToEndId: OrgnlEndToEndId, bankReference: StsId, state, reasonCode, isBatchRejection };
  });

  if (!batchEntry.state && paymentEntries.length > 0) return paymentEntries;
  return [...paymentEntries, batchEntry];
}

export function readPain002(report: z.infer<typeof statusReportSchema>): BankEntry[] {
  const group = report.OrgnlGrpInfAndSts;
  if (report.OrgnlPmtInfAndSts.length === 0) {
    return [readBatchEntry(group.OrgnlMsgId, group.GrpSts, group.StsRsnInf)];
  }
  return report.OrgnlPmtInfAndSts.flatMap((information) => readPaymentInformation(information, group));
}
