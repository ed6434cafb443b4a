import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  welcome: {
    title: 'La teva moto elèctrica,',
    accent: 'carregada i a punt.',
    topSpeed: '120 km/h',
    helmets: '2 cascos',
    insured: 'Assegurada',
    email: 'Correu electrònic',
    emailPlaceholder: 'nom@exemple.com',
    emailError: 'Escriu una adreça com ara nom@exemple.com.',
    sendLink: 'Rep l’enllaç d’accés',
    requirements: 'A partir de %{minimumAge} anys, amb carnet de conduir i compte bancari SEPA.',
    sessionEnded: 'La sessió s’ha acabat. Torna a entrar per continuar.',
    accountDeleted: 'Hem eliminat el teu compte. Gràcies per provar Garbí.',
  },
  linkSent: {
    title: 'Mira',
    accent: 'el teu correu',
    message: 'Obre l’enllaç en aquest mòbil per entrar. Serveix un sol cop i dura %{minutes} minuts.',
    recipient: 'Enllaç enviat a',
    spamHint: 'No el veus? Mira la carpeta de correu brossa.',
    resend: 'Torna’l a enviar',
    resendTimer: 'Disponible d’aquí a %{seconds} s.',
    resent: 'T’hem enviat un enllaç nou.',
    changeAddress: 'Canvia d’adreça',
  },
  errors: {
    rateLimited: {
      one: 'Has demanat massa enllaços. Fes servir l’últim o espera 1 minut.',
      other: 'Has demanat massa enllaços. Fes servir l’últim o espera %{count} minuts.',
    },
    emailUnavailable: 'Ara no podem enviar correus. Torna-ho a provar d’aquí a un moment.',
  },
  link: {
    verifying: { title: 'Iniciant', accent: 'la sessió…', message: 'Només serà un moment.' },
    unreachable: {
      title: 'No podem',
      accent: 'connectar amb Garbí',
      message: 'Revisa la connexió i torna-ho a provar. L’enllaç continua servint fins que caduqui.',
    },
    expired: {
      title: 'Aquest enllaç',
      accent: 'ha caducat',
      message: 'Per protegir el teu compte, un enllaç només dura %{minutes} minuts.',
    },
    used: {
      title: 'Aquest enllaç',
      accent: 'ja s’ha fet servir',
      message: 'Per protegir el teu compte, cada enllaç serveix un sol cop.',
    },
    invalid: {
      title: 'Aquest enllaç',
      accent: 'no funciona',
      message: 'Pot ser que estigui incomplet. Obre’l directament des del correu o demana’n un de nou.',
    },
    requestNewLink: 'Demana un enllaç nou',
    staySignedIn: 'Continua amb la sessió actual',
    accountSwitched: 'Has entrat com a %{email}.',
  },
};
