import type { profile as english } from '../en/profile';

export const profile: typeof english = {
  unnamedRider: '¡Hola!',
  detailsUnavailable: 'Ahora no podemos cargar tus datos.',
  personalDetails: 'Datos personales',
  licence: 'Carné de conducir',
  licenceSummary: '%{category} · caduca %{expiry}',
  paymentMethod: 'Método de pago',
  language: 'Idioma',
  help: 'Ayuda y contacto',
  terms: 'Condiciones y privacidad',
  termsOfUse: 'Condiciones',
  privacyNotice: 'Privacidad',
  termsVersion: 'Versión %{version}',
  exportData: 'Exportar mis datos',
  details: {
    title: 'Datos',
    accent: 'personales',
    savePhone: 'Guardar teléfono',
    phoneSaved: 'Teléfono guardado.',
    reviewNote:
      'Tu nombre y tu fecha de nacimiento deben coincidir con el carné, así que revisamos cualquier cambio.',
    change: 'Cambiar nombre, fecha o carné',
    incomplete: 'Añade tus datos y tu carné para empezar a viajar.',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar la sesión?',
    message: 'Para volver, solo tienes que pedir un enlace nuevo con tu correo.',
    reservationWarning:
      'Cerrar la sesión no cancela tu reserva. Tendrás que volver a entrar para empezar el viaje.',
    tripWarning:
      'Tu viaje sigue en curso, y el contador también. Tendrás que volver a entrar para finalizarlo.',
    confirm: 'Sí, cerrarla',
    cancel: 'Mantener la sesión',
  },
  deletion: {
    action: 'Eliminar cuenta',
    title: 'Elimina',
    accent: 'tu cuenta',
    message: 'Podrás volver a registrarte más adelante con el mismo correo.',
    erased: {
      title: 'Qué borramos',
      subtitle: 'Tu perfil, las fotos del carné y tus mensajes. Si tienes una reserva, se cancela.',
    },
    retained: {
      title: 'Qué conservamos por ley',
      subtitle:
        'Viajes y pagos. Si has viajado, también tu nombre, el número de carné y la orden SEPA, hasta 3 años después del último viaje.',
    },
    confirmTitle: '¿Eliminar tu cuenta para siempre?',
    confirmMessage: 'No se puede deshacer. Se cerrará tu sesión en todos los móviles.',
    confirm: 'Sí, eliminarla',
    cancel: 'Conservar mi cuenta',
    blockers: {
      trip: { message: 'Finaliza tu viaje antes de eliminar la cuenta.', action: 'Ir a mi viaje' },
      failedPayment: {
        message: 'Tienes un viaje sin pagar. Podrás eliminar la cuenta cuando esté pagado.',
        action: 'Domiciliar los pagos',
      },
      pendingPayment: {
        message: 'Hay un pago en curso. Podrás eliminar la cuenta cuando tu banco lo confirme.',
        action: 'Ver mis viajes',
      },
    },
  },
};
