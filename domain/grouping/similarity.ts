const MIN_SIMILARITY = 0.6;
/** Of all the words in two similar sets, at most this share are in one of them only. */
const MAX_UNSHARED = (1 - MIN_SIMILARITY) / (1 + MIN_SIMILARITY);

/**
 * How many of the newest sets are tried for each word, and how many finds end a search. Real news
 * stays far below both. They keep a flood of near-alike titles from making the work quadratic.
 */
const MAX_TRIES_PER_WORD = 120;
const MAX_FINDS = 12;

/** A word set as the index compares it. */
export interface RankedSet {
  /** Its words as numbers, rarest first. */
  ranks: number[];
  /** One of 32 bits for each word. Each bit in which two sets differ is a word that one lacks. */
  bits: number;
}

interface Postings<Value> {
  /** Apart from the entries, so that most of those are never touched. */
  bits: number[];
  sizes: number[];
  entries: { ranks: number[]; value: Value }[];
}

/** Counts the ones in pairs of bits, then in fours, then adds up the bytes. */
function countBits(bits: number): number {
  const pairs = bits - ((bits >>> 1) & 0x55555555);
  const fours = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((fours + (fours >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

/** Jaccard's measure: the words in both sets over the words in either. */
function similarityOf(a: readonly number[], b: readonly number[]): number {
  let shared = 0;
  for (let i = 0, j = 0; i < a.length && j < b.length;) {
    const difference = (a[i] ?? 0) - (b[j] ?? 0);
    if (difference <= 0) i++;
    if (difference >= 0) j++;
    if (difference === 0) shared++;
  }
  return shared / (a.length + b.length - shared);
}

/** Adds the newest entries of `postings` that are similar to `query` to `matches`. */
function collectMatches<Value>(
  { bits, sizes, entries }: Postings<Value>,
  { ranks, bits: queryBits }: RankedSet,
  matches: Map<Value, number>,
): void {
  const querySize = ranks.length;
  const oldestIndex = Math.max(0, bits.length - MAX_TRIES_PER_WORD);
  for (let index = bits.length - 1; index >= oldestIndex; index--) {
    const minUnshared = countBits((bits[index] ?? 0) ^ queryBits);
    if (minUnshared > (querySize + (sizes[index] ?? 0)) * MAX_UNSHARED) continue;
    if (matches.size >= MAX_FINDS) return;
    const entry = entries[index];
    const similarity = similarityOf(ranks, entry?.ranks ?? []);
    if (entry && similarity >= MIN_SIMILARITY) matches.set(entry.value, similarity);
  }
}

/** Finds the word sets that are similar to a given one, without comparing it with them all. */
export class SimilarityIndex<Value> {
  private readonly rankByWord = new Map<string, number>();
  private readonly postingsByRank: Postings<Value>[] = [];

  /** Takes every set that will be added or looked up, to learn which words are rare. */
  constructor(sets: readonly (readonly string[])[]) {
    const counts = new Map<string, number>();
    for (const words of sets) {
      for (const word of words) counts.set(word, (counts.get(word) ?? 0) + 1);
    }
    for (const [word] of [...counts].sort((a, b) => a[1] - b[1])) {
      this.rankByWord.set(word, this.postingsByRank.push({ bits: [], sizes: [], entries: [] }) - 1);
    }
  }

  rank(words: readonly string[]): RankedSet {
    const ranks = words.map((word) => this.rankByWord.get(word) ?? -1).sort((a, b) => a - b);
    return { ranks, bits: ranks.reduce((bits, rank) => bits | (1 << (rank % 32)), 0) };
  }

  add({ ranks, bits }: RankedSet, value: Value): void {
    const entry = { ranks, value };
    for (const postings of this.postingsOfRarest(ranks)) {
      postings.bits.push(bits);
      postings.sizes.push(ranks.length);
      postings.entries.push(entry);
    }
  }

  /** Maps each value whose set reaches `MIN_SIMILARITY` with `query` to that similarity. */
  findSimilar(query: RankedSet): Map<Value, number> {
    const matches = new Map<Value, number>();
    for (const postings of this.postingsOfRarest(query.ranks))
      collectMatches(postings, query, matches);
    return matches;
  }

  /** Two similar sets always share one of these few rarest words of each. */
  private postingsOfRarest(ranks: readonly number[]): Postings<Value>[] {
    const rarest = ranks.slice(0, ranks.length - Math.ceil(ranks.length * MIN_SIMILARITY) + 1);
    return rarest.map((rank) => this.postingsByRank[rank]).filter((postings) => !!postings);
  }
}
