import * as v from 'valibot';
import type { ShelfKind } from './shelves';

/** How many of its latest changes an entry remembers, to know one that is sent again. */
const REMEMBERED_CHANGES = 8;

/** What a fan did to one entry. An edit never creates what another device removed. */
export type Action<T> = { type: 'add' | 'edit'; value: T } | { type: 'remove'; value: null };

export type Change<T> = Action<T> & {
  id: string;
  entryId: string;
  /** By the device's clock, which may be wrong: only the time since then means anything. */
  madeAt: number;
  /** The last change to this entry that the device knew of. */
  basedOn: string | null;
};

/** An entry as the account holds it. A removed one stays, with no value, so every device learns of it. */
export interface AccountEntry<T> {
  value: T | null;
  revision: number;
  /** Oldest first. */
  changeIds: string[];
}

export function changeSchema<T>({ schema }: ShelfKind<T>): v.GenericSchema<unknown, Change<T>> {
  const common = {
    id: v.string(),
    entryId: v.string(),
    madeAt: v.number(),
    basedOn: v.nullable(v.string()),
  };
  return v.variant('type', [
    v.object({ ...common, type: v.picklist(['add', 'edit']), value: schema }),
    v.object({ ...common, type: v.literal('remove'), value: v.null() }),
  ]);
}

export function accountEntrySchema<T>({
  schema,
}: ShelfKind<T>): v.GenericSchema<unknown, AccountEntry<T>> {
  return v.object({
    value: v.nullable(schema),
    revision: v.number(),
    changeIds: v.array(v.string()),
  });
}

/** What a change makes of an entry's value, or undefined if it leaves it as it is. */
export function valueAfter<T>(
  kind: ShelfKind<T>,
  current: T | null | undefined,
  action: Action<T>,
): T | null | undefined {
  if (action.type === 'edit' && current === null) return undefined;
  if (action.type === 'add' && current) return kind.absorb?.(current, action.value);
  return action.value;
}

/**
 * Whether a change would bring back an entry whose removal its device had not seen. It then stands
 * only if it was made after that removal.
 */
export function contestsRemoval<T>(entry: AccountEntry<T>, change: Change<T>): boolean {
  return change.type === 'add' && entry.value === null && entry.changeIds.at(-1) !== change.basedOn;
}

/** The entry to write to the account for a change, or undefined if there is nothing to write. */
export function applyChange<T>(
  kind: ShelfKind<T>,
  entry: AccountEntry<T> | undefined,
  change: Change<T>,
): AccountEntry<T> | undefined {
  const value = valueAfter(kind, entry?.value, change);
  if (value === undefined || entry?.changeIds.includes(change.id)) return undefined;
  // Neither device knows of a double removal, so it gets an id on which neither's Undo is based.
  const ids = value === null && entry?.value === null ? [change.id, `${change.id}+`] : [change.id];
  return {
    value,
    revision: (entry?.revision ?? 0) + 1,
    changeIds: [...(entry?.changeIds ?? []), ...ids].slice(-REMEMBERED_CHANGES),
  };
}
