import type { support as english } from '../en/support';

export const support: typeof english = {
  title: '¿Cómo podemos',
  accent: 'ayudarte?',
  write: 'Escríbenos',
  writeHint: 'Respondemos aquí y por correo',
  unreadReplies: { one: '1 respuesta', other: '%{count} respuestas' },
  commonQuestions: 'Preguntas frecuentes',
  questions: {
    price: {
      question: '¿Qué pago exactamente?',
      answer:
        'Solo los minutos desde que desbloqueas la moto hasta que la vuelves a enchufar, redondeados al alza. Ves el precio por minuto antes de reservar. La electricidad, el mantenimiento y el seguro a terceros están incluidos.',
    },
    reservation: {
      question: '¿Cuánto dura una reserva?',
      answer:
        'Te guardamos la moto %{reservationMinutes} minutos. Reservar es gratis, y cancelar o dejar que caduque, también.',
    },
    zone: {
      question: '¿Por dónde puedo circular?',
      answer:
        'Por Barcelona, Sabadell y Sant Cugat, y hasta el aeropuerto. Si sales de la zona te avisamos, pero nunca paramos la moto.',
    },
    finish: {
      question: '¿Cómo termino un viaje?',
      answer:
        'Entra en cualquier aparcamiento de Garbí, aparca en una plaza Garbí, enchufa la moto y pulsa Finalizar. No tiene que ser el aparcamiento del que saliste.',
    },
    signal: {
      question: '¿Y si no tengo cobertura o batería?',
      answer:
        'El contador se para en cuanto enchufas la moto en un aparcamiento de Garbí. Pulsa Finalizar al salir a la calle, o finalizaremos el viaje por ti a los %{automaticFinishMinutes} minutos.',
    },
    helmets: {
      question: '¿Dónde están los cascos?',
      answer:
        'Uno está bajo el asiento. El segundo está en el baúl, cuya llave también está bajo el asiento.',
    },
    accident: {
      question: '¿Qué hago si tengo un accidente?',
      answer:
        'Ponte a salvo y llama al 112 si hay heridos. Después abre Ayuda en tu viaje para ver los pasos y los datos del seguro, incluso sin conexión.',
    },
    charge: {
      question: '¿Y si un cargo no me cuadra?',
      answer:
        'Abre el viaje en Historial, informa de un problema y reclama el cargo. Lo comprobaremos y te responderemos por correo.',
    },
  },
  form: {
    question: {
      title: 'Escribe a',
      accent: 'nuestro equipo',
      message: 'Te responderemos en la app y por correo.',
      placeholder: 'Cuéntanos qué ha pasado o qué necesitas.',
      submit: 'Enviar mensaje',
      sent: 'Mensaje enviado. Te responderemos pronto.',
    },
    dispute: {
      title: 'Reclama',
      accent: 'el cargo',
      message:
        'Cuéntanos qué ha pasado. Si el cobro aún no se ha enviado a tu banco, lo retendremos hasta resolverlo.',
      placeholder: 'Por ejemplo: llegué a las 10:05, pero el cargador no funcionaba.',
      submit: 'Enviar reclamación',
      sent: 'Reclamación enviada.',
    },
    label: 'Tu mensaje',
    emptyError: 'Escribe primero un mensaje.',
    characterCount: '%{characterCount} de %{maxLength} caracteres',
    alreadyDisputed: 'Este cargo ya se ha reclamado. Escríbenos si quieres añadir algo.',
  },
  messages: {
    action: 'Tus mensajes',
    title: 'Tus',
    accent: 'mensajes',
    statuses: { waiting: 'En espera', unread: 'Respuesta nueva', answered: 'Respondido' },
    replyAuthor: 'Soporte de Garbí',
    viewTrip: 'Ver el viaje',
    emptyTitle: 'Aún no hay mensajes',
    emptyMessage: 'Aquí verás lo que nos escribas, junto con nuestras respuestas.',
  },
};
