import * as v from 'valibot';
import {
  SCORES_STATUS_PATH,
  ScoresStatusSchema,
  TEAM_GAME_PATH,
  TeamGameStatusSchema,
} from '@domain/scores/status';
import { WeekSchema } from '@domain/scores/weeks';
import { IsoTimeSchema } from '@domain/time';
import { cachedDocument } from '../cachedDocument';

const ReceivedWeekSchema = v.object({
  ...WeekSchema.entries,
  /** Stamped on arrival, since the device's copy of one week can be older than its other scores. */
  receivedAt: v.optional(IsoTimeSchema, () => new Date().toISOString()),
});
export type ReceivedWeek = v.InferOutput<typeof ReceivedWeekSchema>;

export const watchScoresStatus = cachedDocument('scores', SCORES_STATUS_PATH, ScoresStatusSchema);

export const watchTeamGame = cachedDocument('teamGame', TEAM_GAME_PATH, TeamGameStatusSchema);

export function watchWeek(key: string, onValue: (week: ReceivedWeek | null) => void): () => void {
  // Named without its season, a copy replaces last year's, so the cache never grows.
  const name = `week/${key.split('-').slice(-2).join('-')}`;
  const watch = cachedDocument(name, `weeks/${key}`, ReceivedWeekSchema);
  return watch((week) => {
    if (!week || week.key === key) onValue(week);
  });
}
