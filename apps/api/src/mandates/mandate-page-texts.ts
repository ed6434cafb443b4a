import type { Language } from '@garbi/shared';

const en = {
  title: 'SEPA Direct Debit Mandate',
  lead: 'Pay for each trip from your bank account. Setting it up is free.',
  describeOutstandingAmount: (amount: string) => `We’ll also collect the ${amount} that is outstanding.`,
  accountHolder: 'Account holder',
  creditor: 'Creditor',
  creditorIdentifier: 'Creditor identifier',
  reference: 'Mandate reference',
  paymentType: 'Type of payment',
  recurrent: 'Recurrent (SEPA Core)',
  submit: 'Sign mandate',
  footnote: 'We store your IBAN encrypted and email you a copy of this mandate.',
  errors: {
    nameInvalid: 'Enter the name as it appears on the account.',
    ibanMissing: 'Enter your IBAN. You’ll find it in your bank’s app.',
    ibanInvalid: 'This IBAN isn’t valid. Check it for a missing or mistyped character.',
    ibanOutsideSepa: 'We can’t collect from this country. Use an account in the SEPA area.',
  },
  nonEea: {
    notice:
      'For an account outside the European Economic Area, banks also need its BIC and the holder’s address.',
    bic: 'BIC (SWIFT code)',
    street: 'Street and number',
    postCode: 'Postcode',
    town: 'Town or city',
    country: 'Country',
    errors: {
      bic: 'Enter the BIC, which has 8 or 11 characters. You’ll find it beside your IBAN.',
      street: 'Enter the street and number.',
      postCode: 'Enter the postcode.',
      town: 'Enter the town or city.',
      countryCode: 'Choose a country.',
    },
  },
  signed: { title: 'Mandate signed', lead: 'We’re emailing you a copy. You can go back to Garbí.' },
  expired: {
    title: 'This page has expired',
    lead: 'For your security, it only works for a short time. Close it and set up your direct debit again in Garbí.',
  },
};

const es: typeof en = {
  title: 'Orden de domiciliación de adeudo directo SEPA',
  lead: 'Paga cada viaje desde tu cuenta bancaria. Activarla es gratis.',
  describeOutstandingAmount: (amount) => `También cobraremos los ${amount} pendientes.`,
  accountHolder: 'Titular de la cuenta',
  creditor: 'Acreedor',
  creditorIdentifier: 'Identificador del acreedor',
  reference: 'Referencia de la orden',
  paymentType: 'Tipo de pago',
  recurrent: 'Recurrente (SEPA Core)',
  submit: 'Firmar la orden',
  footnote: 'Guardamos tu IBAN cifrado y te enviamos una copia de esta orden por correo.',
  errors: {
    nameInvalid: 'Escribe el nombre tal como figura en la cuenta.',
    ibanMissing: 'Escribe tu IBAN. Lo encontrarás en la app de tu banco.',
    ibanInvalid: 'Este IBAN no es válido. Revisa si falta algún carácter o hay alguno mal escrito.',
    ibanOutsideSepa: 'No podemos cobrar en este país. Usa una cuenta de la zona SEPA.',
  },
  nonEea: {
    notice:
      'Para una cuenta de fuera del Espacio Económico Europeo, los bancos también necesitan su BIC y la dirección del titular.',
    bic: 'BIC (código SWIFT)',
    street: 'Calle y número',
    postCode: 'Código postal',
    town: 'Población',
    country: 'País',
    errors: {
      bic: 'Escribe el BIC, de 8 u 11 caracteres. Lo encontrarás junto a tu IBAN.',
      street: 'Escribe la calle y el número.',
      postCode: 'Escribe el código postal.',
      town: 'Escribe la población.',
      countryCode: 'Elige un país.',
    },
  },
  signed: { title: 'Orden firmada', lead: 'Te enviamos una copia por correo. Ya puedes volver a Garbí.' },
  expired: {
    title: 'Esta página ha caducado',
    lead: 'Por tu seguridad, solo funciona unos minutos. Ciérrala y vuelve a configurar la domiciliación en Garbí.',
  },
};

const ca: typeof en = {
  title: 'Ordre de domiciliació de dèbit directe SEPA',
  lead: 'Paga cada viatge des del teu compte bancari. Activar-la és gratis.',
  describeOutstandingAmount: (amount) => `També cobrarem els ${amount} pendents.`,
  accountHolder: 'Titular del compte',
  creditor: 'Creditor',
  creditorIdentifier: 'Identificador del creditor',
  reference: 'Referència de l’ordre',
  paymentType: 'Tipus de pagament',
  recurrent: 'Recurrent (SEPA Core)',
  submit: 'Signa l’ordre',
  footnote: 'Desem el teu IBAN xifrat i t’enviem una còpia d’aquesta ordre per correu.',
  errors: {
    nameInvalid: 'Escriu el nom tal com consta al compte.',
    ibanMissing: 'Escriu el teu IBAN. El trobaràs a l’app del teu banc.',
    ibanInvalid: 'Aquest IBAN no és vàlid. Revisa si hi falta algun caràcter o n’hi ha algun de mal escrit.',
    ibanOutsideSepa: 'No podem cobrar en aquest país. Fes servir un compte de la zona SEPA.',
  },
  nonEea: {
    notice:
      'Per a un compte de fora de l’Espai Econòmic Europeu, els bancs també en necessiten el BIC i l’adreça del titular.',
    bic: 'BIC (codi SWIFT)',
    street: 'Carrer i número',
    postCode: 'Codi postal',
    town: 'Població',
    country: 'País',
    errors: {
      bic: 'Escriu el BIC, de 8 o 11 caràcters. El trobaràs al costat del teu IBAN.',
      street: 'Escriu el carrer i el número.',
      postCode: 'Escriu el codi postal.',
      town: 'Escriu la població.',
      countryCode: 'Tria un país.',
    },
  },
  signed: { title: 'Ordre signada', lead: 'T’enviem una còpia per correu. Ja pots tornar a Garbí.' },
  expired: {
    title: 'Aquesta pàgina ha caducat',
    lead: 'Per la teva seguretat, només funciona uns minuts. Tanca-la i torna a configurar la domiciliació a Garbí.',
  },
};

export const MANDATE_PAGE_TEXTS: Record<Language, typeof en> = { en, es, ca };
