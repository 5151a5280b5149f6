import type { TagType } from '@domain/tags';
import type { IconName } from '../Icon';

const ICONS = {
  like: 'heart',
  must_read: 'flame',
  rumor: 'ear',
  biased: 'megaphone',
  outdated: 'hourglass',
} as const satisfies Record<TagType, IconName>;

/** Filled for the fan's own tag, so that it stands out by more than colour. */
export function tagIcon(type: TagType, isOwn: boolean): IconName {
  return isOwn ? ICONS[type] : `${ICONS[type]}-outline`;
}
