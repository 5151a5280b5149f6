import { createGrouper } from '@domain/grouping/grouper';
import { SimilarityIndex } from '@domain/grouping/similarity';
import { HOUR, MINUTE } from '@domain/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { clustered, clustersOf, headlinesOf } from '../../support/grouping/headlines';

const RUNS = { seed: 20301006, numRuns: 60 };

const title = fc
  .tuple(
    fc.constantFrom('Herons', 'Report: Herons', 'Herons could', 'Why Herons', 'Herons vs. Bisons:'),
    fc.constantFrom('sign', 'add', 'cut', 'trade for', 'rule out', 'beat', 'praise'),
    fc.constantFrom('WR Tavish Okonde', 'Milo Okonde', 'Okonde', 'veteran receiver', 'Bisons'),
    fc.constantFrom('', 'in Week 6', 'in Week 7', 'after long wait', '- Alder Daily'),
  )
  .map((parts) => parts.join(' ').trim());

const news = fc
  .uniqueArray(fc.tuple(title, fc.nat(80 * 60)), {
    selector: ([, minute]) => minute,
    maxLength: 25,
    size: 'max',
  })
  .map((entries) =>
    headlinesOf(
      entries.sort((a, b) => a[1] - b[1]).map(([text, minute]) => [text, minute * MINUTE]),
    ),
  );

function membership(clusters: ReturnType<typeof clustersOf>) {
  return Object.fromEntries(
    clusters.flatMap(({ id, articles }) => articles.map((article) => [article.id, id])),
  );
}

test('one poll and many give the same clusters', () => {
  fc.assert(
    fc.property(news, (headlines) => {
      expect(
        clustersOf(
          headlines.map((headline) => [headline]),
          {},
        ),
      ).toEqual(clustersOf([headlines], {}));
    }),
    RUNS,
  );
});

test('the order within a poll does not matter', () => {
  fc.assert(
    fc.property(news, (headlines) => {
      expect(membership(clustersOf([headlines.toReversed()]))).toEqual(
        membership(clustersOf([headlines])),
      );
    }),
    RUNS,
  );
});

test('no article is over 48 hours from its cluster, and each cluster has one storyline', () => {
  fc.assert(
    fc.property(news, (headlines) => {
      const clusters = clustersOf([headlines]);
      for (const { startedAt, articles } of clusters) {
        expect(
          Date.parse(articles.at(-1)!.publishedAt) - Date.parse(startedAt),
        ).toBeLessThanOrEqual(48 * HOUR);
      }
      const placed = createGrouper({})
        .findStorylines(clusters)
        .flatMap((storyline) => storyline.clusters);
      expect(placed.map(({ id }) => id).sort()).toEqual(clusters.map(({ id }) => id).sort());
    }),
    RUNS,
  );
});

test('a copy of any title with a word in it joins the original', () => {
  const anyTitle = fc.oneof(
    title,
    fc.string({ unit: 'binary' }).map((text) => `roof ${text}`),
  );
  fc.assert(
    fc.property(anyTitle, (text) => {
      expect(clustered([text, text], {})).toEqual([[0, 1]]);
    }),
    { ...RUNS, numRuns: 300 },
  );
});

test('the index finds exactly the sets that comparing every pair finds', () => {
  const wordSet = fc.uniqueArray(fc.nat(9).map(String), { minLength: 1, maxLength: 10 });
  fc.assert(
    fc.property(fc.array(wordSet, { maxLength: 10 }), wordSet, (sets, wanted) => {
      const index = new SimilarityIndex<string[]>([...sets, wanted]);
      for (const set of sets) index.add(index.rank(set), set);
      const similar = sets.filter(
        (set) =>
          5 * set.filter((word) => wanted.includes(word)).length >=
          3 * new Set([...set, ...wanted]).size,
      );
      expect([...index.findSimilar(index.rank(wanted)).keys()].sort()).toEqual(similar.sort());
    }),
    { ...RUNS, numRuns: 500 },
  );
});
