export const payment = {
  statuses: { none: 'Not set up', pending: 'Pending', active: 'Active', failed: 'Failed' },
  none: {
    title: 'Pay by',
    accent: 'direct debit',
    message: 'Sign one SEPA mandate with your IBAN. It takes about a minute.',
  },
  pending: {
    title: 'We’re activating',
    accent: 'your direct debit',
    message: 'Your mandate is signed. This screen updates as soon as it’s active.',
  },
  active: {
    title: 'Your direct debit',
    accent: 'is active',
    message: 'We collect each trip from this account, after emailing you the receipt.',
  },
  failed: {
    title: 'Your bank',
    accent: 'declined a payment',
    message: 'Set up your direct debit again to keep riding. We’ll then collect what is outstanding.',
  },
  benefits: {
    usage: { title: 'Pay only when you ride', subtitle: 'No deposit and no monthly fee' },
    notice: { title: 'No surprises', subtitle: 'A receipt by email before each debit' },
    refund: { title: 'Protected by SEPA', subtitle: '8 weeks to claim a refund from your bank' },
  },
  directDebit: 'SEPA direct debit',
  replacement: 'Takes over once it’s active',
  outstanding: 'Outstanding',
  outstandingTotal: 'Total outstanding',
  tripDate: 'Trip on %{date}',
  setUp: 'Set up direct debit',
  changeAccount: 'Change bank account',
  abandoned: 'You didn’t sign the mandate, so nothing has changed.',
  offline: 'You need a connection to sign a mandate.',
  page: {
    title: 'SEPA mandate',
    loadFailed: 'The mandate page didn’t load',
    loadFailedMessage: 'Check your connection and try again.',
  },
};
