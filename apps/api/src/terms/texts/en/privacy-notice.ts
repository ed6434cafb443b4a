import type { LegalDocument } from '@garbi/shared';
import { BANK_FILE_MONTHS, EXPIRED_LINK_HOURS, RESTRICTED_RECORD_YEARS } from '../../retention-periods';
import { listDetails, type LegalFacts } from '../../legal-facts';

export function createEnglishPrivacyNotice(facts: LegalFacts): LegalDocument {
  const sections = [
    {
      heading: 'Who is responsible',
      paragraphs: [
        'The company that operates Garbí is the controller of your personal data. You can write to us about it from Help in the app.',
        ...listDetails({
          Controller: facts.operatorLegalName,
          'Tax ID': facts.operatorTaxId,
          Address: facts.operatorAddress,
          Email: facts.operatorEmail,
        }),
      ],
    },
    {
      heading: 'What we keep',
      paragraphs: [
        'Your account: email address, name, birth date, phone number, language, your acceptance of the terms and your messages to us.',
        'Your licence: its category, number, issue and expiry dates, and a photo of each side.',
        'Your direct debit: the account holder, the IBAN, and the time, IP address and browser of your signature. For an account outside the European Economic Area, also its BIC and the holder’s address.',
        'Your rentals: the motorbike, car parks, times, cover, cost and payments. Without this data we can’t rent you a motorbike.',
      ],
    },
    {
      heading: 'Location',
      paragraphs: [
        'With your permission, the app uses your phone’s location while it is open, to show you on the map, give directions and check that you are near the car park. We don’t store it.',
        'Each motorbike reports its own position, battery and charging state. We keep its latest position, not the route you took.',
      ],
    },
    {
      heading: 'Why we use it',
      paragraphs: [
        'To perform our contract with you: signing you in, checking that you can ride, running and collecting trips, and answering you. To meet legal duties: accounting, tax and identifying a rider to the traffic authorities. For our legitimate interest in protecting the motorbikes and defending claims.',
        'A person reviews your licence. We don’t profile you, send advertising or sell your data.',
      ],
    },
    {
      heading: 'Who receives it',
      paragraphs: [
        'Our bank and yours, to collect payments; our insurer, after an accident; the authorities, when the law requires it; and the providers that host our servers and deliver our email, on our instructions.',
        'Mapbox, a company in the United States, draws the map. It receives your IP address and the area you view, and none of your account details.',
      ],
    },
    {
      heading: 'How we protect it',
      paragraphs: [
        'Licence photos and IBANs are stored encrypted. Only you and our staff can see your photos, and we record each time a member of staff opens one.',
      ],
    },
    {
      heading: 'How long we keep it',
      paragraphs: [
        `We keep your data while you have an account. New licence photos replace the previous ones, and a sign-in link is erased ${EXPIRED_LINK_HOURS} hours after it expires.`,
        'Deleting your account erases your profile, photos and messages at once. Trips and payments stay in our accounts, without your name.',
        `If you have ridden, we keep your name, licence number and direct debit mandates, encrypted and restricted to traffic fines and bank claims, until ${RESTRICTED_RECORD_YEARS} years after your last trip. The files that we send to the bank are kept encrypted for ${BANK_FILE_MONTHS} months.`,
      ],
    },
    {
      heading: 'Your rights',
      paragraphs: [
        'In Profile you can see and correct your details, export your data and delete your account. You can also ask us to restrict its use, or object to it.',
        'If you aren’t satisfied with our answer, you can complain to the Spanish Data Protection Agency (aepd.es).',
      ],
    },
  ];
  return { title: 'Privacy notice', sections };
}
