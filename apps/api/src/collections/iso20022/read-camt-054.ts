import { z } from 'zod';
import {
  amountSchema,
  createElementSchema,
  reasonCodeSchema,
  referenceSchema,
  type BankEntry,
} from './bank-entry';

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
  TxDtls: z.array(transactionSchema).default([]),
});

const entrySchema = z.object({
  NtryRef: referenceSchema,
  AcctSvcrRef: referenceSchema,
  Amt: amountSchema,
  AmtDtls: amountDetailsSchema,
  CdtDbtInd: directionSchema,
  // Versions before 001.07 have the status code as the element's text.
  Sts: z.union([z.string(), z.object({ Cd: z.string().optional() }).transform(({ Cd }) => Cd)]),
  BkTxCd: isTransferOrFeeSchema,
  NtryDtls: z.array(detailsSchema).prefault([{}]),
});
type Entry = z.infer<typeof entrySchema>;

export const notificationSchema = z.object({
  Ntfctn: z.array(z.object({ Ntry: z.array(entrySchema).default([]) })),
});

/** A credit to the creditor's account is a collection, and a debit is a return. */
function readState({ Sts: status, BkTxCd: isTransferOrFee }: Entry, isReturn: boolean): BankEntry['state'] {
  if (status !== 'BOOK' || isTransferOrFee) return null;
  return isReturn ? 'failed' : 'confirmed';
}

function readDetails(entry: Entry, { Btch, TxDtls }: z.infer<typeof detailsSchema>): BankEntry[] {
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

export function readCamt054(notification: z.infer<typeof notificationSchema>): BankEntry[] {
  const entries = notification.Ntfctn.flatMap(({ Ntry }) => Ntry);
  return entries.flatMap((entry) => entry.NtryDtls.flatMap((details) => readDetails(entry, details)));
}
