import * as v from 'valibot';
import type { ClusterArticle } from '../news/cluster';
import { compareText } from '../text';
import { IsoTimeSchema } from '../time';

/** Enough of a story to list and open it offline, or after its cluster is gone. */
export const SavedStorySchema = v.object({
  clusterId: v.string(),
  savedAt: IsoTimeSchema,
  cachedTitle: v.string(),
  cachedUrl: v.string(),
  articleId: v.string(),
  sourceId: v.string(),
  sourceName: v.string(),
  summary: v.string(),
  imageUrl: v.nullable(v.string()),
  publishedAt: IsoTimeSchema,
});
export type SavedStory = v.InferOutput<typeof SavedStorySchema>;

export interface StoryToSave {
  clusterId: string;
  article: ClusterArticle;
  sourceName: string;
}

export function toSavedStory(story: StoryToSave, savedAt: string): SavedStory {
  const { id, title, url, sourceId, summary, imageUrl, publishedAt } = story.article;
  return {
    clusterId: story.clusterId,
    savedAt,
    cachedTitle: title,
    cachedUrl: url,
    articleId: id,
    sourceId,
    sourceName: story.sourceName,
    summary,
    imageUrl,
    publishedAt,
  };
}

export function savedArticle(story: SavedStory): ClusterArticle {
  const { articleId, cachedTitle, cachedUrl, sourceId, summary, imageUrl, publishedAt } = story;
  return {
    id: articleId,
    title: cachedTitle,
    url: cachedUrl,
    sourceId,
    summary,
    imageUrl,
    publishedAt,
  };
}

/** A new save goes on top, even when this device's clock is behind the one that made the last. */
export function nextSavedAt(now: Date, latestSavedAt: string): string {
  const time = now.toISOString();
  return time > latestSavedAt ? time : new Date(Date.parse(latestSavedAt) + 1).toISOString();
}

export function lastSavedFirst(a: SavedStory, b: SavedStory): number {
  return compareText(b.savedAt, a.savedAt) || compareText(b.clusterId, a.clusterId);
}
