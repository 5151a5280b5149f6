import type { ReactNode } from 'react';
import { timeAgo } from '@/utils/formatTime';
import { useNow } from '@/utils/useNow';

interface TimeAgoProps {
  time: string | number;
}

/** An age that keeps itself current without redrawing its card. Use it inside text. */
export function TimeAgo({ time }: TimeAgoProps): ReactNode {
  return timeAgo(time, useNow());
}
