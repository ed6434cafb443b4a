import type { payment as english } from '../en/payment';

export const payment: typeof english = {
  statuses: { none: 'Per fer', pending: 'Pendent', active: 'Actiu', failed: 'Rebutjat' },
  none: {
    title: 'Paga per',
    accent: 'domiciliació',
    message: 'Signa una ordre SEPA amb el teu IBAN. Només trigaràs un minut.',
  },
  pending: {
    title: 'Estem activant',
    accent: 'la domiciliació',
    message: 'L’ordre ja està signada. Aquesta pantalla s’actualitzarà tan bon punt estigui activa.',
  },
  active: {
    title: 'La domiciliació',
    accent: 'està activa',
    message: 'Cobrem cada viatge en aquest compte, després d’enviar-te el rebut per correu.',
  },
  failed: {
    title: 'El teu banc',
    accent: 'ha rebutjat un pagament',
    message:
      'Torna a domiciliar els pagaments per continuar viatjant. Després cobrarem el que queda pendent.',
  },
  benefits: {
    usage: { title: 'Paga només quan viatges', subtitle: 'Sense fiança ni quota mensual' },
    notice: { title: 'Sense sorpreses', subtitle: 'Un rebut per correu abans de cada càrrec' },
    refund: { title: 'Amb la protecció SEPA', subtitle: '8 setmanes per demanar la devolució al banc' },
  },
  directDebit: 'Domiciliació SEPA',
  replacement: 'Es farà servir quan estigui actiu',
  outstanding: 'Per pagar',
  outstandingTotal: 'Total per pagar',
  tripDate: 'Viatge del dia %{date}',
  setUp: 'Domicilia els pagaments',
  changeAccount: 'Canvia de compte',
  abandoned: 'No has signat l’ordre, així que no ha canviat res.',
  offline: 'Necessites connexió per signar una ordre.',
  page: {
    title: 'Ordre SEPA',
    loadFailed: 'La pàgina de l’ordre no s’ha carregat',
    loadFailedMessage: 'Revisa la connexió i torna-ho a provar.',
  },
};
