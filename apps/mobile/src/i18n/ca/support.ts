import type { support as english } from '../en/support';

export const support: typeof english = {
  title: 'Com et podem',
  accent: 'ajudar?',
  write: 'Escriu-nos',
  writeHint: 'Responem aquí i per correu',
  unreadReplies: { one: '1 resposta', other: '%{count} respostes' },
  commonQuestions: 'Preguntes freqüents',
  questions: {
    price: {
      question: 'Què pago exactament?',
      answer:
        'Només els minuts des que desbloqueges la moto fins que la tornes a endollar, arrodonits a l’alça. Veus el preu per minut abans de reservar. L’electricitat, el manteniment i l’assegurança a tercers hi estan inclosos.',
    },
    reservation: {
      question: 'Quant dura una reserva?',
      answer:
        'Et guardem la moto %{reservationMinutes} minuts. Reservar és gratuït, i cancel·lar o deixar que caduqui, també.',
    },
    zone: {
      question: 'Per on puc circular?',
      answer:
        'Per Barcelona, Sabadell i Sant Cugat, i fins a l’aeroport. Si surts de la zona t’avisem, però mai no aturem la moto.',
    },
    finish: {
      question: 'Com acabo un viatge?',
      answer:
        'Entra a qualsevol aparcament de Garbí, aparca en una plaça Garbí, endolla la moto i prem Finalitza. No cal que sigui l’aparcament d’on has sortit.',
    },
    signal: {
      question: 'I si no tinc cobertura o bateria?',
      answer:
        'El comptador s’atura tan bon punt endolles la moto en un aparcament de Garbí. Prem Finalitza quan surtis al carrer, o finalitzarem el viatge per tu al cap de %{automaticFinishMinutes} minuts.',
    },
    helmets: {
      question: 'On són els cascos?',
      answer: 'Un és sota el seient. El segon és al bagul, que s’obre amb la clau que hi ha sota el seient.',
    },
    accident: {
      question: 'Què faig si tinc un accident?',
      answer:
        'Posa’t en un lloc segur i truca al 112 si hi ha ferits. Després obre Ajuda al viatge per veure els passos i les dades de l’assegurança, fins i tot sense connexió.',
    },
    charge: {
      question: 'I si un càrrec no em quadra?',
      answer:
        'Obre el viatge a Historial, informa d’un problema i reclama el càrrec. El comprovarem i et respondrem per correu.',
    },
  },
  form: {
    question: {
      title: 'Escriu al',
      accent: 'nostre equip',
      message: 'Et respondrem a l’app i per correu.',
      placeholder: 'Explica’ns què ha passat o què necessites.',
      submit: 'Envia el missatge',
      sent: 'Missatge enviat. Et respondrem aviat.',
    },
    dispute: {
      title: 'Reclama',
      accent: 'el càrrec',
      message:
        'Explica’ns què ha passat. Si el cobrament encara no s’ha enviat al banc, el retindrem fins que ho resolguem.',
      placeholder: 'Per exemple: vaig arribar a les 10:05, però el carregador no funcionava.',
      submit: 'Envia la reclamació',
      sent: 'Reclamació enviada.',
    },
    label: 'El teu missatge',
    emptyError: 'Primer escriu un missatge.',
    characterCount: '%{characterCount} de %{maxLength} caràcters',
    alreadyDisputed: 'Aquest càrrec ja s’ha reclamat. Escriu-nos si hi vols afegir res.',
  },
  messages: {
    action: 'Els teus missatges',
    title: 'Els teus',
    accent: 'missatges',
    statuses: { waiting: 'En espera', unread: 'Resposta nova', answered: 'Respost' },
    replyAuthor: 'Suport de Garbí',
    viewTrip: 'Mostra el viatge',
    emptyTitle: 'Encara no hi ha missatges',
    emptyMessage: 'Aquí veuràs el que ens escriguis, juntament amb les nostres respostes.',
  },
};
