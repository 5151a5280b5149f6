import * as v from 'valibot';
import {
  GAME_STATUSES,
  PHASES,
  UNDECIDED_TEAM,
  hasStarted,
  type ReportedGame,
} from '@domain/scores/game';
import { PERIODS, isBehind } from '@domain/scores/progress';
import { ProviderError } from '../shared/fetchJson';
import type { ScoresReply } from './scoresFeed';

/** A season has about 335. */
const MAX_GAMES = 4000;

/** Providers differ on whether ids, years and scores are numbers or strings. */
const Text = v.pipe(v.union([v.string(), v.number()]), v.transform(String), v.trim());
const Count = v.pipe(Text, v.regex(/^\d{1,3}$/), v.transform(Number));
const Label = v.pipe(Text, v.nonEmpty(), v.maxLength(40));
const Team = v.pipe(Text, v.toUpperCase(), v.regex(/^[A-Z0-9]{1,5}$/));
const Period = v.pipe(
  Label,
  v.transform(
    (text) => PERIODS.find((known) => known.toLowerCase() === text.toLowerCase()) ?? text,
  ),
);

/** A time with no zone is refused, since it could be the stadium's, the provider's or UTC. */
const Kickoff = v.pipe(
  Text,
  v.regex(/^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:?\d\d)$/i),
  v.transform((text) => new Date(text)),
  v.date(),
  v.transform((date) => date.toISOString()),
);

/** A detail that a score can be shown without. */
function detail(schema: v.GenericSchema<unknown, string>): v.GenericSchema<unknown, string | null> {
  return v.fallback(v.nullish(schema, null), null);
}

const EntrySchema = v.object({
  id: v.pipe(Text, v.regex(/^[a-z0-9][\w.:-]{0,63}$/i)),
  season: v.pipe(Text, v.regex(/^\d{4}(-\d{2,4})?$/)),
  phase: v.pipe(Text, v.toLowerCase(), v.picklist(PHASES)),
  week: Count,
  weekLabel: Label,
  homeTeam: v.nullable(Team, UNDECIDED_TEAM),
  awayTeam: v.nullable(Team, UNDECIDED_TEAM),
  homeName: detail(Label),
  awayName: detail(Label),
  homeScore: v.nullish(Count),
  awayScore: v.nullish(Count),
  status: v.pipe(Text, v.toLowerCase(), v.picklist(GAME_STATUSES)),
  period: detail(Period),
  clock: detail(v.pipe(Text, v.regex(/^\d{1,2}:\d\d$/))),
  kickoff: Kickoff,
  kickoffTbd: v.nullish(v.boolean(), false),
});

const ReplySchema = v.object({ games: v.array(v.unknown()) });

/** The game, or the name of the field at fault. */
function parseGame(entry: unknown): ReportedGame | string {
  const result = v.safeParse(EntrySchema, entry, { abortEarly: true });
  if (!result.success) return v.getDotPath(result.issues[0]) ?? 'form';
  const { homeScore = null, awayScore = null, ...game } = result.output;
  // Some providers send 0–0 before kickoff.
  if (!hasStarted(game)) return { ...game, homeScore: null, awayScore: null };
  return homeScore === null || awayScore === null ? 'score' : { ...game, homeScore, awayScore };
}

/** Reads the provider-neutral form that docs/scores-and-videos.md describes. */
export function parseScores(body: unknown): ScoresReply {
  if (!v.is(ReplySchema, body)) throw new ProviderError('The scores feed sent no "games" list.');
  if (body.games.length > MAX_GAMES) {
    throw new ProviderError(`The scores feed sent more than ${MAX_GAMES} games.`);
  }

  const games = new Map<string, ReportedGame>();
  const skipped: string[] = [];
  for (const [index, entry] of body.games.entries()) {
    const game = parseGame(entry);
    if (typeof game === 'string') {
      skipped.push(`Game ${index + 1} has no valid ${game}.`);
      continue;
    }
    const twin = games.get(game.id);
    if (!twin || !isBehind(game, twin)) games.set(game.id, game);
  }
  return { games: [...games.values()], skipped };
}
