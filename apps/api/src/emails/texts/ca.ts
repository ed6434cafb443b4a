import { CATEGORY_B_MINIMUM_YEARS, MINIMUM_AGE, SIGN_IN_LINK_MINUTES, VAT_PERCENT } from '@garbi/shared';
import type { EmailTexts } from './email-texts';

/** "El dia" precedes a date because the article alone elides before 1 and 11. */
export const ca: EmailTexts = {
  labels: {
    tagline: 'Garbí · Motos elèctriques a Barcelona',
    signIn: 'Entra a Garbí',
    reason: 'Motiu',
    reply: 'La nostra resposta',
    message: 'El teu missatge',
    motorbike: 'Moto',
    pickUp: 'Recollida',
    return: 'Devolució',
    tripReference: 'Referència',
    riding: 'Conducció',
    included: 'Inclosa',
    total: 'Total',
    vat: `IVA inclòs (${VAT_PERCENT}\u00A0%)`,
    amount: 'Import',
    account: 'Compte',
    accountHolder: 'Titular',
    authorisation: 'La teva autorització',
    signatureDate: 'Signatura',
    mandateReference: 'Mandat',
    creditor: 'Creditor',
    creditorIdentifier: 'ID de creditor',
  },
  insurances: { third_party: 'Assegurança a tercers', full: 'Tot risc' },
  rejectionReasons: {
    photo_unreadable: 'Una foto és borrosa, massa fosca o té reflexos.',
    photo_incomplete: 'En una foto no es veu el carnet sencer.',
    details_mismatch: 'Les dades que has escrit no coincideixen amb les del carnet.',
    licence_expired: 'El carnet està caducat.',
    licence_not_valid: 'El carnet no és vàlid per a una moto de 125 cc a Espanya.',
    category_b_too_recent: `El carnet B només permet portar una moto de 125 cc quan té ${CATEGORY_B_MINIMUM_YEARS} anys d’antiguitat.`,
  },
  signInLink: {
    subject: 'El teu enllaç per entrar a Garbí',
    title: 'Un toc i',
    titleAccent: 'ja ets a dins',
    paragraphs: [
      `Obre aquest enllaç al mòbil on fas servir Garbí. Només serveix un cop i caduca d’aquí a ${SIGN_IN_LINK_MINUTES} minuts.`,
    ],
    note: 'No l’has demanat? Pots ignorar aquest correu. No el reenviïs: qui tingui l’enllaç pot entrar al teu compte.',
  },
  licenceApproved: {
    subject: 'El teu carnet està aprovat',
    title: 'El teu carnet està',
    titleAccent: 'aprovat',
    paragraphs: ['Hem revisat les teves dades i tot és correcte. Obre Garbí per trobar una moto a prop teu.'],
    note: `Per reservar has de tenir ${MINIMUM_AGE} anys o més i una domiciliació activa, que pots configurar a Perfil.`,
  },
  licenceRejected: {
    subject: 'No hem pogut aprovar el teu carnet',
    title: 'No hem pogut',
    titleAccent: 'aprovar el teu carnet',
    paragraphs: [
      'Revisa’n el motiu i torna’l a enviar des de l’app. Hem desat les teves dades, així que només trigaràs un minut.',
    ],
    note: 'Si creus que ens hem equivocat, escriu-nos des d’Ajuda a l’app.',
  },
  supportReply: {
    subject: 'Hem respost el teu missatge',
    title: 'Hem respost',
    titleAccent: 'el teu missatge',
    paragraphs: [],
    note: 'Necessites res més? Torna’ns a escriure des d’Ajuda a l’app, on tens tots els teus missatges.',
  },
  describeLicenceExpiry: (expiry) => ({
    subject: `El teu carnet caduca el dia ${expiry}`,
    title: 'El teu carnet',
    titleAccent: 'caduca aviat',
    paragraphs: [
      `El carnet que ens vas enviar és vàlid fins al dia ${expiry}. Després d’aquesta data no podràs reservar.`,
      'Quan el renovis, puja el nou des de Perfil a l’app.',
    ],
    note: 'No podràs reservar mentre revisem el carnet nou. T’escriurem tan bon punt estigui aprovat.',
  }),
  describeReceipt: (total, tripDate) => ({
    subject: `El teu rebut de Garbí: ${total}`,
    title: 'Gràcies per',
    titleAccent: 'moure’t amb Garbí',
    paragraphs: [`Aquí tens el rebut del teu viatge del dia ${tripDate}.`],
    note: 'Hi ha res que no quadri? Obre el viatge a Historial per fer una consulta o reclamar el càrrec.',
  }),
  describeFailedPayment: (amount, tripDate) => ({
    subject: `El teu banc ha rebutjat un pagament: ${amount}`,
    title: 'El teu banc',
    titleAccent: 'ha rebutjat un pagament',
    paragraphs: [
      `No hem pogut cobrar ${amount} pel teu viatge del dia ${tripDate}.`,
      'Obre Garbí i revisa la teva domiciliació. Quan estigui activa, cobrarem l’import pendent i podràs continuar viatjant.',
    ],
    note: 'T’avisarem abans del nou càrrec. Si tens dubtes, escriu-nos des d’Ajuda a l’app.',
  }),
  describeScheduledPayment: (amount, tripDate) => ({
    subject: `Pròxim càrrec: ${amount}`,
    title: 'El teu pròxim',
    titleAccent: 'càrrec en compte',
    paragraphs: [`Aquest avís en substitueix qualsevol d’anterior sobre el teu viatge del dia ${tripDate}.`],
    note: 'No has de fer res. Pots seguir el pagament a Historial.',
  }),
  mandateSigned: {
    subject: 'La teva ordre de domiciliació SEPA',
    title: 'La teva còpia del',
    titleAccent: 'mandat SEPA',
    paragraphs: ['Aquesta és l’ordre de domiciliació de pagaments recurrents que has signat.'],
    note: 'Desa aquest correu com a justificant. Pots canviar de compte des de Perfil a l’app.',
  },
  describeDebit: (amount, collectionDate) =>
    `Carregarem ${amount} al teu compte el dia ${collectionDate} o poc després.`,
  noCharge: 'No has de pagar res.',
  noActiveMandate:
    'La teva domiciliació no està activa. Torna-la a configurar a l’app i t’avisarem abans de cobrar aquest viatge.',
};
