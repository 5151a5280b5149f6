import type { Catalogue } from '@domain/news/catalogue';
import { newestFirst, type Article } from '@domain/news/cluster';
import { isWebUrl } from '@domain/urls';
import { EMPTY_ARCHIVE } from '../../functions/src/news/archive';
import { isPublicOrLoopback } from '../../functions/src/news/feeds/addressPolicy';
import { FeedClient, MAX_FEED_BYTES } from '../../functions/src/news/feeds/feedClient';
import { parseFeed, type Feed } from '../../functions/src/news/feeds/parseFeed';
import { urlKeyOf, type StoredArticle } from '../../functions/src/news/identity';
import { ingest } from '../../functions/src/news/ingest';
import { withoutStragglers } from '../../functions/src/news/stragglers';
import { readBytes } from '../files';

/** A file has no address, so links relative to one are shown under this reserved name. */
const FILE_ADDRESS = 'https://feed.invalid/';

interface PreviewCluster {
  id: string;
  leadArticleId: string;
  articleIds: string[];
  topicIds: string[];
  breaking: boolean;
  storylineId: string;
}

export interface Preview {
  sources: { input: string; name: string; error: string | null; articles: PreviewArticle[] }[];
  /** Newest first. */
  clusters: PreviewCluster[];
}

type PreviewArticle = Omit<Article, 'sourceId'>;

interface ReadFeed extends Feed {
  input: string;
  error: string | null;
}

/** Runs feed files and addresses through the pipeline as a first import, and stores nothing. */
export async function previewFeeds(
  inputs: string[],
  teamFile: Catalogue | undefined,
  now: Date,
): Promise<Preview> {
  const feeds = (await readFeeds(inputs)).map((feed, index) => ({
    ...feed,
    source: { id: String(index), name: feed.title || feed.input, domain: '' },
  }));
  const { changes, outlines, grouper } = await ingest(
    feeds.map(({ source, items }) => ({ source, items, listed: items, lastReadAt: null })),
    EMPTY_ARCHIVE,
    { topics: [], ...teamFile, sources: feeds.map(({ source }) => source) },
    now,
  );

  const articles = new Map(changes.flatMap((change) => change.articles.map(previewEntry)));
  const storylineIds = new Map(
    grouper
      .findStorylines(outlines)
      .flatMap((storyline) => storyline.clusters.map(({ id }) => [id, storyline.id])),
  );
  return {
    sources: feeds.map(({ input, source, error, items }) => ({
      input,
      name: source.name,
      error,
      articles: items.flatMap((item) => articles.get(urlKeyOf(item)) ?? []),
    })),
    clusters: changes
      .map(({ cluster }) => cluster)
      .sort(newestFirst)
      .map(({ id, leadArticleId, articleIds, topicIds, breaking }) => {
        const storylineId = storylineIds.get(id) ?? id;
        return { id, leadArticleId, articleIds, topicIds, breaking, storylineId };
      }),
  };
}

function previewEntry(article: StoredArticle): [string, PreviewArticle] {
  const { id, url, title, summary, imageUrl, publishedAt, clusterId, topicIds } = article;
  return [id, { id, url, title, summary, imageUrl, publishedAt, clusterId, topicIds }];
}

async function readFeeds(inputs: string[]): Promise<ReadFeed[]> {
  const client = new FeedClient({ allowsAddress: isPublicOrLoopback });
  const { all } = await withoutStragglers(inputs, (input) => readFeed(input, client));
  return all.finally(() => client.close());
}

async function readFeed(input: string, client: FeedClient): Promise<ReadFeed> {
  const empty = { input, title: '', items: [], error: null };
  try {
    const body = isWebUrl(input)
      ? (await client.download(input)).body
      : { bytes: await readBytes(input, MAX_FEED_BYTES), url: FILE_ADDRESS };
    return { ...empty, ...(body && parseFeed(body)) };
  } catch (error) {
    return { ...empty, error: (error as Error).message };
  }
}
