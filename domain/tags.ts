import * as v from 'valibot';

export const TAG_TYPES = ['like', 'must_read', 'rumor', 'biased', 'outdated'] as const;
export const TagTypeSchema = v.picklist(TAG_TYPES);
export type TagType = v.InferOutput<typeof TagTypeSchema>;

export const TagCountsSchema = v.record(TagTypeSchema, v.number());
export type TagCounts = v.InferOutput<typeof TagCountsSchema>;

/** The tags in use on a story, most used first. */
export function rankTags(counts: TagCounts): { type: TagType; count: number }[] {
  return TAG_TYPES.map((type) => ({ type, count: counts[type] ?? 0 }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);
}
