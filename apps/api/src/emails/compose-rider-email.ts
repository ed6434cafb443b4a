import { formatDate, type Language } from '@garbi/shared';
import type { Creditor } from '../config/app-config';
import {
  composeMandateSigned,
  composePaymentFailed,
  composePaymentScheduled,
} from './compose-payment-emails';
import { composeTripReceipt } from './compose-trip-receipt';
import type { EmailContent } from './email-content';
import type { ReviewResultEmail, RiderEmail, SupportReplyEmail } from './rider-email';
import { EMAIL_TEXTS } from './texts';

function composeReviewResult({ rejectionReason }: ReviewResultEmail, language: Language): EmailContent {
  const { labels, rejectionReasons, licenceApproved, licenceRejected } = EMAIL_TEXTS[language];
  if (!rejectionReason) return licenceApproved;
  const quotes = [{ label: labels.reason, value: rejectionReasons[rejectionReason] }];
  return { ...licenceRejected, isAlert: true, quotes };
}

function composeSupportReply({ body, reply }: SupportReplyEmail, language: Language): EmailContent {
  const { labels, supportReply } = EMAIL_TEXTS[language];
  const quotes = [
    { label: labels.reply, value: reply },
    { label: labels.message, value: body },
  ];
  return { ...supportReply, quotes };
}

export function composeRiderEmail(email: RiderEmail, language: Language, creditor: Creditor): EmailContent {
  switch (email.kind) {
    case 'review_result':
      return composeReviewResult(email, language);
    case 'support_reply':
      return composeSupportReply(email, language);
    case 'licence_expiring':
      return EMAIL_TEXTS[language].describeLicenceExpiry(formatDate(email.expiry, 'long', language));
    case 'trip_receipt':
      return composeTripReceipt(email, language, creditor);
    case 'payment_failed':
      return composePaymentFailed(email, language);
    case 'payment_scheduled':
      return composePaymentScheduled(email, language, creditor);
    case 'mandate_signed':
      return composeMandateSigned(email, language, creditor);
  }
}
