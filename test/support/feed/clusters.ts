import type { ClusterArticle, StoredCluster } from '@domain/news/cluster';
import { searchTermsOf } from '@domain/news/searchTerms';
import { MINUTE } from '@domain/time';

const LOADED_AT = Date.now();

interface Sketch extends Partial<Omit<StoredCluster, 'articles'>> {
  minutesAgo?: number;
  /** Earliest first, a minute apart. */
  articles?: Partial<ClusterArticle>[];
}

/** A stored cluster, for tests of what comes after the poll. */
export function cluster(
  id: string,
  { minutesAgo = 60, articles: sketches = [{}], ...fields }: Sketch = {},
): StoredCluster {
  const timeAt = (offset: number) =>
    new Date(LOADED_AT - (minutesAgo - offset) * MINUTE).toISOString();
  const articles = sketches.map((sketch, index) => ({
    id: `${id}-${index}`,
    sourceId: 'a',
    url: `https://news.example/${id}/${index}`,
    title: `Story ${id}`,
    summary: '',
    imageUrl: null,
    publishedAt: timeAt(index),
    ...sketch,
  }));
  return {
    id,
    startedAt: timeAt(0),
    firstSeenAt: timeAt(0),
    breaking: false,
    topicIds: [],
    commentCount: 0,
    tagCounts: {},
    articles,
    leadArticleId: `${id}-0`,
    articleIds: articles.map((article) => article.id),
    searchTerms: searchTermsOf(articles),
    ...fields,
  };
}

/** Newest first, with ids from "0" up. */
export function manyClusters(
  count: number,
  sketch: (index: number) => Sketch = () => ({}),
): StoredCluster[] {
  return Array.from({ length: count }, (_, index) =>
    cluster(String(index), { minutesAgo: 60 + index, ...sketch(index) }),
  );
}
