import { PhraseIndex } from '../phraseIndex';
import { ALSO_NUMBERED, CONTRASTS, SERIES } from '../vocabulary/contrasts';
import { FEATURES, GAME_PIECES, RESULT_VERBS } from '../vocabulary/games';
import {
  COMMENTARY,
  DENIALS,
  DESCRIPTIONS,
  FILLER,
  HEDGES,
  LINKS,
  MODALS,
  SPECULATION,
} from '../vocabulary/grammar';
import { ARRIVALS, INJURIES, LIGHT_VERBS, OTHER_MOVES } from '../vocabulary/moves';
import { expand, type Phrases, type Synonyms, wordSet } from '../vocabulary/phrases';
import { PLAYER_POSITIONS, STAFF_POSITIONS } from '../vocabulary/positions';
import { NUMBERS, SYNONYMS } from '../vocabulary/synonyms';
import { type Meaning, type Role, type Term, termOf } from './terms';
import type { Word } from './words';

type Table = [entries: Synonyms | Phrases, role: Role, facet?: string];

/** Where a phrase is in two tables, the first counts. */
const TABLES: Table[] = [
  [{ ...ARRIVALS, ...INJURIES, ...OTHER_MOVES }, 'move', 'move'],
  [LIGHT_VERBS, 'verb'],
  [RESULT_VERBS, 'result'],
  [GAME_PIECES, 'piece', 'piece'],
  [FEATURES, 'feature', 'piece'],
  [{ ...PLAYER_POSITIONS, ...STAFF_POSITIONS }, 'position', 'position'],
  [SYNONYMS, 'known'],
  [NUMBERS, 'number', 'count'],
  [SERIES, 'series', 'series'],
  ...Object.entries(CONTRASTS).map(([facet, entries]): Table => [entries, 'known', facet]),
  [DENIALS, 'denial'],
  [[HEDGES, ...MODALS].join(), 'hedge'],
  [SPECULATION, 'speculation'],
  [LINKS, 'link'],
  [COMMENTARY, 'commentary'],
  [DESCRIPTIONS, 'description'],
  [FILLER, 'filler'],
];

/** A season has 17 games, so two numbers that add up to more are a score and not a record. */
const GAMES_IN_SEASON = 17;
const alsoNumbered = wordSet(ALSO_NUMBERED);

function entriesOf(table: Synonyms | Phrases): [text: string, phrases: Phrases][] {
  if (typeof table !== 'string') return Object.entries(table);
  return table.split(',').map((phrase) => [phrase.trim().replace('*', ''), phrase]);
}

const vocabulary = new PhraseIndex<Meaning>();
for (const [table, role, facet] of TABLES) {
  for (const [text, phrases] of entriesOf(table)) {
    for (const phrase of expand(phrases)) vocabulary.add(phrase, { text, role, facet });
  }
}

function parseUnlistedWord({ spelling: { folded, stem, numeric } }: Word): Meaning {
  if (!numeric) return { text: stem, role: 'plain' };
  if (/^(?:19|20)\d\d$/.test(folded)) return { text: folded, role: 'number', facet: 'year' };
  const [low = 0, high] = folded
    .split(/[-–]/)
    .map(Number)
    .sort((a, b) => a - b);
  if (high === undefined || low + high <= GAMES_IN_SEASON)
    return { text: folded, role: 'number', facet: 'count' };
  return { text: `${high}-${low}`, role: 'number', facet: 'score' };
}

/** Gives the number in "Week 6" the facet "week". */
function assignSeriesFacet(previous: Term | undefined, term: Term): void {
  if (!previous || term.facet !== 'count' || term.word.gap !== 'space') return;
  if (previous.role !== 'series' && !alsoNumbered.has(previous.word.spelling.folded)) return;
  if (previous.role === 'denial' || previous.role === 'hedge') {
    previous.role = 'series';
    previous.text = previous.word.spelling.folded;
  }
  term.facet = previous.text;
}

/** Reads words as terms, taking the longest phrase each time. A name wins a tie with the vocabulary. */
export function parseTerms(words: readonly Word[], names: PhraseIndex<Meaning>): Term[] {
  const folded = words.map(({ spelling }) => spelling.folded);
  const terms: Term[] = [];
  let clauseEnd = 0;
  for (let at = 0, word = words[0]; word; word = words[at]) {
    while (words[clauseEnd]?.clause === word.clause) clauseEnd++;
    const name = names.longestAt(folded, at, clauseEnd);
    const listed = vocabulary.longestAt(folded, at, clauseEnd);
    const match = name && name.length >= (listed?.length ?? 0) ? name : listed;
    const term = termOf(match?.value ?? parseUnlistedWord(word), word, match?.length ?? 1);
    assignSeriesFacet(terms.at(-1), term);
    terms.push(term);
    at += term.length;
  }
  return terms;
}
