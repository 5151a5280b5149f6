import * as v from 'valibot';
import { TagCountsSchema, TagTypeSchema, type TagType } from '../tags';

/** A fan's tag on a story, with the story's counts as they stand once it is counted. */
export const TagChangeSchema = v.object({
  clusterId: v.string(),
  type: v.nullable(TagTypeSchema),
  counts: TagCountsSchema,
});
export type TagChange = v.InferOutput<typeof TagChangeSchema>;

/** A fan has one tag at most, so the new one takes its count from the old. Null removes it. */
export function retag(before: TagChange, type: TagType | null): TagChange {
  const counts = { ...before.counts };
  if (before.type) counts[before.type] = Math.max((counts[before.type] ?? 0) - 1, 0);
  if (type) counts[type] = (counts[type] ?? 0) + 1;
  return { clusterId: before.clusterId, type, counts };
}
