import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  welcome: {
    title: 'Tu moto eléctrica,',
    accent: 'cargada y a punto.',
    topSpeed: '120 km/h',
    helmets: '2 cascos',
    insured: 'Con seguro',
    email: 'Correo electrónico',
    emailPlaceholder: 'nombre@ejemplo.com',
    emailError: 'Escribe una dirección como nombre@ejemplo.com.',
    sendLink: 'Recibir enlace de acceso',
    requirements: 'A partir de %{minimumAge} años, con carné de conducir y cuenta bancaria SEPA.',
    sessionEnded: 'Tu sesión ha terminado. Vuelve a entrar para continuar.',
    accountDeleted: 'Hemos eliminado tu cuenta. Gracias por probar Garbí.',
  },
  linkSent: {
    title: 'Revisa',
    accent: 'tu correo',
    message: 'Abre el enlace en este móvil para entrar. Sirve una sola vez y dura %{minutes} minutos.',
    recipient: 'Enlace enviado a',
    spamHint: '¿No lo ves? Mira en la carpeta de spam.',
    resend: 'Enviar de nuevo',
    resendTimer: 'Podrás pedir otro en %{seconds} s.',
    resent: 'Te hemos enviado un enlace nuevo.',
    changeAddress: 'Usar otra dirección',
  },
  errors: {
    rateLimited: {
      one: 'Has pedido demasiados enlaces. Usa el último o vuelve a intentarlo en 1 minuto.',
      other: 'Has pedido demasiados enlaces. Usa el último o vuelve a intentarlo en %{count} minutos.',
    },
    emailUnavailable: 'Ahora no podemos enviar correos. Vuelve a intentarlo en un momento.',
  },
  link: {
    verifying: { title: 'Iniciando', accent: 'tu sesión…', message: 'Solo será un momento.' },
    unreachable: {
      title: 'No podemos',
      accent: 'conectar con Garbí',
      message: 'Revisa tu conexión y vuelve a intentarlo. El enlace sigue sirviendo hasta que caduque.',
    },
    expired: {
      title: 'Este enlace',
      accent: 'ha caducado',
      message: 'Para proteger tu cuenta, un enlace solo dura %{minutes} minutos.',
    },
    used: {
      title: 'Este enlace',
      accent: 'ya se ha usado',
      message: 'Para proteger tu cuenta, cada enlace sirve una sola vez.',
    },
    invalid: {
      title: 'Este enlace',
      accent: 'no funciona',
      message: 'Puede que esté incompleto. Ábrelo directamente desde el correo o pide uno nuevo.',
    },
    requestNewLink: 'Pedir un enlace nuevo',
    staySignedIn: 'Seguir con mi sesión actual',
    accountSwitched: 'Has entrado como %{email}.',
  },
};
