import {
  ARRIVALS,
  COMBINATIONS,
  DAILY_MOVES,
  DEPARTURES,
  INJURIES,
  LINEUP_MOVES,
  MOVES_FOR,
  NOUN_FORMS,
  RARE_MOVES,
  TEAM_VERBS,
} from '../vocabulary/moves';
import { wordSet } from '../vocabulary/phrases';
import type { Gist } from './gist';
import {
  findHeadingPerson,
  findSubject,
  hasExtraWords,
  isByTeam,
  isFactual,
  isMainVerb,
  objectOf,
  PREPOSITIONS,
  type Statement,
  statementAt,
  takeUntil,
} from './statement';
import { hasRole, hasText, type Person, type Term, textsOf } from './terms';

const nounForms = wordSet(NOUN_FORMS);
const VERBS = new Set([...COMBINATIONS.map(([verb]) => verb), ...Object.keys(TEAM_VERBS)]);
const INJURY_STAGES = Object.keys(INJURIES);
/** "Herons get Okonde back" and "Herons get Okonde update" report no arrival. */
const NON_ROSTER_TERMS = ['injury', 'injury report', 'back', 'new', 'update', 'predictions'];
/** A shorter quotation is a nickname or the name of a show. */
const MIN_SPEECH_TERMS = 3;

interface Report {
  move: string;
  person: Person | undefined;
  positions: string[];
  echo: boolean;
}

function findMove(statement: Statement): string | undefined {
  const { before, verb, after } = statement;
  const combination = COMBINATIONS.find(
    ([text, companions]) => text === verb.text && hasText(after, ...companions),
  );
  if (combination) return combination[2];

  // These two verbs need a team as their object: "Okonde joins elite company" is no move.
  if (verb.text === 'join' || verb.text === 'leave') {
    const object = takeUntil(after, ({ text }) => PREPOSITIONS.includes(text));
    // A one-word object of "join" is assumed to be a team that is not in the vocabulary.
    const isTeam =
      hasRole(object, 'team') ||
      (verb.text === 'join' && object.length === 1 && object[0]?.length === 1);
    if (!isTeam || hasText([...before, ...after], 'game', 'practice', 'injury')) return undefined;
    return verb.text === 'join' ? 'join' : 'depart';
  }
  if (verb.role === 'move') return verb.text;
  // The object must be a player: "Herons take lead on Okonde's catch" is no draft pick.
  const modifiers = takeUntil(after, ({ role }) => role === 'person');
  const isPlayer = hasRole(modifiers, 'position') || !hasExtraWords(modifiers, 0);
  const isRosterNews = isByTeam(statement) && isPlayer && !hasText(after, ...NON_ROSTER_TERMS);
  return isRosterNews ? TEAM_VERBS[verb.text] : undefined;
}

function parseReport(statement: Statement): Report | undefined {
  const move = findMove(statement);
  if (!move || !isFactual(statement)) return undefined;

  const { before, verb, after, background } = statement;
  const object = objectOf(statement, MOVES_FOR.includes(move));
  const isTransitive = TEAM_VERBS[verb.text] === move && isByTeam(statement);
  const person = isTransitive
    ? object
    : (object ?? findSubject(statement) ?? findHeadingPerson(statement));
  const around = [...before, ...after];
  const isNoun =
    verb.length === 1 &&
    nounForms.has(verb.word.spelling.folded) &&
    verb.text === move &&
    !object &&
    !isByTeam(statement);
  // A title on "the Okonde trade" repeats the news only if it gives grades or details.
  if (isNoun && person && !hasText(around, 'recap', 'details', 'official')) return undefined;

  const namedPositions = textsOf(around, 'position');
  // A replacement has the position of the replaced player.
  const context = hasText(background, 'replacement') ? around : background;
  const impliedPosition =
    person?.position ?? context.find((term) => term.person?.position)?.person?.position;
  const positions =
    namedPositions.length === 0 && impliedPosition ? [impliedPosition] : namedPositions;
  const isTeaser = RARE_MOVES.includes(move) && !isNoun && before[0]?.role === 'team';
  if (!person && positions.length === 0 && !isTeaser) return undefined;

  // "Herons sign two receivers" is not the report of either signing.
  const isPlural = after[0]?.role === 'number' && after[1]?.role === 'position';
  const isReference = person ? isNoun : isPlural || !hasRole(around, 'team');
  return { move, person, positions, echo: isReference || !isMainVerb(statement) };
}

