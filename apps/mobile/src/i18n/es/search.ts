import type { search as english } from '../en/search';

export const search: typeof english = {
  placeholder: '¿Adónde vas?',
  clear: 'Borrar la búsqueda',
  resultCount: { one: '%{count} lugar encontrado', other: '%{count} lugares encontrados' },
  intro: {
    title: 'Planea dónde aparcar',
    message:
      'Busca un barrio, una estación o un lugar para ver los aparcamientos cercanos y el coste aproximado.',
  },
  recent: { title: 'Recientes', clear: 'Borrar' },
  noResults: {
    title: 'Sin resultados',
    message: 'Revisa cómo lo has escrito o prueba con un barrio, una estación o una calle principal.',
  },
  offline: 'Por ahora solo puedes abrir los lugares recientes.',
  categories: {
    car_park: 'Aparcamiento',
    neighbourhood: 'Barrio',
    town: 'Municipio',
    station: 'Estación',
    airport: 'Aeropuerto',
    landmark: 'Lugar de interés',
    park: 'Parque',
    hospital: 'Hospital',
    university: 'Universidad',
    beach: 'Playa',
    street: 'Calle',
  },
  destination: {
    label: 'Destino: %{name}',
    clear: 'Quitar el destino',
    returnNearby: 'Dónde devolver la moto',
    estimatedTime: 'Tiempo estimado',
    estimatedCost: 'Coste estimado',
    estimateBasis: 'Desde %{name}, con seguro a terceros.',
    walkInstead: '%{name} es el aparcamiento más cercano al origen y al destino. Quizá llegues antes a pie.',
    chooseMotorbike: 'Elegir una moto',
    save: 'Fijar como destino',
  },
};
