import type { Synonyms } from './phrases';

/** What every outlet publishes about a game. Two of one kind on one game are the same story. */
export const GAME_PIECES = {
  'how to watch': `how to watch, where to watch, ways to watch, how to stream, how to listen,
    what channel, what time, tv channel, live stream, start time, kickoff time, kick off time,
    game information, live radio`,
  'kickoff change': 'flexed, schedule change, game moved, new time, time change',
  predictions: 'prediction*, picks, best bet, best bets, against the spread',
  odds: 'odds, point spread, betting line*',
  'injury report': 'injury report*, practice report, injury designations',
  inactives: 'inactives, inactive players, players inactive, inactive list',
  'depth chart': 'unofficial depth chart',
  'live updates': `live update*, score updates, scores updates, live score*, live blog,
    live online, live coverage, game updates`,
  highlights: 'highlights',
  recap: `recap*, final score, box score, game summary, takeaway*, instant analysis, observations,
    winners and losers, winners losers, player stats, what we learned, things learned,
    things we learned, good bad, the good the bad, rapid reaction*, instant reaction*,
    report card, grade, grades, grading, thoughts`,
} satisfies Synonyms;

/** Regular features, each outlet's own work. They are never reduced to a game and a kind. */
export const FEATURES: Synonyms = {
  preview: 'preview*',
  film: 'film, film room, film review, film study, all 22, scouting',
  'what to watch':
    'what to watch, things to watch, players to watch, things to know, matchups, keys, storylines',
  'bold predictions': 'bold prediction*',
  props: 'prop, props, parlay*, sgp, promo code*, bonus code*, dfs, touchdown scorer*',
  'power rankings': 'power ranking*',
  'playoff picture': 'playoff picture, playoff odds, playoff chances, standings, super bowl odds',
  'press conference': 'press conference*, presser, news conference, locker room, transcript',
  halftime: 'halftime, half time, first half, 1st half',
  'stock report': 'stock, studs and duds, pff',
  'snap counts': 'snap count*',
  'game thread': 'game thread, open thread, game day thread, gameday thread',
  'joint practice': 'joint practice*',
  clip: 'highlight, photos, gallery, micd up',
};

/** Between two teams, these give a result. */
export const RESULT_VERBS = {
  beat: `beat*, defeat*, tops, topped, topple*, rout*, edges, edged, down, downs, stun, stuns,
    stunned, upset*, outlast*, dominate*, dismantle*, crush*, demolish*, thrash*, trounce*,
    blank*, shut* out, blow* out, blown out, hold* off, held off, knock* off, roll*, cruise*,
    survive*, escape*, past, overcome*, overpower*, overwhelm*, sweep*, hammer*, pound*, stifle*,
    shocks, handle*, take* down, eliminate*, oust*, dethrone*, upend*, rally* to beat,
    hold* on to beat, come* back to beat`,
  lose: 'lose*, lost, fall*, fell, come* up short, came up short',
  win: 'win*, won, victory, blowout',
} satisfies Synonyms;

/** Beside another team's name, these terms make that team our opponent. */
export const GAME_WORDS = ['vs', 'against', 'at', 'game', 'win', 'loss', 'week'];

/** Just after a game, a title with one of these terms is about it. */
export const PLAY_WORDS = [
  'win',
  'loss',
  'lose',
  'touchdown',
  'interception',
  'field goal',
  'sack',
  'fumble',
  'penalty',
  'referee',
  'quarter',
  'postgame',
  'press conference',
  'performance',
  'film',
  'recap',
  'clip',
  'highlights',
  'halftime',
  'snap counts',
  'stock report',
];

/** These mention many games and players, and are about none. */
export const LEAGUE_WIDE = ['power rankings', 'playoff picture', 'fantasy'];
