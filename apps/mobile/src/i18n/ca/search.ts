import type { search as english } from '../en/search';

export const search: typeof english = {
  placeholder: 'On vas?',
  clear: 'Esborra la cerca',
  resultCount: { one: '%{count} lloc trobat', other: '%{count} llocs trobats' },
  intro: {
    title: 'Planifica on aparcar',
    message: 'Cerca un barri, una estació o un lloc per veure els aparcaments propers i el cost aproximat.',
  },
  recent: { title: 'Recents', clear: 'Esborra' },
  noResults: {
    title: 'Cap resultat',
    message: 'Revisa com ho has escrit o prova amb un barri, una estació o un carrer principal.',
  },
  offline: 'De moment només pots obrir els llocs recents.',
  categories: {
    car_park: 'Aparcament',
    neighbourhood: 'Barri',
    town: 'Municipi',
    station: 'Estació',
    airport: 'Aeroport',
    landmark: 'Lloc d’interès',
    park: 'Parc',
    hospital: 'Hospital',
    university: 'Universitat',
    beach: 'Platja',
    street: 'Carrer',
  },
  destination: {
    label: 'Destinació: %{name}',
    clear: 'Treu la destinació',
    returnNearby: 'On tornar la moto',
    estimatedTime: 'Temps estimat',
    estimatedCost: 'Cost estimat',
    estimateBasis: 'Sortida: %{name}. Amb assegurança a tercers.',
    walkInstead:
      '%{name} és l’aparcament més proper a l’origen i a la destinació. Potser hi arribes abans a peu.',
    chooseMotorbike: 'Tria una moto',
    save: 'Fixa com a destinació',
  },
};
