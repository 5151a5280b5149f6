import { CATALOGUE_PATH, CatalogueSchema } from '@domain/news/catalogue';
import { ClusterSchema, type Cluster } from '@domain/news/cluster';
import {
  NEWS_STATUS_PATH,
  NewsStatusSchema,
  TOP_STORIES_PATH,
  TopStoriesSchema,
  type NewsStatus,
} from '@domain/news/status';
import { cachedDocument } from './cachedDocument';
import { watchDocument } from './documents';

export const watchCatalogue = cachedDocument('catalogue', CATALOGUE_PATH, CatalogueSchema);

export const watchTopStories = cachedDocument('topStories', TOP_STORIES_PATH, TopStoriesSchema);

export function watchNewsStatus(onValue: (status: NewsStatus | null) => void): () => void {
  return watchDocument(NEWS_STATUS_PATH, NewsStatusSchema, onValue);
}

export function watchCluster(id: string, onValue: (cluster: Cluster | null) => void): () => void {
  // The id may come from a link, and must stay one path segment.
  return watchDocument(`clusters/${encodeURIComponent(id)}`, ClusterSchema, onValue);
}
