import type { Source } from '../news/catalogue';
import type { SourceHealth } from '../news/sourceHealth';
import { DAY } from '../time';

/** An abandoned feed often keeps answering, with the same old items. */
const QUIET_AFTER_MS = 7 * DAY;

/** Worst first. */
const STATUSES = ['gone', 'failing', 'moved', 'quiet', 'unpolled', 'well', 'inactive'] as const;
export type SourceStatus = (typeof STATUSES)[number];

export interface SourceReport {
  source: Source;
  status: SourceStatus;
  health: SourceHealth | undefined;
}

function statusOf(source: Source, health: SourceHealth | undefined, now: number): SourceStatus {
  if (!source.active) return 'inactive';
  if (!health) return 'unpolled';
  if (health.failure) return health.failure.gone ? 'gone' : 'failing';
  if (health.movedTo) return 'moved';
  const lively = health.lastNewItemAt && now - Date.parse(health.lastNewItemAt) <= QUIET_AFTER_MS;
  return lively ? 'well' : 'quiet';
}

/** One report for each of the team's sources, those in trouble first. */
export function reportSources(
  sources: readonly Source[],
  healths: readonly SourceHealth[],
  now: number,
): SourceReport[] {
  const healthById = new Map(healths.map((health) => [health.sourceId, health]));
  const rank = ({ status }: SourceReport): number => STATUSES.indexOf(status);
  return sources
    .map((source) => {
      const health = healthById.get(source.id);
      return { source, health, status: statusOf(source, health, now) };
    })
    .sort((a, b) => rank(a) - rank(b) || a.source.name.localeCompare(b.source.name));
}
