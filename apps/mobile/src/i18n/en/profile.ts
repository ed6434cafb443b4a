export const profile = {
  unnamedRider: 'Welcome to Garbí',
  detailsUnavailable: 'We can’t load your details right now.',
  personalDetails: 'Personal details',
  licence: 'Driving licence',
  licenceSummary: '%{category} · expires %{expiry}',
  paymentMethod: 'Payment method',
  language: 'Language',
  help: 'Help and contact',
  terms: 'Terms and privacy',
  termsOfUse: 'Terms',
  privacyNotice: 'Privacy',
  termsVersion: 'Version %{version}',
  exportData: 'Export my data',
  details: {
    title: 'Personal',
    accent: 'details',
    savePhone: 'Save phone number',
    phoneSaved: 'Phone number saved.',
    reviewNote: 'Your name and date of birth must match your licence, so we review any change to them.',
    change: 'Change name, birth date or licence',
    incomplete: 'Add your details and your licence to start riding.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out of Garbí?',
    message: 'To come back, just ask for a new link with your email address.',
    reservationWarning:
      'Signing out doesn’t cancel your reservation. You’ll need to sign in again to start the trip.',
    tripWarning: 'Your trip keeps running, and so does the meter. You’ll need to sign in again to finish it.',
    confirm: 'Yes, sign out',
    cancel: 'Stay signed in',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete',
    accent: 'your account',
    message: 'You can sign up again later with the same email address.',
    erased: {
      title: 'What we erase',
      subtitle: 'Your profile, licence photos and messages. Any reservation is cancelled.',
    },
    retained: {
      title: 'What the law makes us keep',
      subtitle:
        'Trips and payments. If you’ve ridden, also your name, licence number and mandate, for 3 years after your last trip.',
    },
    confirmTitle: 'Delete your account for good?',
    confirmMessage: 'This can’t be undone. You’ll be signed out on every phone.',
    confirm: 'Yes, delete it',
    cancel: 'Keep my account',
    blockers: {
      trip: { message: 'Finish your trip before you delete your account.', action: 'Go to my trip' },
      failedPayment: {
        message: 'You have an unpaid trip. You can delete your account once it’s paid.',
        action: 'Set up direct debit',
      },
      pendingPayment: {
        message: 'A payment is still on its way. You can delete your account once your bank confirms it.',
        action: 'See my trips',
      },
    },
  },
};
