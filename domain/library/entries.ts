import * as v from 'valibot';
import { IsoTimeSchema } from '../time';

export const FollowSchema = v.object({
  topicId: v.string(),
  notify: v.boolean(),
  createdAt: IsoTimeSchema,
});
export type Follow = v.InferOutput<typeof FollowSchema>;

export const SourceBlockSchema = v.object({
  sourceId: v.string(),
  sourceName: v.string(),
  createdAt: IsoTimeSchema,
});
export type SourceBlock = v.InferOutput<typeof SourceBlockSchema>;

export const UserBlockSchema = v.object({
  blockedId: v.string(),
  blockedName: v.string(),
  createdAt: IsoTimeSchema,
});
export type UserBlock = v.InferOutput<typeof UserBlockSchema>;
