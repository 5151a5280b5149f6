import type { Firestore } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { CLUSTER_WINDOW, GROUPING_MEMORY } from '@domain/grouping/grouper';
import type { StoredCluster } from '@domain/news/cluster';
import { unpack } from '../../shared/packed';
import { outlineOf, type Archive, type ClusterOutline } from '../archive';
import { byId, chunks } from '../collections';
import type { StoredArticle } from '../identity';
import { MAX_VALUES_PER_QUERY } from './limits';

/** The outlines of the recent clusters in one document. It is a cache: without it they are queried. */
export const RECENT_PATH = 'newsState/recent';

const PARALLEL_QUERIES = 10;

/** The clusters that started at this time or later are the recent ones. */
export function recentSince(now: Date): string {
  return shift(now.toISOString(), -GROUPING_MEMORY);
}

export function storedArchive(db: Firestore, now: Date): Archive {
  const since = recentSince(now);

  async function outlinesBetween([from, to]: Span): Promise<ClusterOutline[]> {
    const { docs } = await db
      .collection('clusters')
      .where('startedAt', '>=', from)
      .where('startedAt', '<=', to)
      .get();
    return docs.map((doc) => outlineOf(doc.data() as StoredCluster));
  }

  async function articlesWith(keys: string[]): Promise<StoredArticle[]> {
    const { docs } = await db
      .collection('articles')
      .where('identityKeys', 'array-contains-any', keys)
      .get();
    return docs.map((doc) => doc.data() as StoredArticle);
  }

  return {
    articlesKnownBy: (keys) => queryEach(chunks(keys(), MAX_VALUES_PER_QUERY), articlesWith),

    async outlinesAround(times) {
      const recent = unpack<ClusterOutline[]>(await db.doc(RECENT_PATH).get());
      const spans = spansBefore(since, times);
      if (!recent) spans.push([since, shift(now.toISOString(), CLUSTER_WINDOW)]);
      const cached = recent?.filter(({ startedAt }) => startedAt >= since) ?? [];
      return [...byId([...cached, ...(await queryEach(spans, outlinesBetween))]).values()];
    },

    async clusters(ids) {
      if (ids.length === 0) return [];
      const docs = await db.getAll(...ids.map((id) => db.doc(`clusters/${id}`)));
      return docs.filter((doc) => doc.exists).map((doc) => doc.data() as StoredCluster);
    },
  };
}

type Span = [from: string, to: string];

function shift(time: string, byMs: number): string {
  return new Date(Date.parse(time) + byMs).toISOString();
}

/** The stretches before `limit` in which a cluster could take an article of one of these times. */
function spansBefore(limit: string, times: string[]): Span[] {
  const spans: Span[] = [];
  const oldEnough = shift(limit, CLUSTER_WINDOW);
  for (const time of times.filter((each) => each < oldEnough).sort()) {
    const from = shift(time, -CLUSTER_WINDOW);
    const end = shift(time, CLUSTER_WINDOW);
    const to = end < limit ? end : limit;
    const last = spans.at(-1);
    if (last && from <= last[1]) last[1] = to;
    else spans.push([from, to]);
  }
  return spans;
}

async function queryEach<Input, Result>(
  inputs: Input[],
  query: (input: Input) => Promise<Result[]>,
): Promise<Result[]> {
  return (await pMap(inputs, query, { concurrency: PARALLEL_QUERIES })).flat();
}
