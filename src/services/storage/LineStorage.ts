import type { Entry, StorageBackend } from './StorageBackend';

/**
 * - `cache` can be fetched again: it gives way when storage is full, and its failures are silent.
 * - `device` belongs to the device, and outlasts a sign-out.
 * - `personal` belongs to whoever is signed in, and is wiped when they sign out.
 */
export type StorageKind = 'cache' | 'device' | 'personal';

export type StorageFailure = 'read' | 'write';

type Rewrite = (lines: string[], name: string) => string[];

const keyOf = (kind: StorageKind, name: string): string => `hashmark/${kind}/${name}`;

/** Named lists of lines on the device. Writes are serialized, and no call rejects. */
export class LineStorage {
  /** Told when a fan's own data could not be read or written. */
  onFailure?: (failure: StorageFailure) => void;

  private lastWrite: Promise<unknown> = Promise.resolve();
  /** For each kind whose wipe has not yet succeeded, the names that the wipe retains. */
  private readonly pendingWipes = new Map<StorageKind, readonly string[]>();

  constructor(private readonly backend: StorageBackend) {}

  read(kind: StorageKind, name: string): Promise<string[]> {
    return this.enqueueRead(kind, () => this.lines(kind, name));
  }

  /** The names in use that start with `prefix`. */
  names(kind: StorageKind, prefix: string): Promise<string[]> {
    return this.enqueueRead(kind, async () =>
      (await this.keysUnder(kind, prefix)).map((key) => key.slice(keyOf(kind, '').length)),
    );
  }

  /** Starts from what is stored now, so lines that the caller never read or can't read survive. */
  edit(kind: StorageKind, names: readonly string[], rewrite: Rewrite): Promise<boolean> {
    return this.enqueueWrite(kind, async () => {
      await this.completeWipe(kind);
      const edited = names.map(async (name) => ({
        name,
        lines: rewrite(await this.lines(kind, name), name),
      }));
      await this.store(kind, await Promise.all(edited));
    });
  }

  replace(kind: StorageKind, name: string, lines: string[]): Promise<boolean> {
    return this.enqueueWrite(kind, async () => {
      await this.completeWipe(kind);
      await this.store(kind, [{ name, lines }]);
    });
  }

  /**
   * Deletes all values and collections of `kind` except `retainedNames`. After a failure, `kind`
   * reads as empty and each write retries the wipe first, so no later user sees the old data.
   */
  wipe(kind: StorageKind, retainedNames: readonly string[] = []): Promise<boolean> {
    return this.enqueueWrite(kind, () => {
      const previousNames = this.pendingWipes.get(kind) ?? retainedNames;
      const commonNames = retainedNames.filter((name) => previousNames.includes(name));
      this.pendingWipes.set(kind, commonNames);
      return this.completeWipe(kind);
    });
  }

  private async completeWipe(kind: StorageKind): Promise<void> {
    const retainedNames = this.pendingWipes.get(kind);
    if (!retainedNames) return;
    await this.removeKeys(kind, retainedNames);
    this.pendingWipes.delete(kind);
  }

  private async lines(kind: StorageKind, name: string): Promise<string[]> {
    const text = await this.backend.get(keyOf(kind, name));
    return text ? text.split('\n') : [];
  }

  private async keysUnder(kind: StorageKind, prefix: string): Promise<string[]> {
    return (await this.backend.keys()).filter((key) => key.startsWith(keyOf(kind, prefix)));
  }

  private async store(
    kind: StorageKind,
    lists: { name: string; lines: string[] }[],
  ): Promise<void> {
    const texts = lists.map(({ name, lines }): Entry => [keyOf(kind, name), lines.join('\n')]);
    const filled = texts.filter(([, text]) => text);
    const emptied = texts.filter(([, text]) => !text).map(([key]) => key);
    const write = async (): Promise<void> => {
      if (filled.length > 0) await this.backend.setMany(filled);
      if (emptied.length > 0) await this.backend.removeMany(emptied);
    };
    try {
      await write();
    } catch (error) {
      if (kind === 'cache') throw error;
      await this.removeKeys('cache');
      await write();
    }
  }

  private async removeKeys(
    kind: StorageKind,
    retainedNames: readonly string[] = [],
  ): Promise<void> {
    const isRetained = (key: string): boolean =>
      retainedNames.some((name) => `${key}/`.startsWith(keyOf(kind, `${name}/`)));
    const keys = (await this.keysUnder(kind, '')).filter((key) => !isRetained(key));
    if (keys.length > 0) await this.backend.removeMany(keys);
  }

  private enqueueRead(kind: StorageKind, read: () => Promise<string[]>): Promise<string[]> {
    return this.lastWrite
      .then(() => (this.pendingWipes.has(kind) ? [] : read()))
      .catch(() => {
        this.report(kind, 'read');
        return [];
      });
  }

  private enqueueWrite(kind: StorageKind, write: () => Promise<void>): Promise<boolean> {
    const written = this.lastWrite.then(write).then(
      () => true,
      () => {
        this.report(kind, 'write');
        return false;
      },
    );
    this.lastWrite = written;
    return written;
  }

  private report(kind: StorageKind, failure: StorageFailure): void {
    if (kind !== 'cache') this.onFailure?.(failure);
  }
}
