import type { Firestore } from 'firebase-admin/firestore';
import { NO_MUTES } from '../../../domain/library/mutes';
import { CATALOGUE_PATH, type Catalogue } from '../../../domain/news/catalogue';
import type { StoredCluster } from '../../../domain/news/cluster';
import type { Interests } from '../../../domain/push/registration';

const source = (id: string, name: string) => ({
  id,
  name,
  domain: `${id}.example`,
  feedUrl: `https://${id}.example/feed`,
  active: true,
  scope: 'team' as const,
});

export const catalogue: Catalogue = {
  team: {
    name: 'Port Gulls',
    nickname: 'Gulls',
    abbreviation: 'PG',
    aliases: [],
    color: '#123456',
  },
  sources: [source('herald', 'Harbor Herald'), source('wire', 'Gulls Wire')],
  topics: [
    { id: 'injuries', name: 'Injuries', kind: 'subject', aliases: [] },
    { id: 'okafor', name: 'Eli Okafor', kind: 'player', aliases: [] },
    { id: 'draft', name: 'Draft', kind: 'subject', aliases: [] },
  ],
  channels: [],
};

export const HERALD_HEADLINE = 'Eli Okafor out for the season with a torn ACL';
export const WIRE_HEADLINE = 'Gulls lose Eli Okafor for the year';

/** A story about `injuries` and `okafor`, first in the Herald and then on the Wire. */
export function clusterOf(id: string, origin = 'https://news.example'): StoredCluster {
  const startedAt = '2026-11-01T12:00:00.000Z';
  const articles = [
    { sourceId: 'herald', title: HERALD_HEADLINE, publishedAt: startedAt },
    { sourceId: 'wire', title: WIRE_HEADLINE, publishedAt: '2026-11-01T12:05:00.000Z' },
  ].map((article) => ({
    ...article,
    id: `${id}-${article.sourceId}`,
    url: `${origin}/${article.sourceId}/${id}`,
    summary: '',
    imageUrl: null,
  }));
  return {
    id,
    startedAt,
    firstSeenAt: startedAt,
    breaking: false,
    topicIds: ['injuries', 'okafor'],
    articles,
    leadArticleId: `${id}-herald`,
    articleIds: articles.map((article) => article.id),
    searchTerms: [],
    commentCount: 0,
    tagCounts: {},
  };
}

export function interestsOf(interests: Partial<Interests> = {}): Interests {
  return { notifyTopicIds: [], blockedSourceIds: [], mutes: NO_MUTES, ...interests };
}

export async function storeStory(db: Firestore, cluster: StoredCluster): Promise<void> {
  await db
    .batch()
    .set(db.doc(CATALOGUE_PATH), catalogue)
    .set(db.doc(`clusters/${cluster.id}`), cluster)
    .commit();
}
