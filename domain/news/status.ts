import * as v from 'valibot';
import { IsoTimeSchema } from '../time';
import { ClusterSchema } from './cluster';

export const NEWS_STATUS_PATH = 'status/news';
export const TOP_STORIES_PATH = 'status/topStories';

export const MAX_ARRIVALS = 50;

/** Enough of a cluster to tell whether a fan's list would show it. */
const ArrivalSchema = v.object({
  id: v.string(),
  startedAt: IsoTimeSchema,
  title: v.string(),
  sourceIds: v.array(v.string()),
  topicIds: v.array(v.string()),
});
export type Arrival = v.InferOutput<typeof ArrivalSchema>;

/** The one document that the app listens to for news of new stories. */
export const NewsStatusSchema = v.object({
  /** The newest clusters, newest first. */
  latest: v.array(ArrivalSchema),
});
export type NewsStatus = v.InferOutput<typeof NewsStatusSchema>;

const StorylineSchema = v.object({
  id: v.string(),
  /** A `story` holds clusters that belong to no person or game. */
  kind: v.picklist(['person', 'game', 'story']),
  /** The person's name or the opponent's nickname, as headlines write it; empty for a `story`. */
  subject: v.string(),
  /** Newest first. Their comment and tag counts are not kept current. */
  clusters: v.array(ClusterSchema),
});
export type Storyline = v.InferOutput<typeof StorylineSchema>;

/** The storylines of the last 48 hours, best first, in one document. */
export const TopStoriesSchema = v.object({ storylines: v.array(StorylineSchema) });
export type TopStories = v.InferOutput<typeof TopStoriesSchema>;
