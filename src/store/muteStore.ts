import { create } from 'zustand';
import {
  gatherMutes,
  muteId,
  NO_MUTES,
  type Mute,
  type Mutes,
  type MuteTarget,
} from '@domain/library/mutes';
import { compareText } from '@domain/text';
import { libraryStrings } from '@/i18n/en/library';
import { useCatalogueStore } from './catalogueStore';
import { library } from './library';
import { offerUndo } from './offerUndo';

interface MuteState {
  mutes: Mutes;
  /** The same, one by one as the fan made them, newest first. */
  entries: readonly Mute[];
}

const shelf = library.mutes;

export const useMuteStore = create<MuteState>(() => ({ mutes: NO_MUTES, entries: [] }));

shelf.subscribe(() => {
  const entries = [...shelf.entries.values()].sort((a, b) => compareText(b.createdAt, a.createdAt));
  useMuteStore.setState({ mutes: gatherMutes(entries), entries });
});

export function setMuted({ kind, value }: MuteTarget, muted: boolean): Promise<boolean> {
  return muted
    ? shelf.add({ kind, value, createdAt: new Date().toISOString() })
    : shelf.remove(muteId({ kind, value }));
}

function announceMuted(target: MuteTarget, name: string, muted: boolean): void {
  const message = muted ? libraryStrings.muted(name) : libraryStrings.unmuted(name);
  offerUndo(setMuted(target, muted), message, () => setMuted(target, !muted));
}

export function unmuteWord(word: string): void {
  announceMuted({ kind: 'word', value: word }, word, false);
}

export function toggleTopicMute(topicId: string): void {
  const topic: MuteTarget = { kind: 'topic', value: topicId };
  const name = useCatalogueStore.getState().topics.get(topicId)?.name ?? topicId;
  announceMuted(topic, name, !shelf.entries.has(muteId(topic)));
}
