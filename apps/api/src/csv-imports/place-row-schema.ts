import type { PlaceCategory } from '@garbi/shared';
import { createLineSchema } from '@garbi/shared/admin/fleet-fields';
import { z } from 'zod';
import { splitWords } from '../places/search-words';

const DEFAULT_CATEGORY = 'landmark';

/** `car_park` is absent, because riders read it as a place where they can return a motorbike. */
const CATEGORY_PATTERNS: [PlaceCategory, RegExp][] = [
  ['station', /^((metro|train|tram|bus|fgc|rodalies) )?(station|estacion?)$|^metro$/],
  ['neighbourhood', /^(neighbou?rhood|barrio?|districte?|distrito)$/],
  ['town', /^(town|city|municipio?|poblacion?)$/],
  ['street', /^(street|calle|carrer)$/],
  ['park', /^(park|parque|parc)$/],
  ['beach', /^(beach|playa|platja)$/],
  ['hospital', /^hospital$/],
  ['university', /^(university|universidad|universitat)$/],
  ['airport', /^(airport|aeropuerto|aeroport)$/],
];

function parseCategory(text: string): PlaceCategory {
  const words = splitWords(text).join(' ');
  const [category] = CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(words)) ?? [DEFAULT_CATEGORY];
  return category;
}

export const placeRowSchema = z.object({
  name: createLineSchema(120),
  // Wider than the riding zone, and narrow enough to detect swapped columns.
  lat: z.number('Enter a latitude near Barcelona, such as 41.3874').min(41).max(42),
  lon: z.number('Enter a longitude near Barcelona, such as 2.1686').min(1.5).max(3),
  category: z.string().transform(parseCategory).default(DEFAULT_CATEGORY),
  area: createLineSchema(80).default(''),
});
