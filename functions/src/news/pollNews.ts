import type { Firestore } from 'firebase-admin/firestore';
import { isBreaking } from '@domain/grouping/breaking';
import type { Source } from '@domain/news/catalogue';
import { createSourceChecker, type SourceCheck } from './checkSource';
import { FeedClient, type FeedAccess } from './feeds/feedClient';
import { ingest, type Ingested } from './ingest';
import { isDue, stateFor, withNewItemAt, type SourceState } from './sourceState';
import { newsStatusAfter, refreshTopStories, topStoriesOf } from './statusDocuments';
import { NewsStore, type Plan } from './store/newsStore';
import { withoutStragglers } from './stragglers';

/** How many sources were tried and failed, and how many documents are new. */
type PollSummary = Record<'sources' | 'failed' | 'articles' | 'clusters' | 'alerts', number>;

/** Reads every source that is due, and stores what is new. */
export async function pollNews(db: Firestore, access: FeedAccess, now: Date): Promise<PollSummary> {
  const store = await NewsStore.open(db, now);
  if (!store) return summarise([], []);
  const client = new FeedClient(access);
  try {
    return await pollSources(store, client, now);
  } finally {
    await client.close();
  }
}

async function pollSources(store: NewsStore, client: FeedClient, now: Date): Promise<PollSummary> {
  const getState = (source: Source): SourceState =>
    stateFor(source, store.state.sources.get(source.id));
  const due = store.catalogue.sources.filter((each) => each.active && isDue(getState(each), now));
  const check = createSourceChecker(client, store.catalogue, now);
  const [{ prompt, all }, breakingIds] = await Promise.all([
    withoutStragglers(due, (source) => check(source, getState(source))),
    store.recentBreakingIds(),
  ]);

  const answered = new Set(prompt.map(({ state }) => state.health.sourceId));
  const slow = due.filter(({ id }) => !answered.has(id));
  const plans: Plan[] = [];

  const first = await buildPlan(store, prompt, breakingIds, now);
  const mustWait = slow.length > 0 && (!first.ingested || couldAlertTwice(first.ingested, slow));
  if (!mustWait) plans.push(await store.save(first));
  if (slow.length > 0) {
    const rest = (await all).filter((each) => mustWait || !prompt.includes(each));
    plans.push(await store.save(await buildPlan(store, rest, breakingIds, now)));
  }
  return summarise(await all, plans);
}

/** Computes the writes that follow from `checks`. `breakingIds` includes staff-flagged clusters. */
async function buildPlan(
  store: NewsStore,
  checks: SourceCheck[],
  breakingIds: string[],
  now: Date,
): Promise<Plan> {
  let { news, top } = store.state;
  let ingested: Plan['ingested'];

  const deliveries = checks.flatMap(({ delivery }) => delivery ?? []);
  if (deliveries.length > 0) {
    const archive = await store.archive();
    ingested = await ingest(deliveries, archive, store.catalogue, now);
    const atHand = [
      ...top.storylines.flatMap(({ clusters }) => clusters),
      ...ingested.changes.map(({ cluster }) => cluster),
    ];
    const storylines = ingested.grouper.findStorylines(ingested.outlines);
    top = await topStoriesOf(storylines, atHand, archive, now);
    news = newsStatusAfter(news, ingested.outlines);
  }
  top = refreshTopStories(top, breakingIds, now);

  const sources = new Map(store.state.sources);
  for (const { state } of checks) {
    const { sourceId } = state.health;
    sources.set(sourceId, withNewItemAt(state, ingested?.lastNewItemAt.get(sourceId)));
  }
  return { state: { sources, news, top }, ingested };
}

/** Whether the slow sources could yet make a new story breaking: that is one alert, not two. */
function couldAlertTwice({ changes }: Ingested, slow: Source[]): boolean {
  return changes.some(({ cluster, alert }) => {
    if (!alert || cluster.breaking) return false;
    const awaited = slow.map(({ id }) => ({ sourceId: id, publishedAt: cluster.startedAt }));
    return isBreaking([...cluster.articles, ...awaited]);
  });
}

function summarise(checks: SourceCheck[], plans: Plan[]): PollSummary {
  const ingested = plans.flatMap((each) => each.ingested ?? []);
  const changes = ingested.flatMap((each) => each.changes);
  return {
    sources: checks.length,
    failed: checks.filter(({ state }) => state.health.failure).length,
    articles: ingested.reduce((sum, { newArticleCount }) => sum + newArticleCount, 0),
    clusters: changes.filter(({ before }) => !before).length,
    alerts: changes.filter(({ alert }) => alert).length,
  };
}
