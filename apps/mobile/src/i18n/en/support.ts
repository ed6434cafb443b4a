export const support = {
  title: 'How can we',
  accent: 'help?',
  write: 'Write to us',
  writeHint: 'We reply here and by email',
  unreadReplies: { one: '1 new reply', other: '%{count} new replies' },
  commonQuestions: 'Common questions',
  questions: {
    price: {
      question: 'What do I pay for?',
      answer:
        'Only the minutes from unlocking the motorbike to plugging it in again, rounded up. You see the price per minute before you reserve. Electricity, maintenance and third-party insurance are included.',
    },
    reservation: {
      question: 'How long does a reservation last?',
      answer:
        'We hold the motorbike for %{reservationMinutes} minutes. Reserving is free, and so is cancelling or letting it expire.',
    },
    zone: {
      question: 'Where can I ride?',
      answer:
        'Around Barcelona, Sabadell and Sant Cugat, and as far as the airport. If you leave the zone we warn you, but we never stop the motorbike.',
    },
    finish: {
      question: 'How do I end a trip?',
      answer:
        'Ride into any Garbí car park, park in a Garbí bay, plug in the motorbike and tap Finish. It doesn’t have to be the car park where you started.',
    },
    signal: {
      question: 'What if I have no signal or battery?',
      answer:
        'The meter stops as soon as you plug in at a Garbí car park. Tap Finish when you’re back on the street, or we’ll finish the trip for you after %{automaticFinishMinutes} minutes.',
    },
    helmets: {
      question: 'Where are the helmets?',
      answer: 'One is under the seat. The second is in the top case, and its key is under the seat too.',
    },
    accident: {
      question: 'What do I do after an accident?',
      answer:
        'Get to a safe place and call 112 if anyone is hurt. Then open Help on your trip for the next steps and the insurance details, even offline.',
    },
    charge: {
      question: 'What if a charge looks wrong?',
      answer:
        'Open the trip in History, report a problem and dispute the charge. We’ll check it and email you our answer.',
    },
  },
  form: {
    question: {
      title: 'Write',
      accent: 'to us',
      message: 'We’ll reply in the app and by email.',
      placeholder: 'Tell us what happened or what you need.',
      submit: 'Send message',
      sent: 'Message sent. We’ll reply soon.',
    },
    dispute: {
      title: 'Dispute',
      accent: 'the charge',
      message:
        'Tell us what’s wrong. If the payment hasn’t gone to your bank yet, we’ll hold it until we’ve decided.',
      placeholder: 'For example: I arrived at 10:05, but the charger didn’t work.',
      submit: 'Send dispute',
      sent: 'Dispute sent.',
    },
    label: 'Your message',
    emptyError: 'Write a message first.',
    characterCount: '%{characterCount} of %{maxLength} characters',
    alreadyDisputed: 'This charge has already been disputed. Write to us if you have anything to add.',
  },
  messages: {
    action: 'Your messages',
    title: 'Your',
    accent: 'messages',
    statuses: { waiting: 'Awaiting reply', unread: 'New reply', answered: 'Answered' },
    replyAuthor: 'Garbí support',
    viewTrip: 'See the trip',
    emptyTitle: 'No messages yet',
    emptyMessage: 'What you write to us appears here, along with our replies.',
  },
};
