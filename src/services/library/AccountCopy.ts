import * as v from 'valibot';
import {
  accountEntrySchema,
  applyChange,
  contestsRemoval,
  type AccountEntry,
  type Change,
} from '@domain/library/changes';
import { keepTrying } from '../outbox/keepTrying';
import type { LineStorage } from '../storage/LineStorage';
import { storedCollection, type StoredCollection } from '../storage/storedCollection';
import { storedValue, type StoredValue } from '../storage/storedValue';
import {
  CursorSchema,
  type AccountEntries,
  type AccountServer,
  type AccountShelf,
  type Cursor,
} from './AccountServer';

const ProgressSchema = v.object({ cursor: CursorSchema, count: v.number() });

export interface AccountCopyDeps {
  storage: LineStorage;
  server: AccountServer;
  /** The device's clock, in milliseconds. */
  now(): number;
}

/** The device's copy of one shelf of an account. It holds only what the server has confirmed. */
export class AccountCopy<T> {
  entries: AccountEntries<T> = new Map();

  private readonly stored: StoredCollection<AccountEntry<T>>;
  private readonly progress: StoredValue<v.InferOutput<typeof ProgressSchema>>;
  private readonly keepWatching = keepTrying(() => this.watchUntilStopped());
  private loading?: Promise<void>;
  private cursor?: Cursor;
  private live = false;
  private caughtUp = false;
  private stopWatching?: () => void;
  private closed = false;
  private allStored = true;

  constructor(
    private readonly shelf: AccountShelf<T>,
    shards: number,
    private readonly deps: AccountCopyDeps,
    private readonly onChange: (entryIds: Iterable<string>) => void,
  ) {
    const { name } = shelf.kind;
    this.stored = storedCollection(
      { name, kind: 'personal', schema: accountEntrySchema(shelf.kind), shards },
      deps.storage,
    );
    this.progress = storedValue(
      { name: `${name}Synced`, kind: 'personal', schema: ProgressSchema },
      deps.storage,
    );
  }

  load(): Promise<void> {
    this.loading ??= Promise.all([this.stored.readAll(), this.progress.read()]).then(
      ([entries, progress]) => {
        this.entries = entries;
        // Entries are never deleted, so fewer than before means damage, which a full read repairs.
        if (progress && entries.size >= progress.count) this.cursor = progress.cursor;
        this.onChange(entries.keys());
      },
    );
    return this.loading;
  }

  /** Follows the account's changes while `live`. */
  setLive(live: boolean): void {
    if (live === this.live) return;
    this.live = live;
    this.caughtUp = false;
    this.stopWatching?.();
    this.keepWatching();
  }

  /** After this, nothing more reaches the device, not even a reply already on its way. */
  close(): void {
    this.closed = true;
    this.setLive(false);
  }

  /** Applies changes, each to a different entry, to the account. Safe to repeat. */
  async commit(changes: readonly Change<T>[]): Promise<void> {
    const outcome: AccountEntries<T> = new Map();
    let clockError: number | undefined;
    // While `caughtUp`, a batch skips reading ids that are not in `entries`. If another device has
    // just written one, the rules reject the stale revision and the merge retries that entry alone.
    const skipAbsentIds = this.caughtUp && changes.length > 1;
    const entryIds = changes
      .map(({ entryId }) => entryId)
      .filter((entryId) => !skipAbsentIds || this.entries.has(entryId));
    await this.deps.server.transact(this.shelf, entryIds, async (current) => {
      const writes: AccountEntries<T> = new Map();
      for (const change of changes) {
        const held = current.get(change.entryId);
        if (held) outcome.set(change.entryId, held.entry);
        if (held && contestsRemoval(held.entry, change)) {
          clockError ??= await this.measureClockError();
          if (change.madeAt - clockError <= held.updatedAt) continue;
        }
        const next = applyChange(this.shelf.kind, held?.entry, change);
        if (!next) continue;
        writes.set(change.entryId, next);
        outcome.set(change.entryId, next);
      }
      return writes;
    });
    await this.accept(outcome);
  }

  private async measureClockError(): Promise<number> {
    const serverTime = await this.deps.server.now();
    return this.deps.now() - serverTime;
  }

  private async watchUntilStopped(): Promise<void> {
    if (this.live) await this.load();
    if (!this.live) return;
    await new Promise<void>((resolve, reject) => {
      const stop = this.deps.server.watch(
        this.shelf,
        this.cursor,
        ({ changed, cursor, caughtUp }) => {
          this.caughtUp = caughtUp;
          void this.accept(changed, cursor);
        },
        reject,
      );
      this.stopWatching = () => {
        stop();
        resolve();
      };
    });
  }

  private async accept(entries: AccountEntries<T>, cursor?: Cursor): Promise<void> {
    await this.load();
    if (this.closed) return;
    // A reply and the listener can report one entry in either order.
    const newer = [...entries].filter(
      ([id, { revision }]) => revision > (this.entries.get(id)?.revision ?? 0),
    );
    for (const [id, entry] of newer) this.entries.set(id, entry);
    this.cursor = cursor ?? this.cursor;
    const count = this.entries.size;
    this.onChange(newer.map(([id]) => id));

    // The stored cursor never passes an entry that was not stored, so the next launch reads it again.
    if (!(await this.stored.write(newer))) this.allStored = false;
    if (cursor && this.allStored && !this.closed) await this.progress.write({ cursor, count });
  }
}
