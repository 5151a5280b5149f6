import { isDeepStrictEqual } from 'node:util';
import type { Source } from '@domain/news/catalogue';
import type { SourceHealth } from '@domain/news/sourceHealth';
import { DAY, HOUR, MINUTE, SECOND } from '@domain/time';
import { digest } from './digest';
import { parseDate } from './feeds/dates';
import type { Validators } from './feeds/feedClient';
import type { FeedError } from './feeds/feedError';

/** The first wait ends before the next poll. Each further failure doubles it. */
const FIRST_BACK_OFF = 4 * MINUTE;
const MAX_BACK_OFF = 55 * MINUTE;
const MAX_RETRY_AFTER = 6 * HOUR;
const GONE_BACK_OFF = DAY;
const HTTP_GONE = 410;
const MAX_REASON_LENGTH = 200;

/** What one poll leaves the next about a source. */
export interface SourceState {
  /** A digest of the feed's address. */
  address: string;
  health: SourceHealth;
  lastRead?: LastRead;
}

/** The feed as it was, by which work is spared at three depths: download, parse and look-up. */
interface LastRead {
  /** A digest of what in the catalogue decides an item's fate. A change has the feed read afresh. */
  rules: string;
  validators: Validators;
  bodyDigest: string;
  itemDigests: string[];
}

/** The stored state, unless the source is new or has a new address and so starts afresh. */
export function stateFor(source: Source, stored: SourceState | undefined): SourceState {
  const address = digest(source.feedUrl);
  if (stored?.address === address) return stored;
  const blank = { lastSuccessAt: null, lastNewItemAt: null, failure: null, movedTo: null };
  return { address, health: { sourceId: source.id, ...blank } };
}

export function isDue({ health: { failure } }: SourceState, now: Date): boolean {
  return !failure || failure.retryAt <= now.toISOString();
}

export function withHealth(state: SourceState, change: Partial<SourceHealth>): SourceState {
  return { ...state, health: { ...state.health, ...change } };
}

export function withNewItemAt(state: SourceState, time = ''): SourceState {
  const isLater = time > (state.health.lastNewItemAt ?? '');
  return isLater ? withHealth(state, { lastNewItemAt: time }) : state;
}

export function afterFailure(state: SourceState, error: FeedError, now: Date): SourceState {
  const earlier = state.health.failure;
  const count = (earlier?.count ?? 0) + 1;
  const gone = error.refusal?.status === HTTP_GONE;
  const backOff = Math.min(FIRST_BACK_OFF * 2 ** (count - 1), MAX_BACK_OFF);
  const wait = gone ? GONE_BACK_OFF : (requestedWait(error.refusal?.retryAfter, now) ?? backOff);
  return withHealth(state, {
    failure: {
      reason: error.message.slice(0, MAX_REASON_LENGTH),
      since: earlier?.since ?? now.toISOString(),
      count,
      retryAt: new Date(now.getTime() + wait).toISOString(),
      gone,
    },
  });
}

/** Retry-After is a number of seconds or a date. */
function requestedWait(retryAfter: string | undefined, now: Date): number | null {
  const inSeconds = /^\s*\d+\s*$/.test(retryAfter ?? '');
  const until = inSeconds ? now.getTime() + Number(retryAfter) * SECOND : parseDate(retryAfter);
  return until === null ? null : Math.min(Math.max(until - now.getTime(), 0), MAX_RETRY_AFTER);
}

/** Whether staff's copy needs writing. Plain successes are written once in each hour. */
export function isWorthReporting(before: SourceHealth | undefined, after: SourceHealth): boolean {
  const toTheHour = (health: SourceHealth): object => ({
    ...health,
    lastSuccessAt: health.lastSuccessAt && Math.floor(Date.parse(health.lastSuccessAt) / HOUR),
  });
  return !before || !isDeepStrictEqual(toTheHour(before), toTheHour(after));
}
