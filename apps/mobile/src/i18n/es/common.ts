import type { common as english } from '../en/common';

export const common: typeof english = {
  back: 'Atrás',
  close: 'Cerrar',
  next: 'Siguiente',
  done: 'Hecho',
  retry: 'Reintentar',
  help: 'Ayuda',
  loading: 'Cargando',
  openSettings: 'Abrir Ajustes',
  contactSupport: 'Contactar con nosotros',
  backToMap: 'Volver al mapa',
  stepProgress: '%{stepNumber} de %{stepCount}',
  minutes: '%{minutes} min',
  tabs: { map: 'Mapa', history: 'Historial', profile: 'Perfil' },
  insurance: { third_party: 'A terceros', full: 'A todo riesgo' },
  offline: {
    notice: 'No tienes conexión.',
    title: 'No tienes conexión',
    message: 'Se cargará en cuanto vuelvas a conectarte.',
  },
  errors: {
    loadFailed: 'No hemos podido cargarlo',
    network: 'No podemos conectar con Garbí. Revisa tu conexión y vuelve a intentarlo.',
    rateLimited: 'Demasiados intentos. Espera unos minutos y vuelve a intentarlo.',
    unexpected: 'Algo ha fallado por nuestra parte. Vuelve a intentarlo.',
  },
  notFound: {
    title: 'Esta calle',
    accent: 'no tiene salida',
    message: 'Puede que el enlace sea antiguo o esté incompleto.',
    action: 'Ir al inicio',
  },
  crash: {
    title: 'Algo',
    accent: 'ha fallado',
    message: 'Si tienes una reserva o un viaje, sigue en curso. Vuelve a intentarlo para continuar.',
  },
};
