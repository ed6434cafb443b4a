import type { history as english } from '../en/history';

export const history: typeof english = {
  monthTotal: { one: '1 viaje · %{total}', other: '%{count} viajes · %{total}' },
  origin: 'Desde %{carParkName}',
  today: 'Hoy',
  offline: 'No tienes conexión, así que puede que esto no esté al día.',
  loadMoreFailed: 'No hemos podido cargar tus viajes anteriores.',
  empty: {
    title: 'Aún no hay viajes',
    message: 'Aquí verás tus viajes, cada uno con su coste y su pago.',
    action: 'Buscar una moto',
  },
  chargeStatuses: {
    pending: 'Pendiente',
    submitted: 'En proceso',
    confirmed: 'Pagado',
    failed: 'Rechazado',
    disputed: 'En revisión',
    free: 'Sin cargo',
  },
  summary: {
    title: 'Viaje completado',
    calculation: '%{minutes}\u00A0min\u00A0×\u00A0%{rate}',
    thirdPartyCover: 'Seguro a terceros',
    total: 'Total, IVA incluido',
    vat: 'Incluye %{amount} de IVA al %{percent}%',
    endSources: {
      rider: 'El contador se paró al enchufar la moto.',
      automatic: 'Hemos finalizado el viaje por ti. El contador se paró al enchufar la moto.',
      support: 'Nuestro equipo de soporte finalizó este viaje y fijó la hora de llegada.',
    },
    free: 'No hay nada que pagar por este viaje.',
    failed: 'Tu banco ha rechazado este pago.',
    disputed: 'Estamos revisando este cargo y te responderemos por correo.',
    disputeResolved: 'Hemos revisado este cargo. El total que ves es el definitivo.',
    notBilled: {
      title: 'Este viaje no tiene resumen',
      message: 'El resumen aparece al finalizar el viaje. Un viaje cancelado no cuesta nada.',
    },
  },
  problem: {
    action: 'Informar de un problema',
    title: '¿Cómo podemos ayudarte?',
    question: 'Hacer una pregunta',
    questionHint: 'Un objeto perdido, la moto o cualquier otra cosa',
    dispute: 'Reclamar el cargo',
    disputeHint: 'Comprobaremos las horas y el importe',
  },
};
