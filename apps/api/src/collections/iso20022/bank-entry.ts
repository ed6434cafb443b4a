import type { Amount } from './element-schemas';

/** What a bank file says about one payment or, without `endToEndId`, about a whole batch. */
export interface BankEntry {
  endToEndId?: string;
  batchMessageId?: string;
  /** The bank's own reference, by which staff can look up an unmatched entry. */
  bankReference?: string;
  /** `null` for an entry that decides nothing, such as a technical acceptance. */
  state: 'confirmed' | 'failed' | null;
  reasonCode?: string;
  /** The operator's bank refused the whole batch, so the failure says nothing about the rider's account. */
  isBatchRejection?: boolean;
  amount?: Amount;
}
