import type { insurance as english } from '../en/insurance';

export const insurance: typeof english = {
  title: 'Elige',
  accent: 'tu seguro',
  included: 'Incluido',
  perMinute: '%{price}/min',
  riding: 'Trayecto',
  total: 'Pagas',
  summaries: {
    third_party: 'Cubre lesiones y daños a otras personas. Los daños a la moto corren de tu cuenta.',
    full: 'Todo lo del seguro a terceros, más los daños a la moto, con franquicia.',
  },
  details: {
    third_party: 'Cubre lesiones y daños a otras personas, pero no los daños a la moto.',
    full: 'Cubre a otras personas y la moto. Pagas como máximo %{excess} por daños a la moto.',
  },
  insurer: 'Aseguradora',
  policyNumber: 'Número de póliza',
  comparison: {
    title: 'Comparar coberturas',
    otherPeople: 'Lesiones y daños a otras personas',
    covered: 'Cubiertos',
    motorbike: 'Daños a la moto',
    motorbikeDamage: {
      third_party: 'Los pagas tú',
      full: 'Franquicia de %{excess}',
    },
    perMinute: 'Precio por minuto',
    example: 'Un viaje de %{minutes} minutos',
    excessNote: 'La franquicia es lo máximo que pagas por daños a la moto. Los precios incluyen IVA.',
  },
};
