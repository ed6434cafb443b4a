import type { Insurance, RejectionReason } from '@garbi/shared';
import type { EmailCopy } from '../email-content';

type LabelName =
  | 'tagline'
  | 'signIn'
  | 'reason'
  | 'reply'
  | 'message'
  | 'motorbike'
  | 'pickUp'
  | 'return'
  | 'tripReference'
  | 'riding'
  | 'included'
  | 'total'
  | 'vat'
  | 'amount'
  | 'account'
  | 'accountHolder'
  | 'authorisation'
  | 'signatureDate'
  | 'mandateReference'
  | 'creditor'
  | 'creditorIdentifier';

/** The text of every email in one language. Amounts and dates arrive formatted. */
export interface EmailTexts {
  labels: Record<LabelName, string>;
  insurances: Record<Insurance, string>;
  rejectionReasons: Record<RejectionReason, string>;
  signInLink: EmailCopy;
  licenceApproved: EmailCopy;
  licenceRejected: EmailCopy;
  supportReply: EmailCopy;
  mandateSigned: EmailCopy;
  describeLicenceExpiry: (expiry: string) => EmailCopy;
  describeReceipt: (total: string, tripDate: string) => EmailCopy;
  describeFailedPayment: (amount: string, tripDate: string) => EmailCopy;
  describeScheduledPayment: (amount: string, tripDate: string) => EmailCopy;
  describeDebit: (amount: string, collectionDate: string) => string;
  noCharge: string;
  noActiveMandate: string;
}
