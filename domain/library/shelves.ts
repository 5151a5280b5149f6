import type * as v from 'valibot';
import {
  FollowSchema,
  SourceBlockSchema,
  UserBlockSchema,
  type Follow,
  type SourceBlock,
  type UserBlock,
} from './entries';
import { muteId, MuteSchema, type Mute } from './mutes';
import { SavedStorySchema, type SavedStory } from './savedStory';

/** One sort of thing that a fan keeps. The five shelves make up their library. */
export interface ShelfKind<T> {
  /** The collection under `users/{uid}`. */
  name: 'follows' | 'savedStories' | 'sourceBlocks' | 'userBlocks' | 'mutes';
  schema: v.GenericSchema<unknown, T>;
  /** The field in which a document names its owner. */
  ownerField: 'userId' | 'blockerId';
  idOf(entry: T): string;
  /** What a duplicate adds to the account's entry. Without one, it is dropped. */
  absorb?(kept: T, duplicate: T): T | undefined;
}

export const FOLLOWS: ShelfKind<Follow> = {
  name: 'follows',
  schema: FollowSchema,
  ownerField: 'userId',
  idOf: ({ topicId }) => topicId,
  absorb: (kept, { notify }) => (notify && !kept.notify ? { ...kept, notify } : undefined),
};

export const SAVED_STORIES: ShelfKind<SavedStory> = {
  name: 'savedStories',
  schema: SavedStorySchema,
  ownerField: 'userId',
  idOf: ({ clusterId }) => clusterId,
};

export const SOURCE_BLOCKS: ShelfKind<SourceBlock> = {
  name: 'sourceBlocks',
  schema: SourceBlockSchema,
  ownerField: 'userId',
  idOf: ({ sourceId }) => sourceId,
};

export const USER_BLOCKS: ShelfKind<UserBlock> = {
  name: 'userBlocks',
  schema: UserBlockSchema,
  ownerField: 'blockerId',
  idOf: ({ blockedId }) => blockedId,
};

export const MUTES: ShelfKind<Mute> = {
  name: 'mutes',
  schema: MuteSchema,
  ownerField: 'userId',
  idOf: muteId,
};
