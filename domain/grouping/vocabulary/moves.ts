import type { Phrases, Synonyms } from './phrases';
import { STAFF_POSITIONS } from './positions';

/** Ways of coming to a team. `join` does not say which, so it agrees with any of the others. */
export const ARRIVALS = {
  join: 'join*, rejoin*, headed to, heading to, reunite* with, reunion with',
  sign: `sign*, signing with, re sign*, re signing with, ink*, extend*, lock* up, re up*, retain*,
    agree* to terms, come* to terms, bring* back, brought back`,
  trade: 'trade*, acquire*, acquisition, dealt, dealing, sent to, swap*',
  claim: 'claim*',
  draft: 'draft*, select*, selection, to pick, picked, picking, trade* up, move* up for',
  hire: 'hire*',
  unretire: 'unretire*, un retire*, come* out of retirement, out of retirement, end* retirement',
} satisfies Synonyms;

/** The stages of an injury, gravest first. `injury` does not say which. */
export const INJURIES = {
  'out for season': `season ending, out for season, out for the season, out for year,
    out for the year, done for season, done for the season, done for the year, lost for season,
    lost for the season, season is over, season over, out for remainder, out for the remainder,
    out for rest, out for the rest, out rest of, miss* rest of, miss* the rest of,
    miss* remainder, miss* the remainder, miss* season, miss* the season, ends season, done for,
    shut* down for`,
  tear: 'torn, tore, ruptures, ruptured, tear* acl, tear* achilles, acl tear, achilles tear',
  'to reserve': `on ir, to ir, head* to ir, head* to injured reserve, on injured reserve,
    to injured reserve, on pup, on nfi`,
  surgery: 'surgery, procedure',
  hurt: `exit*, carted, stretcher*, ambulance, taken off field, injures, dislocates, tweaks,
    aggravates, hurt, goes down, went down, limp* off, helped off, knocked out,
    leave* game, left game, questionable to return, doubtful to return, evaluated for`,
  'misses practice': `miss* practice, miss* another practice, not practice, not practicing,
    doesnt practice, didnt practice, dont practice, held out of practice, absent from practice, dnp`,
  'returns to practice': `return* to practice, back at practice, back to practice, practice window,
    21 day window, to return to practice, for return`,
  'ruled out': `rule* out, inactive, wont play, not play, not playing, not expected to play,
    sidelined, to miss, will miss, expected to miss, will be without, will not have, sit* out,
    out with, out after, out vs, out against, out for week, out indefinitely, out sunday,
    out monday, out thursday`,
  questionable: 'questionable, doubtful, game time decision',
  cleared: `cleared, clear* concussion protocol, clear* protocol, will play, expected to play,
    set to play, good to go`,
  'in protocol': 'in concussion protocol, enter* concussion protocol',
  injury: 'injury, eye injury, injured, concussion, sprain*, fracture*, week to week',
} satisfies Synonyms;

export const OTHER_MOVES = {
  release: 'release*, waive*, cut*, cut* ties with, let* go',
  fire: 'fire*, dismiss*, ousted, remove*, relieve*, demote*, out as',
  depart: `part* ways, part* with, move* on from, step* down, step* away, resigns, depart*,
    departure, not return as, wont return as, not returning, is leaving, he leaving, no longer be,
    no longer coach, decide* to leave, not return next season, wont return next season`,
  retire:
    'retire*, announce* retirement, announce* his retirement, retirement, call* it a career, hang* up',
  activate: 'activate*',
  promote: 'promote*, elevate*, elevation*, call* up',
  tag: 'tag*, franchise tag*, transition tag*',
  restructure: 'restructure*, rework*, re work*, pay cut',
  'option taken': 'exercise*',
  'asks for trade': 'request* trade, request* a trade, trade request, seek* trade, seek* a trade',
  'not traded': 'wont trade, wont be traded, will not trade, will not be traded, not trading',
  'holds out': 'hold* out, holdout',
  suspend: 'suspend*, suspension, banned',
  reinstate: 'reinstate*',
  fine: 'fined, fines',
  eject: 'eject*, ejection, disqualified',
  arrest: 'arrest*, charged with',
  bench: 'bench*',
  start: `to start, will start, expected to start, set to start, plan* to start, get* the start,
    new starter, make* first start, make* first nfl start`,
  interview: 'interview*, request* to interview, request* interview',
  visit: 'visit*, work* out, workout, tryout',
  die: 'dies, died, dead at, death of, pass* away, passing of, mourn*',
} satisfies Synonyms;

