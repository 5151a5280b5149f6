import * as v from 'valibot';
import { FaultSchema } from '../faults';
import { IsoTimeSchema, MINUTE } from '../time';
import { GameSchema } from './game';
import { WeekHeadingSchema, WeekSchema } from './weeks';

export const SCORES_STATUS_PATH = 'status/scores';
export const TEAM_GAME_PATH = 'status/teamGame';

/** Room for a late scheduler, a cold start and a device clock that is a little fast. */
const OVERDUE_AFTER_MS = 3 * MINUTE;

const FreshnessSchema = v.object({
  /** When the provider was last asked and gave a good reply. */
  updatedAt: v.nullish(IsoTimeSchema, null),
  /** When this document should next be written, if that is known. */
  dueAt: v.nullish(IsoTimeSchema, null),
  fault: FaultSchema,
});
export type Freshness = v.InferOutput<typeof FreshnessSchema>;

/** All that Scores needs to open, in one document. Before a first good poll it has only `fault`. */
export const ScoresStatusSchema = v.object({
  ...FreshnessSchema.entries,
  weeks: v.optional(v.array(WeekHeadingSchema), []),
  currentWeek: v.nullish(WeekSchema, null),
  offSeason: v.optional(v.boolean(), false),
});
export type ScoresStatus = v.InferOutput<typeof ScoresStatusSchema>;

/** The Feed's strip has its own document, so that other teams' games cost its readers nothing. */
export const TeamGameStatusSchema = v.object({
  ...FreshnessSchema.entries,
  game: v.nullish(GameSchema, null),
});
export type TeamGameStatus = v.InferOutput<typeof TeamGameStatusSchema>;

/** True if the provider failed, or if the job that would have said so has not run. */
export function isStale({ fault, dueAt }: Freshness, nowMs: number): boolean {
  return fault !== null || (dueAt !== null && nowMs - Date.parse(dueAt) > OVERDUE_AFTER_MS);
}
