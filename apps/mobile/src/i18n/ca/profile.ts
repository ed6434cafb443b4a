import type { profile as english } from '../en/profile';

export const profile: typeof english = {
  unnamedRider: 'Hola!',
  detailsUnavailable: 'Ara no podem carregar les teves dades.',
  personalDetails: 'Dades personals',
  licence: 'Carnet de conduir',
  licenceSummary: '%{category} · caduca %{expiry}',
  paymentMethod: 'Mètode de pagament',
  language: 'Idioma',
  help: 'Ajuda i contacte',
  terms: 'Condicions i privadesa',
  termsOfUse: 'Condicions',
  privacyNotice: 'Privadesa',
  termsVersion: 'Versió %{version}',
  exportData: 'Exporta les meves dades',
  details: {
    title: 'Dades',
    accent: 'personals',
    savePhone: 'Desa el telèfon',
    phoneSaved: 'Telèfon desat.',
    reviewNote:
      'El nom i la data de naixement han de coincidir amb el carnet, així que en revisem qualsevol canvi.',
    change: 'Canvia el nom, la data o el carnet',
    incomplete: 'Afegeix les teves dades i el carnet per començar a viatjar.',
  },
  signOut: {
    action: 'Tanca la sessió',
    title: 'Vols tancar la sessió?',
    message: 'Per tornar, només has de demanar un enllaç nou amb el teu correu.',
    reservationWarning:
      'Tancar la sessió no cancel·la la reserva. Hauràs de tornar a entrar per començar el viatge.',
    tripWarning:
      'El viatge continua en curs, i el comptador també. Hauràs de tornar a entrar per finalitzar-lo.',
    confirm: 'Sí, tanca-la',
    cancel: 'Mantén la sessió',
  },
  deletion: {
    action: 'Elimina el compte',
    title: 'Elimina',
    accent: 'el teu compte',
    message: 'Et podràs tornar a registrar més endavant amb el mateix correu.',
    erased: {
      title: 'Què esborrem',
      subtitle: 'El perfil, les fotos del carnet i els missatges. Si tens una reserva, es cancel·la.',
    },
    retained: {
      title: 'Què conservem per llei',
      subtitle:
        'Viatges i pagaments. Si has viatjat, també el nom, el número de carnet i l’ordre SEPA, fins a 3 anys després de l’últim viatge.',
    },
    confirmTitle: 'Vols eliminar el compte per sempre?',
    confirmMessage: 'No es pot desfer. Es tancarà la teva sessió a tots els mòbils.',
    confirm: 'Sí, elimina’l',
    cancel: 'Conserva el compte',
    blockers: {
      trip: { message: 'Finalitza el viatge abans d’eliminar el compte.', action: 'Ves al viatge' },
      failedPayment: {
        message: 'Tens un viatge sense pagar. Podràs eliminar el compte quan estigui pagat.',
        action: 'Domicilia els pagaments',
      },
      pendingPayment: {
        message: 'Hi ha un pagament en curs. Podràs eliminar el compte quan el banc el confirmi.',
        action: 'Mostra els viatges',
      },
    },
  },
};
