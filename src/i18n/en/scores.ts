import { counted } from './common';

export const scoresStrings = {
  weeks: 'Week',
  backToThisWeek: 'Back to this week',
  season: {
    preseason: (season: string): string => `${season} preseason`,
    regular: (season: string): string => `${season} regular season`,
    postseason: (season: string): string => `${season} playoffs`,
  },
  otherGames: 'Around the league',
  updated: (time: string): string => `Updated ${time}`,

  live: 'Live',
  lastScore: 'Last known score',
  halfTime: 'Halftime',
  final: 'Final',
  finalAfter: (overtime: string): string => `Final/${overtime}`,
  tie: 'Tie',
  postponed: 'Postponed',
  noResult: 'No final score',
  upcoming: 'Upcoming',
  undecided: 'TBD',
  at: 'at',
  score: (away: number, home: number): string => `${away}–${home}`,

  leads: (team: string, points: number): string => `${team} lead by ${points}`,
  wins: (team: string, points: number): string => `${team} win by ${points}`,
  level: 'All tied up',
  endedLevel: 'It ends in a tie',
  putOff: 'Not going ahead as scheduled',
  awaitingTime: 'Kickoff time to be announced',
  kickoffIn: (count: number, unit: 'day' | 'hour' | 'minute'): string =>
    `Kickoff in ${counted(count, unit)}`,
  opensScores: 'Opens Scores',

  absence: {
    bye: { title: 'Bye week', hint: (team: string): string => `The ${team} have this week off.` },
    undecided: {
      title: 'Matchups to come',
      hint: (team: string): string => `If the ${team} qualify, their game goes here.`,
    },
    notPlaying: {
      title: 'No game this week',
      hint: (team: string): string => `The ${team} aren’t on this week’s schedule.`,
    },
  },
  offSeason: 'It’s the offseason. The new schedule appears here once it’s out.',
  delayed: 'Scores are delayed. They’ll catch up by themselves.',

  emptyTitle: 'No games yet',
  emptyHint: 'The schedule appears here as soon as it’s out.',
  unconfiguredTitle: 'Scores aren’t available yet',
  unconfiguredHint: 'Until they are, the Feed has every outlet’s game coverage.',
  failedTitle: 'Scores unavailable',
  failedHint: 'We can’t get them right now. They’ll appear here as soon as we can.',
  offlineHint: 'They’ll load as soon as you’re back online.',
};
