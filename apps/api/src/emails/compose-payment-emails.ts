import { formatCents, formatDate, type Language } from '@garbi/shared';
import type { Creditor } from '../config/app-config';
import { getMandateWording } from '../mandates/mandate-wording';
import type { EmailContent, EmailRow } from './email-content';
import type {
  DirectDebitNotice,
  MandateSignedEmail,
  PaymentFailedEmail,
  PaymentScheduledEmail,
} from './rider-email';
import { EMAIL_TEXTS } from './texts';

/** Returns the identifiers with which a rider recognises a debit on a bank statement. */
export function listMandateRows(
  mandate: DirectDebitNotice | MandateSignedEmail,
  language: Language,
  creditor: Creditor,
): EmailRow[] {
  const { labels } = EMAIL_TEXTS[language];
  return [
    { label: labels.account, value: mandate.maskedIban },
    { label: labels.mandateReference, value: mandate.mandateReference },
    { label: labels.creditor, value: creditor.name },
    { label: labels.creditorIdentifier, value: creditor.identifier },
  ];
}

export function composePaymentFailed(email: PaymentFailedEmail, language: Language): EmailContent {
  const { labels, describeFailedPayment } = EMAIL_TEXTS[language];
  const amount = formatCents(email.amountCents, language);
  const rows: EmailRow[] = [{ label: labels.amount, value: amount, isTotal: true }];
  if (email.maskedIban) rows.push({ label: labels.account, value: email.maskedIban });
  return {
    ...describeFailedPayment(amount, formatDate(email.tripStartAt, 'long', language)),
    isAlert: true,
    tables: [rows],
  };
}

export function composePaymentScheduled(
  email: PaymentScheduledEmail,
  language: Language,
  creditor: Creditor,
): EmailContent {
  const { labels, describeScheduledPayment, describeDebit } = EMAIL_TEXTS[language];
  const amount = formatCents(email.amountCents, language);
  const copy = describeScheduledPayment(amount, formatDate(email.tripStartAt, 'long', language));
  const debitSentence = describeDebit(amount, formatDate(email.debit.collectionDate, 'long', language));
  const amountRow = { label: labels.amount, value: amount, isTotal: true };
  return {
    ...copy,
    paragraphs: [debitSentence, ...copy.paragraphs],
    tables: [[amountRow, ...listMandateRows(email.debit, language, creditor)]],
  };
}

export function composeMandateSigned(
  email: MandateSignedEmail,
  language: Language,
  creditor: Creditor,
): EmailContent {
  const { labels, mandateSigned } = EMAIL_TEXTS[language];
  const signedAt = `${formatDate(email.signedAt, 'numeric', language)}, ${formatDate(email.signedAt, 'time', language)}`;
  const rows = [
    { label: labels.accountHolder, value: email.accountHolder },
    ...listMandateRows(email, language, creditor),
    { label: labels.signatureDate, value: signedAt },
  ];
  const wording = getMandateWording(language, creditor.name).join('\n\n');
  return { ...mandateSigned, quotes: [{ label: labels.authorisation, value: wording }], tables: [rows] };
}
