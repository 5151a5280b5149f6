import { isBreaking } from '../grouping/breaking';
import { compareText } from '../text';
import { HOUR, MINUTE } from '../time';
import type { Article, ClusterArticle, StoredCluster } from './cluster';
import { searchTermsOf } from './searchTerms';

/** A cluster embeds each source's first article, up to this many. */
const MAX_EMBEDDED_SOURCES = 100;
/** A source's later articles are embedded only while the cluster is smaller than this. */
const MAX_EMBEDDED_WITH_REPEATS = 30;
const MAX_ARTICLE_IDS = 1000;

/** News older than this is worth no push. It allows for feeds that lag behind their sites. */
const STALE_AFTER = 3 * HOUR;
/** While a feed is read this often, the time of first sight is close to the time of publication. */
const STEADY_POLLING_GAP = 30 * MINUTE;

export type TopicMatcher = (article: Pick<Article, 'title' | 'summary'>) => string[];

/** How a poll came upon a new article. */
export interface Sighting {
  /** When its feed was read before; null on the source's first import. */
  lastReadAt: string | null;
  /** False if its feed gave no usable time, so that it bears the poll's. */
  dated: boolean;
}

export interface ClusterUpdate {
  cluster: StoredCluster;
  /** Why fans should be told, if they should. */
  alert: { breaking: boolean; topicIds: string[] } | null;
}

interface Poll {
  /** By article id. An article without one was only edited. */
  sightings: ReadonlyMap<string, Sighting>;
  topicsOf: TopicMatcher;
  now: Date;
}

/** A cluster as it is once a poll's new and edited articles are in it. */
export function updateCluster(
  stored: StoredCluster | undefined,
  changed: readonly [Article, ...Article[]],
  poll: Poll,
): ClusterUpdate {
  const before = stored ?? emptyCluster(changed, poll.now);
  const changedIds = new Set(changed.map(({ id }) => id));
  const unchanged = before.articles.filter(({ id }) => !changedIds.has(id));
  const members = [...unchanged, ...changed.map(compact)].sort(earliestFirst);
  const articles = embedded(members);
  const timed = members.filter(({ id }) => hasKnownTime(poll.sightings.get(id), poll.now));

  // An edit can take a topic away, but only if every article is here to be asked.
  const isWhole = before.articles.length === before.articleIds.length;
  const keptTopics = isWhole ? unchanged.flatMap(poll.topicsOf) : before.topicIds;
  const articleIds = new Set([...members.map(({ id }) => id), ...before.articleIds]);

  const cluster: StoredCluster = {
    ...before,
    articles,
    leadArticleId: articles[0]?.id ?? before.id,
    articleIds: [...articleIds].slice(0, MAX_ARTICLE_IDS),
    topicIds: [...new Set([...keptTopics, ...changed.flatMap(({ topicIds }) => topicIds)])].sort(),
    searchTerms: searchTermsOf(articles),
    breaking:
      before.breaking || (changed.some(({ id }) => poll.sightings.has(id)) && isBreaking(timed)),
  };

  const since = new Date(poll.now.getTime() - STALE_AFTER).toISOString();
  if (!changed.some((article) => isNews(article, poll.sightings.get(article.id), since))) {
    return { cluster, alert: null };
  }
  const breaking = !before.breaking && isBreaking(timed.filter((a) => a.publishedAt >= since));
  const topicIds = !stored && cluster.startedAt >= since ? cluster.topicIds : [];
  return { cluster, alert: breaking || topicIds.length > 0 ? { breaking, topicIds } : null };
}

function emptyCluster(articles: readonly [Article, ...Article[]], now: Date): StoredCluster {
  const founder = articles.find(({ id, clusterId }) => id === clusterId) ?? articles[0];
  return {
    id: founder.clusterId,
    startedAt: founder.publishedAt,
    firstSeenAt: now.toISOString(),
    leadArticleId: founder.id,
    articleIds: [],
    articles: [],
    topicIds: [],
    searchTerms: [],
    breaking: false,
    commentCount: 0,
    tagCounts: {},
  };
}

function compact(article: Article): ClusterArticle {
  const { id, sourceId, url, title, summary, imageUrl, publishedAt, alsoIn } = article;
  return { id, sourceId, url, title, summary, imageUrl, publishedAt, ...(alsoIn && { alsoIn }) };
}

function earliestFirst(a: ClusterArticle, b: ClusterArticle): number {
  return compareText(a.publishedAt, b.publishedAt) || compareText(a.id, b.id);
}

/** Sources come before repeats, since blocking and "+N sources" need to see every one. */
function embedded(members: ClusterArticle[]): ClusterArticle[] {
  if (members.length <= MAX_EMBEDDED_WITH_REPEATS) return members;
  const sources = new Set<string>();
  const firsts: ClusterArticle[] = [];
  const repeats: ClusterArticle[] = [];
  for (const article of members) {
    (sources.has(article.sourceId) ? repeats : firsts).push(article);
    sources.add(article.sourceId);
  }
  const room = Math.max(MAX_EMBEDDED_WITH_REPEATS - firsts.length, 0);
  return [...firsts.slice(0, MAX_EMBEDDED_SOURCES), ...repeats.slice(0, room)].sort(earliestFirst);
}

/** An undated backlog all bears one poll's time, which would look like a burst of coverage. */
function hasKnownTime(sighting: Sighting | undefined, now: Date): boolean {
  if (!sighting || sighting.dated) return true;
  return now.getTime() - Date.parse(sighting.lastReadAt ?? '') <= STEADY_POLLING_GAP;
}

function isNews(article: Article, sighting: Sighting | undefined, since: string): boolean {
  if (!sighting?.lastReadAt) return false;
  return (sighting.dated ? article.publishedAt : sighting.lastReadAt) >= since;
}
