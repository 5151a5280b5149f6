import { HOUR } from '../time';
import type { Reading } from './reading/titles';

const TRAIL_WINDOW = 24 * HOUR;
const TRAIL_LENGTH = 6;
/** A word leads to a place that at least this many, and this share, of its last uses went to. */
const MIN_USES = 2;
const MIN_SHARE = 0.6;
const MIN_LEADING_WORDS = 2;

interface Use<Place> {
  time: number;
  place: Place | undefined;
}

function tellingWords({ terms }: Reading): Set<string> {
  const telling = terms.filter(
    ({ role }) => !['filler', 'team', 'link', 'commentary', 'hedge', 'denial'].includes(role),
  );
  return new Set(telling.map(({ text }) => text));
}

/** Remembers where each word's titles lately went, so that "the kicker's knee" finds its man. */
export class WordTrails<Place> {
  private readonly usesByWord = new Map<string, Use<Place>[]>();

  record(reading: Reading, place: Place | undefined): void {
    const use = { time: reading.time, place };
    for (const word of tellingWords(reading)) {
      const uses = this.usesByWord.get(word);
      if (!uses) this.usesByWord.set(word, [use]);
      else if (uses.push(use) > TRAIL_LENGTH) uses.shift();
    }
  }

  follow(reading: Reading): Place | undefined {
    const leads = [...tellingWords(reading)].map((word) => this.leadOf(word, reading.time));
    return commonest(leads, MIN_LEADING_WORDS);
  }

  private leadOf(word: string, now: number): Place | undefined {
    const places: (Place | undefined)[] = [];
    for (const { time, place } of this.usesByWord.get(word) ?? []) {
      if (now - time <= TRAIL_WINDOW) places.push(place);
    }
    return commonest(places, Math.max(MIN_USES, places.length * MIN_SHARE));
  }
}

function commonest<T>(items: readonly (T | undefined)[], atLeast: number): T | undefined {
  let best: T | undefined;
  let bestCount = 0;
  for (const item of items) {
    const count = item ? items.reduce((sum, other) => sum + Number(other === item), 0) : 0;
    if (count > bestCount) [best, bestCount] = [item, count];
  }
  return bestCount >= atLeast ? best : undefined;
}
