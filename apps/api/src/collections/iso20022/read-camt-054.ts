import { z } from 'zod';
import type { BankEntry } from './bank-entry';
import {
  amountSchema,
  createElementSchema,
  createListSchema,
  reasonCodeSchema,
  referenceSchema,
} from './element-schemas';

/** A refund is a credit transfer and can quote its debit's identifier, but it does not return that debit. */
const ISSUED_TRANSFER_FAMILIES = new Set(['ICDT', 'IRCT']);
const FEE_SUBFAMILIES = new Set(['CHRG', 'COMM', 'FEES']);

/** Outputs whether a bank transaction code marks a transfer or a fee. Banks can leave the code empty. */
const isTransferOrFeeSchema = z
  .object({ Domn: z.object({ Fmly: z.object({ Cd: z.string(), SubFmlyCd: z.string() }) }) })
  .transform(
    ({ Domn: { Fmly } }) => ISSUED_TRANSFER_FAMILIES.has(Fmly.Cd) || FEE_SUBFAMILIES.has(Fmly.SubFmlyCd),
  )
  .catch(false);

const directionSchema = z.enum(['CRDT', 'DBIT']);
const amountDetailsSchema = createElementSchema({ InstdAmt: z.object({ Amt: amountSchema }).optional() });

const transactionSchema = createElementSchema({
  Refs: createElementSchema({
    EndToEndId: referenceSchema,
    PmtInfId: referenceSchema,
    MsgId: referenceSchema,
  }),
  Amt: amountSchema.optional(),
  AmtDtls: amountDetailsSchema,
  CdtDbtInd: directionSchema.optional(),
  RtrInf: reasonCodeSchema.optional(),
});

const detailsSchema = createElementSchema({
  Btch: createElementSchema({ PmtInfId: referenceSchema, MsgId: referenceSchema }),
  TxDtls: createListSchema<z.infer<typeof transactionSchema>>().default([]),
});
type Details = z.infer<typeof detailsSchema>;

const entrySchema = z.object({
  NtryRef: referenceSchema,
  AcctSvcrRef: referenceSchema,
  Amt: amountSchema,
  AmtDtls: amountDetailsSchema,
  CdtDbtInd: directionSchema,
  // Versions before 001.07 have the status code as the element's text.
  Sts: z.union([z.string(), z.object({ Cd: z.string().optional() }).transform(({ Cd }) => Cd)]),
  BkTxCd: isTransferOrFeeSchema,
  NtryDtls: createListSchema<Details>().default([{ Btch: {}, TxDtls: [] }]),
});
type Entry = z.infer<typeof entrySchema>;

const accountNotificationSchema = z.object({ Ntry: createListSchema<BankEntry[]>().default([]) });

export const notificationSchema = z.object({
  Ntfctn: createListSchema<z.infer<typeof accountNotificationSchema>>(),
});

/** A credit to the creditor's account is a collection, and a debit is a return. */
function readState({ Sts: status, BkTxCd: isTransferOrFee }: Entry, isReturn: boolean): BankEntry['state'] {
  if (status !== 'BOOK' || isTransferOrFee) return null;
  return isReturn ? 'failed' : 'confirmed';
}

function readDetails(entry: Entry, { Btch, TxDtls }: Details): BankEntry[] {
  const wholeEntry: BankEntry = {
    batchMessageId: Btch.PmtInfId ?? Btch.MsgId,
    bankReference: entry.AcctSvcrRef ?? entry.NtryRef,
    state: readState(entry, entry.CdtDbtInd === 'DBIT'),
    amount: entry.AmtDtls.InstdAmt?.Amt ?? entry.Amt,
  };
  if (TxDtls.length === 0) return [wholeEntry];

  return TxDtls.map(({ Refs, Amt, AmtDtls, CdtDbtInd = entry.CdtDbtInd, RtrInf: reasonCode }) => ({
    endToEndId: Refs.EndToEndId === 'NOTPROVIDED' ? undefined : Refs.EndToEndId,
    batchMessageId: Refs.PmtInfId ?? Refs.MsgId ?? wholeEntry.batchMessageId,
    bankReference: wholeEntry.bankReference,
    state: readState(entry, CdtDbtInd === 'DBIT' || reasonCode !== undefined),
    reasonCode,
    amount: AmtDtls.InstdAmt?.Amt ?? Amt ?? wholeEntry.amount,
  }));
}

function readEntry(entry: Entry): BankEntry[] {
  return entry.NtryDtls.flatMap((details) => readDetails(entry, details));
}

export const CAMT_054_REPEATED_ELEMENTS = {
  Ntfctn: accountNotificationSchema,
  Ntry: entrySchema.transform(readEntry),
  NtryDtls: detailsSchema,
  TxDtls: transactionSchema,
};

export function readCamt054(notification: z.infer<typeof notificationSchema>): BankEntry[] {
  return notification.Ntfctn.flatMap(({ Ntry }) => Ntry.flat());
}
