import {
  collection,
  documentId,
  getCountFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Query,
} from 'firebase/firestore';
import { ClusterSchema } from '@domain/news/cluster';
import type { ClusterQuery, SearchWord } from '@domain/news/clusterQuery';
import type { Lane } from '@domain/news/paging';
import { appServices } from '@/platform/appServices';
import { reachBackend } from './connection';
import { parseDocuments } from './documents';

const VALUES_PER_QUERY = 30;
/** A count of up to this many is billed as one read. */
const COUNT_LIMIT = 1000;
const MAX_COUNTED_WORDS = 4;

function latest(): Query {
  const { db } = appServices().firebase;
  return query(
    collection(db, 'clusters'),
    orderBy('startedAt', 'desc'),
    orderBy(documentId(), 'desc'),
  );
}

function withTerm(term: string): Query {
  const { db } = appServices().firebase;
  return query(
    collection(db, 'clusters'),
    where('searchTerms', 'array-contains', term),
    orderBy('startedAt', 'desc'),
    orderBy(documentId(), 'desc'),
  );
}

function withAnyTopic(topicIds: readonly string[]): Query[] {
  const { db } = appServices().firebase;
  return Array.from({ length: Math.ceil(topicIds.length / VALUES_PER_QUERY) }, (_, index) => {
    const some = topicIds.slice(index * VALUES_PER_QUERY, (index + 1) * VALUES_PER_QUERY);
    return query(
      collection(db, 'clusters'),
      where('topicIds', 'array-contains-any', some),
      orderBy('startedAt', 'desc'),
      orderBy(documentId(), 'desc'),
    );
  });
}

async function sizeOf(queries: readonly Query[]): Promise<number> {
  const counts = await Promise.all(
    queries.map((each) => reachBackend(getCountFromServer(query(each, limit(COUNT_LIMIT))))),
  );
  return counts.reduce((sum, count) => sum + count.data().count, 0);
}

/** Firestore can ask for one word at a time. The rarest leaves the least for the device to sift. */
async function withRarestWord(words: readonly SearchWord[]): Promise<Query[]> {
  const choices = [...words]
    .sort((a, b) => b.term.length - a.term.length)
    .slice(0, MAX_COUNTED_WORDS)
    .map(({ term, topicIds }) => [withTerm(term), ...withAnyTopic(topicIds)]);
  const sizes = choices.length > 1 ? await Promise.all(choices.map(sizeOf)) : [0];
  return choices[sizes.indexOf(Math.min(...sizes))] ?? [];
}

function laneOf(ordered: Query): Lane {
  return {
    async fetch(after, count) {
      const from = after ? [startAfter(after.startedAt, after.id)] : [];
      const { docs } = await reachBackend(getDocsFromServer(query(ordered, ...from, limit(count))));
      const last = docs[count - 1];
      return {
        clusters: parseDocuments(ClusterSchema, docs),
        last: last && { id: last.id, startedAt: String(last.get('startedAt')) },
      };
    },
  };
}

/** Queries that between them return every match. A search's also return clusters that miss a word. */
export async function lanesFor(wanted: ClusterQuery): Promise<Lane[]> {
  if (wanted.kind === 'latest') return [laneOf(latest())];
  if (wanted.kind === 'topics') return withAnyTopic(wanted.topicIds).map(laneOf);
  return (await withRarestWord(wanted.words)).map(laneOf);
}
