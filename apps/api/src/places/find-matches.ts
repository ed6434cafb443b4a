import type { PlaceEntry } from './place-entry';
import type { Posting } from './word-index';

export interface Matches {
  entries: PlaceEntry[];
  /** The indexed words through which `entries` match. */
  indexedWords: string[];
}

const NO_MATCHES: Matches = { entries: [], indexedWords: [] };

function countEntryIds(postings: readonly Posting[]): number {
  return postings.reduce((count, [, entryIds]) => count + entryIds.length, 0);
}

/** Returns the IDs in `postings`, limited to `candidateIds` when that is given. */
function collectEntryIds(postings: readonly Posting[], candidateIds?: ReadonlySet<number>): Set<number> {
  const collectedIds = new Set<number>();
  for (const [, entryIds] of postings) {
    for (const id of entryIds) if (!candidateIds || candidateIds.has(id)) collectedIds.add(id);
  }
  return collectedIds;
}

/** Returns the `entries` that `findPostings` yields for every one of `queryWords`. */
export function findMatches(
  entries: readonly PlaceEntry[],
  queryWords: readonly string[],
  findPostings: (queryWord: string, index: number) => Posting[],
): Matches {
  const postingsByQueryWord: Posting[][] = [];
  for (const [index, queryWord] of queryWords.entries()) {
    const postings = findPostings(queryWord, index);
    if (postings.length === 0) return NO_MATCHES;
    postingsByQueryWord.push(postings);
  }

  // Starting from the rarest word keeps every set small.
  const [rarestPostings = [], ...otherPostings] = postingsByQueryWord.toSorted(
    (first, second) => countEntryIds(first) - countEntryIds(second),
  );
  let matchingIds = collectEntryIds(rarestPostings);
  for (const postings of otherPostings) matchingIds = collectEntryIds(postings, matchingIds);

  return {
    entries: [...matchingIds].flatMap((id) => entries[id] ?? []),
    indexedWords: postingsByQueryWord
      .flat()
      .filter(([, entryIds]) => entryIds.some((id) => matchingIds.has(id)))
      .map(([word]) => word),
  };
}
