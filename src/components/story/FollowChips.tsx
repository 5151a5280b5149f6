import type { ReactNode } from 'react';
import type { Topic } from '@domain/news/catalogue';
import { storyStrings } from '@/i18n/en/story';
import { toggleFollow, useFollowStore } from '@/store/followStore';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';

interface FollowChipsProps {
  topics: readonly Topic[];
  centered?: boolean;
}

export function FollowChips({ topics, centered }: FollowChipsProps): ReactNode {
  const follows = useFollowStore((state) => state.follows);
  return (
    <ChipRow centered={centered}>
      {topics.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          aria-label={storyStrings.follow(name)}
          icon={follows.has(id) ? 'checkmark' : 'add'}
          selected={follows.has(id)}
          onPress={() => void toggleFollow(id)}
        />
      ))}
    </ChipRow>
  );
}
