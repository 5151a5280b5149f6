import * as v from 'valibot';
import { create } from 'zustand';
import { storedCollection } from '@/services/storage/storedCollection';
import { UNSENT_DATA_NAMES } from '@/services/storage/unsentData';
import { afterSignIn, afterSignOut } from './sessionEvents';
import { useSessionStore } from './sessionStore';

interface DraftState {
  /** Unposted comment text, by the key from `getDraftKey`. */
  drafts: ReadonlyMap<string, string>;
}

const useDraftStore = create<DraftState>(() => ({ drafts: new Map() }));
const storedDrafts = storedCollection({
  name: UNSENT_DATA_NAMES.commentDrafts,
  schema: v.string(),
  kind: 'personal',
});

export async function startDrafts(): Promise<void> {
  useDraftStore.setState({ drafts: await storedDrafts.readAll() });
  afterSignOut((endReason) => {
    if (endReason !== 'expired') useDraftStore.setState({ drafts: new Map() });
  });
  afterSignIn(claimDrafts);
}

/**
 * An account's draft is keyed `uid/clusterId`, so it is hidden when that session expires. A draft
 * typed while signed out is keyed `clusterId`, and takes precedence until it is posted or cleared.
 */
function getDraftKey(clusterId: string, uid: string | undefined): string {
  return uid && !useDraftStore.getState().drafts.get(clusterId) ? `${uid}/${clusterId}` : clusterId;
}

function getCurrentDraftKey(clusterId: string): string {
  return getDraftKey(clusterId, useSessionStore.getState().user?.id);
}

function getText(key: string): string {
  return useDraftStore.getState().drafts.get(key) ?? '';
}

function showText(key: string, text: string): void {
  useDraftStore.setState(({ drafts }) => ({ drafts: new Map(drafts).set(key, text) }));
}

/** Updates `entries` in one storage write. An empty text deletes its draft. */
async function writeTexts(...entries: [key: string, text: string][]): Promise<void> {
  for (const [key, text] of entries) showText(key, text);
  await storedDrafts.write(entries.map(([key, text]) => [key, text || undefined]));
}

function appendText(key: string, text: string): Promise<void> {
  return writeTexts([key, [getText(key), text].filter(Boolean).join('\n\n')]);
}

/** Assigns the signed-out drafts to `uid`, and deletes those of any other account. */
function claimDrafts(uid: string): void {
  for (const [key, text] of useDraftStore.getState().drafts) {
    if (!text || key.startsWith(`${uid}/`)) continue;
    const accountKey = `${uid}/${key}`;
    if (key.includes('/')) void writeTexts([key, '']);
    else if (!getText(accountKey)) void writeTexts([accountKey, text], [key, '']);
  }
}

export function useDraft(clusterId: string): string {
  const uid = useSessionStore(({ user }) => user?.id);
  return useDraftStore(() => getText(getDraftKey(clusterId, uid)));
}

export function getDraft(clusterId: string): string {
  return getText(getCurrentDraftKey(clusterId));
}

export function setDraft(clusterId: string, text: string): Promise<void> {
  return writeTexts([getCurrentDraftKey(clusterId), text]);
}

export function appendToDraft(clusterId: string, text: string): Promise<void> {
  return appendText(getCurrentDraftKey(clusterId), text);
}

/** Clears the composer at once, and deletes the stored draft only if `enqueue` resolves to true. */
export async function submitDraft(
  clusterId: string,
  enqueue: () => Promise<boolean>,
): Promise<void> {
  const key = getCurrentDraftKey(clusterId);
  const text = getText(key);
  showText(key, '');
  await appendText(key, (await enqueue()) ? '' : text);
}
