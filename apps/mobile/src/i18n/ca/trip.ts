import type { trip as english } from '../en/trip';

export const trip: typeof english = {
  directionsTo: 'Ves a %{carParkName}',
  unlock: {
    action: 'Desbloqueja i paga %{price}/min',
    pending: 'Desbloquejant…',
    meterNote: 'Pagues des del desbloqueig.',
    cancel: 'Cancel·la sense cost',
    otherVehicle: 'Agafa aquesta altra',
    changeVehicle: 'Canvia a la %{plate}',
    unlocking: {
      title: 'Desbloquejant',
      accent: 'la teva moto',
      message: 'Queda’t al costat de la %{plate}. Sota terra pot trigar uns segons.',
    },
    locked: {
      title: 'La moto',
      accent: 'segueix bloquejada',
      message: 'La %{plate} no s’ha desbloquejat i no t’hem cobrat res. Torna-ho a provar.',
    },
    unanswered: {
      title: 'La moto',
      accent: 'no ha respost',
      message:
        'Si la %{plate} es desbloqueja d’aquí a un moment, el viatge començarà sol. Fins llavors no pagues res.',
    },
    exhausted: {
      title: 'Aquesta moto',
      accent: 'no es desbloqueja',
      message: 'Ho sentim, no podem obrir la %{plate}. No t’hem cobrat res i cancel·lar és gratuït.',
    },
  },
  guide: {
    skip: 'Ja conec aquesta moto',
    done: 'Som-hi!',
    unplug: {
      title: 'Desendolla',
      accent: 'la moto',
      description: 'Ja està desbloquejada i el viatge ha començat. El cable es queda a l’aparcament.',
      first: 'Agafa el connector, no el cable',
      second: 'Treu-lo de la moto',
      third: 'Penja’l al carregador',
    },
    helmet: {
      title: 'Agafa',
      accent: 'el casc',
      description: 'Hi ha un casc sota el seient, al costat de la clau del bagul.',
      first: 'Aixeca el seient',
      second: 'Treu el casc',
      third: 'Posa-te’l i corda-te’l',
    },
    openTopCase: {
      title: 'Obre',
      accent: 'el bagul',
      description: 'A dins hi ha el segon casc. Trobaràs la clau sota el seient.',
      first: 'Gira la clau 45° a la dreta',
      second: 'Empeny la clau cap endins',
      third: 'Estira la palanca',
    },
    power: {
      title: 'Prem POWER',
      accent: 'dues vegades',
      description: 'El mateix botó allibera el manillar i encén la moto.',
      first: 'Prem un cop per alliberar el manillar',
      second: 'Torna a prémer per encendre-la',
      third: 'Espera que s’il·lumini la pantalla',
    },
    start: {
      title: 'Frena i',
      accent: 'prem START',
      description: 'El motor és silenciós: la moto està a punt encara que no sentis res.',
      first: 'Mantén premuts els dos frens',
      second: 'Prem START',
      third: 'Accelera amb suavitat',
    },
    closeTopCase: {
      title: 'Tanca',
      accent: 'el bagul',
      description: 'Desa-hi el segon casc i treu-ne les teves coses.',
      first: 'Abaixa la tapa i prem-la',
      second: 'Empeny la palanca fins a sentir un clic',
      third: 'Gira la clau 45° a l’esquerra',
    },
    returnKey: {
      title: 'Desa',
      accent: 'la clau',
      description: 'Es queda sota el seient, perquè la persona següent pugui obrir el bagul.',
      first: 'Treu la clau del bagul',
      second: 'Desa-la sota el seient amb el casc',
      third: 'Tanca bé el seient',
    },
  },
  active: {
    status: 'Viatge en curs',
    time: 'Temps',
    costSoFar: 'Cost fins ara',
    finalCost: 'Cost final',
    battery: '%{batteryPct}% · %{rangeKm} km',
    guide: 'Guia',
    returnCarParks: 'On tornar-la',
    end: 'Acaba el viatge',
  },
  alerts: {
    outsideZone: {
      title: 'Has sortit de la zona d’ús.',
      message: 'La moto no s’aturarà. Torna-hi quan puguis.',
    },
    lowBattery: {
      title: 'Bateria baixa.',
      message: 'Autonomia: %{rangeKm} km. Ves a l’aparcament més proper.',
    },
    offline: 'Les dades poden no estar al dia.',
    closingSoon: {
      title: '%{carParkName} tanca a les %{time}.',
      message: 'Tria un altre aparcament si no hi arribes a temps.',
    },
    neverUnplugged: {
      title: 'Encara està endollada.',
      message: 'Acabar ara és gratuït. Si la desendolles, el temps compta des del desbloqueig.',
    },
    pluggedIn: {
      title: 'Endollada.',
      message: 'El comptador s’ha aturat.',
    },
  },
  help: {
    title: 'Ajuda',
    accent: 'en ruta',
    callEmergency: 'Truca al 112',
    callSupport: 'Truca’ns',
    sendMessage: 'Escriu-nos',
    aboutTrip: 'Sobre el viatge amb la %{plate}',
    insurance: 'La teva assegurança',
    accident: {
      title: 'Si tens un accident',
      getSafe: 'Posa’t en un lloc segur. Truca al 112 si hi ha ferits',
      takePhotos: 'Fes fotos del lloc i de les matrícules',
      exchangeDetails: 'Intercanvia les dades de contacte i de l’assegurança',
      tellSupport: 'Avisa’ns abans de continuar',
    },
  },
  end: {
    title: 'Torna',
    accent: 'la moto',
    steps: {
      ticketMachine: {
        title: 'Acosta’t a la màquina de tiquets',
        hint: 'Atura’t al costat. No et cal tiquet.',
      },
      barrier: {
        title: 'Espera’t a la barrera',
        hint: 'S’obre sola.',
      },
      bay: {
        title: 'Aparca en una plaça Garbí',
        hint: 'Posa el cavallet i apaga la moto.',
      },
      plugIn: {
        title: 'Endolla la moto',
        hint: 'Al carregador més proper. El comptador s’aturarà.',
      },
      topCase: {
        title: 'Tanca el bagul, clau sota el seient',
        hint: 'Mostra’m com es fa',
      },
    },
    finish: {
      idle: 'Finalitza',
      checking: 'Comprovant la moto…',
      locking: 'Bloquejant…',
    },
    lockingNote: 'El cost ja és definitiu. Bloquejar la moto pot trigar fins a un minut.',
    notCharging: 'Endolla la moto per finalitzar.',
    offline: 'Endolla-la i finalitza des del carrer, o ho farem per tu al cap de %{minutes} minuts.',
    offlinePluggedIn:
      'El comptador s’ha aturat. Finalitza des del carrer, o ho farem per tu en uns %{minutes} minuts.',
    outsideCarPark: {
      title: 'Cal ser en un aparcament Garbí.',
      nearest: 'Tens %{carParkName} a %{distance}.',
      allClosed: 'Ara són tots tancats: contacta amb nosaltres.',
    },
    unreachable: {
      title: 'La moto no respon.',
      message: 'Endolla-la i torna-ho a provar. Només pagues fins que l’endolles.',
    },
    moving: {
      title: 'La moto s’està movent.',
      message: 'Deixa-la quieta al cavallet i torna-ho a provar.',
    },
  },
  cannotFinish: {
    action: 'No puc finalitzar',
    title: 'Què t’ho impedeix?',
    message:
      'Has provat de finalitzar a les %{time}. Avisa’ns perquè puguem tancar el viatge a aquella hora.',
    problems: {
      charger: 'No hi ha carregador lliure o no funciona',
      access: 'No puc entrar a l’aparcament',
      other: 'Un altre motiu',
    },
    send: 'Envia l’avís',
    dismiss: 'Ara no',
    offline: 'No tens connexió. Hem desat l’hora: envia l’avís quan tinguis cobertura.',
    body: 'No puc finalitzar el viatge amb la %{plate}. Ho he provat per primer cop a les %{time} del %{date}. Motiu: %{problem}.',
    sentTitle: 'Hem rebut el teu avís',
    sentMessage:
      'Sabem que has provat de finalitzar a les %{time}. Queda’t amb la moto si pots; et respondrem per correu i a Ajuda.',
  },
};
