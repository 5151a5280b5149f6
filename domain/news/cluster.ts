import * as v from 'valibot';
import { TagCountsSchema } from '../tags';
import { compareText } from '../text';
import { IsoTimeSchema } from '../time';

/** The compact record of an article that its cluster embeds. */
const ClusterArticleSchema = v.object({
  id: v.string(),
  sourceId: v.string(),
  /** Other sources whose feeds carry this very link. */
  alsoIn: v.optional(v.array(v.string())),
  url: v.string(),
  title: v.string(),
  summary: v.string(),
  imageUrl: v.nullish(v.string(), null),
  publishedAt: IsoTimeSchema,
});
export type ClusterArticle = v.InferOutput<typeof ClusterArticleSchema>;

export interface Article extends ClusterArticle {
  clusterId: string;
  topicIds: string[];
}

/** The fields of `clusters/{id}` that the app draws and keeps offline. */
export const ClusterSchema = v.object({
  id: v.string(),
  /** When the founding article was published. It never changes, so pages are stable. */
  startedAt: IsoTimeSchema,
  firstSeenAt: IsoTimeSchema,
  breaking: v.boolean(),
  topicIds: v.array(v.string()),
  /** Earliest first. */
  articles: v.pipe(v.array(ClusterArticleSchema), v.minLength(1)),
  commentCount: v.optional(v.number(), 0),
  tagCounts: v.optional(TagCountsSchema, {}),
});
export type Cluster = v.InferOutput<typeof ClusterSchema>;

/** All of `clusters/{id}`. */
export interface StoredCluster extends Cluster {
  leadArticleId: string;
  articleIds: string[];
  searchTerms: string[];
}

/** A cluster's place in a list. */
export type ListPosition = Pick<Cluster, 'id' | 'startedAt'>;

export function newestFirst(a: ListPosition, b: ListPosition): number {
  return compareText(b.startedAt, a.startedAt) || compareText(b.id, a.id);
}
