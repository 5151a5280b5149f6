import type { ReactNode } from 'react';
import { LatestStories } from '@/components/feed/LatestStories';
import { TopStories } from '@/components/feed/TopStories';
import { MastheadScreen } from '@/components/MastheadScreen';
import { useFeedViewStore } from '@/store/feedViewStore';

export function FeedScreen(): ReactNode {
  const order = useFeedViewStore((state) => state.order);
  return <MastheadScreen>{order === 'latest' ? <LatestStories /> : <TopStories />}</MastheadScreen>;
}
