import { CATEGORY_B_MINIMUM_YEARS, MINIMUM_AGE, SIGN_IN_LINK_MINUTES, VAT_PERCENT } from '@garbi/shared';
import type { EmailTexts } from './email-texts';

export const en: EmailTexts = {
  labels: {
    tagline: 'Garbí · Electric motorbikes in Barcelona',
    signIn: 'Sign in to Garbí',
    reason: 'Reason',
    reply: 'Our reply',
    message: 'Your message',
    motorbike: 'Motorbike',
    pickUp: 'Pick-up',
    return: 'Return',
    tripReference: 'Reference',
    riding: 'Riding',
    included: 'Included',
    total: 'Total',
    vat: `VAT included (${VAT_PERCENT}%)`,
    amount: 'Amount',
    account: 'Account',
    accountHolder: 'Account holder',
    authorisation: 'Your authorisation',
    signatureDate: 'Signed',
    mandateReference: 'Mandate',
    creditor: 'Creditor',
    creditorIdentifier: 'Creditor ID',
  },
  insurances: { third_party: 'Third-party cover', full: 'Full cover' },
  rejectionReasons: {
    photo_unreadable: 'A photo is blurred, too dark or has glare.',
    photo_incomplete: 'A photo doesn’t show the whole licence.',
    details_mismatch: 'The details you entered don’t match the licence.',
    licence_expired: 'The licence has expired.',
    licence_not_valid: 'The licence isn’t valid for a 125cc motorbike in Spain.',
    category_b_too_recent: `A category B licence covers a 125cc motorbike only once you have held it for ${CATEGORY_B_MINIMUM_YEARS} years.`,
  },
  signInLink: {
    subject: 'Your Garbí sign-in link',
    title: 'One tap and',
    titleAccent: 'you’re in',
    paragraphs: [
      `Open this link on the phone where you use Garbí. It works once and expires in ${SIGN_IN_LINK_MINUTES} minutes.`,
    ],
    note: 'Didn’t ask for it? You can ignore this email. Don’t forward it: whoever has the link can sign in as you.',
  },
  licenceApproved: {
    subject: 'Your licence is approved',
    title: 'Your licence is',
    titleAccent: 'approved',
    paragraphs: [
      'We’ve checked your details and everything is in order. Open Garbí to find a motorbike near you.',
    ],
    note: `To reserve, you need to be ${MINIMUM_AGE} or over and have an active direct debit, which you can set up in Profile.`,
  },
  licenceRejected: {
    subject: 'We couldn’t approve your licence',
    title: 'We couldn’t',
    titleAccent: 'approve your licence',
    paragraphs: [
      'Check the reason below, then send it again from the app. We’ve kept your details, so it only takes a minute.',
    ],
    note: 'If you think we’ve made a mistake, write to us from Help in the app.',
  },
  supportReply: {
    subject: 'We’ve replied to your message',
    title: 'We’ve replied to',
    titleAccent: 'your message',
    paragraphs: [],
    note: 'Need anything else? Write to us again from Help in the app, where you’ll find all your messages.',
  },
  describeLicenceExpiry: (expiry) => ({
    subject: `Your licence expires on ${expiry}`,
    title: 'Your licence',
    titleAccent: 'expires soon',
    paragraphs: [
      `The licence you sent us is valid until ${expiry}. After that day you won’t be able to reserve.`,
      'Once you’ve renewed it, upload the new one from Profile in the app.',
    ],
    note: 'Reserving is paused while we check the new licence. We’ll email you as soon as it’s approved.',
  }),
  describeReceipt: (total, tripDate) => ({
    subject: `Your Garbí receipt: ${total}`,
    title: 'Thanks for',
    titleAccent: 'riding with Garbí',
    paragraphs: [`Here is the receipt for your trip on ${tripDate}.`],
    note: 'Something not right? Open the trip in History to ask a question or dispute the charge.',
  }),
  describeFailedPayment: (amount, tripDate) => ({
    subject: `Your bank declined a payment of ${amount}`,
    title: 'Your bank',
    titleAccent: 'declined a payment',
    paragraphs: [
      `We couldn’t collect ${amount} for your trip on ${tripDate}.`,
      'Open Garbí and check your direct debit. Once it’s active, we’ll collect what is outstanding and you can keep riding.',
    ],
    note: 'We’ll email you before the new debit. If you have a question, write to us from Help in the app.',
  }),
  describeScheduledPayment: (amount, tripDate) => ({
    subject: `Upcoming direct debit of ${amount}`,
    title: 'Your next',
    titleAccent: 'direct debit',
    paragraphs: [`This notice replaces any earlier one for your trip on ${tripDate}.`],
    note: 'There’s nothing you need to do. You can follow the payment in History.',
  }),
  mandateSigned: {
    subject: 'Your SEPA direct debit mandate',
    title: 'Your copy of the',
    titleAccent: 'SEPA mandate',
    paragraphs: ['This is the mandate for recurrent payments that you signed.'],
    note: 'Keep this email for your records. You can change your account from Profile in the app.',
  },
  describeDebit: (amount, collectionDate) =>
    `We’ll collect ${amount} by direct debit on or shortly after ${collectionDate}.`,
  noCharge: 'There is nothing to pay.',
  noActiveMandate:
    'Your direct debit isn’t active. Set it up again in the app, and we’ll email you before we collect this trip.',
};
