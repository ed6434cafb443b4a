import { SIGN_IN_LINK_MINUTES, type Language } from '@garbi/shared';

export type LinkStatus = 'valid' | 'link_expired' | 'link_used' | 'link_invalid';

interface LinkPageTexts extends Record<LinkStatus, { title: string; message: string }> {
  openApp: string;
  note: string;
}

export const LINK_PAGE_TEXTS: Record<Language, LinkPageTexts> = {
  en: {
    valid: { title: 'You’re almost in', message: 'Open the app to finish signing in.' },
    link_expired: {
      title: 'This link has expired',
      message: `A link lasts ${SIGN_IN_LINK_MINUTES} minutes. Open the app to ask for a new one.`,
    },
    link_used: {
      title: 'This link has already been used',
      message: 'A link works only once. Open the app, and ask for a new one if you’re not signed in.',
    },
    link_invalid: {
      title: 'This link isn’t valid',
      message: 'It may be old or incomplete. Open the app to ask for a new one.',
    },
    openApp: 'Open Garbí',
    note: 'Nothing happens? Open the email on the phone where Garbí is installed.',
  },
  es: {
    valid: { title: 'Ya casi estás dentro', message: 'Abre la app para terminar de iniciar sesión.' },
    link_expired: {
      title: 'Este enlace ha caducado',
      message: `Un enlace dura ${SIGN_IN_LINK_MINUTES} minutos. Abre la app para pedir uno nuevo.`,
    },
    link_used: {
      title: 'Este enlace ya se ha usado',
      message: 'Un enlace sirve una sola vez. Abre la app y pide uno nuevo si no has iniciado sesión.',
    },
    link_invalid: {
      title: 'Este enlace no es válido',
      message: 'Puede que sea antiguo o esté incompleto. Abre la app para pedir uno nuevo.',
    },
    openApp: 'Abrir Garbí',
    note: '¿No se abre? Abre el correo en el móvil donde tienes instalado Garbí.',
  },
  ca: {
    valid: { title: 'Ja gairebé hi ets', message: 'Obre l’app per acabar d’iniciar la sessió.' },
    link_expired: {
      title: 'Aquest enllaç ha caducat',
      message: `Un enllaç dura ${SIGN_IN_LINK_MINUTES} minuts. Obre l’app per demanar-ne un de nou.`,
    },
    link_used: {
      title: 'Aquest enllaç ja s’ha fet servir',
      message: 'Un enllaç només serveix un cop. Obre l’app i demana’n un de nou si no has iniciat la sessió.',
    },
    link_invalid: {
      title: 'Aquest enllaç no és vàlid',
      message: 'Potser és antic o està incomplet. Obre l’app per demanar-ne un de nou.',
    },
    openApp: 'Obre Garbí',
    note: 'No s’obre? Obre el correu al mòbil on tens instal·lat Garbí.',
  },
};
