import * as v from 'valibot';
import { create } from 'zustand';
import { storedCollection } from '@/services/storage/storedCollection';
import { afterSignOut } from './afterSignOut';

interface DraftState {
  /** What the fan has typed and not posted, by cluster. */
  drafts: ReadonlyMap<string, string>;
}

const useDraftStore = create<DraftState>(() => ({ drafts: new Map() }));
const stored = storedCollection({ name: 'commentDrafts', schema: v.string(), kind: 'personal' });

export async function startDrafts(): Promise<void> {
  afterSignOut(() => useDraftStore.setState({ drafts: new Map() }));
  const kept = await stored.readAll();
  useDraftStore.setState(({ drafts }) => ({ drafts: new Map([...kept, ...drafts]) }));
}

export function useDraft(clusterId: string): string {
  return useDraftStore(({ drafts }) => drafts.get(clusterId) ?? '');
}

export function draftOf(clusterId: string): string {
  return useDraftStore.getState().drafts.get(clusterId) ?? '';
}

function show(clusterId: string, text: string): void {
  useDraftStore.setState(({ drafts }) => ({ drafts: new Map(drafts).set(clusterId, text) }));
}

export async function setDraft(clusterId: string, text: string): Promise<void> {
  show(clusterId, text);
  await stored.write([[clusterId, text || undefined]]);
}

/** Gives a text back to the composer, after anything that is already there. */
export function returnToDraft(clusterId: string, text: string): Promise<void> {
  return setDraft(clusterId, [draftOf(clusterId), text].filter(Boolean).join('\n\n'));
}

/** Empties the composer at once, but keeps the stored draft until `keep` has it safe elsewhere. */
export async function handOverDraft(
  clusterId: string,
  keep: () => Promise<boolean>,
): Promise<void> {
  const text = draftOf(clusterId);
  show(clusterId, '');
  await returnToDraft(clusterId, (await keep()) ? '' : text);
}
