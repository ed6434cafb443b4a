import type { Insurance, RejectionReason, TripRates } from '@garbi/shared';

/** The SEPA pre-notification of one debit. */
export interface DirectDebitNotice {
  maskedIban: string;
  mandateReference: string;
  /** The first date on which the bank can collect. */
  collectionDate: string;
}

export interface ReviewResultEmail {
  kind: 'review_result';
  /** `null` for an approval. */
  rejectionReason: RejectionReason | null;
}

export interface SupportReplyEmail {
  kind: 'support_reply';
  body: string;
  reply: string;
}

interface LicenceExpiringEmail {
  kind: 'licence_expiring';
  expiry: string;
}

/** The breakdown, the total and the VAT are calculated from `minutes` and the rates. */
export interface TripReceiptEmail extends TripRates {
  kind: 'trip_receipt';
  tripId: string;
  plate: string;
  startCarParkName: string;
  endCarParkName: string;
  startAt: string;
  endAt: string;
  insurance: Insurance;
  minutes: number;
  /** `null` when no debit is scheduled: the total is zero, or the rider has no active mandate. */
  debit: DirectDebitNotice | null;
}

export interface PaymentFailedEmail {
  kind: 'payment_failed';
  tripStartAt: string;
  amountCents: number;
  maskedIban: string | null;
}

/** Announces the debit of a retried or corrected amount. */
export interface PaymentScheduledEmail {
  kind: 'payment_scheduled';
  tripStartAt: string;
  amountCents: number;
  debit: DirectDebitNotice;
}

/** The rider's copy of a mandate. The creditor's details come from `AppConfig`. */
export interface MandateSignedEmail {
  kind: 'mandate_signed';
  accountHolder: string;
  maskedIban: string;
  mandateReference: string;
  signedAt: string;
}

/** The facts of an email. The outbox stores them as JSON, so instants are ISO 8601 and dates are `YYYY-MM-DD`. */
export type RiderEmail =
  | ReviewResultEmail
  | SupportReplyEmail
  | LicenceExpiringEmail
  | TripReceiptEmail
  | PaymentFailedEmail
  | PaymentScheduledEmail
  | MandateSignedEmail;
