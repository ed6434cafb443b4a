import { calculateDistanceMeters, type Place, type PlaceCategory } from '@garbi/shared';
import type { PlaceEntry, PlaceName } from './place-entry';
import { isConnectingWord } from './search-words';

export const MAX_RESULT_COUNT = 10;
const SAME_PLACE_RADIUS_METERS = 500;

const PREFIX_MATCH_SCORE = 0.7;
const QUERY_COVERAGE_WEIGHT = 6;
const NAME_COVERAGE_WEIGHT = 3;
const ALIAS_WEIGHT = 0.85;
const FEATURED_BONUS = 1.7;
const FIRST_WORD_BONUS = 0.2;
const BARCELONA_BONUS = 0.05;

/** How likely a place of each category is to be the destination, all else being equal. */
const CATEGORY_BONUSES: Record<PlaceCategory, number> = {
  airport: 0.6,
  landmark: 0.3,
  town: 0.3,
  neighbourhood: 0.25,
  hospital: 0.2,
  university: 0.2,
  beach: 0.2,
  street: 0.2,
  park: 0.1,
  station: 0.1,
  car_park: 0,
};

function scoreWord(queryWord: string, name: PlaceName): number {
  if (name.wordForms.includes(` ${queryWord} `)) return 1;
  return name.wordForms.includes(` ${queryWord}`) ? PREFIX_MATCH_SCORE : 0;
}

/** Rewards the share of the query that `name` contains, and the share of `name` that the query covers. */
function scoreName(name: PlaceName, queryWords: readonly string[]): number {
  const matchScore = queryWords.reduce((sum, queryWord) => sum + scoreWord(queryWord, name), 0);
  if (matchScore === 0) return 0;
  const queryCoverage = matchScore / queryWords.length;
  const nameCoverage = Math.min(1, matchScore / name.wordCount);
  return QUERY_COVERAGE_WEIGHT * queryCoverage + NAME_COVERAGE_WEIGHT * nameCoverage;
}

function scoreNames(names: readonly PlaceName[], queryWords: readonly string[]): number {
  return Math.max(
    ...names.map((name, index) => scoreName(name, queryWords) * (index === 0 ? 1 : ALIAS_WEIGHT)),
  );
}

function sumBonuses({ place, isFeatured, firstWord }: PlaceEntry, firstQueryWord: string): number {
  let bonus = CATEGORY_BONUSES[place.category];
  if (isFeatured) bonus += FEATURED_BONUS;
  if (firstWord.startsWith(firstQueryWord)) bonus += FIRST_WORD_BONUS;
  if (place.area === 'Barcelona') bonus += BARCELONA_BONUS;
  return bonus;
}

/** Places with one name are the same destination when they are close, or when their list rows would be equal. */
function isSameDestination(first: PlaceEntry, second: PlaceEntry): boolean {
  if (first.place.category === 'car_park' || second.place.category === 'car_park') return false;
  if (!first.names.some(({ key }) => second.names.some((name) => name.key === key))) return false;
  if (first.place.category === second.place.category && first.place.area === second.place.area) return true;
  return calculateDistanceMeters(first.place, second.place) <= SAME_PLACE_RADIUS_METERS;
}

/**
 * Returns the best `MAX_RESULT_COUNT` distinct places of `matches`. It does not use BM25 scores, which
 * favour the rarest completion of a prefix over the best-known place.
 */
export function selectBestPlaces(matches: readonly PlaceEntry[], words: readonly string[]): Place[] {
  const queryWords = words.filter((word) => !isConnectingWord(word));
  const rankedMatches = matches
    .map((entry) => ({
      entry,
      score: scoreNames(entry.names, queryWords) + sumBonuses(entry, words[0] ?? ''),
    }))
    .sort((first, second) => second.score - first.score || first.entry.id - second.entry.id);

  const selectedEntries: PlaceEntry[] = [];
  for (const { entry } of rankedMatches) {
    if (selectedEntries.length === MAX_RESULT_COUNT) break;
    if (!selectedEntries.some((selected) => isSameDestination(selected, entry))) selectedEntries.push(entry);
  }
  return selectedEntries.map(({ place }) => place);
}
