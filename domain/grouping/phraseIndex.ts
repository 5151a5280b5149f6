interface Branch<Value> {
  values: Value[];
  next?: Map<string, Branch<Value>>;
}

/** Finds phrases in a list of words, in a time that does not grow with the number of phrases. */
export class PhraseIndex<Value> {
  private readonly root: Branch<Value> = { values: [] };

  add(phrase: readonly string[], value: Value): void {
    let branch = this.root;
    for (const word of phrase) {
      branch.next ??= new Map();
      const next = branch.next.get(word) ?? { values: [] };
      branch.next.set(word, next);
      branch = next;
    }
    branch.values.push(value);
  }

  /** The longest phrase from `start` that stops before `end`, with the first value given to it. */
  longestAt(
    words: readonly string[],
    start: number,
    end: number,
  ): { value: Value; length: number } | undefined {
    let match: { value: Value; length: number } | undefined;
    let branch: Branch<Value> | undefined = this.root;
    for (let at = start; branch && at < end; at++) {
      branch = branch.next?.get(words[at] ?? '');
      const value = branch?.values[0];
      if (value !== undefined) match = { value, length: at + 1 - start };
    }
    return match;
  }

  /** The values of all the phrases that occur, overlapping ones included. */
  allIn(words: readonly string[]): Value[] {
    const found: Value[] = [];
    for (let start = 0; start < words.length; start++) {
      let branch: Branch<Value> | undefined = this.root;
      for (let at = start; branch && at < words.length; at++) {
        branch = branch.next?.get(words[at] ?? '');
        if (branch) found.push(...branch.values);
      }
    }
    return found;
  }
}
