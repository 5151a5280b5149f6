import { changeSchema, type Change } from '@domain/library/changes';
import type { ShelfKind } from '@domain/library/shelves';
import type { LineStorage } from '../storage/LineStorage';
import { storedCollection, type StoredCollection } from '../storage/storedCollection';

/** What a fan kept while signed out, each as the change that will add it to their account. */
export class DeviceEntries<T> {
  entries = new Map<string, Change<T>>();

  private readonly stored: StoredCollection<Change<T>>;

  constructor(
    kind: ShelfKind<T>,
    shards: number,
    storage: LineStorage,
    private readonly onChange: (entryIds: string[]) => void,
  ) {
    this.stored = storedCollection(
      { name: kind.name, kind: 'device', schema: changeSchema(kind), shards },
      storage,
    );
  }

  async load(): Promise<void> {
    this.entries = await this.stored.readAll();
  }

  /** Resolves to false, and goes back to what is stored, if the change could not be stored. */
  async apply(change: Change<T>): Promise<boolean> {
    const { entryId, value } = change;
    // An edit keeps the time of the addition, so it can't outrank a removal made in between.
    const first = this.entries.get(entryId) ?? change;
    const next: Change<T> | undefined = value ? { ...first, type: 'add', value } : undefined;
    this.set(entryId, next);
    if (await this.stored.write([[entryId, next]])) return true;

    const kept = await this.stored.read(entryId);
    if (this.entries.get(entryId) === next) this.set(entryId, kept);
    return false;
  }

  /** Lets go of entries that the account now has, unless the fan has changed them since. */
  async release(merged: readonly Change<T>[]): Promise<void> {
    const entryIds = merged
      .filter((change) => this.entries.get(change.entryId) === change)
      .map(({ entryId }) => entryId);
    for (const entryId of entryIds) this.entries.delete(entryId);
    this.onChange(entryIds);
    await this.stored.write(entryIds.map((entryId) => [entryId, undefined]));
  }

  private set(entryId: string, change: Change<T> | undefined): void {
    if (change) this.entries.set(entryId, change);
    else this.entries.delete(entryId);
    this.onChange([entryId]);
  }
}
