import { changeSchema, valueAfter, type Action, type Change } from '@domain/library/changes';
import type { ShelfKind } from '@domain/library/shelves';
import { keepTrying } from '../outbox/keepTrying';
import { payloadsOf, type Outbox, type OutboxKind } from '../outbox/Outbox';
import { AccountCopy, type AccountCopyDeps } from './AccountCopy';
import { DeviceEntries } from './DeviceEntries';
import { mergeIntoAccount } from './mergeIntoAccount';

export interface ShelfDeps extends AccountCopyDeps {
  newId(): string;
  onRefused(reason: string): void;
}

/**
 * One sort of thing that a fan keeps, as three layers: what the account holds, what was kept while
 * signed out, and what waits in the outbox. A change that fails or is refused leaves its layer,
 * which undoes it on screen.
 */
export class Shelf<T> {
  readonly outboxKind: OutboxKind<Change<T>>;

  private readonly shown = new Map<string, T>();
  private readonly listeners = new Set<(entryIds: readonly string[]) => void>();
  private readonly device: DeviceEntries<T>;
  private readonly keepMerging = keepTrying(() =>
    mergeIntoAccount(this.device, () => (this.live ? this.account : undefined)),
  );
  private account?: AccountCopy<T>;
  private queued = new Map<string, Change<T>[]>();
  private loading?: Promise<void>;
  private loaded = false;
  private live = false;

  constructor(
    private readonly kind: ShelfKind<T>,
    private readonly outbox: Outbox,
    private readonly opened: Promise<void>,
    private readonly deps: ShelfDeps,
    private readonly shards = 1,
  ) {
    this.device = new DeviceEntries(kind, shards, deps.storage, (ids) => this.refresh(ids));
    this.outboxKind = {
      name: kind.name,
      schema: changeSchema(kind),
      send: async (change) => this.account?.commit([change]),
      onRefused: (_change, reason) => deps.onRefused(reason),
    };
    outbox.state.subscribe(({ items }) => this.setQueued(payloadsOf(items, this.outboxKind)));
  }

  /** What the fan sees. The map changes in place, so a change costs the same at any size. */
  get entries(): ReadonlyMap<string, T> {
    return this.shown;
  }

  /** The listener hears of the first load, even an empty one, and of each change after it. */
  subscribe(listener: (entryIds: readonly string[]) => void): void {
    this.listeners.add(listener);
    if (this.loaded) listener([...this.shown.keys()]);
  }

  load(): Promise<void> {
    this.loading ??= (async () => {
      await Promise.all([this.device.load(), this.opened.then(() => this.account?.load())]);
      this.loaded = true;
      const layers = [this.account?.entries, this.device.entries, this.queued];
      this.notify(this.recompute(layers.flatMap((layer) => [...(layer?.keys() ?? [])])));
      this.setLive(this.live);
    })();
    return this.loading;
  }

  /** Shows the change at once. Resolves to false if it could not be stored and was taken back. */
  private async change(entryId: string, action: Action<T>): Promise<boolean> {
    if (!this.loaded) await this.load();
    const basedOn =
      this.queued.get(entryId)?.at(-1)?.id ??
      this.account?.entries.get(entryId)?.changeIds.at(-1) ??
      null;
    const change = { ...action, id: this.deps.newId(), entryId, madeAt: this.deps.now(), basedOn };
    const onDevice = !this.account || this.device.entries.has(entryId);
    const stored = await Promise.all([
      !this.account || this.outbox.enqueue(this.outboxKind, change),
      !onDevice || this.device.apply(change),
    ]);
    return stored.every(Boolean);
  }

  add(value: T): Promise<boolean> {
    return this.change(this.kind.idOf(value), { type: 'add', value });
  }

  edit(value: T): Promise<boolean> {
    return this.change(this.kind.idOf(value), { type: 'edit', value });
  }

  remove(entryId: string): Promise<boolean> {
    return this.change(entryId, { type: 'remove', value: null });
  }

  setOwner(uid: string | null): void {
    const previous = this.account;
    previous?.close();
    this.live = false;
    this.account = uid
      ? new AccountCopy({ uid, kind: this.kind }, this.shards, this.deps, (ids) =>
          this.refresh(ids),
        )
      : undefined;
    this.refresh(previous?.entries.keys() ?? []);
  }

  /** While `live`, a loaded shelf follows the account and merges the device's entries into it. */
  setLive(live: boolean): void {
    this.live = live;
    if (!this.loaded) return;
    this.account?.setLive(live);
    this.keepMerging();
  }

  private setQueued(changes: readonly Change<T>[]): void {
    const before = this.queued;
    this.queued = new Map();
    for (const change of changes) {
      this.queued.set(change.entryId, [...(this.queued.get(change.entryId) ?? []), change]);
    }
    this.refresh([...before.keys(), ...this.queued.keys()]);
  }

  private resolve(entryId: string): T | undefined {
    let value = this.account?.entries.get(entryId)?.value;
    for (const change of [this.device.entries.get(entryId), ...(this.queued.get(entryId) ?? [])]) {
      const next = change && valueAfter(this.kind, value, change);
      if (next !== undefined) value = next;
    }
    return value ?? undefined;
  }

  /** Returns the ids whose value changed. */
  private recompute(entryIds: Iterable<string>): string[] {
    return [...entryIds].filter((entryId) => {
      const value = this.resolve(entryId);
      if (value === this.shown.get(entryId)) return false;
      if (value === undefined) this.shown.delete(entryId);
      else this.shown.set(entryId, value);
      return true;
    });
  }

  private refresh(entryIds: Iterable<string>): void {
    const changed = this.loaded ? this.recompute(entryIds) : [];
    if (changed.length > 0) this.notify(changed);
  }

  private notify(entryIds: readonly string[]): void {
    for (const listener of this.listeners) listener(entryIds);
  }
}
