export const insurance = {
  title: 'Choose',
  accent: 'your cover',
  included: 'Included',
  perMinute: '%{price}/min',
  riding: 'Riding',
  total: 'You pay',
  summaries: {
    third_party: 'Covers injury and damage to other people. Damage to the motorbike is yours to pay.',
    full: 'Everything in third-party, plus damage to the motorbike above an excess.',
  },
  details: {
    third_party: 'Covers injury and damage to other people, but not damage to the motorbike.',
    full: 'Covers other people and the motorbike. You pay at most %{excess} for damage to it.',
  },
  insurer: 'Insurer',
  policyNumber: 'Policy number',
  comparison: {
    title: 'Compare covers',
    otherPeople: 'Injury and damage to other people',
    covered: 'Covered',
    motorbike: 'Damage to the motorbike',
    motorbikeDamage: {
      third_party: 'You pay in full',
      full: '%{excess} excess',
    },
    perMinute: 'Price per minute',
    example: 'A %{minutes}-minute trip',
    excessNote: 'The excess is the most you pay for damage to the motorbike. Prices include VAT.',
  },
};
