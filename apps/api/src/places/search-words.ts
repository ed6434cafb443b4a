import SearchableMap from 'minisearch/SearchableMap';

const CONNECTING_WORDS = new Set('d de del dels el els en i l la las les los of the y'.split(' '));

/** Most imported places are streets, so these words would match thousands of them. */
const STREET_WORDS = SearchableMap.fromObject({ carrer: true, calle: true, street: true, c: true });

/** Catalan words that recur in place names, with their Spanish and English forms and abbreviations. */
const TRANSLATIONS = new Map([
  ['aeroport', ['aeropuerto', 'airport']],
  ['ajuntament', ['ayuntamiento']],
  ['avinguda', ['avenida', 'avenue', 'av', 'avda']],
  ['biblioteca', ['library']],
  ['cami', ['camino']],
  ['carrer', ['calle', 'street']],
  ['carretera', ['road', 'ctra']],
  ['castell', ['castillo', 'castle']],
  ['catalunya', ['cataluna', 'catalonia']],
  ['catedral', ['cathedral']],
  ['centre', ['centro', 'center']],
  ['ciutat', ['ciudad', 'city']],
  ['espanya', ['espana', 'spain']],
  ['estacio', ['estacion', 'station']],
  ['estadi', ['estadio', 'stadium']],
  ['fira', ['feria', 'fair']],
  ['fundacio', ['fundacion', 'foundation']],
  ['jardins', ['jardines', 'gardens']],
  ['major', ['mayor']],
  ['mercat', ['mercado', 'market']],
  ['monestir', ['monasterio', 'monastery']],
  ['museu', ['museo', 'museum']],
  ['nacional', ['national']],
  ['olimpic', ['olimpico', 'olympic']],
  ['palau', ['palacio', 'palace']],
  ['parc', ['parque', 'park']],
  ['passatge', ['pasaje', 'ptge']],
  ['passeig', ['paseo', 'pg']],
  ['placa', ['plaza', 'square', 'pl', 'pza']],
  ['platja', ['playa', 'beach']],
  ['port', ['puerto', 'harbour']],
  ['sant', ['san', 'saint', 'st']],
  ['santa', ['sta']],
  ['teatre', ['teatro', 'theatre', 'theater']],
  ['torre', ['tower']],
  ['travessera', ['travesera']],
  ['universitat', ['universidad', 'university']],
  ['vila', ['villa']],
]);

/** Returns the words of `text` in lower case without accents. `l·l` becomes `ll`, however its dot is typed. */
export function splitWords(text: string): string[] {
  const foldedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{Mark}/gu, '')
    .replace(/l[·.•]l(?=[aeiou])/g, 'll');
  return foldedText.match(/[\p{Letter}\p{Number}]+/gu) ?? [];
}

export function isConnectingWord(word: string): boolean {
  return CONNECTING_WORDS.has(word);
}

/** The index cannot correct a typo in a street word, because these words are not keywords. */
export function resemblesStreetWord(word: string): boolean {
  return STREET_WORDS.fuzzyGet(word, 1).size > 0;
}

/**
 * Returns the words that identify a place: no connecting words, street words or house numbers. When that leaves
 * nothing, as in "Carrer 60", it returns the last word.
 */
export function selectKeywords(words: readonly string[]): string[] {
  const keywords = words.filter(
    (word) => !isConnectingWord(word) && !STREET_WORDS.has(word) && !/^\d+$/.test(word),
  );
  return keywords.length > 0 ? keywords : words.slice(-1);
}

/** Returns `word` and its translations. */
export function listWordForms(word: string): string[] {
  return [word, ...(TRANSLATIONS.get(word) ?? [])];
}
