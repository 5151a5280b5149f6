import { UNDECIDED_TEAM, type ReportedGame } from '@domain/scores/game';
import { DAY, HOUR, MINUTE } from '@domain/time';
import { DEMO_TEAMS, matchupsOf, type Matchup } from './league';
import { GAME_MS, SHOOTOUT, drivesOf, playAt } from './play';

const THIS_WEEK = 15;
const OUR_BYE_WEEK = 9;
const PRESEASON_WEEKS = 3;
const REGULAR_WEEKS = 18;
const PLAY_OFF_GAMES = { 'Wild Card': 6, Divisional: 4, Conference: 2, Championship: 1 };

/** The demo opens late in our second quarter, and starts the day over after our final. */
const HEAD_START_MS = 21 * MINUTE;
const REPLAY_MS = GAME_MS - HEAD_START_MS + 2 * MINUTE;
/** Minutes by which this week's first few games are ahead of ours. The others start on the hour. */
const LIVE_LEADS = [0, 17.4, 5.7, -8.9];
const KICKOFF_HOURS = [0, 0, 0, 0, -72, -4, -4, -4, -4, -4, -3, 3, 3, 4, 7, 31];
const EASTERN_MIDNIGHT_MS = 5 * HOUR;

type Heading = Pick<ReportedGame, 'season' | 'phase' | 'week' | 'weekLabel'>;

function numbered(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index + 1);
}

/** The whole season as a provider would report it at `now`, for a demo that began at `openedAt`. */
export function demoSeason(openedAt: Date, now: Date): ReportedGame[] {
  const season = String(new Date(openedAt.getTime() - 60 * DAY).getFullYear());
  const replays = Math.floor((now.getTime() - openedAt.getTime()) / REPLAY_MS);
  const ourKickoff = openedAt.getTime() + replays * REPLAY_MS - HEAD_START_MS;
  const onTheHour = ourKickoff - (ourKickoff % HOUR);

  function game(heading: Heading, place: number, kickoff: number, teams?: Matchup): ReportedGame {
    const id = `${season}-${heading.phase}-${heading.week}-${place}`;
    const [home, away] = teams?.map((index) => DEMO_TEAMS[index]) ?? [];
    const isOursToday = place === 0 && kickoff === ourKickoff;
    return {
      id,
      ...heading,
      homeTeam: home?.[0] ?? UNDECIDED_TEAM,
      awayTeam: away?.[0] ?? UNDECIDED_TEAM,
      homeName: home?.[1] ?? null,
      awayName: away?.[1] ?? null,
      ...playAt(isOursToday ? SHOOTOUT : drivesOf(id), now.getTime() - kickoff),
      kickoff: new Date(kickoff).toISOString(),
      kickoffTbd: !teams,
    };
  }

  function round(heading: Heading, weeksAhead: number): ReportedGame[] {
    return matchupsOf(weeksAhead).map((teams, place) => {
      const lead = weeksAhead === 0 ? LIVE_LEADS[place] : undefined;
      const kickoff =
        lead === undefined
          ? onTheHour + weeksAhead * 7 * DAY + (KICKOFF_HOURS[place] ?? 0) * HOUR
          : ourKickoff - lead * MINUTE;
      return game(heading, place, kickoff, teams);
    });
  }

  const preseason = numbered(PRESEASON_WEEKS).flatMap((week) =>
    round(
      { season, phase: 'preseason', week, weekLabel: `Preseason Week ${week}` },
      week - PRESEASON_WEEKS - 1 - THIS_WEEK,
    ),
  );
  const regular = numbered(REGULAR_WEEKS).flatMap((week) =>
    round({ season, phase: 'regular', week, weekLabel: `Week ${week}` }, week - THIS_WEEK).slice(
      week === OUR_BYE_WEEK ? 2 : 0,
    ),
  );
  const playOffs = Object.entries(PLAY_OFF_GAMES).flatMap(([weekLabel, games], index) => {
    const day = onTheHour + (REGULAR_WEEKS - THIS_WEEK + index + 1) * 7 * DAY;
    const heading: Heading = { season, phase: 'postseason', week: index + 1, weekLabel };
    return numbered(games).map((place) =>
      game(heading, place, day - (day % DAY) + EASTERN_MIDNIGHT_MS),
    );
  });
  return [...preseason, ...regular, ...playOffs];
}