/** "Retired" in "work out retired QB Okonde" is no move. */
function isAdjective(term: Term, at: number, terms: readonly Term[]): boolean {
  if (term.role !== 'move' || term.length > 1 || !term.word.spelling.folded.endsWith('ed'))
    return false;
  const next = terms[at + 1];
  return (
    next?.word.gap === 'space' &&
    hasRole([next], 'position', 'description', 'person') &&
    !isByTeam(statementAt(terms, term))
  );
}

/** Of "suffers injury, is out for the season", the news is the second. */
function gravestMove(first: Report, all: Report[]): string {
  if (!INJURY_STAGES.includes(first.move)) return first.move;
  const own = all.filter(({ person }) => !person || person === first.person);
  return INJURY_STAGES.find((stage) => own.some(({ move }) => move === stage)) ?? first.move;
}

/** Outlets use the moves of one family interchangeably. */
function getMoveFamily(move: string): string {
  if (move in ARRIVALS) return 'join';
  return DEPARTURES.includes(move) ? 'depart' : move;
}

/** The hint shared by the different moves that can describe one event of `person`. */
function getPersonHints(move: string, { surname }: Person): string[] {
  if (move in INJURIES) return [`injury ${surname}`];
  return LINEUP_MOVES.includes(move) ? ['lineup'] : [];
}

function buildGist({ move, person, positions, echo }: Report): Gist {
  const hints = person ? getPersonHints(move, person) : [];
  const family = getMoveFamily(move);
  hints.push(...positions.map((position) => `${family} of ${position}`));
  if (RARE_MOVES.includes(move)) hints.push(move);
  return {
    fact: person && `${family} ${person.surname}`,
    hints,
    echo,
    daily: DAILY_MOVES.includes(move),
    person,
    move,
  };
}

/** Whether the title has a quotation or a question. */
function hasRemark(terms: readonly Term[]): boolean {
  const quotedCount = terms.filter(({ word }) => word.quoted).length;
  return quotedCount >= MIN_SPEECH_TERMS || terms.some(({ word }) => word.clause.question);
}

/** Returns the signing, trade, injury or other move that a title plainly reports. */
export function parseMoveGist(allTerms: readonly Term[]): Gist | undefined {
  const terms = allTerms.filter((term, index) => !isAdjective(term, index, allTerms));
  const reports = terms
    .filter(({ role, text }) => role === 'move' || (role !== 'plain' && VERBS.has(text)))
    .flatMap((verb) => parseReport(statementAt(terms, verb)) ?? []);
  const main = reports.find(({ person }) => person) ?? reports[0];
  if (!main) return undefined;

  // "Herons add receiver depth by signing Okonde" makes its main point before it names the player.
  const echo =
    hasRemark(terms) ||
    reports
      .filter(({ move }) => getMoveFamily(move) === getMoveFamily(main.move))
      .every((report) => report.echo);
  const move = gravestMove(main, reports);
  // An echo must name its player first, and either open with the news or be an analysis of it.
  const repeatsNews =
    main.person &&
    main.person === terms.find(({ person }) => person)?.person &&
    (hasRole(terms.slice(0, 1), 'team', 'person') || hasText(terms, 'recap', 'details'));
  // Any other mention, like an injury of no stated stage, identifies only a storyline.
  return (!echo || repeatsNews) && move !== 'injury'
    ? buildGist({ ...main, echo, move })
    : { hints: [], echo: true, person: main.person, move };
}
