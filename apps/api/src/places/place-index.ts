import type { Place, PlaceCategory } from '@garbi/shared';
import { LRUCache } from 'lru-cache';
import { iterateWithoutBlocking } from '../event-loop/iterate-without-blocking';
import { findMatches, type Matches } from './find-matches';
import { createPlaceName, type PlaceEntry, type SearchablePlace } from './place-entry';
import { listWordForms, resemblesStreetWord, selectKeywords, splitWords } from './search-words';
import { MAX_RESULT_COUNT, selectBestPlaces } from './select-best-places';
import { WordIndex, type Posting } from './word-index';

const MAX_CACHED_QUERY_COUNT = 5000;
const MIN_PREFIX_LENGTH = 2;
const MIN_CONTEXT_WORD_LENGTH = 3;

/** Tried in order. Two swapped letters are one typo, but two edits. */
const EDIT_DISTANCES = [0, 1, 2];
const MIN_TYPO_WORD_LENGTH = 4;

const CATEGORY_WORDS: Partial<Record<PlaceCategory, string[]>> = {
  car_park: ['parking', 'parquing', 'aparcament', 'aparcamiento', 'garbi'],
  neighbourhood: ['barri', 'barrio'],
  station: ['estacio', 'metro', 'tren', 'train', 'fgc', 'renfe', 'rodalies'],
  hospital: ['hospital'],
  university: ['universitat'],
};

/** An immutable search index over a set of places. */
export class PlaceIndex {
  /** Indexed by `PlaceEntry.id`. */
  private readonly entries: PlaceEntry[] = [];
  /** Every word of a featured place's names. */
  private readonly featuredWords = new WordIndex();
  private readonly keywords = new WordIndex();
  /** The area and the category, which narrow a search such as "metro Sants" or "Rambla Sabadell". */
  private readonly contextWords = new WordIndex();

  /** The app searches as the rider types, so most queries are the same few prefixes. */
  private readonly resultsByQuery = new LRUCache<string, Place[]>({
    max: MAX_CACHED_QUERY_COUNT,
    memoMethod: (query) => this.runSearch(query),
  });

  static async create(
    featuredPlaces: readonly SearchablePlace[],
    importedPlaces: readonly Place[],
  ): Promise<PlaceIndex> {
    const index = new PlaceIndex();
    for await (const place of iterateWithoutBlocking(featuredPlaces))
      index.addPlace(place, { isFeatured: true });
    for await (const place of iterateWithoutBlocking(importedPlaces))
      index.addPlace(place, { isFeatured: false });
    return index;
  }

  searchPlaces(query: string): Place[] {
    return this.resultsByQuery.memo(query);
  }

  private addPlace(
    { name, category, area, lat, lon, aliases = [] }: SearchablePlace,
    { isFeatured }: Pick<PlaceEntry, 'isFeatured'>,
  ): void {
    const id = this.entries.length;
    const nameWords = [name, ...aliases].map(splitWords);
    this.entries.push({
      id,
      place: { name, category, area, lat, lon },
      isFeatured,
      firstWord: nameWords[0]?.[0] ?? '',
      names: nameWords.map(createPlaceName),
    });

    const contextWords = [...selectKeywords(splitWords(area)), ...(CATEGORY_WORDS[category] ?? [])];

    if (isFeatured) this.featuredWords.addEntry(id, nameWords.flat().flatMap(listWordForms));
    this.keywords.addEntry(id, nameWords.flatMap(selectKeywords).flatMap(listWordForms));
    this.contextWords.addEntry(id, contextWords.flatMap(listWordForms));
  }

  private runSearch(query: string): Place[] {
    const words = [...new Set(splitWords(query))];

    // A broad query such as "c" or "carrer de" ends here, without a visit to thousands of imported places.
    const featuredMatches = findMatches(this.entries, words, (word) =>
      this.featuredWords.findSimilar(word),
    ).entries;
    const featuredPlaces = selectBestPlaces(featuredMatches, words);
    if (featuredPlaces.length === MAX_RESULT_COUNT) return featuredPlaces;

    const nameMatches = this.matchNames(selectKeywords(words)).entries;
    const matches = [...new Set([...featuredMatches, ...nameMatches])];
    return matches.length > 0 ? selectBestPlaces(matches, words) : this.searchWithTolerance(words);
  }

  private searchWithTolerance(words: readonly string[]): Place[] {
    for (const editDistance of EDIT_DISTANCES) {
      const { entries, indexedWords } = this.matchWithTypos(selectKeywords(words), editDistance);
      if (entries.length > 0) return selectBestPlaces(entries, [...new Set([...words, ...indexedWords])]);
    }
    return [];
  }

  /** Avoids the lookups that match thousands of places: one letter as a prefix, and "sant" or "bar" as an area. */
  private matchNames(keywords: readonly string[]): Matches {
    const prefixes = keywords.filter((keyword) => keyword.length >= MIN_PREFIX_LENGTH);
    if (prefixes.length === 0) {
      return findMatches(this.entries, keywords, (keyword) => this.keywords.findExact(keyword));
    }

    return findMatches(this.entries, prefixes, (prefix, index) => {
      const canBeContext = index > 0 && prefix.length >= MIN_CONTEXT_WORD_LENGTH;
      return canBeContext ? this.findInNameOrContext(prefix, 0) : this.keywords.findSimilar(prefix);
    });
  }

  /** Matches each keyword in a name or its context, with up to `editDistance` edits. */
  private matchWithTypos(keywords: readonly string[], editDistance: number): Matches {
    const prefixes = keywords.filter(
      (keyword) => keyword.length >= MIN_PREFIX_LENGTH && !resemblesStreetWord(keyword),
    );
    return findMatches(this.entries, prefixes, (prefix) =>
      this.findInNameOrContext(prefix, prefix.length >= MIN_TYPO_WORD_LENGTH ? editDistance : 0),
    );
  }

  private findInNameOrContext(prefix: string, editDistance: number): Posting[] {
    return [this.keywords, this.contextWords].flatMap((words) => words.findSimilar(prefix, editDistance));
  }
}
