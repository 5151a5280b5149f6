import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import type { LineStorage } from '../storage/LineStorage';
import { storedCollection, type StoredCollection } from '../storage/storedCollection';
import { UNSENT_DATA_NAMES } from '../storage/unsentData';
import { isRefusal } from './isRefusal';
import { keepTrying } from './keepTrying';

const SHARDS = 16;

/** A sort of write that can wait for a connection. */
export interface OutboxKind<T> {
  /** Part of the stored format: a later release must keep it. */
  name: string;
  schema: v.GenericSchema<unknown, T>;
  /**
   * Runs again after any failure but a refusal, and after a reply that was lost, so a second run
   * must change nothing. It must not land after it has failed, which rules out `setDoc`.
   */
  send(payload: T, uid: string): Promise<void>;
  /** Tells the fan. The item leaves the queue only afterwards, so its text can be kept first. */
  onRefused(payload: T, reason: string): Promise<unknown> | void;
}

interface OutboxItem {
  id: string;
  position: number;
  kind: string;
  payload: unknown;
}

export interface OutboxDeps {
  storage: LineStorage;
  newId(): string;
  /** Why the server refuses this fan's writes, as a sentence for them. */
  explainRefusal(uid: string): Promise<string>;
}

export function payloadsOf<T>(items: readonly OutboxItem[], kind: OutboxKind<T>): T[] {
  return items.filter((item) => item.kind === kind.name).map((item) => item.payload as T);
}

/** A fan's unsent writes: stored before they are sent, and sent one at a time in order. */
export class Outbox {
  readonly state = createStore<{ items: readonly OutboxItem[] }>(() => ({ items: [] }));

  private readonly kinds = new Map<string, OutboxKind<unknown>>();
  private readonly stored: StoredCollection<OutboxItem>;
  private readonly beingStored = new Set<OutboxItem>();
  private readonly replay = keepTrying(() => this.sendItems());
  /** Items that the server has accepted or refused. A failed removal does not resend them. */
  private readonly completedItems = new WeakSet<OutboxItem>();
  private hiddenItems: readonly OutboxItem[] = [];
  private sender: string | null = null;

  constructor(private readonly deps: OutboxDeps) {
    const item = v.object({ id: v.string(), position: v.number() });
    // An item of an unknown kind counts as damaged: it is kept, and holds up no other.
    const schema = v.lazy(() =>
      v.variant(
        'kind',
        [...this.kinds.values()].map(({ name, schema: payload }) =>
          v.object({ ...item.entries, kind: v.literal(name), payload }),
        ),
      ),
    );
    this.stored = storedCollection(
      { name: UNSENT_DATA_NAMES.outbox, kind: 'personal', schema, shards: SHARDS },
      deps.storage,
    );
  }

  async load(kinds: readonly OutboxKind<unknown>[]): Promise<void> {
    for (const kind of kinds) this.kinds.set(kind.name, kind);
    const items = [...(await this.stored.readAll()).values()];
    this.state.setState({ items: items.sort((a, b) => a.position - b.position) });
  }

  /** Shows the item at once. Resolves to false, and takes it back, if it could not be stored. */
  async enqueue<T>(kind: OutboxKind<T>, payload: T): Promise<boolean> {
    const position = (this.items.at(-1)?.position ?? 0) + 1;
    const item = { id: this.deps.newId(), position, kind: kind.name, payload };
    this.beingStored.add(item);
    this.state.setState({ items: [...this.items, item] });
    const stored = await this.stored.write([[item.id, item]]);
    this.beingStored.delete(item);
    if (!stored) this.removeItem(item);
    this.replay();
    return stored;
  }

  /** Sends as this fan from now on, or holds everything while null. */
  sendAs(uid: string | null): void {
    this.sender = uid;
    this.replay();
  }

  /** Empties the queue in memory. Its stored copy goes with the rest of the fan's data. */
  forget(): void {
    this.hideItems();
    this.hiddenItems = [];
  }

  /** Stops sending and removes the items from `state` until `restoreItems`. They stay stored. */
  hideItems(): void {
    this.sender = null;
    this.hiddenItems = [...this.hiddenItems, ...this.items];
    this.state.setState({ items: [] });
  }

  restoreItems(): void {
    const items = [...this.hiddenItems, ...this.items];
    this.hiddenItems = [];
    this.state.setState({ items });
  }

  private get items(): readonly OutboxItem[] {
    return this.state.getState().items;
  }

  private removeItem(item: OutboxItem): void {
    this.hiddenItems = this.hiddenItems.filter((other) => other !== item);
    this.state.setState({ items: this.items.filter((other) => other !== item) });
  }

  private async sendItems(): Promise<void> {
    for (let [item] = this.items; item && !this.beingStored.has(item); [item] = this.items) {
      if (!this.sender) return;
      if (!this.completedItems.has(item)) await this.sendItem(item, this.sender);
      // The session ended during the request. If the item is restored, it is sent again.
      if (!this.items.includes(item)) continue;
      this.completedItems.add(item);
      // Continuing would let this item replay out of order after a restart.
      if (!(await this.stored.write([[item.id, undefined]]))) {
        throw new Error(`Failed to remove outbox item ${item.id} from storage`);
      }
      this.removeItem(item);
    }
  }

  private async sendItem(item: OutboxItem, uid: string): Promise<void> {
    const kind = this.kinds.get(item.kind);
    if (!kind) throw new Error(`The outbox was loaded without the kind "${item.kind}"`);
    try {
      await kind.send(item.payload, uid);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      const reason = await this.deps.explainRefusal(uid);
      // After the session of `uid` has ended, the payload must not reach the next user.
      if (this.items.includes(item)) await kind.onRefused(item.payload, reason);
    }
  }
}
