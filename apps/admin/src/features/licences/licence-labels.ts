import { CATEGORY_B_MINIMUM_YEARS, type RejectionReason } from '@garbi/shared';
import type { ErrorMessages } from '../../api/errors';

export const REJECTION_LABELS: Record<RejectionReason, string> = {
  photo_unreadable: 'A photo is unreadable',
  photo_incomplete: 'A photo does not show the whole licence',
  details_mismatch: 'The details do not match the licence',
  licence_expired: 'The licence has expired',
  licence_not_valid: 'The document is not a valid licence',
  category_b_too_recent: `Category B held for under ${CATEGORY_B_MINIMUM_YEARS} years`,
};

export const DECISION_ERROR_MESSAGES: ErrorMessages = {
  submission_outdated:
    'Your decision was not saved: the rider replaced this submission, or a colleague decided it. Go back to the queue.',
  licence_too_recent: `Category B covers a 125cc only after ${CATEGORY_B_MINIMUM_YEARS} years. Check the date, or reject the licence.`,
  licence_expired: 'An expired licence cannot be approved. Reject it.',
};
