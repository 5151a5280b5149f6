import { useEffect, useMemo } from 'react';
import { create } from 'zustand';
import type { Storyline } from '@domain/news/status';
import { topStoriesOf, type TopStory } from '@domain/news/topStories';
import { watchTopStories } from '@/services/newsDocuments';
import { recallClusters } from './clusterStore';
import { useStoryFilter } from './storyFilter';

const useTopStoriesStore = create<{ storylines: Storyline[] | null }>(() => ({ storylines: null }));

/** Whether any storyline exists before blocks and mutes are applied. */
export function useHasStorylines(): boolean {
  return useTopStoriesStore(({ storylines }) => Boolean(storylines?.length));
}

/** The ranked storylines, kept current while `active`; null until any are known. */
export function useTopStories(active: boolean): TopStory[] | null {
  useEffect(() => {
    if (!active) return;
    return watchTopStories((top) => {
      const storylines = top?.storylines ?? useTopStoriesStore.getState().storylines ?? [];
      recallClusters(storylines.flatMap(({ clusters }) => clusters));
      useTopStoriesStore.setState({ storylines });
    });
  }, [active]);

  const storylines = useTopStoriesStore((state) => state.storylines);
  const filter = useStoryFilter();
  return useMemo(() => storylines && topStoriesOf(storylines, filter), [storylines, filter]);
}
