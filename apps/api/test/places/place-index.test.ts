import type { Place } from '@garbi/shared';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { loadBundledPlaces } from '../../src/places/load-bundled-places';
import { PlaceIndex } from '../../src/places/place-index';
import { isInsideRidingZone } from '../../src/riding-zone/riding-zone';

const bundledPlaces = await loadBundledPlaces();
const bundledIndex = await PlaceIndex.create(bundledPlaces, []);

function createStreet(name: string, overrides: Partial<Place> = {}): Place {
  return { name, category: 'street', area: 'Barcelona', lat: 41.44, lon: 2.2, ...overrides };
}

describe('bundled places', () => {
  it('has at least 300 places', () => {
    expect(bundledPlaces.length).toBeGreaterThanOrEqual(300);
  });

  it('has no place outside the riding zone', () => {
    expect(bundledPlaces.filter((place) => !isInsideRidingZone(place))).toEqual([]);
  });

  it('finds each place by its name', () => {
    const missingPlaces = bundledPlaces.filter(
      ({ name }) => !bundledIndex.searchPlaces(name).some((result) => result.name === name),
    );

    expect(missingPlaces).toEqual([]);
  });
});

describe.each([
  {
    tolerance: 'accents, case and l·l',
    expectedNames: {
      parallel: 'Paral·lel',
      'paral.lel': 'Paral·lel',
      paraŀlel: 'Paral·lel',
      'paral lel': 'Paral·lel',
      gracia: 'Gràcia',
      'SAGRADA FAMÍLIA': 'Sagrada Família',
      'placa d’espanya': "Plaça d'Espanya",
    },
  },
  {
    tolerance: 'prefixes',
    expectedNames: {
      sagrad: 'Sagrada Família',
      'passeig de gr': 'Passeig de Gràcia',
      'hosp clin': 'Hospital Clínic',
    },
  },
  {
    tolerance: 'one typo',
    expectedNames: {
      'sagrada famila': 'Sagrada Família',
      tibidavo: 'Tibidabo',
      sabadlel: 'Sabadell',
      paralel: 'Paral·lel',
      'carer de balmes': 'Carrer de Balmes',
    },
  },
  {
    tolerance: 'Spanish and English',
    expectedNames: {
      aeropuerto: 'Aeroport Terminal 1',
      'airport terminal 2': 'Aeroport Terminal 2',
      'plaza cataluña': 'Plaça de Catalunya',
      'gothic quarter': 'Barri Gòtic',
      'barceloneta beach': 'Platja de la Barceloneta',
      'sants station': 'Estació de Sants',
    },
  },
  {
    tolerance: 'addresses',
    expectedNames: {
      'c/ Balmes, 150': 'Carrer de Balmes',
      'Av. Diagonal 640, 08017 Barcelona': 'Avinguda Diagonal',
      'metro diagonal': 'Diagonal',
    },
  },
])('a query with $tolerance', ({ expectedNames }) => {
  it.each(Object.entries(expectedNames))('%j ranks %j first', (query, expectedName) => {
    expect(bundledIndex.searchPlaces(query)[0]?.name).toBe(expectedName);
  });
});

describe('results', () => {
  it.each(['', ' ·?', 'xqzzyw'])('are empty for %j', (query) => {
    expect(bundledIndex.searchPlaces(query)).toEqual([]);
  });

  it.each(['c', 'carrer de'])('are limited to 10 for %j', (query) => {
    expect(bundledIndex.searchPlaces(query)).toHaveLength(10);
  });

  it('are a list of at most 10 for any text', () => {
    const queries = fc.oneof(fc.string({ unit: 'binary' }), fc.string(), fc.constant('constructor'));

    fc.assert(
      fc.property(queries, (query) => bundledIndex.searchPlaces(query).length <= 10),
      { seed: 1 },
    );
  });

  it('list a landmark once when its station has the same name', () => {
    const results = bundledIndex.searchPlaces('arc de triomf');

    expect(results.map(({ category }) => category)).toEqual(['landmark']);
  });
});

describe('imported places', () => {
  it('omits one that repeats a bundled place', async () => {
    const index = await PlaceIndex.create(bundledPlaces, [createStreet('Carrer Balmes')]);

    expect(index.searchPlaces('balmes').map(({ name }) => name)).toEqual(['Carrer de Balmes']);
  });

  it('ranks one below a bundled place of the same name in another town', async () => {
    const index = await PlaceIndex.create(bundledPlaces, [
      createStreet('Carrer de Balmes', { area: 'Sabadell' }),
    ]);

    expect(index.searchPlaces('balmes').map(({ area }) => area)).toEqual(['Barcelona', 'Sabadell']);
  });

  it('narrows a search by town', async () => {
    const street = createStreet('Carrer de Balmes', { area: 'Sabadell' });
    const index = await PlaceIndex.create(bundledPlaces, [street]);

    expect(index.searchPlaces('balmes sabadell')).toEqual([street]);
  });

  it.each(['Carrer del Parc', 'Carrer de Barcelona', 'Carrer 60'])(
    'ranks %j first although its words are common',
    async (name) => {
      const index = await PlaceIndex.create(bundledPlaces, [createStreet(name)]);

      expect(index.searchPlaces(name)[0]?.name).toBe(name);
    },
  );
});
