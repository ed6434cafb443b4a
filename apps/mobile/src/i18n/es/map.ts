import type { map as english } from '../en/map';

export const map: typeof english = {
  showList: 'Ver la lista',
  showMap: 'Ver el mapa',
  locate: 'Ver dónde estoy',
  loading: 'Cargando aparcamientos',
  riderPosition: 'Tu posición',
  cluster: 'Ampliar para ver %{carParkCount} aparcamientos',
  list: {
    title: 'Aparcamientos',
    emptyTitle: 'Aún no hay aparcamientos',
    emptyMessage: 'Estamos preparando los primeros. Vuelve pronto.',
  },
  notices: {
    unreachable: 'No podemos conectar con Garbí.',
    outOfDate: 'Estos datos (%{time}) pueden estar desactualizados.',
    tilesFailed: 'El callejero no se ha cargado.',
    tilesFailedMessage: 'Puedes elegir un aparcamiento y reservar igualmente.',
  },
  location: {
    allow: 'Permitir ubicación',
    notNow: 'Ahora no',
    titles: {
      undetermined: 'Comparte tu ubicación',
      denied: 'Garbí no puede ver tu ubicación',
      blocked: 'Garbí no tiene permiso de ubicación',
      approximate: 'Garbí necesita tu ubicación exacta',
      services_off: 'La ubicación del móvil está desactivada',
    },
    purposes: {
      findCarParks: 'La usamos para mostrarte las motos más cercanas y cuánto tardas a pie.',
      startTrip: 'La usamos para comprobar que estás en el aparcamiento.',
    },
    instructions: {
      blocked: 'Permítela en Ajustes.',
      approximate: 'Actívala en Ajustes.',
      services_off: 'Actívala en Ajustes.',
    },
  },
  banner: {
    reservation: 'La %{plate} te espera',
    expired: { title: 'Tu reserva ha caducado', subtitle: 'Vuelve a reservar en %{carParkName}' },
    unlocking: 'Desbloquea la %{plate}',
    ending: 'Finalizando tu viaje',
    none: { title: 'Termina tu registro', subtitle: 'Añade tu carné para empezar' },
    pending_review: { title: 'Estamos revisando tu carné', subtitle: 'Te avisaremos por correo' },
    rejected: { title: 'No hemos podido aprobar tu carné', subtitle: 'Mira por qué y envíalo de nuevo' },
    mandate: {
      none: { title: 'Solo falta un paso', subtitle: 'Configura el pago para reservar' },
      pending: { title: 'El pago está casi listo', subtitle: 'Consulta tu domiciliación' },
      failed: { title: 'Tu domiciliación ha fallado', subtitle: 'Configúrala de nuevo para seguir' },
    },
  },
};
