import fc from 'fast-check';
import { expect, test } from 'vitest';
import { newestFirst } from '@domain/news/cluster';
import { nextPage, PAGE_SIZE } from '@domain/news/paging';
import { cluster, manyClusters } from '../../support/feed/clusters';
import { laneOver } from '../../support/feed/lanes';

test('one lane fills a page with one request for exactly a page', async () => {
  const asked = [];
  const page = await nextPage([laneOver(manyClusters(50), (count) => asked.push(count))]);
  expect(page.clusters).toHaveLength(20);
  expect(asked).toEqual([20]);
});

test('a batch of nothing but malformed documents does not end the list', async () => {
  const good = cluster('good');
  const lane = {
    fetch: async (after) => (after ? { clusters: [good] } : { clusters: [], last: good }),
  };
  expect(await nextPage([lane])).toEqual({ clusters: [good], lanes: [] });
});

test('overlapping lanes with tied times and failing requests page without gaps or repeats', async () => {
  const placing = fc.record({
    minutesAgo: fc.nat(15),
    lanes: fc.subarray([0, 1, 2, 3], { minLength: 1 }),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(placing, { maxLength: 120, size: 'max' }),
      fc.array(fc.boolean()),
      async (placings, faults) => {
        const clusters = placings.map(({ minutesAgo }, index) =>
          cluster(`c${index}`, { minutesAgo }),
        );
        const failures = [...faults];
        const flaky = () => failures.pop() && Promise.reject(new Error('offline'));
        let lanes = [0, 1, 2, 3].map((lane) =>
          laneOver(
            clusters.filter((_, index) => placings[index].lanes.includes(lane)),
            flaky,
          ),
        );

        const listed = [];
        while (lanes.length > 0) {
          const page = await nextPage(lanes).catch(() => null);
          if (!page) continue;
          if (page.lanes.length > 0) expect(page.clusters).toHaveLength(PAGE_SIZE);
          listed.push(...page.clusters.map(({ id }) => id));
          lanes = page.lanes;
        }
        expect(listed).toEqual(clusters.sort(newestFirst).map(({ id }) => id));
      },
    ),
    { seed: 20, numRuns: 60 },
  );
});
