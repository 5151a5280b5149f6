interface Branch<Value> {
  values: Value[];
  next: Map<string, Branch<Value>>;
}

export interface PhraseMatch<Value> {
  values: readonly Value[];
  /** The index of the first word after the phrase. */
  end: number;
}

/** Finds phrases in a list of words, in a time that does not grow with the number of phrases. */
export class PhraseIndex<Value> {
  private readonly root: Branch<Value> = { values: [], next: new Map() };

  add(phrase: readonly string[], value: Value): void {
    let branch = this.root;
    for (const word of phrase) {
      const next = branch.next.get(word) ?? { values: [], next: new Map() };
      branch.next.set(word, next);
      branch = next;
    }
    branch.values.push(value);
  }

  /** The longest phrase that starts at a word. */
  longestAt(words: readonly string[], start: number): PhraseMatch<Value> | undefined {
    let match: PhraseMatch<Value> | undefined;
    this.walk(words, start, (values, end) => (match = { values, end }));
    return match;
  }

  /** The values of all the phrases that occur, overlapping ones included. */
  allIn(words: readonly string[], found = new Set<Value>()): Set<Value> {
    const collect = (values: readonly Value[]): void => values.forEach((value) => found.add(value));
    for (let start = 0; start < words.length; start++) this.walk(words, start, collect);
    return found;
  }

  private walk(
    words: readonly string[],
    start: number,
    onPhrase: (values: readonly Value[], end: number) => void,
  ): void {
    let branch: Branch<Value> | undefined = this.root;
    for (let at = start; branch && at < words.length; at++) {
      branch = branch.next.get(words[at] ?? '');
      if (branch?.values.length) onPhrase(branch.values, at + 1);
    }
  }
}
