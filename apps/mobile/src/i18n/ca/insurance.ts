import type { insurance as english } from '../en/insurance';

export const insurance: typeof english = {
  title: 'Tria',
  accent: 'l’assegurança',
  included: 'Inclosa',
  perMinute: '%{price}/min',
  riding: 'Trajecte',
  total: 'Pagues',
  summaries: {
    third_party: 'Cobreix lesions i danys a altres persones. Els danys a la moto van a càrrec teu.',
    full: 'Tot el que cobreix la de tercers, més els danys a la moto, amb franquícia.',
  },
  details: {
    third_party: 'Cobreix lesions i danys a altres persones, però no els danys a la moto.',
    full: 'Cobreix altres persones i la moto. Pagues com a màxim %{excess} per danys a la moto.',
  },
  insurer: 'Asseguradora',
  policyNumber: 'Número de pòlissa',
  comparison: {
    title: 'Compara cobertures',
    otherPeople: 'Lesions i danys a altres persones',
    covered: 'Coberts',
    motorbike: 'Danys a la moto',
    motorbikeDamage: {
      third_party: 'Els pagues tu',
      full: 'Franquícia de %{excess}',
    },
    perMinute: 'Preu per minut',
    example: 'Un viatge de %{minutes} minuts',
    excessNote: 'La franquícia és el màxim que pagues per danys a la moto. Els preus inclouen l’IVA.',
  },
};
