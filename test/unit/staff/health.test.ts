import { describe, expect, test } from 'vitest';
import type { JobState } from '@domain/jobs';
import type { SourceHealth } from '@domain/news/sourceHealth';
import { reportJobs, SCHEDULED_JOBS } from '@domain/staff/jobHealth';
import { reportSources } from '@domain/staff/sourceReports';
import { DAY, HOUR, MINUTE } from '@domain/time';
import { createFunctions, type ServerServices } from '../../../functions/src/createFunctions';

const NOW = new Date('2026-11-01T13:00:00Z');
const ago = (ms: number) => new Date(NOW.getTime() - ms).toISOString();

describe('jobs', () => {
  test('every scheduled function is reported, even before its first run', () => {
    const noServices = new Proxy({}, { get: () => ({ secrets: [] }) }) as ServerServices;
    const scheduled = Object.entries(createFunctions(noServices))
      .filter(([, { __endpoint }]) => __endpoint.scheduleTrigger)
      .map(([name]) => name);
    expect(Object.keys(SCHEDULED_JOBS).sort()).toEqual(scheduled.sort());
    expect(reportJobs([], NOW).map(({ status }) => status)).toEqual(
      scheduled.map(() => 'neverRan'),
    );
  });

  test.each<[string, Partial<JobState>]>([
    ['well', { startedAt: ago(11 * MINUTE) }],
    ['overdue', { startedAt: ago(16 * MINUTE) }],
    ['well', { name: 'refreshScores', startedAt: ago(62 * MINUTE) }],
    ['running', { leasedUntil: ago(-MINUTE) }],
    ['died', { leasedUntil: ago(MINUTE) }],
    ['failed', { error: 'No team is loaded.' }],
    ['failed', { error: 'No team is loaded.', leasedUntil: ago(-MINUTE) }],
  ])('a job is %s with %j', (status, state) => {
    const stored = { name: 'pollNews', startedAt: ago(9 * MINUTE), leasedUntil: null, ...state };
    expect(reportJobs([stored], NOW)).toContainEqual({ name: stored.name, status, state: stored });
  });
});

test('sources are listed worst first, and one that has left the team file is not', () => {
  const failure = {
    reason: 'Timed out.',
    since: ago(HOUR),
    count: 2,
    retryAt: ago(0),
    gone: false,
  };
  const healths = Object.entries<Partial<SourceHealth>>({
    well: { lastNewItemAt: ago(6 * DAY) },
    quiet: { lastNewItemAt: ago(8 * DAY) },
    moved: { movedTo: 'https://new.example/feed' },
    failing: { failure },
    gone: { failure: { ...failure, gone: true } },
    inactive: { failure },
    left: { failure },
  }).map(([sourceId, health]) => ({
    ...{ sourceId, lastSuccessAt: ago(0), lastNewItemAt: ago(0), failure: null, movedTo: null },
    ...health,
  }));
  const order = ['gone', 'failing', 'moved', 'quiet', 'unpolled', 'well', 'inactive'];
  const sources = order.toSorted().map((id) => ({
    ...{ id, name: id, domain: '', feedUrl: '', scope: 'team' as const },
    active: id !== 'inactive',
  }));

  const reports = reportSources(sources, healths, NOW.getTime());
  expect(reports.map(({ source }) => source.id)).toEqual(order);
  expect(reports.map(({ status }) => status)).toEqual(order);
});
