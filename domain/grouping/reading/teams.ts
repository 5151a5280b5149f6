import { wordsOf } from '../../text';
import type { PhraseIndex } from '../phraseIndex';
import type { GroupingContext } from '../types';
import { LEAGUE_TEAMS } from '../vocabulary/teams';
import { type Meaning, type Term, textsOf } from './terms';

const LEAGUE_NICKNAMES = new Set(LEAGUE_TEAMS.map(([nickname]) => nickname));
const MATCHUP_WORDS = ['vs', 'at', 'beat'];

function teamMeaning(nickname: string): Meaning {
  return { text: nickname, role: 'team', facet: 'team' };
}

function couldBeTeam(term: Term | undefined): term is Term {
  if (term?.role !== 'plain') return term?.role === 'team';
  return term.word.spelling.capital && term.word.spelling.folded.endsWith('s');
}

/** The Bisons have no part in "former Bisons CB retires". */
function markFormerTeam(term: Term, at: number, terms: readonly Term[]): void {
  if (term.role !== 'team' || !['former', 'ex'].includes(terms[at - 1]?.text ?? '')) return;
  term.role = 'description';
  term.facet = 'former team';
}

/** Knows the teams by their names, and which of them is ours. */
export class Teams {
  /** The team file's, or else the one that the titles so far name most. */
  ours: string | undefined;
  private readonly mentions = new Map<string | undefined, number>();

  constructor(
    private readonly names: PhraseIndex<Meaning>,
    team: GroupingContext['team'],
  ) {
    if (team) {
      this.add(team.nickname, [team.name, team.name.replace(team.nickname, ''), ...team.aliases]);
      this.ours = team.nickname;
      this.mentions.set(team.nickname, Infinity);
    }
    for (const [nickname, home, ...others] of LEAGUE_TEAMS) {
      const sharesHome = LEAGUE_TEAMS.some((other) => other[1] === home && other[0] !== nickname);
      this.add(nickname, [`${home} ${nickname}`, ...(sharesHome ? [] : [home]), ...others]);
    }
  }

  /** Takes in one more title, and marks in it any team that it teaches. */
  learnFrom(terms: readonly Term[]): void {
    terms.forEach(markFormerTeam);
    for (const team of textsOf(terms, 'team')) {
      const count = (this.mentions.get(team) ?? 0) + 1;
      this.mentions.set(team, count);
      if (count > (this.mentions.get(this.ours) ?? 0)) this.ours = team;
    }
    if (!LEAGUE_NICKNAMES.has(this.ours ?? '')) this.learnMatchups(terms);
  }

  /** We have no table of other leagues, whose teams show in "Herons vs. Bisons". */
  private learnMatchups(terms: readonly Term[]): void {
    terms.forEach((right, at) => {
      if (!couldBeTeam(right)) return;
      const linked = MATCHUP_WORDS.includes(terms[at - 1]?.text ?? '');
      const left = terms[at - (linked ? 2 : 1)];
      if (!(linked || right.word.gap === 'hyphen') || !couldBeTeam(left)) return;
      for (const side of [left, right].filter(({ role }) => role !== 'team')) {
        this.add(side.word.spelling.written, []);
        Object.assign(side, teamMeaning(side.word.spelling.written));
      }
    });
  }

  private add(nickname: string, otherNames: string[]): void {
    for (const name of [nickname, ...otherNames])
      this.names.add(wordsOf(name), teamMeaning(nickname));
  }
}
