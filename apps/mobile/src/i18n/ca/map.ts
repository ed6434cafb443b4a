import type { map as english } from '../en/map';

export const map: typeof english = {
  showList: 'Mostra la llista',
  showMap: 'Mostra el mapa',
  locate: 'Mostra on soc',
  loading: 'Carregant aparcaments',
  riderPosition: 'La teva posició',
  cluster: 'Amplia per veure %{carParkCount} aparcaments',
  list: {
    title: 'Aparcaments',
    emptyTitle: 'Encara no hi ha aparcaments',
    emptyMessage: 'Estem preparant els primers. Torna aviat.',
  },
  notices: {
    unreachable: 'No podem connectar amb Garbí.',
    outOfDate: 'Aquestes dades (%{time}) poden estar desactualitzades.',
    tilesFailed: 'El plànol no s’ha carregat.',
    tilesFailedMessage: 'Pots triar un aparcament i reservar igualment.',
  },
  location: {
    allow: 'Permet la ubicació',
    notNow: 'Ara no',
    titles: {
      undetermined: 'Comparteix la teva ubicació',
      denied: 'Garbí no pot veure la teva ubicació',
      blocked: 'Garbí no té permís d’ubicació',
      approximate: 'Garbí necessita la teva ubicació exacta',
      services_off: 'La ubicació del mòbil està desactivada',
    },
    purposes: {
      findCarParks: 'La fem servir per mostrar-te les motos més properes i quant trigues a peu.',
      startTrip: 'La fem servir per comprovar que ets a l’aparcament.',
    },
    instructions: {
      blocked: 'Permet-la a la Configuració.',
      approximate: 'Activa-la a la Configuració.',
      services_off: 'Activa-la a la Configuració.',
    },
  },
  banner: {
    reservation: 'La %{plate} t’espera',
    expired: { title: 'La reserva ha caducat', subtitle: 'Torna a reservar a %{carParkName}' },
    unlocking: 'Desbloqueja la %{plate}',
    ending: 'Finalitzant el viatge',
    none: { title: 'Acaba el registre', subtitle: 'Afegeix el carnet per començar' },
    pending_review: { title: 'Estem revisant el teu carnet', subtitle: 'T’avisarem per correu' },
    rejected: { title: 'No hem pogut aprovar el carnet', subtitle: 'Mira per què i torna’l a enviar' },
    mandate: {
      none: { title: 'Només falta un pas', subtitle: 'Configura el pagament per reservar' },
      pending: { title: 'El pagament és gairebé a punt', subtitle: 'Consulta la domiciliació' },
      failed: { title: 'La domiciliació ha fallat', subtitle: 'Torna-la a configurar per continuar' },
    },
  },
};
