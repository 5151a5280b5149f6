import { expect, test } from 'vitest';
import { MINUTE } from '@domain/time';
import { FeedError } from '../../../functions/src/news/feeds/feedError';
import { afterFailure, stateFor, type SourceState } from '../../../functions/src/news/sourceState';
import { testTeam } from '../../support/news/team';

const now = new Date('2026-10-13T12:00:00Z');
const [source] = testTeam().sources;
const refuse = (state: SourceState, status: number, retryAfter?: string) =>
  afterFailure(state, new FeedError('Refused.', { status, retryAfter }), now);
const minutesToWait = ({ health }: SourceState) =>
  (Date.parse(health.failure!.retryAt) - now.getTime()) / MINUTE;

test.each([403, 404, 500])('each %i in a row waits longer, but never an hour', (status) => {
  let state = stateFor(source, undefined);
  const waits = Array.from({ length: 6 }, () => minutesToWait((state = refuse(state, status))));
  expect(waits).toEqual([4, 8, 16, 32, 55, 55]);
  expect(state.health.failure).toMatchObject({ count: 6, gone: false });
});

test.each([
  ['120', 2],
  ['Tue, 13 Oct 2026 13:30:00 GMT', 90],
  ['9'.repeat(400), 360],
  ['soon', 4],
])('Retry-After %s waits %i minutes', (retryAfter, minutes) => {
  expect(minutesToWait(refuse(stateFor(source, undefined), 503, retryAfter))).toBe(minutes);
});

test('a feed that is gone is tried daily, or at once at a new address', () => {
  const state = refuse(stateFor(source, undefined), 410);
  expect([state.health.failure!.gone, minutesToWait(state)]).toEqual([true, 24 * 60]);
  expect(stateFor({ ...source, feedUrl: 'https://new.example/' }, state).health.failure).toBeNull();
});
