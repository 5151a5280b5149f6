import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PAGE_SIZE } from '@domain/news/paging';
import { firstSeenBefore } from '@domain/news/whatsNew';
import { useConnectionStore } from '@/store/connectionStore';
import { useFeedViewStore } from '@/store/feedViewStore';
import { useIsTablet } from '@/theme';
import { SkeletonCards } from '../SkeletonCards';
import { ListEnd } from './ListEnd';
import { LoadFailure } from './LoadFailure';
import { NewsList } from './NewsList';
import { NewStoriesPill } from './NewStoriesPill';
import { PullToRefresh } from './PullToRefresh';
import { storyRows, withLastVisit } from './rows';
import type { ListControl } from './useListControl';

interface QueriedStoriesProps {
  control: ListControl;
  header: ReactElement;
  /** Shown when there is nothing to list. */
  empty: ReactElement;
  /** Shown when nothing is on the device and the server can't be asked. */
  unreachable?: ReactElement;
  /** Marks where the last visit ended. */
  lastVisitNewest?: string | null;
}

/** A paged list of stories, with its loading, empty, failed and new-stories states. */
export function QueriedStories({
  control,
  header,
  empty,
  unreachable,
  lastVisitNewest = null,
}: QueriedStoriesProps): ReactNode {
  const { stories, loaded, status, newCount, loadMore, refreshing, refreshNow, scrolling } =
    control;
  const online = useConnectionStore((state) => state.online);
  const tablet = useIsTablet();
  const collapsed = useFeedViewStore((state) => state.collapsed) && !tablet;
  const rows = useMemo(
    () =>
      withLastVisit(
        storyRows(stories, collapsed ? 'collapsed' : 'card'),
        firstSeenBefore(stories, lastVisitNewest),
      ),
    [stories, collapsed, lastVisitNewest],
  );

  const whenEmpty = (): ReactElement | null => {
    if (status === 'ended') return empty;
    if (status === 'sparse') return null;
    if (status === 'failed' || !online) return unreachable ?? <LoadFailure onRetry={refreshNow} />;
    return <SkeletonCards />;
  };
  // Below a full page of cached stories, the footer's loader would only animate off screen.
  const isRefreshingFullPage = status === 'refreshing' && stories.length >= PAGE_SIZE;
  const showFooter = (stories.length > 0 && !isRefreshingFullPage) || status === 'sparse';

  return (
    <View style={styles.fill}>
      <NewsList
        {...scrolling}
        rows={rows}
        ListHeaderComponent={header}
        ListEmptyComponent={whenEmpty()}
        ListFooterComponent={showFooter ? <ListEnd status={status} onLoadMore={loadMore} /> : null}
        refreshControl={<PullToRefresh refreshing={refreshing} onRefresh={refreshNow} />}
        onEndReachedThreshold={1.5}
        onEndReached={loaded && status === 'idle' ? loadMore : undefined}
      />
      {newCount > 0 && online && <NewStoriesPill count={newCount} onPress={refreshNow} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
