import { create } from 'zustand';
import { libraryStrings } from '@/i18n/en/library';
import { library } from './library';
import { offerUndo } from './offerUndo';

interface BlockState {
  sourceIds: ReadonlySet<string>;
  /** Names by id, as they were at the time of the block. */
  sources: ReadonlyMap<string, string>;
  users: ReadonlyMap<string, string>;
}

const { sourceBlocks, userBlocks } = library;

export const useBlockStore = create<BlockState>(() => ({
  sourceIds: new Set(),
  sources: new Map(),
  users: new Map(),
}));

sourceBlocks.subscribe(() =>
  useBlockStore.setState({
    sourceIds: new Set(sourceBlocks.entries.keys()),
    sources: new Map([...sourceBlocks.entries].map(([id, block]) => [id, block.sourceName])),
  }),
);

userBlocks.subscribe(() =>
  useBlockStore.setState({
    users: new Map([...userBlocks.entries].map(([id, block]) => [id, block.blockedName])),
  }),
);

export function blockSource(sourceId: string, sourceName: string): void {
  const added = sourceBlocks.add({ sourceId, sourceName, createdAt: new Date().toISOString() });
  offerUndo(added, libraryStrings.blocked(sourceName), () => sourceBlocks.remove(sourceId));
}

export function unblockSource(sourceId: string): void {
  const block = sourceBlocks.entries.get(sourceId);
  if (!block) return;
  const message = libraryStrings.unblocked(block.sourceName);
  offerUndo(sourceBlocks.remove(sourceId), message, () => sourceBlocks.add(block));
}

export function blockUser(blockedId: string, blockedName: string): void {
  const added = userBlocks.add({ blockedId, blockedName, createdAt: new Date().toISOString() });
  offerUndo(added, libraryStrings.blocked(blockedName), () => userBlocks.remove(blockedId));
}

export function unblockUser(blockedId: string): void {
  const block = userBlocks.entries.get(blockedId);
  if (!block) return;
  const message = libraryStrings.unblocked(block.blockedName);
  offerUndo(userBlocks.remove(blockedId), message, () => userBlocks.add(block));
}
