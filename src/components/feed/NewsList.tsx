import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { useAdsShown } from '@/store/purchaseStore';
import { KEYBOARD_LIST_PROPS } from '@/utils/keyboard';
import { AdBanner } from '../ads/AdBanner';
import { ListCell } from '../ListCell';
import { CollapsedRow } from '../story/CollapsedRow';
import { StoryCard } from '../story/StoryCard';
import { StoryHandlers } from '../story/StoryHandlers';
import { LastVisitMarker } from './LastVisitMarker';
import { withAds, type Row } from './rows';
import { StorylineCard } from './StorylineCard';
import { TimelineMoment } from './TimelineMoment';

interface NewsListProps extends Omit<FlashListProps<Row>, 'data' | 'renderItem'> {
  rows: readonly Row[];
  listRef?: RefObject<FlashListRef<Row> | null>;
}

function renderRow({ item }: { item: Row }): ReactElement {
  switch (item.type) {
    case 'card':
      return <StoryCard story={item.story} counts />;
    case 'collapsed':
      return <CollapsedRow story={item.story} />;
    case 'moment':
      return <TimelineMoment story={item.story} />;
    case 'storyline':
      return <StorylineCard topStory={item.topStory} />;
    case 'lastVisit':
      return <LastVisitMarker />;
    case 'ad':
      return <AdBanner spaced={item.spaced} />;
  }
}

const keyOf = (row: Row): string => row.key;
const typeOf = (row: Row): string => row.type;

/** Every list of stories: its rows, the ads between them and their Story Actions sheet. */
export function NewsList({ rows, listRef, ...list }: NewsListProps): ReactNode {
  const ownRef = useRef<FlashListRef<Row>>(null);
  const ref = listRef ?? ownRef;
  useScrollToTop(ref);
  const adsShown = useAdsShown();
  const data = useMemo(() => (adsShown ? withAds(rows) : rows), [adsShown, rows]);
  return (
    <StoryHandlers>
      <FlashList
        ref={ref}
        testID="stories"
        data={data}
        renderItem={renderRow}
        keyExtractor={keyOf}
        CellRendererComponent={ListCell}
        getItemType={typeOf}
        {...KEYBOARD_LIST_PROPS}
        maintainVisibleContentPosition={{ disabled: true }}
        {...list}
      />
    </StoryHandlers>
  );
}
