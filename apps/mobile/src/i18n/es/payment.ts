import type { payment as english } from '../en/payment';

export const payment: typeof english = {
  statuses: { none: 'Sin configurar', pending: 'Pendiente', active: 'Activo', failed: 'Rechazado' },
  none: {
    title: 'Paga por',
    accent: 'domiciliación',
    message: 'Firma una orden SEPA con tu IBAN. Solo tardarás un minuto.',
  },
  pending: {
    title: 'Estamos activando',
    accent: 'tu domiciliación',
    message: 'La orden ya está firmada. Esta pantalla se actualizará en cuanto esté activa.',
  },
  active: {
    title: 'Tu domiciliación',
    accent: 'está activa',
    message: 'Cobramos cada viaje en esta cuenta, después de enviarte el recibo por correo.',
  },
  failed: {
    title: 'Tu banco',
    accent: 'ha rechazado un pago',
    message: 'Vuelve a domiciliar los pagos para seguir viajando. Después cobraremos lo pendiente.',
  },
  benefits: {
    usage: { title: 'Paga solo cuando viajas', subtitle: 'Sin fianza ni cuota mensual' },
    notice: { title: 'Sin sorpresas', subtitle: 'Un recibo por correo antes de cada cargo' },
    refund: { title: 'Con la protección SEPA', subtitle: '8 semanas para pedir la devolución a tu banco' },
  },
  directDebit: 'Domiciliación SEPA',
  replacement: 'Se usará en cuanto esté activa',
  outstanding: 'Por pagar',
  outstandingTotal: 'Total por pagar',
  tripDate: 'Viaje del %{date}',
  setUp: 'Domiciliar los pagos',
  changeAccount: 'Cambiar de cuenta',
  abandoned: 'No has firmado la orden, así que no ha cambiado nada.',
  offline: 'Necesitas conexión para firmar una orden.',
  page: {
    title: 'Orden SEPA',
    loadFailed: 'La página de la orden no se ha cargado',
    loadFailedMessage: 'Revisa tu conexión y vuelve a intentarlo.',
  },
};