/** Verbs that are a move only beside another term. */
export const LIGHT_VERBS = {
  add: 'add*, addition, land*, bring* in, pick* up, get*, nab*, snag*, grab*, keep*',
  agree: 'agree*, reach*, finalize*, strike*, struck, complete*',
  give: 'give*, gave, make*, made, reward*',
  stay: 'stay*, staying put, return*, remain*',
  host: 'host*',
  place: 'place*, put*',
  send: 'send*, sent, ship*',
  name: 'name*, tab*, tap*, earn*, voted, elected',
  take: 'take*, took, pick',
  announce: 'announce*, unveil*',
  suffer: 'suffer*, sustain*',
  leave: 'leave, leaves, left',
  decline: 'decline*',
  'shut down': 'shut* down',
} satisfies Synonyms;

const STAFF = Object.keys(STAFF_POSITIONS);

/** A verb, the terms of which one must follow it, and the move that they make. The first fit wins. */
export const COMBINATIONS: [verb: string, companions: string[], move: string][] = [
  ['sign', ['active roster'], 'promote'],
  ['add', ['active roster'], 'promote'],
  ['add', ['visit'], 'visit'],
  ['add', ['interview'], 'interview'],
  ['add', ['fifth-year option'], 'option taken'],
  ['add', ['extension'], 'sign'],
  ['add', ['contract'], 'join'],
  ['agree', ['extension'], 'sign'],
  ['agree', ['trade'], 'trade'],
  ['agree', ['contract'], 'join'],
  ['give', ['extension', 'highest paid'], 'sign'],
  ['stay', ['extension', 'contract'], 'sign'],
  ['stay', ['season'], 'stay'],
  ['leave', ['contract', 'free agency'], 'sign'],
  ['lose', ['free agency'], 'sign'],
  ['host', ['visit'], 'visit'],
  ['decline', ['fifth-year option'], 'option declined'],
  ['trade', ['waivers'], 'claim'],
  ['place', ['to reserve', 'injured reserve'], 'to reserve'],
  ['place', ['retire'], 'retire'],
  ['place', ['waivers'], 'release'],
  ['announce', ['retire'], 'retire'],
  ['announce', ['trade'], 'trade'],
  ['announce', ['sign', 'extension', 'contract'], 'sign'],
  ['announce', ['hire'], 'hire'],
  ['suffer', ['injury'], 'hurt'],
  ['leave', ['injury'], 'hurt'],
  ['lose', ['for season'], 'out for season'],
  ['shut down', ['for season'], 'out for season'],
  ['ruled out', ['for season'], 'out for season'],
  ['promote', STAFF, 'hire'],
  ['name', ['weekly award'], 'weekly award'],
  ['win', ['weekly award'], 'weekly award'],
  ['name', ['yearly award'], 'yearly award'],
  ['win', ['yearly award'], 'yearly award'],
  ['name', ['pro bowl'], 'pro bowl'],
  ['draft', ['pro bowl'], 'pro bowl'],
  ['name', ['all-pro'], 'all-pro'],
  ['name', ['hall of fame'], 'hall of fame'],
  ['name', ['starter', 'starting'], 'start'],
  ['name', STAFF, 'hire'],
];

/** These are a move when a team does them to a player: "Herons land Okonde". */
export const TEAM_VERBS: Record<string, string> = {
  add: 'join',
  contract: 'trade',
  send: 'trade',
  take: 'draft',
};

/** After a name, these refer to a move without reporting it: "the Okonde trade". */
export const NOUN_FORMS: Phrases = `trade, trades, signing, acquisition, addition, release, releases,
  cuts, hire, hires, hiring, fires, firing, claim, claims, draft, selection, tag, retirement,
  suspension, departure, arrest, ejection, bench, benching, interview, elevates, holdout`;

/** These are made "for" their player: "trade for Okonde". */
export const MOVES_FOR = [
  'trade',
  'draft',
  'option taken',
  'option declined',
  'returns to practice',
];

export const DEPARTURES = ['release', 'fire', 'depart'];

/** The two sides of a change of starter. */
export const LINEUP_MOVES = ['bench', 'start'];

/** These say too little to differ from another move. */
export const VAGUE_MOVES = ['join', 'depart', 'injury'];

/** One event is reported as either of a pair. */
export const AGREEING_MOVES = [
  ['hurt', 'ruled out'],
  ['tear', 'out for season'],
  ['sign', 'unretire'],
  ['trade', 'draft'],
  LINEUP_MOVES,
];

/** So seldom made that two reports within hours of each other tell the same one. */
export const RARE_MOVES = [
  'trade',
  'retire',
  'unretire',
  'hire',
  'fire',
  'suspend',
  'arrest',
  'tag',
];

/** Each day's is a story of its own. */
export const DAILY_MOVES = ['hurt', 'misses practice', 'questionable', 'ruled out', 'weekly award'];

/** Weekly availability updates, which do not make the player the subject of later titles. */
export const ROUTINE_MOVES = [
  'cleared',
  'questionable',
  'misses practice',
  'returns to practice',
  'activate',
  'promote',
];
