export const MIN_SIMILARITY = 0.6;

/**
 * How many of the newest sets are tried for each word. Only a title's rarest words are looked up, so
 * real news stays far below this, and a flood of near-alike titles cannot make the work quadratic.
 */
const MAX_TRIES_PER_WORD = 100;

interface Entry<Value> {
  value: Value;
  ranks: number[];
}

/** Jaccard's measure of two sorted sets, or 0 as soon as it cannot reach the threshold. */
function similarityOf(a: readonly number[], b: readonly number[]): number {
  const total = a.length + b.length;
  const maxUnshared = Math.ceil((total * (1 - MIN_SIMILARITY)) / (1 + MIN_SIMILARITY));
  let shared = 0;
  for (let i = 0, j = 0; i < a.length && j < b.length;) {
    const difference = (a[i] ?? 0) - (b[j] ?? 0);
    if (difference <= 0) i++;
    if (difference >= 0) j++;
    if (difference === 0) shared++;
    else if (i + j - 2 * shared > maxUnshared) return 0;
  }
  return shared / (total - shared);
}

/** Two similar sets always share one of these, the rarest words of each. */
function prefixOf(ranks: number[]): number[] {
  return ranks.slice(0, ranks.length - Math.ceil(ranks.length * MIN_SIMILARITY) + 1);
}

/** Finds the word sets that are similar to a given one, without comparing it with them all. */
export class SimilarityIndex<Value> {
  private readonly rankByWord = new Map<string, number>();
  private readonly entriesByRank: Entry<Value>[][] = [];

  /** Takes every set that will be added or looked up, to learn which words are rare. */
  constructor(sets: readonly (readonly string[])[]) {
    const counts = new Map<string, number>();
    for (const words of sets) {
      for (const word of words) counts.set(word, (counts.get(word) ?? 0) + 1);
    }
    for (const [word] of [...counts].sort((a, b) => a[1] - b[1])) {
      this.rankByWord.set(word, this.entriesByRank.push([]) - 1);
    }
  }

  add(words: readonly string[], value: Value): void {
    const entry = { value, ranks: this.ranksOf(words) };
    for (const rank of prefixOf(entry.ranks)) this.entriesByRank[rank]?.push(entry);
  }

  /** Each value whose set is similar enough, with that similarity. */
  similarTo(words: readonly string[]): Map<Value, number> {
    const ranks = this.ranksOf(words);
    const found = new Map<Value, number>();
    for (const rank of prefixOf(ranks)) {
      for (const entry of this.entriesByRank[rank]?.slice(-MAX_TRIES_PER_WORD) ?? []) {
        const similarity = similarityOf(ranks, entry.ranks);
        if (similarity >= MIN_SIMILARITY) found.set(entry.value, similarity);
      }
    }
    return found;
  }

  private ranksOf(words: readonly string[]): number[] {
    return words.map((word) => this.rankByWord.get(word) ?? -1).sort((a, b) => a - b);
  }
}
