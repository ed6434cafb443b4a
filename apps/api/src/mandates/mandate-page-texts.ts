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
    ibanOutsideEea:
      'We can’t collect from this country. Use an account in the European Union, Iceland, Liechtenstein or Norway.',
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
    ibanOutsideEea:
      'No podemos cobrar en este país. Usa una cuenta de la Unión Europea, Islandia, Liechtenstein o Noruega.',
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
    ibanOutsideEea:
      'No podem cobrar en aquest país. Fes servir un compte de la Unió Europea, Islàndia, Liechtenstein o Noruega.',
  },
  signed: { title: 'Ordre signada', lead: 'T’enviem una còpia per correu. Ja pots tornar a Garbí.' },
  expired: {
    title: 'Aquesta pàgina ha caducat',
    lead: 'Per la teva seguretat, només funciona uns minuts. Tanca-la i torna a configurar la domiciliació a Garbí.',
  },
};

export const MANDATE_PAGE_TEXTS: Record<Language, typeof en> = { en, es, ca };
