import {
  AUTOMATIC_FINISH_MINUTES,
  CATEGORY_B_MINIMUM_YEARS,
  MAX_START_DISTANCE_METERS,
  MIN_RESERVABLE_BATTERY_PCT,
  MINIMUM_AGE,
  PRE_NOTIFICATION_DAYS,
  RESERVATION_MINUTES,
  UNLOCK_WINDOW_MINUTES,
  VAT_PERCENT,
  type LegalDocument,
} from '@garbi/shared';
import { listDetails, type LegalFacts } from '../../legal-facts';

export function createEnglishTerms(facts: LegalFacts): LegalDocument {
  const sections = [
    {
      heading: 'About Garbí',
      paragraphs: [
        'Garbí rents electric motorbikes by the minute in Barcelona. You pick one up at a partner car park and return it to any of them. These terms are the contract between you and the company that operates Garbí (“we”). You accept them when you send us your licence.',
        ...listDetails({
          Operator: facts.operatorLegalName,
          'Tax ID': facts.operatorTaxId,
          Address: facts.operatorAddress,
          Email: facts.operatorEmail,
          Phone: facts.supportPhone,
        }),
      ],
    },
    {
      heading: 'Who can ride',
      paragraphs: [
        `To reserve you must be ${MINIMUM_AGE} or over, have an active direct debit, and hold a current driving licence of category ${facts.licenceCategories} that we have approved. In Spain, category B covers a 125cc motorbike only once you have held it for ${CATEGORY_B_MINIMUM_YEARS} years.`,
        'Your account is personal: only you may ride, and you must not share a sign-in link. If you change your name, birth date or licence, we check them again before you can reserve. You must not ride while your licence is suspended or withdrawn.',
      ],
    },
    {
      heading: 'Reserving',
      paragraphs: [
        `Rentals are subject to the motorbikes shown as available on the map and to each car park’s opening hours. We don’t offer a motorbike with less than ${MIN_RESERVABLE_BATTERY_PCT}% battery. The range shown is an estimate.`,
        `A reservation holds a motorbike for ${RESERVATION_MINUTES} minutes. It is free, even if you cancel it or let it expire. You can have one reservation or trip at a time.`,
      ],
    },
    {
      heading: 'Starting a trip',
      paragraphs: [
        `To start, you must be within ${MAX_START_DISTANCE_METERS} m of the car park and allow the app to use your location. The trip begins when the motorbike confirms that it is unlocked. If it doesn’t unlock, you can cancel for free; after ${UNLOCK_WINDOW_MINUTES} minutes we cancel it for you.`,
        'Check the motorbike and both helmets before you unplug it. If anything is damaged or missing, don’t ride, and tell us from Help. A motorbike that you never unplug costs nothing.',
      ],
    },
    {
      heading: 'Riding',
      paragraphs: [
        'You and your passenger must wear a helmet and follow the traffic rules. Don’t ride under the influence of alcohol or drugs, race, ride off road, or lend or alter the motorbike.',
        'The riding zone covers Barcelona, Sabadell, Sant Cugat, the airport and the roads between them. If you leave it, the app warns you and you must come back; we don’t stop the motorbike. Keep enough battery to reach a car park.',
      ],
    },
    {
      heading: 'Finishing a trip',
      paragraphs: [
        'Park in the Garbí bay of a partner car park, plug the motorbike in, put the helmets and the key back, and finish in the app. A trip can’t finish outside a car park or with the motorbike unplugged.',
        `If the motorbike stays plugged in at a car park for ${AUTOMATIC_FINISH_MINUTES} minutes, we finish the trip for you. If something prevents you from finishing, such as a broken charger, contact us and we will set the time at which the trip ended.`,
      ],
    },
    {
      heading: 'Prices',
      paragraphs: [
        `Riding costs ${facts.minutePrice} a minute, with ${VAT_PERCENT}% VAT, electricity, maintenance and third-party insurance included. Full cover is optional and adds ${facts.fullCoverPrice} a minute.`,
        'You pay from the unlock to the final plug-in, including any stops, rounded up to the next minute. The prices that apply are those shown when you reserve.',
      ],
    },
    {
      heading: 'Payment',
      paragraphs: [
        `We collect each trip by SEPA direct debit. Your emailed receipt announces the debit, and you agree to a notice period of ${PRE_NOTIFICATION_DAYS} calendar days. You can claim a refund from your bank within 8 weeks of a debit, but that doesn’t cancel what you owe.`,
        'If your bank declines or returns a debit, you can’t reserve until you have an active direct debit again. We then collect what is outstanding, with no surcharge.',
        'You can dispute a trip’s charge once, from its summary. If the debit hasn’t gone to the bank yet, it waits for our decision. If we have collected too much, we refund the difference.',
      ],
    },
    {
      heading: 'Insurance and accidents',
      paragraphs: [
        'Third-party insurance covers injury and damage that you cause to others. With this cover alone, you pay for damage to the motorbike for which you are responsible.',
        `With full cover, which you choose before each trip, you pay at most ${facts.fullCoverExcess} for that damage. This limit doesn’t apply to deliberate damage, or if you ride without a valid licence or under the influence, or let someone else ride.`,
        'After an accident, get to safety and call 112 if anyone is hurt. Take the other party’s details, and tell us about any accident, theft or breakdown as soon as you can.',
        ...listDetails({ Insurer: facts.insurerName, Policy: facts.insurancePolicyNumber }),
      ],
    },
    {
      heading: 'Fines and tolls',
      paragraphs: [
        'You pay the fines, tolls and towing charges that arise from your trip. When an authority asks who was riding, the law requires us to identify you.',
      ],
    },
    {
      heading: 'Leaving Garbí',
      paragraphs: [
        'You can delete your account from Profile at any time, free of charge, once you have no trip in progress and nothing left to pay.',
      ],
    },
    {
      heading: 'Changes, complaints and law',
      paragraphs: [
        'The current terms are always in the app. A change never affects a reservation or trip that has begun.',
        'For a question or a complaint, write to us from Help. Spanish law applies, and you can turn to the consumer authorities or the courts where you live. Nothing in these terms limits your rights as a consumer.',
      ],
    },
  ];
  return { title: 'Terms of use', sections };
}
