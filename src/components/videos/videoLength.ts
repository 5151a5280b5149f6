import type { Video } from '@domain/videos/video';
import { videosStrings as strings } from '@/i18n/en/videos';

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** "4:13" or "1:04:18", or what a broadcast has in its place. */
export function videoLength({
  broadcast,
  durationSec,
}: Pick<Video, 'broadcast' | 'durationSec'>): string | null {
  if (broadcast !== 'none') return strings.broadcast[broadcast];
  if (durationSec === null) return null;
  const hours = Math.floor(durationSec / 3600);
  const minutes = Math.floor(durationSec / 60) % 60;
  const seconds = twoDigits(durationSec % 60);
  return hours > 0 ? `${hours}:${twoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
