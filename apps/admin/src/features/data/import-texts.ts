import type { ImportKind } from '@garbi/shared/admin/csv-imports';

interface ImportTexts {
  label: string;
  /** In the singular. */
  noun: string;
  description: string;
}

export const IMPORT_TEXTS: Record<ImportKind, ImportTexts> = {
  'car-parks': {
    label: 'Car parks',
    noun: 'car park',
    description:
      'Each row adds a car park, or updates the one with that name. Opening hours are 24h or a range such as 06:00-01:00.',
  },
  vehicles: {
    label: 'Motorbikes',
    noun: 'motorbike',
    description:
      'Each row adds a motorbike to an existing car park, or moves it there. Riders see a new one after its first report.',
  },
  places: {
    label: 'Places',
    noun: 'place',
    description:
      'Each row adds a destination to the search in the app. The main stations, landmarks and streets are already there.',
  },
};
