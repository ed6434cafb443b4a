import type { Place, PlaceCategory } from '@garbi/shared';
import { LRUCache } from 'lru-cache';
import MiniSearch, { type Query } from 'minisearch';
import { createPlaceEntries, type PlaceEntry, type SearchablePlace } from './place-entry';
import { listWordForms, resemblesStreetWord, selectKeywords, splitWords } from './search-words';
import { MAX_RESULT_COUNT, selectBestPlaces } from './select-best-places';

/** Indexing yields to the event loop after each chunk. */
const INDEXING_CHUNK_SIZE = 500;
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

interface PlaceDocument {
  id: number;
  /** Every word of a featured place's names. */
  featuredWords: string;
  keywords: string;
  /** The area and the category, which narrow a search such as "metro Sants" or "Rambla Sabadell". */
  context: string;
}

function joinWordForms(words: readonly string[]): string {
  return words.flatMap(listWordForms).join(' ');
}

function toDocument({ id, place, isFeatured, names }: PlaceEntry): PlaceDocument {
  const areaWords = selectKeywords(splitWords(place.area));
  return {
    id,
    featuredWords: isFeatured ? joinWordForms(names.flatMap(({ words }) => words)) : '',
    keywords: joinWordForms(names.flatMap(({ words }) => selectKeywords(words))),
    context: joinWordForms([...areaWords, ...(CATEGORY_WORDS[place.category] ?? [])]),
  };
}

/** Avoids the lookups that match thousands of places: one letter as a prefix, and "sant" or "bar" as an area. */
function createNameQuery(keywords: readonly string[]): Query {
  const prefixes = keywords.filter((keyword) => keyword.length >= MIN_PREFIX_LENGTH);
  if (prefixes.length === 0) return { queries: [...keywords], fields: ['keywords'], prefix: false };

  const queries = prefixes.map((prefix, index) => {
    const canBeContext = index > 0 && prefix.length >= MIN_CONTEXT_WORD_LENGTH;
    return { queries: [prefix], fields: canBeContext ? ['keywords', 'context'] : ['keywords'] };
  });
  return { queries };
}

/** Matches each keyword in a name or its context, with up to `editDistance` edits. */
function createTolerantQuery(keywords: readonly string[], editDistance: number): Query {
  return {
    queries: keywords.filter(
      (keyword) => keyword.length >= MIN_PREFIX_LENGTH && !resemblesStreetWord(keyword),
    ),
    fields: ['keywords', 'context'],
    fuzzy: (keyword) => keyword.length >= MIN_TYPO_WORD_LENGTH && editDistance,
  };
}

/** An immutable search index over a set of places. */
export class PlaceIndex {
  private readonly miniSearch = new MiniSearch<PlaceDocument>({
    fields: ['featuredWords', 'keywords', 'context'],
    searchOptions: { prefix: true, combineWith: 'AND' },
  });

  /** The app searches as the rider types, so most queries are the same few prefixes. */
  private readonly resultsByQuery = new LRUCache<string, Place[]>({
    max: MAX_CACHED_QUERY_COUNT,
    memoMethod: (query) => this.runSearch(query),
  });

  private constructor(private readonly entries: readonly PlaceEntry[]) {}

  static async create(
    featuredPlaces: readonly SearchablePlace[],
    importedPlaces: readonly Place[],
  ): Promise<PlaceIndex> {
    const index = new PlaceIndex(createPlaceEntries(featuredPlaces, importedPlaces));
    await index.miniSearch.addAllAsync(index.entries.map(toDocument), { chunkSize: INDEXING_CHUNK_SIZE });
    return index;
  }

  searchPlaces(query: string): Place[] {
    return this.resultsByQuery.memo(query);
  }

  private runSearch(query: string): Place[] {
    const words = [...new Set(splitWords(query))];

    // A broad query such as "c" or "carrer de" ends here, without a visit to thousands of imported places.
    const featuredMatches = this.findMatches({ queries: words, fields: ['featuredWords'] }).entries;
    const featuredPlaces = selectBestPlaces(featuredMatches, words);
    if (featuredPlaces.length === MAX_RESULT_COUNT) return featuredPlaces;

    const nameMatches = this.findMatches(createNameQuery(selectKeywords(words))).entries;
    const matches = [...new Set([...featuredMatches, ...nameMatches])];
    return matches.length > 0 ? selectBestPlaces(matches, words) : this.searchWithTolerance(words);
  }

  private searchWithTolerance(words: readonly string[]): Place[] {
    for (const editDistance of EDIT_DISTANCES) {
      const { entries, terms } = this.findMatches(createTolerantQuery(selectKeywords(words), editDistance));
      if (entries.length > 0) return selectBestPlaces(entries, [...new Set([...words, ...terms])]);
    }
    return [];
  }

  /** Returns the entries that match `query`, and the indexed `terms` through which they match. */
  private findMatches(query: Query): { entries: PlaceEntry[]; terms: string[] } {
    const results = this.miniSearch.search(query);
    return {
      entries: results.flatMap(({ id }) => this.entries[id] ?? []),
      terms: results.flatMap(({ terms }) => terms),
    };
  }
}
