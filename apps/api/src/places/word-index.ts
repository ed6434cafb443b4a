import SearchableMap from 'minisearch/SearchableMap';

/** An indexed word, and the IDs of the entries that contain it. */
export type Posting = [word: string, entryIds: number[]];

/** An inverted index without scores, which for a word in thousands of entries would cost more than the whole search. */
export class WordIndex {
  private readonly entryIdsByWord = new SearchableMap<number[]>();

  addEntry(entryId: number, words: readonly string[]): void {
    for (const word of new Set(words)) this.entryIdsByWord.fetch(word, () => []).push(entryId);
  }

  findExact(word: string): Posting[] {
    const entryIds = this.entryIdsByWord.get(word);
    return entryIds ? [[word, entryIds]] : [];
  }

  /** Returns the words that begin with `prefix`, or are at most `editDistance` edits away from it. */
  findSimilar(prefix: string, editDistance = 0): Posting[] {
    const completions = [...this.entryIdsByWord.atPrefix(prefix)];
    if (editDistance === 0) return completions;

    const corrections = [...this.entryIdsByWord.fuzzyGet(prefix, editDistance)];
    return [...completions, ...corrections.map(([word, [entryIds]]): Posting => [word, entryIds])];
  }
}
