export interface PairwiseScore {
  /** Of the pairs put together, the share that belong together. */
  precision: number;
  /** Of the pairs that belong together, the share put together. */
  recall: number;
  f1: number;
}

export function groupBy<T, Key>(items: readonly T[], keyOf: (item: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key)?.push(item);
  }
  return groups;
}

export function scoreOf(right: number, found: number, wanted: number): PairwiseScore {
  return {
    precision: found ? right / found : 1,
    recall: wanted ? right / wanted : 1,
    f1: found + wanted ? (2 * right) / (found + wanted) : 1,
  };
}

function pairsIn(groups: readonly unknown[][]): number {
  return groups.reduce((sum, { length }) => sum + (length * (length - 1)) / 2, 0);
}

/** Scores groups against labels, over every pair of items. */
export function scoreGroups<T>(groups: T[][], labelOf: (item: T) => string): PairwiseScore {
  const byLabel = (items: T[]): T[][] => [...groupBy(items, labelOf).values()];
  return scoreOf(
    pairsIn(groups.flatMap(byLabel)),
    pairsIn(groups),
    pairsIn(byLabel(groups.flat())),
  );
}
