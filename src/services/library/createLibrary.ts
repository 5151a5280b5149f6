import * as v from 'valibot';
import type { Follow, SourceBlock, UserBlock } from '@domain/library/entries';
import type { Mute } from '@domain/library/mutes';
import type { SavedStory } from '@domain/library/savedStory';
import { FOLLOWS, MUTES, SAVED_STORIES, SOURCE_BLOCKS, USER_BLOCKS } from '@domain/library/shelves';
import type { SessionEndReason } from '../accountService';
import type { Outbox, OutboxKind } from '../outbox/Outbox';
import { storedValue } from '../storage/storedValue';
import { UNSENT_DATA_NAMES } from '../storage/unsentData';
import { Shelf, type ShelfDeps } from './Shelf';

/** About 40 stories, or 30 KB, to a key with 10,000 saved. */
export const SAVED_STORY_SHARDS = 256;

const OWNER_NAME = 'owner';

/** The uid that personal storage belongs to, or the uid whose unsent data it retains. */
const OwnerSchema = v.union([v.string(), v.object({ expiredUid: v.string() })]);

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
  /**
   * Call after `open`. When `uid` is null and `endReason` is `expired`, the last user's unsent data
   * is hidden and retained until that uid or another signs in, or `endReason` is `deleted`.
   */
  setSession(uid: string | null, online: boolean, endReason?: SessionEndReason): void;
}

export function createLibrary(outbox: Outbox, deps: ShelfDeps): Library {
  const storedOwner = storedValue(
    { name: OWNER_NAME, kind: 'personal', schema: OwnerSchema },
    deps.storage,
  );
  let owner: string | null = null;
  let expiredUid: string | null = null;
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

  // The owner record is removed or replaced last, so the next launch repeats an interrupted wipe.
  function discardPersonalData(): void {
    void deps.storage.wipe('personal');
    outbox.forget();
    expiredUid = null;
    setOwner(null);
  }

  function retainUnsentData(uid: string): void {
    void deps.storage.wipe('personal', [OWNER_NAME, ...Object.values(UNSENT_DATA_NAMES)]);
    void storedOwner.write({ expiredUid: uid });
    outbox.hideItems();
    expiredUid = uid;
    setOwner(null);
  }

  function startSession(uid: string): void {
    const previousUid = owner ?? expiredUid;
    if (previousUid !== null && previousUid !== uid) discardPersonalData();
    void storedOwner.write(uid);
    expiredUid = null;
    setOwner(uid);
    outbox.restoreItems();
  }

  function endSession(endReason: SessionEndReason | undefined): void {
    // Without an owner record, as after damage, queued items would be sent as the next user.
    const hasAccountData = owner !== null || outbox.state.getState().items.length > 0;
    if (owner !== null && endReason === 'expired') retainUnsentData(owner);
    else if (hasAccountData || (expiredUid !== null && endReason === 'deleted')) {
      discardPersonalData();
    }
  }

  return {
    ...small,
    savedStories,

    async open(otherKinds) {
      const loaded = Object.values(small).map((shelf) => shelf.load());
      const kinds = [...shelves.map((shelf) => shelf.outboxKind), ...otherKinds];
      const [lastOwner] = await Promise.all([storedOwner.read(), outbox.load(kinds)]);
      if (typeof lastOwner === 'string') {
        setOwner(lastOwner);
      } else if (lastOwner) {
        expiredUid = lastOwner.expiredUid;
        outbox.hideItems();
      }
      markOpened();
      await Promise.all(loaded);
    },

    setSession(uid, online, endReason) {
      if (uid === null) endSession(endReason);
      else if (uid !== owner) startSession(uid);
      outbox.sendAs(online ? uid : null);
      for (const shelf of shelves) shelf.setLive(online && uid !== null);
    },
  };
}
