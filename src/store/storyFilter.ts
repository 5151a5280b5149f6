import { useMemo } from 'react';
import type { StoryFilter } from '@domain/news/story';
import { useBlockStore } from './blockStore';
import { useMuteStore } from './muteStore';

export function currentStoryFilter(): StoryFilter {
  return {
    blockedSourceIds: useBlockStore.getState().sourceIds,
    mutes: useMuteStore.getState().mutes,
  };
}

export function useStoryFilter(): StoryFilter {
  const blockedSourceIds = useBlockStore((state) => state.sourceIds);
  const mutes = useMuteStore((state) => state.mutes);
  return useMemo(() => ({ blockedSourceIds, mutes }), [blockedSourceIds, mutes]);
}
