import type { FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import type { Video } from '@domain/videos/video';
import { useIsTablet } from '@/theme';
import { CardGrid } from '../CardGrid';
import { VideoCard } from './VideoCard';

const MIN_COLUMN_WIDTH = { phone: 155, tablet: 215 };

interface VideoGridProps extends Omit<FlashListProps<Video>, 'renderItem'> {
  onPlay: (videoId: string) => void;
}

export function VideoGrid({ onPlay, ...list }: VideoGridProps): ReactNode {
  return (
    <CardGrid
      {...list}
      minColumnWidth={MIN_COLUMN_WIDTH[useIsTablet() ? 'tablet' : 'phone']}
      renderCard={(video) => <VideoCard video={video} onPlay={onPlay} />}
    />
  );
}
