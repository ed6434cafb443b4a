import type { common as english } from '../en/common';

export const common: typeof english = {
  back: 'Enrere',
  close: 'Tanca',
  next: 'Següent',
  done: 'Fet',
  retry: 'Torna-ho a provar',
  help: 'Ajuda',
  loading: 'Carregant',
  openSettings: 'Obre la Configuració',
  contactSupport: 'Contacta amb nosaltres',
  backToMap: 'Torna al mapa',
  stepProgress: '%{stepNumber} de %{stepCount}',
  minutes: '%{minutes} min',
  tabs: { map: 'Mapa', history: 'Historial', profile: 'Perfil' },
  insurance: { third_party: 'A tercers', full: 'A tot risc' },
  offline: {
    notice: 'No tens connexió.',
    title: 'No tens connexió',
    message: 'Es carregarà tan bon punt et tornis a connectar.',
  },
  errors: {
    loadFailed: 'No ho hem pogut carregar',
    network: 'No podem connectar amb Garbí. Revisa la connexió i torna-ho a provar.',
    rateLimited: 'Massa intents. Espera uns minuts i torna-ho a provar.',
    unexpected: 'Alguna cosa ha fallat per part nostra. Torna-ho a provar.',
  },
  notFound: {
    title: 'Aquest carrer',
    accent: 'no té sortida',
    message: 'Pot ser que l’enllaç sigui antic o incomplet.',
    action: 'Ves a l’inici',
  },
  crash: {
    title: 'Alguna cosa',
    accent: 'ha fallat',
    message: 'Si tens una reserva o un viatge, continua en curs. Torna-ho a provar per continuar.',
  },
};
