import type { reservation as english } from '../en/reservation';

export const reservation: typeof english = {
  heldUntil: 'Reservada hasta las %{time}',
  expiringSoon: 'Caduca pronto',
  lookForPlate: 'Busca esta matrícula',
  walk: 'A %{distance} al %{direction}',
  walkDetail: '%{address} · %{minutes}\u00A0min',
  compass: {
    north: 'norte',
    northEast: 'noreste',
    east: 'este',
    southEast: 'sureste',
    south: 'sur',
    southWest: 'suroeste',
    west: 'oeste',
    northWest: 'noroeste',
  },
  openMaps: 'Mapas',
  reminder: {
    notification: 'Tu reserva de la %{plate} termina a las %{time}.',
    offer: 'Podemos avisarte cuando queden %{minutes} minutos.',
    allow: 'Avísame',
    blocked: 'Las notificaciones están desactivadas: no pierdas de vista la cuenta atrás.',
  },
  start: {
    action: 'Empezar viaje',
    locating: 'Comprobando tu ubicación…',
    offline: 'No tienes conexión. Busca cobertura para empezar el viaje.',
    tooFarTitle: 'Acércate al aparcamiento.',
    tooFarMessage: 'Puedes empezar a menos de %{maxDistance}.',
    noPositionTitle: 'No encontramos tu ubicación.',
    noPositionMessage: 'Ve hacia la entrada del aparcamiento y vuelve a intentarlo.',
  },
  cancel: {
    action: 'Cancelar reserva',
    title: '¿Cancelar la reserva?',
    message: 'Cancelar es gratis. La %{plate} quedará libre al momento para otras personas.',
    confirm: 'Sí, cancelarla',
    keep: 'Mantener mi reserva',
    done: 'Reserva cancelada sin coste',
  },
  ended: {
    title: 'Tu reserva',
    expired: {
      accent: 'ha caducado',
      message: 'Te hemos guardado la %{plate} hasta las %{time}. No te hemos cobrado nada.',
    },
    cancelled: {
      accent: 'se ha cancelado',
      message: 'Lo sentimos, la %{plate} ya no está reservada para ti. No te hemos cobrado nada.',
    },
    availableAt: 'Libre en %{carParkName}',
    noVehicles: 'Ahora no quedan más motos en %{carParkName}. En el mapa verás las más cercanas.',
    reserveAgain: 'Reservar la %{plate}',
    reserveOther: 'Reservar la %{plate}',
  },
  none: {
    title: 'Sin reserva ni viaje',
    message: 'Elige un aparcamiento en el mapa para reservar una moto.',
  },
};
