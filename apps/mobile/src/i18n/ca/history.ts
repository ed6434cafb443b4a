import type { history as english } from '../en/history';

export const history: typeof english = {
  monthTotal: { one: '1 viatge · %{total}', other: '%{count} viatges · %{total}' },
  origin: 'Origen: %{carParkName}',
  today: 'Avui',
  offline: 'No tens connexió, així que pot ser que això no estigui al dia.',
  loadMoreFailed: 'No hem pogut carregar els viatges anteriors.',
  empty: {
    title: 'Encara no hi ha viatges',
    message: 'Aquí veuràs els teus viatges, cadascun amb el cost i el pagament.',
    action: 'Busca una moto',
  },
  chargeStatuses: {
    pending: 'Pendent',
    submitted: 'En procés',
    confirmed: 'Pagat',
    failed: 'Rebutjat',
    disputed: 'En revisió',
    free: 'Sense càrrec',
  },
  summary: {
    title: 'Viatge completat',
    calculation: '%{minutes}\u00A0min\u00A0×\u00A0%{rate}',
    thirdPartyCover: 'Assegurança a tercers',
    total: 'Total, IVA inclòs',
    vat: 'Inclou %{amount} d’IVA al %{percent}%',
    endSources: {
      rider: 'El comptador s’ha aturat en endollar la moto.',
      automatic: 'Hem finalitzat el viatge per tu. El comptador s’ha aturat en endollar la moto.',
      support: 'El nostre equip de suport ha finalitzat aquest viatge i n’ha fixat l’hora d’arribada.',
    },
    free: 'No has de pagar res per aquest viatge.',
    failed: 'El teu banc ha rebutjat aquest pagament.',
    disputed: 'Estem revisant aquest càrrec i et respondrem per correu.',
    disputeResolved: 'Hem revisat aquest càrrec. El total que veus és el definitiu.',
    notBilled: {
      title: 'Aquest viatge no té resum',
      message: 'El resum apareix quan s’acaba el viatge. Un viatge cancel·lat no costa res.',
    },
  },
  problem: {
    action: 'Informa d’un problema',
    title: 'Com et podem ajudar?',
    question: 'Fes una pregunta',
    questionHint: 'Un objecte perdut, la moto o qualsevol altra cosa',
    dispute: 'Reclama el càrrec',
    disputeHint: 'Comprovarem les hores i l’import',
  },
};
