import * as v from 'valibot';

export const CATALOGUE_PATH = 'catalogue/current';

const TeamSchema = v.object({
  name: v.string(),
  nickname: v.string(),
  abbreviation: v.string(),
  aliases: v.array(v.string()),
  color: v.string(),
});
export type Team = v.InferOutput<typeof TeamSchema>;

const SourceSchema = v.object({
  id: v.string(),
  name: v.string(),
  domain: v.string(),
  feedUrl: v.string(),
  active: v.boolean(),
  scope: v.picklist(['team', 'league']),
});
export type Source = v.InferOutput<typeof SourceSchema>;

const TopicSchema = v.object({
  id: v.string(),
  name: v.string(),
  kind: v.picklist(['player', 'subject']),
  aliases: v.array(v.string()),
  /** No longer in the team file. It stays for the fans who follow it, and is offered to no others. */
  retired: v.optional(v.boolean()),
});
export type Topic = v.InferOutput<typeof TopicSchema>;

const ChannelSchema = v.object({ id: v.string(), name: v.string() });
export type Channel = v.InferOutput<typeof ChannelSchema>;

/** Everything that the app knows about its team, in one document. */
export const CatalogueSchema = v.object({
  team: TeamSchema,
  sources: v.array(SourceSchema),
  topics: v.array(TopicSchema),
  channels: v.array(ChannelSchema),
});
export type Catalogue = v.InferOutput<typeof CatalogueSchema>;
