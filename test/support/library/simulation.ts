// The app's real outbox, library and storage on simulated devices, under Vitest's fake timers.
import { vi } from 'vitest';
import type { AccountEntry } from '@domain/library/changes';
import type { SessionEndReason } from '@/services/accountService';
import type { AccountServer, AccountShelf } from '@/services/library/AccountServer';
import { createLibrary, type Library } from '@/services/library/createLibrary';
import { Outbox, type OutboxKind } from '@/services/outbox/Outbox';
import { LineStorage } from '@/services/storage/LineStorage';
import { MemoryBackend } from './memoryBackend';

export const NETWORK_MS = 40;
const DISK_MS = 2;

const after = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));
const never = () => new Promise<never>(() => {});

export const pass = (ms: number) => vi.advanceTimersByTimeAsync(ms);
/** Long enough for every retry. */
export const settle = () => pass(120_000);
export const failure = (code: string) => Object.assign(new Error(code), { code });

interface Held {
  entry: AccountEntry<any>;
  updatedAt: number;
  order: number;
}

/** The accounts, with Firestore's optimistic transactions and listeners. */
export class Cloud {
  suspended = false;
  listenerLag = NETWORK_MS;
  reads = 0;
  writes = 0;
  refuses = (_entryId: string) => false;
  readonly watchers = new Set<() => void>();
  private readonly shelves = new Map<string, Map<string, Held>>();

  shelf(uid: string, name: string) {
    const path = `${uid}/${name}`;
    if (!this.shelves.has(path)) this.shelves.set(path, new Map());
    return this.shelves.get(path)!;
  }

  /** The ids that the account holds, without the removed ones. */
  ids(uid: string, name: string) {
    return [...this.shelf(uid, name)]
      .flatMap(([id, { entry }]) => (entry.value ? [id] : []))
      .sort();
  }
}

let lastId = 0;

export class Device {
  library!: Library;
  outbox!: Outbox;
  uid: string | null = null;
  endReason?: SessionEndReason;
  online = true;
  /** How far ahead of the true time this device's clock is. */
  clockError = 0;
  /** This many of the next writes land, but their replies don't. */
  repliesToLose = 0;
  /** What the fan was told. */
  readonly notices: string[] = [];
  private run = { alive: false };

  constructor(
    private readonly cloud: Cloud,
    private readonly kindsOf: (device: Device) => OutboxKind<any>[] = () => [],
    readonly disk = new MemoryBackend(),
  ) {}

  /** Starts the app. If it was running, it is killed wherever it had got to. */
  async launch({ withSaved = true } = {}) {
    this.run.alive = false;
    const run = (this.run = { alive: true });
    const slowly =
      <A extends unknown[], R>(task: (...args: A) => Promise<R>) =>
      async (...args: A) =>
        after(DISK_MS).then(() => (run.alive ? task.apply(this.disk, args) : never()));
    const { get, setMany, removeMany, keys } = this.disk;
    const storage = new LineStorage({
      get: slowly(get),
      setMany: slowly(setMany),
      removeMany: slowly(removeMany),
      keys: slowly(keys),
    });
    storage.onFailure = (what) => this.notices.push(`${what} failed`);
    const newId = () => `id-${++lastId}`;
    this.outbox = new Outbox({ storage, newId, explainRefusal: async () => 'suspended' });
    this.library = createLibrary(this.outbox, {
      storage,
      newId,
      server: this.server(),
      now: () => Date.now() + this.clockError,
      onRefused: (reason) => this.notices.push(reason),
    });
    let ready = false;
    void Promise.all([
      this.library.open(this.kindsOf(this)),
      withSaved && this.library.savedStories.load(),
    ]).then(() => (ready = true));
    while (!ready) await pass(5 * DISK_MS);
    this.library.setSession(this.uid, this.online, this.endReason);
    return this;
  }

  signIn(uid: string | null = 'fan') {
    this.uid = uid;
    this.endReason = undefined;
    this.library.setSession(uid, this.online);
  }

  signOut(endReason: SessionEndReason = 'requested') {
    this.uid = null;
    this.endReason = endReason;
    this.library.setSession(null, this.online, endReason);
  }

  connect(online: boolean) {
    this.online = online;
    this.library.setSession(this.uid, online, this.endReason);
  }

  /** Makes requests of this run of the app. Each can fail on its way there or on its way back. */
  requester() {
    const { run } = this;
    return async <R>(handle: () => R, { writes = false } = {}) => {
      await after(NETWORK_MS / 2);
      if (!run.alive) return never();
      if (!this.online) throw failure('unavailable');
      const reply = handle();
      await after(NETWORK_MS / 2);
      if (!run.alive) return never();
      if (writes && this.repliesToLose > 0) {
        this.repliesToLose--;
        throw failure('deadline-exceeded');
      }
      if (!this.online) throw failure('unavailable');
      return reply;
    };
  }

  private server(): AccountServer {
    const { cloud, run } = this;
    const request = this.requester();
    const heldIn = ({ uid, kind }: AccountShelf<any>) => cloud.shelf(uid, kind.name);
    return {
      now: () => request(() => Date.now()),

      async transact(shelf, entryIds, decide) {
        const held = heldIn(shelf);
        const read = await request(() => {
          cloud.reads += entryIds.length;
          return new Map(entryIds.flatMap((id) => (held.has(id) ? [[id, held.get(id)!]] : [])));
        });
        const writes = await decide(read);
        const commit = () => {
          if (entryIds.some((id) => held.get(id) !== read.get(id))) throw failure('aborted');
          for (const [id, { revision }] of writes) {
            const stale = revision <= (held.get(id)?.entry.revision ?? 0);
            if (stale || cloud.suspended || cloud.refuses(id)) throw failure('permission-denied');
          }
          for (const [id, entry] of writes) {
            held.set(id, { entry, updatedAt: Date.now(), order: ++cloud.writes });
          }
          cloud.watchers.forEach((notify) => notify());
        };
        await request(commit, { writes: true });
      },

      watch(shelf, cursor, onReport) {
        let seen = cursor?.seconds ?? 0;
        const report = () => {
          const fresh = [...heldIn(shelf)].filter(([, { order }]) => order > seen);
          if (!run.alive || !cloud.watchers.has(notify)) return;
          cloud.reads += fresh.length;
          seen = cloud.writes;
          const changed = new Map(fresh.map(([id, { entry }]) => [id, entry]));
          const last = { seconds: seen, nanoseconds: 0, entryId: '' };
          onReport({ changed, cursor: changed.size > 0 ? last : undefined, caughtUp: true });
        };
        const notify = () => void setTimeout(report, cloud.listenerLag);
        cloud.watchers.add(notify);
        notify();
        return () => void cloud.watchers.delete(notify);
      },
    };
  }
}
