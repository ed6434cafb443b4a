import { CATEGORY_B_MINIMUM_YEARS, MINIMUM_AGE, SIGN_IN_LINK_MINUTES, VAT_PERCENT } from '@garbi/shared';
import type { EmailTexts } from './email-texts';

export const es: EmailTexts = {
  labels: {
    tagline: 'Garbí · Motos eléctricas en Barcelona',
    signIn: 'Entrar en Garbí',
    reason: 'Motivo',
    reply: 'Nuestra respuesta',
    message: 'Tu mensaje',
    motorbike: 'Moto',
    pickUp: 'Recogida',
    return: 'Devolución',
    tripReference: 'Referencia',
    riding: 'Conducción',
    included: 'Incluido',
    total: 'Total',
    vat: `IVA incluido (${VAT_PERCENT}\u00A0%)`,
    amount: 'Importe',
    account: 'Cuenta',
    accountHolder: 'Titular',
    authorisation: 'Tu autorización',
    signatureDate: 'Firma',
    mandateReference: 'Mandato',
    creditor: 'Acreedor',
    creditorIdentifier: 'ID de acreedor',
  },
  insurances: { third_party: 'Seguro a terceros', full: 'Todo riesgo' },
  rejectionReasons: {
    photo_unreadable: 'Una foto está borrosa, demasiado oscura o tiene reflejos.',
    photo_incomplete: 'En una foto no se ve el carné entero.',
    details_mismatch: 'Los datos que has escrito no coinciden con los del carné.',
    licence_expired: 'El carné está caducado.',
    licence_not_valid: 'El carné no es válido para una moto de 125 cc en España.',
    category_b_too_recent: `El carné B solo permite llevar una moto de 125 cc cuando tiene ${CATEGORY_B_MINIMUM_YEARS} años de antigüedad.`,
  },
  signInLink: {
    subject: 'Tu enlace para entrar en Garbí',
    title: 'Un toque y',
    titleAccent: 'ya estás dentro',
    paragraphs: [
      `Abre este enlace en el móvil donde usas Garbí. Sirve una sola vez y caduca en ${SIGN_IN_LINK_MINUTES} minutos.`,
    ],
    note: '¿No lo has pedido? Puedes ignorar este correo. No lo reenvíes: quien tenga el enlace puede entrar en tu cuenta.',
  },
  licenceApproved: {
    subject: 'Tu carné está aprobado',
    title: 'Tu carné está',
    titleAccent: 'aprobado',
    paragraphs: [
      'Hemos revisado tus datos y todo está en orden. Abre Garbí para encontrar una moto cerca de ti.',
    ],
    note: `Para reservar necesitas tener ${MINIMUM_AGE} años o más y una domiciliación activa, que puedes configurar en Perfil.`,
  },
  licenceRejected: {
    subject: 'No hemos podido aprobar tu carné',
    title: 'No hemos podido',
    titleAccent: 'aprobar tu carné',
    paragraphs: [
      'Revisa el motivo y envíalo de nuevo desde la app. Hemos guardado tus datos, así que solo tardarás un minuto.',
    ],
    note: 'Si crees que nos hemos equivocado, escríbenos desde Ayuda en la app.',
  },
  supportReply: {
    subject: 'Hemos respondido a tu mensaje',
    title: 'Hemos respondido a',
    titleAccent: 'tu mensaje',
    paragraphs: [],
    note: '¿Necesitas algo más? Vuelve a escribirnos desde Ayuda en la app, donde tienes todos tus mensajes.',
  },
  describeLicenceExpiry: (expiry) => ({
    subject: `Tu carné caduca el ${expiry}`,
    title: 'Tu carné',
    titleAccent: 'caduca pronto',
    paragraphs: [
      `El carné que nos enviaste es válido hasta el ${expiry}. Después de ese día no podrás reservar.`,
      'Cuando lo renueves, sube el nuevo desde Perfil en la app.',
    ],
    note: 'No podrás reservar mientras revisamos el carné nuevo. Te escribiremos en cuanto esté aprobado.',
  }),
  describeReceipt: (total, tripDate) => ({
    subject: `Tu recibo de Garbí: ${total}`,
    title: 'Gracias por',
    titleAccent: 'moverte con Garbí',
    paragraphs: [`Aquí tienes el recibo de tu viaje del ${tripDate}.`],
    note: '¿Algo no cuadra? Abre el viaje en Historial para hacer una consulta o reclamar el cargo.',
  }),
  describeFailedPayment: (amount, tripDate) => ({
    subject: `Tu banco ha rechazado un pago de ${amount}`,
    title: 'Tu banco',
    titleAccent: 'ha rechazado un pago',
    paragraphs: [
      `No hemos podido cobrar ${amount} por tu viaje del ${tripDate}.`,
      'Abre Garbí y revisa tu domiciliación. Cuando esté activa, cobraremos lo pendiente y podrás seguir viajando.',
    ],
    note: 'Te avisaremos antes del nuevo cargo. Si tienes dudas, escríbenos desde Ayuda en la app.',
  }),
  describeScheduledPayment: (amount, tripDate) => ({
    subject: `Próximo cargo de ${amount}`,
    title: 'Tu próximo',
    titleAccent: 'cargo en cuenta',
    paragraphs: [`Este aviso sustituye a cualquier otro anterior sobre tu viaje del ${tripDate}.`],
    note: 'No tienes que hacer nada. Puedes seguir el pago en Historial.',
  }),
  mandateSigned: {
    subject: 'Tu orden de domiciliación SEPA',
    title: 'Tu copia del',
    titleAccent: 'mandato SEPA',
    paragraphs: ['Esta es la orden de domiciliación de pagos recurrentes que has firmado.'],
    note: 'Guarda este correo como justificante. Puedes cambiar de cuenta desde Perfil en la app.',
  },
  describeDebit: (amount, collectionDate) =>
    `Cargaremos ${amount} en tu cuenta el ${collectionDate} o poco después.`,
  noCharge: 'No tienes nada que pagar.',
  noActiveMandate:
    'Tu domiciliación no está activa. Configúrala de nuevo en la app y te avisaremos antes de cobrar este viaje.',
};
