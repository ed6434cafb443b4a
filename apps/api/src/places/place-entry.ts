import type { Place } from '@garbi/shared';
import { isConnectingWord, listWordForms, splitWords } from './search-words';

export interface SearchablePlace extends Place {
  /** Other names that find the place. A result always shows `name`. */
  aliases?: string[];
}

export interface PlaceName {
  words: string[];
  /** The forms of each word that is not a connecting word. */
  wordForms: string[][];
  /** Equal for names that differ only in case, accents, punctuation and connecting words. */
  key: string;
}

/** A place with the values that indexing and ranking derive from its text. */
export interface PlaceEntry {
  id: number;
  place: Place;
  /** True for bundled places and car parks, false for imported places. */
  isFeatured: boolean;
  /** The name, and then the aliases. */
  names: PlaceName[];
}

function parsePlaceName(name: string): PlaceName {
  const words = splitWords(name);
  const significantWords = words.filter((word) => !isConnectingWord(word));
  return { words, wordForms: significantWords.map(listWordForms), key: significantWords.join(' ') };
}

export function createPlaceEntries(
  featuredPlaces: readonly SearchablePlace[],
  importedPlaces: readonly SearchablePlace[],
): PlaceEntry[] {
  return [...featuredPlaces, ...importedPlaces].map(({ aliases = [], ...place }, index) => ({
    id: index,
    place,
    isFeatured: index < featuredPlaces.length,
    names: [place.name, ...aliases].map(parsePlaceName),
  }));
}
