import { compareText, wordsOf } from '../../text';
import { PhraseIndex } from '../phraseIndex';
import type { GroupingContext, Headline } from '../types';
import { VAGUE_MOVES } from '../vocabulary/moves';
import { LEAGUE_TEAMS } from '../vocabulary/teams';
import { parseAnnouncementGist } from './announcementGist';
import { parseGameGist } from './gameGist';
import type { Gist } from './gist';
import { parseTerms } from './lexicon';
import { parseMoveGist } from './moveGist';
import { withoutOutletSuffix } from './outletSuffix';
import { People } from './people';
import { Teams } from './teams';
import { type Meaning, type Person, type Term, textsOf } from './terms';
import { createWordSplitter } from './words';

/** A longer title is read this far. */
const MAX_TITLE_LENGTH = 300;

/** A headline as grouping understands it. */
export interface Reading {
  headline: Headline;
  time: number;
  terms: Term[];
  /** The normalised word set. */
  words: string[];
  gist: Gist | undefined;
  people: Person[];
  teams: string[];
  /** The terms in which it can contradict another title. */
  facets: Term[];
}

function wordSetOf(terms: readonly Term[]): string[] {
  const words: string[] = [];
  const add = (word: string): unknown => words.includes(word) || words.push(word);
  for (const { role, text, person } of terms) {
    if (person) person.stems.forEach(add);
    // "Training camp" stays two words, so that knowing it makes no titles less alike.
    else if (role === 'known') text.split(' ').forEach(add);
    else if (role !== 'filler') add(text);
  }
  return words;
}

function buildReading(
  headline: Headline,
  time: number,
  terms: Term[],
  ourTeam: string | undefined,
): Reading {
  const game = parseGameGist(terms, ourTeam);
  return {
    headline,
    time,
    terms,
    words: wordSetOf(terms),
    gist:
      game && !game.echo ? game : (parseMoveGist(terms) ?? game ?? parseAnnouncementGist(terms)),
    people: terms.map(({ person }) => person).filter((person) => person !== undefined),
    teams: textsOf(terms, 'team'),
    facets: terms.filter(({ facet, text }) => facet && !VAGUE_MOVES.includes(text)),
  };
}

/** Clubs publish under their own names too. */
function outletNames({ sources = [], team }: GroupingContext): Set<string> {
  const clubs = LEAGUE_TEAMS.map(([nickname, home]) => `${home} ${nickname}`);
  const names = [...sources.map(({ name }) => name), ...clubs, ...(team ? [team.name] : [])];
  return new Set(names.map((name) => wordsOf(name).join(' ')));
}

/**
 * Reads headlines in order of publication, and gives them in that order. Each is read knowing only
 * those before it, so it reads the same whether they came in one poll or in many.
 */
export function readHeadlines(
  headlines: readonly Headline[],
  context: GroupingContext,
): { readings: Reading[]; ourTeam: string | undefined } {
  const names = new PhraseIndex<Meaning>();
  const teams = new Teams(names, context.team);
  const people = new People(names, context.topics);
  const outlets = outletNames(context);
  const splitWords = createWordSplitter();

  const readings = headlines
    .map((headline) => ({ headline, time: Date.parse(headline.publishedAt) }))
    .sort((a, b) => a.time - b.time || compareText(a.headline.id, b.headline.id))
    .map(({ headline, time }) => {
      const title = withoutOutletSuffix(headline.title.slice(0, MAX_TITLE_LENGTH), outlets);
      const listed = parseTerms(splitWords(title), names);
      teams.learnFrom(listed);
      return buildReading(headline, time, people.markIn(listed), teams.ours);
    });
  return { readings, ourTeam: teams.ours };
}
