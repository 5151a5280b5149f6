import * as v from 'valibot';
import type { Follow, SourceBlock, UserBlock } from '@domain/library/entries';
import type { Mute } from '@domain/library/mutes';
import type { SavedStory } from '@domain/library/savedStory';
import { FOLLOWS, MUTES, SAVED_STORIES, SOURCE_BLOCKS, USER_BLOCKS } from '@domain/library/shelves';
import type { Outbox, OutboxKind } from '../outbox/Outbox';
import { storedValue } from '../storage/storedValue';
import { Shelf, type ShelfDeps } from './Shelf';

/** About 40 stories, or 30 KB, to a key with 10,000 saved. */
export const SAVED_STORY_SHARDS = 256;

/** Everything that a fan keeps, on this device and in the account that is signed in on it. */
export interface Library {
  follows: Shelf<Follow>;
  sourceBlocks: Shelf<SourceBlock>;
  userBlocks: Shelf<UserBlock>;
  mutes: Shelf<Mute>;
  /** It can be large, so `open` leaves it for its own `load`. */
  savedStories: Shelf<SavedStory>;
  /** Reads the device, taking whoever was signed in last to be so still. Needs no network. */
  open(otherKinds: readonly OutboxKind<unknown>[]): Promise<void>;
  /** Once open: says who is signed in, and whether the server can be reached. */
  setSession(uid: string | null, online: boolean): void;
}

export function createLibrary(outbox: Outbox, deps: ShelfDeps): Library {
  const storedOwner = storedValue(
    { name: 'owner', kind: 'personal', schema: v.string() },
    deps.storage,
  );
  let owner: string | null = null;
  let markOpened: () => void;
  const opened = new Promise<void>((resolve) => (markOpened = resolve));

  const small = {
    follows: new Shelf(FOLLOWS, outbox, opened, deps),
    sourceBlocks: new Shelf(SOURCE_BLOCKS, outbox, opened, deps),
    userBlocks: new Shelf(USER_BLOCKS, outbox, opened, deps),
    mutes: new Shelf(MUTES, outbox, opened, deps),
  };
  const savedStories = new Shelf(SAVED_STORIES, outbox, opened, deps, SAVED_STORY_SHARDS);
  const shelves = [...Object.values(small), savedStories];

  function setOwner(uid: string | null): void {
    owner = uid;
    for (const shelf of shelves) shelf.setOwner(uid);
  }

  async function handOver(uid: string | null): Promise<void> {
    const wiped = owner === null || deps.storage.wipe('personal');
    if (owner !== null) outbox.forget();
    setOwner(uid);
    // If the wipe failed, the last owner's name stays on the data, and the next launch wipes it.
    if ((await wiped) && uid && uid === owner) await storedOwner.write(uid);
  }

  return {
    ...small,
    savedStories,

    async open(otherKinds) {
      const loaded = Object.values(small).map((shelf) => shelf.load());
      const kinds = [...shelves.map((shelf) => shelf.outboxKind), ...otherKinds];
      const [uid] = await Promise.all([storedOwner.read(), outbox.load(kinds)]);
      setOwner(uid ?? null);
      markOpened();
      await Promise.all(loaded);
    },

    setSession(uid, online) {
      if (uid !== owner) void handOver(uid);
      outbox.sendAs(online ? uid : null);
      for (const shelf of shelves) shelf.setLive(online && uid !== null);
    },
  };
}
