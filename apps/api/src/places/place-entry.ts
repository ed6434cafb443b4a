import type { Place } from '@garbi/shared';
import { isConnectingWord, listWordForms } from './search-words';

export interface SearchablePlace extends Place {
  /** Other names that find the place. A result always shows `name`. */
  aliases?: string[];
}

/** Holds its words as strings, because arrays of words would multiply the memory of the index. */
export interface PlaceName {
  /** Every form of each word that is not a connecting word, with a space before and after each. */
  wordForms: string;
  /** The number of words that are not connecting words. */
  wordCount: number;
  /** Equal for names that differ only in case, accents, punctuation and connecting words. */
  key: string;
}

/** A place with the values that ranking derives from its text. */
export interface PlaceEntry {
  id: number;
  place: Place;
  /** True for bundled places and car parks, false for imported places. */
  isFeatured: boolean;
  firstWord: string;
  /** The name, and then the aliases. */
  names: PlaceName[];
}

export function createPlaceName(words: readonly string[]): PlaceName {
  const significantWords = words.filter((word) => !isConnectingWord(word));
  return {
    wordForms: ['', ...significantWords.flatMap(listWordForms), ''].join(' '),
    wordCount: significantWords.length,
    key: significantWords.join(' '),
  };
}
