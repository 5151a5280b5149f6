import * as v from 'valibot';
import type { AccountEntry } from '@domain/library/changes';
import type { ShelfKind } from '@domain/library/shelves';

/** The last entry read from a shelf, in the order in which the server changed them. */
export const CursorSchema = v.object({
  seconds: v.number(),
  nanoseconds: v.number(),
  entryId: v.string(),
});
export type Cursor = v.InferOutput<typeof CursorSchema>;

export type AccountEntries<T> = Map<string, AccountEntry<T>>;

/** With when the server last wrote each, in milliseconds. */
type DatedEntries<T> = Map<string, { entry: AccountEntry<T>; updatedAt: number }>;

export interface ShelfReport<T> {
  changed: AccountEntries<T>;
  /** Every change up to here has been reported. */
  cursor: Cursor | undefined;
  /** Whether there is nothing more to report for now. */
  caughtUp: boolean;
}

export interface AccountShelf<T> {
  uid: string;
  kind: ShelfKind<T>;
}

/** Where a signed-in fan's library is kept. */
export interface AccountServer {
  /** Reads some entries and writes what `decide` makes of them, all or nothing. */
  transact<T>(
    shelf: AccountShelf<T>,
    entryIds: readonly string[],
    decide: (current: DatedEntries<T>) => Promise<AccountEntries<T>>,
  ): Promise<void>;
  /** Reports what changed after `cursor`, then each later change. Returns how to stop. */
  watch<T>(
    shelf: AccountShelf<T>,
    cursor: Cursor | undefined,
    onReport: (report: ShelfReport<T>) => void,
    onError: (error: unknown) => void,
  ): () => void;
  /** The time by the server's clock, in milliseconds. */
  now(): Promise<number>;
}
