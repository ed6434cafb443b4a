import type { reservation as english } from '../en/reservation';

export const reservation: typeof english = {
  heldUntil: 'Reservada fins a les %{time}',
  expiringSoon: 'Caduca aviat',
  lookForPlate: 'Busca la matrícula',
  walk: 'A %{distance} %{direction}',
  walkDetail: '%{address} · %{minutes}\u00A0min',
  compass: {
    north: 'al nord',
    northEast: 'al nord-est',
    east: 'a l’est',
    southEast: 'al sud-est',
    south: 'al sud',
    southWest: 'al sud-oest',
    west: 'a l’oest',
    northWest: 'al nord-oest',
  },
  openMaps: 'Mapes',
  reminder: {
    notification: 'La teva reserva de la %{plate} s’acaba a les %{time}.',
    offer: 'Et podem avisar quan quedin %{minutes} minuts.',
    allow: 'Avisa’m',
    blocked: 'Les notificacions estan desactivades: no perdis de vista el compte enrere.',
  },
  start: {
    action: 'Comença el viatge',
    locating: 'Et localitzem…',
    offline: 'No tens connexió. Busca cobertura per començar.',
    tooFarTitle: 'Acosta’t a l’aparcament.',
    tooFarMessage: 'Cal ser a menys de %{maxDistance}.',
    noPositionTitle: 'No et podem localitzar.',
    noPositionMessage: 'Ves cap a l’entrada i torna-ho a provar.',
  },
  cancel: {
    action: 'Cancel·la la reserva',
    title: 'Vols cancel·lar la reserva?',
    message: 'Cancel·lar és gratuït. La %{plate} quedarà lliure de seguida per a altres persones.',
    confirm: 'Sí, cancel·la-la',
    keep: 'Mantén la reserva',
    done: 'Reserva cancel·lada sense cost',
  },
  ended: {
    title: 'La teva reserva',
    expired: {
      accent: 'ha caducat',
      message: 'T’hem guardat la %{plate} fins a les %{time}. No t’hem cobrat res.',
    },
    cancelled: {
      accent: 's’ha cancel·lat',
      message: 'Ho sentim, la %{plate} ja no està reservada per a tu. No t’hem cobrat res.',
    },
    availableAt: 'A %{carParkName}',
    noVehicles: 'Ara no queden més motos a %{carParkName}. Al mapa veuràs les més properes.',
    reserveAgain: 'Reserva la %{plate}',
    reserveOther: 'Reserva la %{plate}',
  },
  none: {
    title: 'Cap reserva ni viatge',
    message: 'Tria un aparcament al mapa per reservar una moto.',
  },
};
