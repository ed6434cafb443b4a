import type { trip as english } from '../en/trip';

export const trip: typeof english = {
  directionsTo: 'Cómo llegar a %{carParkName}',
  unlock: {
    action: 'Desbloquear y pagar %{price}/min',
    pending: 'Desbloqueando…',
    meterNote: 'Pagas desde que se desbloquea la moto.',
    cancel: 'Cancelar gratis',
    otherVehicle: 'Llévate esta otra',
    changeVehicle: 'Cambiar a la %{plate}',
    unlocking: {
      title: 'Desbloqueando',
      accent: 'tu moto',
      message: 'Quédate junto a la %{plate}. Bajo tierra puede tardar unos segundos.',
    },
    locked: {
      title: 'La moto',
      accent: 'sigue bloqueada',
      message: 'La %{plate} no se ha desbloqueado y no te hemos cobrado nada. Vuelve a intentarlo.',
    },
    unanswered: {
      title: 'La moto',
      accent: 'no ha respondido',
      message:
        'Si la %{plate} se desbloquea en un momento, el viaje empezará solo. Hasta entonces no pagas nada.',
    },
    exhausted: {
      title: 'Esta moto',
      accent: 'no se desbloquea',
      message: 'Lo sentimos, no podemos abrir la %{plate}. No te hemos cobrado nada y cancelar es gratis.',
    },
  },
  guide: {
    skip: 'Saltar, ya conozco esta moto',
    done: '¡En marcha!',
    unplug: {
      title: 'Desenchufa',
      accent: 'la moto',
      description: 'Ya está desbloqueada y tu viaje ha empezado. El cable se queda en el aparcamiento.',
      first: 'Sujeta el conector, no el cable',
      second: 'Sácalo de la moto',
      third: 'Cuélgalo en el cargador',
    },
    helmet: {
      title: 'Coge',
      accent: 'tu casco',
      description: 'Hay un casco bajo el asiento, junto a la llave del baúl.',
      first: 'Levanta el asiento',
      second: 'Saca el casco',
      third: 'Póntelo y abróchalo',
    },
    openTopCase: {
      title: 'Abre',
      accent: 'el baúl',
      description: 'Dentro está el segundo casco. Encontrarás la llave bajo el asiento.',
      first: 'Gira la llave 45° a la derecha',
      second: 'Empuja la llave hacia dentro',
      third: 'Tira de la palanca',
    },
    power: {
      title: 'Pulsa POWER',
      accent: 'dos veces',
      description: 'El mismo botón libera el manillar y enciende la moto.',
      first: 'Pulsa una vez para liberar el manillar',
      second: 'Pulsa otra vez para encenderla',
      third: 'Espera a que se ilumine la pantalla',
    },
    start: {
      title: 'Frena y',
      accent: 'pulsa START',
      description: 'El motor es silencioso: la moto está lista aunque no oigas nada.',
      first: 'Aprieta los dos frenos',
      second: 'Pulsa START',
      third: 'Acelera con suavidad',
    },
    closeTopCase: {
      title: 'Cierra',
      accent: 'el baúl',
      description: 'Guarda dentro el segundo casco y saca tus cosas.',
      first: 'Baja la tapa y presiónala',
      second: 'Empuja la palanca hasta oír un clic',
      third: 'Gira la llave 45° a la izquierda',
    },
    returnKey: {
      title: 'Guarda',
      accent: 'la llave',
      description: 'Se queda bajo el asiento, para que la siguiente persona pueda abrir el baúl.',
      first: 'Saca la llave del baúl',
      second: 'Guárdala bajo el asiento con tu casco',
      third: 'Cierra bien el asiento',
    },
  },
  active: {
    status: 'Viaje en curso',
    time: 'Tiempo',
    costSoFar: 'Coste hasta ahora',
    finalCost: 'Coste final',
    battery: '%{batteryPct}% · %{rangeKm} km',
    guide: 'Guía',
    returnCarParks: 'Dónde devolverla',
    end: 'Terminar viaje',
  },
  alerts: {
    outsideZone: {
      title: 'Has salido de la zona de uso.',
      message: 'La moto sigue funcionando. Vuelve cuando sea seguro.',
    },
    lowBattery: {
      title: 'Batería baja.',
      message: 'Autonomía: %{rangeKm} km. Ve al aparcamiento más cercano.',
    },
    offline: 'Tu viaje sigue, pero los datos pueden no estar al día.',
    closingSoon: {
      title: '%{carParkName} cierra a las %{time}.',
      message: 'Elige otro aparcamiento si no llegas a tiempo.',
    },
    neverUnplugged: {
      title: 'Sigue enchufada.',
      message: 'Terminar ahora es gratis. Si la desenchufas, el tiempo cuenta desde el desbloqueo.',
    },
    pluggedIn: {
      title: 'Enchufada.',
      message: 'El contador se ha parado.',
    },
  },
  help: {
    title: 'Ayuda',
    accent: 'en ruta',
    callEmergency: 'Emergencias: llamar al 112',
    callSupport: 'Llámanos',
    sendMessage: 'Escríbenos',
    aboutTrip: 'Sobre tu viaje con la %{plate}',
    insurance: 'Tu seguro',
    accident: {
      title: 'Si tienes un accidente',
      getSafe: 'Ponte a salvo. Llama al 112 si hay alguien herido',
      takePhotos: 'Haz fotos del lugar y las matrículas',
      exchangeDetails: 'Intercambia los datos de contacto y del seguro',
      tellSupport: 'Avísanos antes de seguir',
    },
  },
  end: {
    title: 'Devuelve',
    accent: 'la moto',
    steps: {
      ticketMachine: {
        title: 'Acércate a la máquina de tiques',
        hint: 'Detente al lado. No necesitas tique.',
      },
      barrier: {
        title: 'Espera ante la barrera',
        hint: 'Se abre sola.',
      },
      bay: {
        title: 'Aparca en una plaza Garbí',
        hint: 'Pon el caballete y apaga la moto.',
      },
      plugIn: {
        title: 'Enchúfala al cargador',
        hint: 'Usa el más cercano. El contador se parará.',
      },
      topCase: {
        title: 'Cierra el baúl, llave bajo el asiento',
        hint: 'Ver cómo se hace',
      },
    },
    finish: {
      idle: 'Finalizar',
      checking: 'Comprobando la moto…',
      locking: 'Bloqueando…',
    },
    lockingNote: 'El coste ya es definitivo. Estamos bloqueando la moto; puede tardar hasta un minuto.',
    notCharging: 'Enchufa la moto para finalizar.',
    offline:
      'Enchúfala para parar el contador. Finaliza desde la calle o lo haremos por ti a los %{minutes} minutos.',
    offlinePluggedIn:
      'El contador se ha parado. Finaliza desde la calle o lo haremos por ti en unos %{minutes} minutos.',
    outsideCarPark: {
      title: 'Finaliza en un aparcamiento Garbí.',
      nearest: 'El más cercano es %{carParkName}, a %{distance}.',
      allClosed: 'Ahora están todos cerrados: contacta con nosotros.',
    },
    unreachable: {
      title: 'No podemos conectar con la moto.',
      message: 'Enchúfala y vuelve a intentarlo. Solo pagas hasta que la enchufas.',
    },
    moving: {
      title: 'La moto se está moviendo.',
      message: 'Déjala quieta sobre el caballete y vuelve a intentarlo.',
    },
  },
  cannotFinish: {
    action: 'No puedo finalizar',
    title: '¿Qué te lo impide?',
    message: 'Intentaste finalizar a las %{time}. Avísanos para que podamos cerrar tu viaje a esa hora.',
    problems: {
      charger: 'No hay cargador libre o no funciona',
      access: 'No puedo entrar al aparcamiento',
      other: 'Otro motivo',
    },
    send: 'Enviar aviso',
    dismiss: 'Ahora no',
    offline: 'No tienes conexión. Hemos guardado la hora: envíalo cuando tengas cobertura.',
    body: 'No puedo finalizar mi viaje con la %{plate}. Lo intenté por primera vez a las %{time} del %{date}. Motivo: %{problem}.',
    sentTitle: 'Hemos recibido tu aviso',
    sentMessage:
      'Sabemos que intentaste finalizar a las %{time}. Quédate con la moto si puedes; te responderemos por correo y en Ayuda.',
  },
};
