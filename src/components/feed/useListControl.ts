import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { ClusterQuery } from '@domain/news/clusterQuery';
import { commonStrings } from '@/i18n/en/common';
import { useIsShown } from '@/navigation/useIsShown';
import { useConnectionStore } from '@/store/connectionStore';
import { showError } from '@/store/toastStore';
import { useStoryList, type StoryList } from '@/store/useStoryList';
import { useVisitStore } from '@/store/visitStore';
import type { Row } from './rows';

/** Past this the fan is reading, and the list must not move under them. */
const READING_OFFSET = 200;

export interface ListControl extends StoryList {
  /** A refresh that the fan asked for is under way. */
  refreshing: boolean;
  refreshNow(): void;
  scrolling: Pick<FlashListProps<Row>, 'onScroll' | 'maintainVisibleContentPosition'> & {
    listRef: RefObject<FlashListRef<Row> | null>;
  };
}

/** Loads a query's stories when they come into view, at each new visit, and on reconnecting. */
export function useListControl(query: ClusterQuery): ListControl {
  const list = useStoryList(query);
  const shown = useIsShown();
  const online = useConnectionStore((state) => state.online);
  const visit = useVisitStore((state) => state.visit);
  const listRef = useRef<FlashListRef<Row>>(null);
  const loadedInVisit = useRef(visit);
  const [reading, setReading] = useState(false);
  const [refreshing, setRefreshing] = useState(false);

  const catchUp = useEffectEvent((): void => {
    if (list.loaded && loadedInVisit.current === visit) {
      if (list.status === 'failed') void list.loadMore();
      return;
    }
    if (list.status === 'refreshing') return;
    loadedInVisit.current = visit;
    const rowsPassed = reading ? (listRef.current?.computeVisibleIndices().endIndex ?? 0) + 1 : 0;
    void list.refresh(list.stories.slice(0, rowsPassed).at(-1)?.cluster);
  });
  useEffect(() => {
    if (shown && online) catchUp();
  }, [query, shown, online, visit]);

  const { refresh } = list;
  const refreshNow = useCallback(async (): Promise<void> => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    setReading(false);
    setRefreshing(true);
    if (!(await refresh()))
      showError(online ? commonStrings.failed : commonStrings.needsConnection);
    setRefreshing(false);
  }, [refresh, online]);

  return {
    ...list,
    refreshing,
    refreshNow,
    scrolling: {
      listRef,
      onScroll: ({ nativeEvent }) => setReading(nativeEvent.contentOffset.y > READING_OFFSET),
      maintainVisibleContentPosition: { disabled: !reading },
    },
  };
}
