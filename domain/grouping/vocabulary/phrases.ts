/**
 * Phrases in lower case without punctuation, parted by commas. A star after a word stands for its
 * regular endings: `sign*` is sign, signs, signed and signing.
 */
export type Phrases = string;

/** Each key is the one term that its phrases are read as. */
export type Synonyms = Record<string, Phrases>;

// Some of these are not English, which is harmless: no title has them.
function inflect(word: string): string[] {
  const roots = [word.replace(/e$/, ''), word + word.slice(-1), word.replace(/y$/, 'i')];
  const endings = roots.flatMap((root) => [`${root}es`, `${root}ed`, `${root}ing`]);
  return [...new Set([word, `${word}s`, ...endings])];
}

/** Every form of every phrase, as a list of words. */
export function expand(phrases: Phrases): string[][] {
  return phrases.split(',').flatMap((phrase) => {
    const starred = /(\w+)\*/.exec(phrase);
    const forms = starred?.[1]
      ? inflect(starred[1]).map((form) => phrase.replace(starred[0], form))
      : [phrase];
    return forms.map((form) => form.trim().split(/\s+/));
  });
}

export function wordSet(phrases: Phrases): ReadonlySet<string> {
  return new Set(expand(phrases).flat());
}
