import * as v from 'valibot';
import { ClusterSchema } from '@domain/news/cluster';
import { IsoTimeSchema } from '@domain/time';
import { storedValue } from './storage/storedValue';

export const storedClusters = storedValue({
  name: 'clusters',
  schema: v.array(ClusterSchema),
  kind: 'cache',
});

const FeedViewSchema = v.object({ order: v.picklist(['latest', 'top']), collapsed: v.boolean() });
export type FeedView = v.InferOutput<typeof FeedViewSchema>;

export const storedFeedView = storedValue({
  name: 'feedView',
  schema: FeedViewSchema,
  kind: 'device',
});

export const storedReadIds = storedValue({
  name: 'readClusters',
  schema: v.array(v.string()),
  kind: 'personal',
});

/** The `startedAt` of the newest story that the Feed has shown. */
export const storedNewestShown = storedValue({
  name: 'newestShown',
  schema: IsoTimeSchema,
  kind: 'personal',
});
